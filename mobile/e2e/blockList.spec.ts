import { buildBlock } from '../test/builders';
import { buildDayDocument, buildNumberedBlocks, buildTextBlocks } from '../test/dayBuilders';
import { getButton, launchApp, pressButton } from './support/app';
import {
  addTextBlock,
  dragBlockAbove,
  getBlockCards,
  launchDay,
  openFirstDay,
  selectBlockAction,
} from './support/blocks';
import { expect, test } from './support/fixtures';
import { dragElement, getCenter, startTouch } from './support/gestures';

test('acceptance 2: a link dragged to the top is still there after reopening', async ({ page }) => {
  const expectedOrder = [/example\.com/, /Skip the queue/, /Tram to the castle/];
  await launchDay(page, [buildBlock('text'), buildBlock('time'), buildBlock('link')]);

  await dragBlockAbove(page, 'example.com', 'Skip the queue');
  await expect(getBlockCards(page)).toHaveText(expectedOrder);
  await page.reload();
  await openFirstDay(page);

  await expect(getBlockCards(page)).toHaveText(expectedOrder);
});

test('a block can be dragged after a row was inserted above it', async ({ page }) => {
  await launchDay(page, buildTextBlocks('First', 'Second', 'Third'));
  await selectBlockAction(page, 'First', 'Duplicate');

  await dragBlockAbove(page, 'Third', 'Second');

  await expect(getBlockCards(page)).toHaveText([/First/, /First/, /Third/, /Second/]);
});

test('a swipe on the body of a block scrolls without reordering', async ({ page }) => {
  await launchDay(page, buildNumberedBlocks(9));

  await dragElement(getButton(page, 'Note 5'), 200);

  await expect(getButton(page, 'Note 1')).not.toBeInViewport();
  await expect(getBlockCards(page).nth(4)).toContainText('Note 5');
});

test('a block held at the bottom edge scrolls the list to its end', async ({ page }) => {
  await launchDay(page, buildNumberedBlocks(40));
  const start = await getCenter(getButton(page, 'Reorder Note 9'));

  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x, y: 680 });
  await expect(getButton(page, 'Note 40')).toBeInViewport({ ratio: 1, timeout: 45_000 });
  await getCenter(getButton(page, 'Note 40'));
  await expect(getButton(page, 'Reorder Note 9')).toBeInViewport();
  await touch.endTouch();

  await expect(getBlockCards(page).last()).toHaveText(/Note 9$/);
});

test('a block added to a day of 200 blocks is scrolled into view', async ({ page }) => {
  await launchDay(page, buildNumberedBlocks(200));

  await addTextBlock(page, 'Buy stamps');

  await expect(getButton(page, 'Buy stamps')).toBeInViewport({ timeout: 45_000 });
});

test('a day of 200 blocks opens at the block of a search result', async ({ page }) => {
  const blocks = buildNumberedBlocks(200);
  blocks[150].payload.body = 'Buy stamps';
  await launchApp(page, [buildDayDocument(blocks)]);
  await pressButton(page, 'Search');
  await page.getByLabel('Search all trips').fill('stamps');

  await pressButton(page, /Buy stamps/);

  await expect(getButton(page, 'Options for Buy stamps')).toBeInViewport({ timeout: 45_000 });
});

test('only the locations near the viewport mount a map', async ({ page }) => {
  await launchDay(
    page,
    Array.from({ length: 7 }, () => buildBlock('location')),
  );
  const firstMap = getBlockCards(page).first().locator('canvas');
  const lastMap = getBlockCards(page).last().locator('canvas');
  await expect(firstMap).toBeAttached();
  await expect(lastMap).not.toBeAttached();

  await getBlockCards(page).last().scrollIntoViewIfNeeded();

  await expect(lastMap).toBeAttached();
  await expect(firstMap).not.toBeAttached();
});
