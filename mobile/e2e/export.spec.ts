import { buildBlock, buildChecklistItem, buildDay, buildDocument } from '../test/builders';
import { buildOneDayDocument } from '../test/outlineBuilders';
import { parseCalendarEvents } from '../test/parseCalendar';
import { getButton, launchApp, pressButton } from './support/app';
import { addImageBlock, launchDay } from './support/blocks';
import {
  exportFile,
  exportPdf,
  launchExportSheet,
  openDayExportSheet,
  selectExportOption,
} from './support/export';
import { expect, test } from './support/fixtures';
import { createJpeg } from './support/images';
import { openDay, openTrip } from './support/trips';

/** "Line 1", "Line 2" … */
function listNumberedTexts(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

test('acceptance 10: a day exports alone, with its image and check marks', async ({ page }) => {
  const otherDay = buildDay({ label: 'Alfama', date: '2027-06-03' });
  const day = buildDay({ label: 'Belém', date: '2027-06-04' });
  const items = [buildChecklistItem({ done: true }), buildChecklistItem({ text: 'Water' })];
  const blocks = [
    buildBlock('checklist', { dayId: day.id, payload: { items } }),
    buildBlock('text', { dayId: otherDay.id, pinned: true, payload: { body: 'Fado at nine' } }),
    buildBlock('text', { payload: { body: 'Booking QX7R2M' } }),
  ];
  await launchApp(page, [buildDocument({ days: [otherDay, day], blocks })]);
  await openTrip(page, 'Lisbon');
  await openDay(page, 'Belém');
  await addImageBlock(page, await createJpeg(600, 400));
  await pressButton(page, 'Back');

  await pressButton(page, 'Export PDF');
  await selectExportOption(page, 'Belém');
  const pdf = await exportPdf(page);

  expect(pdf.fileName).toBe('Lisbon - Day 2.pdf');
  expect(pdf.text).toContain('Belém Day 2 · Fri 4 Jun');
  expect(pdf.text).toContain('☑ Tickets ☐ Water');
  expect(pdf.text).not.toMatch(/Alfama|Fado|QX7R2M/);
  expect(pdf.imageSizes).toContain('600×400');
});

test('a trip prints its title, dates, Trip Info and days in that order', async ({ page }) => {
  const days = [buildDay({ date: '2027-06-03' }), buildDay({ date: '2027-06-04' })];
  const blocks = [
    buildBlock('text', { dayId: days[0].id, pinned: true, payload: { body: 'Fado' } }),
    buildBlock('text', { payload: { body: 'QX7R2M' } }),
  ];
  const trip = { startDate: '2027-06-03', endDate: '2027-06-04' };
  await launchExportSheet(page, buildDocument({ trip, days, blocks }));

  const { text } = await exportPdf(page);

  expect(text).toMatch(
    /^Lisbon 3–4 Jun 2027.*Trip Info.*QX7R2M.*Fado.*Day 1.*Fado.*Day 2.*Nothing planned$/,
  );
});

test('every character prints as typed', async ({ page }) => {
  const block = buildBlock('text', { payload: { body: 'A < B & <b>C</b>' } });
  await launchExportSheet(page, buildOneDayDocument([block], { title: 'Łódź / 京都 🚆' }));

  const { fileName, text } = await exportPdf(page);

  expect(fileName).toBe('Łódź 京都 🚆.pdf');
  expect(text).toContain('Łódź / 京都 🚆');
  expect(text).toContain('A < B & <b>C</b>');
});

test('250 lines of text and 100 checklist items print in full', async ({ page }) => {
  const lines = listNumberedTexts('Line', 250);
  const itemTexts = listNumberedTexts('Item', 100);
  const items = itemTexts.map(text => buildChecklistItem({ text }));
  const blocks = [
    buildBlock('text', { payload: { body: lines.join('\n') } }),
    buildBlock('checklist', { payload: { items } }),
  ];
  await launchExportSheet(page, buildOneDayDocument(blocks));

  const { text } = await exportPdf(page);

  expect(text.match(/(Line|Item) \d+/g)).toEqual([...lines, ...itemTexts]);
});

test('a 946×2048 screenshot is downscaled and whole on one page', async ({ page }) => {
  const body = listNumberedTexts('Line', 25).join('\n');
  await launchDay(page, [buildBlock('text', { payload: { body } })]);
  await addImageBlock(page, await createJpeg(946, 2048));
  await openDayExportSheet(page);

  const { imageSizes, pageTexts } = await exportPdf(page);

  expect(imageSizes.filter(size => size === '739×1600')).toHaveLength(1);
  expect(pageTexts).toHaveLength(2);
});

test('time blocks print in the order of the day', async ({ page }) => {
  const blocks = [
    buildBlock('time', { payload: { start: '18:00' } }),
    buildBlock('text'),
    buildBlock('time', { payload: { start: '09:00' } }),
  ];
  await launchExportSheet(page, buildOneDayDocument(blocks));

  expect((await exportPdf(page)).text).toMatch(/18:00.*Skip the queue.*09:00/);
});

test('no page ends with a heading or is blank', async ({ page }) => {
  const days = Array.from({ length: 40 }, (_, sortIndex) => buildDay({ sortIndex }));
  const blocks = days.map((day, index) => {
    const body = listNumberedTexts('Line', index + 1).join('\n');
    return buildBlock('text', { dayId: day.id, payload: { body } });
  });
  await launchExportSheet(page, buildDocument({ days, blocks }));

  const { pageTexts } = await exportPdf(page);

  expect(pageTexts.filter(text => !/Line \d+$/.test(text))).toEqual([]);
});

test('the PDF embeds the fonts of the app', async ({ page }) => {
  await launchExportSheet(page, buildOneDayDocument([]));

  expect((await exportPdf(page)).fontNames).toEqual(
    expect.arrayContaining(['BricolageGrotesque-Bold', 'JetBrainsMono-Regular']),
  );
});

for (const [locale, paperSize, aspectRatio] of [
  ['en-GB', 'A4', 297 / 210],
  ['en-US', 'Letter', 11 / 8.5],
] as const) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`the paper size is ${paperSize}`, async ({ page }) => {
      await launchExportSheet(page, buildOneDayDocument([]));

      const { pageSize } = await exportPdf(page);

      expect(pageSize.height / pageSize.width).toBeCloseTo(aspectRatio);
    });
  });
}

