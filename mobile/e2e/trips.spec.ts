import type { Page } from '@playwright/test';

import { buildBlock, buildChecklistItem, NOW } from '../test/builders';
import { buildDatedTrip } from '../test/datedTrips';
import { fillField, getButton, launchApp, openTab, pressButton } from './support/app';
import { addTextBlock, dragBlockAbove, getBlockCards, saveBlock } from './support/blocks';
import { expect, test } from './support/fixtures';
import {
  createTrip,
  getDayRows,
  openDay,
  openTrip,
  pickDates,
  selectTripAction,
} from './support/trips';

test('acceptance 1: a first trip with dates has one card and three days', async ({ page }) => {
  await launchApp(page);

  await createTrip(page, 'Lisbon', '2027-06-03', '2027-06-05');

  await expect(getDayRows(page)).toHaveText([/3 Jun/, /4 Jun/, /5 Jun/]);
  await pressButton(page, 'Back');
  await expect(getButton(page, /Lisbon/)).toHaveText([/3–5 Jun/]);
});

test('a first note in a new dated trip takes at most 8 taps', async ({ page }) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
  // The picker opens on today's date, and reports no change if that date is picked.
  await page.clock.install({ time: NOW });
  await launchApp(page);

  // On a phone, a date is one tap on the calendar.
  async function tapDate(label: string, date: string) {
    await page.getByLabel(label).click();
    await page.getByLabel(label).fill(date);
  }

  await pressButton(page, 'New trip');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.type('Lisbon');
  await pressButton(page, /^Start date/);
  await tapDate('Choose start date', '2027-06-03');
  await tapDate('Choose end date', '2027-06-05');
  await pressButton(page, 'Save');
  await openDay(page, 'Day 1');
  await pressButton(page, 'Add text');
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
  await page.keyboard.type('Buy tram tickets');
  await pressButton(page, 'Save');

  await expect(getBlockCards(page)).toHaveText([/Buy tram tickets/]);
  expect(tapCount).toBe(8);
});

test('a trip, its label and its note survive a reload', async ({ page }) => {
  await launchApp(page);
  await createTrip(page, 'Lisbon', '2027-06-03', '2027-06-05');
  await openDay(page, 'Day 2');
  await addTextBlock(page, 'Skip the queue');
  await pressButton(page, 'Day options');
  await pressButton(page, 'Edit label');
  await fillField(page, 'Label', 'Belém');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Belém' })).toBeVisible();

  await page.reload();

  await openTrip(page, 'Lisbon');
  await openDay(page, 'Belém');
  await expect(getBlockCards(page)).toHaveText([/Skip the queue/]);
});

test('a block added to Trip Info is dragged to its top', async ({ page }) => {
  const blocks = { '2027-06-04': [buildBlock('time', { pinned: true })] };
  await launchApp(page, [buildDatedTrip({ blocks, tripInfoBlocks: [buildBlock('text')] })]);
  await openTrip(page, 'Lisbon');
  await pressButton(page, 'Add block');
  await pressButton(page, 'Text');
  await fillField(page, 'Note', 'Door code 4471');
  await saveBlock(page);

  await dragBlockAbove(page, 'Door code 4471', 'Skip the queue');

  await expect(getBlockCards(page)).toHaveText([/Door code/, /Skip the queue/, /Day 2.*Tram/]);
});

test('editing both dates can move the whole plan', async ({ page }) => {
  await launchApp(page, [buildDatedTrip({ blocks: { '2027-06-04': [buildBlock('text')] } })]);
  await openTrip(page, 'Lisbon');
  await selectTripAction(page, 'Edit dates');

  await pickDates(page, '2027-06-10', '2027-06-12');
  await pressButton(page, 'Save');
  await pressButton(page, 'Move the plan');

  await expect(getDayRows(page)).toHaveText([/10 Jun/, /11 Jun · 1 block/, /12 Jun/]);
});

test('shortening the dates keeps a planned day, undated', async ({ page }) => {
  await launchApp(page, [buildDatedTrip({ blocks: { '2027-06-05': [buildBlock('text')] } })]);
  await openTrip(page, 'Lisbon');
  await selectTripAction(page, 'Edit dates');

  await pickDates(page, '2027-06-03', '2027-06-03');
  await pressButton(page, 'Save');
  await pressButton(page, 'Change dates');

  await expect(getDayRows(page)).toHaveText([/3 Jun/, /No date · 1 block/]);
});

test('a deleted trip is restored from Settings after a reload', async ({ page }) => {
  await launchApp(page, [buildDatedTrip()]);
  await openTrip(page, 'Lisbon');
  await selectTripAction(page, 'Delete trip');
  await pressButton(page.getByRole('alertdialog'), 'Delete trip');
  await expect(page.getByRole('heading', { name: 'No trips yet' })).toBeVisible();
  await page.reload();

  await openTab(page, 'Settings');
  await pressButton(page, /^Recently deleted/);
  await pressButton(page, 'Restore Lisbon');

  await pressButton(page, 'Back');
  await openTab(page, 'Trips');
  await openTrip(page, 'Lisbon');
  await expect(getDayRows(page)).toHaveCount(3);
});

test('a duplicate starts on a new date with its checklist unchecked', async ({ page }) => {
  const items = [buildChecklistItem({ text: 'Passport', done: true })];
  const tripInfoBlocks = [buildBlock('checklist', { payload: { items } })];
  await launchApp(page, [buildDatedTrip({ tripInfoBlocks })]);
  await openTrip(page, 'Lisbon');

  await selectTripAction(page, 'Duplicate trip');
  await pressButton(page, /^New start date/);
  await page.getByLabel('Choose new start date').fill('2028-04-10');
  await page.getByRole('radio', { name: 'Uncheck all' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Lisbon copy' })).toBeVisible();
  await expect(getDayRows(page)).toHaveText([/10 Apr/, /11 Apr/, /12 Apr/]);
  await expect(page.getByRole('checkbox', { name: 'Passport' })).not.toBeChecked();
});

test.describe('a trip of 366 days', () => {
  async function scrollToDay(page: Page, title: string) {
    await launchApp(page, [buildDatedTrip({ startDate: '2028-01-01', endDate: '2028-12-31' })]);
    await openTrip(page, 'Lisbon');
    await getDayRows(page, 'Day 1').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 600);
      await expect(getDayRows(page, title)).toBeAttached({ timeout: 200 });
    }).toPass({ intervals: [0] });
  }

  test('scrolls to its last day with few rows mounted', async ({ page }) => {
    await scrollToDay(page, 'Day 366');

    expect(await getDayRows(page).count()).toBeLessThan(100);
  });

  test('shows the same rows after a day was opened', async ({ page }) => {
    await scrollToDay(page, 'Day 80');
    await openDay(page, 'Day 80');

    await pressButton(page, 'Back');

    await expect(getDayRows(page, 'Day 80')).toBeInViewport();
  });
});
