import { readFile } from 'node:fs/promises';

import { launchApp, pressButton } from '../e2e/support/app';
import { addImageBlock, addTextBlock, launchDay, openFirstDay } from '../e2e/support/blocks';
import { shareTrip } from '../e2e/support/sharing';
import { openDay, openTrip } from '../e2e/support/trips';
import { getTripKey } from '../src/store/tripStorage';
import { buildBlock, TRIP_ID } from '../test/builders';
import { buildDayDocument } from '../test/dayBuilders';
import { waitForText } from './support/actions';
import { test } from './support/fixtures';

test('unreadable trip', async ({ page, captureScreen }) => {
  await page.addInitScript(key => localStorage.setItem(key, '{"trip":'), getTripKey(TRIP_ID));
  await launchApp(page);
  await waitForText(page, 'looks damaged');
  await captureScreen('unreadable-trip');
  await pressButton(page, 'Remove');
  await captureScreen('unreadable-trip-dialog');
});

test('failed write', async ({ page, captureScreen }) => {
  await launchDay(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('No space left on device');
    };
  });
  await addTextBlock(page, 'Dinner at 7');
  await waitForText(page, 'Free up storage');
  await captureScreen('write');
});

test('failed launch', async ({ page, captureScreen }) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await launchApp(page);
  await waitForText(page, 'Try again');
  await captureScreen('launch');
});

test('render error', async ({ page, consoleErrors, captureScreen }) => {
  await launchApp(page, [buildDayDocument()]);
  await waitForText(page, 'Lisbon');
  await page.evaluate(() => Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'format'));
  await openTrip(page, 'Lisbon');
  await waitForText(page, 'Something went wrong');
  // React logs the error that this scene causes.
  consoleErrors.length = 0;
  await captureScreen('render');
});

test('failed uploads', async ({ page, captureScreen }) => {
  await shareTrip(page);
  await pressButton(page, 'Back');
  await openDay(page, 'Day 1');
  await page.route(/\/(changes|media)/, route => route.abort());
  await addImageBlock(page, await readFile('assets/icon.png'));
  await waitForText(page, 'Your changes are saved on this device');
  await captureScreen('upload');
});

test('missing image', async ({ page, context, captureScreen }) => {
  await launchDay(page, [buildBlock('image', { payload: { caption: 'Train tickets' } })]);
  await captureScreen('image-missing');
  await context.setOffline(true);
  await captureScreen('image-offline');
});

test('rejected change', async ({ page, captureScreen }) => {
  const block = buildBlock('text');
  const document = buildDayDocument([block]);
  document.sync.failures = { [block.id]: 'A trip can hold up to 5,000 blocks.' };
  await launchApp(page, [document]);
  await openFirstDay(page);
  await captureScreen('rejected-change');
  await pressButton(page, 'Discard');
  await captureScreen('rejected-change-dialog');
});