test('the preview shows the pages and shares them', async ({ page }) => {
  await launchExportSheet(page, buildOneDayDocument([buildBlock('text')]));

  await pressButton(page, 'Preview');

  await expect(page.getByText('1 page · Lisbon.pdf')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  expect((await exportPdf(page)).text).toContain('Skip the queue');
});

test('the sheet of day 10 of 60 opens with that day and Export in view', async ({ page }) => {
  const days = Array.from({ length: 60 }, (_, sortIndex) => buildDay({ sortIndex }));
  await launchApp(page, [buildDocument({ days })]);
  await openTrip(page, 'Lisbon');
  await openDay(page, 'Day 10');

  await openDayExportSheet(page);

  await expect(page.getByRole('radio', { name: 'Day 10', checked: true })).toBeInViewport();
  await expect(getButton(page, 'Export')).toBeInViewport();
});

test('a calendar file reads back with commas, line breaks and emoji', async ({ page }) => {
  const text = 'Tram 15, then pastéis 🥐\nBring cash; no cards';
  const block = buildBlock('time', { payload: { start: '09:00', end: '10:30', text } });
  await launchExportSheet(page, buildOneDayDocument([block]));

  await selectExportOption(page, 'Calendar (.ics)');
  const { fileName, bytes } = await exportFile(page);

  expect(fileName).toBe('Lisbon.ics');
  expect(parseCalendarEvents(bytes.toString())).toMatchObject([
    { summary: 'Lisbon: Belém', start: '2027-06-04' },
    { summary: 'Tram 15, then pastéis 🥐', description: text, start: '2027-06-04T09:00:00' },
  ]);
});
