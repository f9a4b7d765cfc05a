import { getButton, pressButton } from '../e2e/support/app';
import { launchDay, selectBlockAction } from '../e2e/support/blocks';
import { getCenter, startTouch } from '../e2e/support/gestures';
import { getPins } from '../e2e/support/maps';
import { openDay, openTrip } from '../e2e/support/trips';
import { buildBlock } from '../test/builders';
import { buildDayBagChecklist } from '../test/dayBuilders';
import { launchSamples, scrollScreen, selectDayAction } from './support/actions';
import { test } from './support/fixtures';

test('day detail', async ({ page, captureScreen }) => {
  await launchSamples(page);
  await openTrip(page, 'Bangkok');
  await openDay(page, 'Old City');
  await getPins(page).first().waitFor();
  await captureScreen('detail-1');
  await scrollScreen(page, 600);
  await captureScreen('detail-2');
  await scrollScreen(page, 640);
  await captureScreen('detail-3');
  await pressButton(page, 'View image full screen');
  await captureScreen('image-viewer');
});

test('empty day', async ({ page, captureScreen }) => {
  await launchDay(page);
  await captureScreen('empty');
});

test('day menu', async ({ page, captureScreen }) => {
  await launchDay(page, [buildBlock('time'), buildDayBagChecklist()]);
  await pressButton(page, 'Day options');
  await captureScreen('menu');
  await pressButton(page, 'Change date');
  await captureScreen('edit');
  await pressButton(page, 'Close');
  await selectDayAction(page, 'Delete day');
  await captureScreen('delete-dialog');
  await pressButton(page, 'Cancel');
  await selectDayAction(page, 'Swap with another day');
  await captureScreen('swap-menu');
});

test('block menu', async ({ page, captureScreen }) => {
  await launchDay(page, [buildDayBagChecklist({ pinned: true }), buildBlock('phone')]);
  await pressButton(page, 'Options for Day bag');
  await captureScreen('block-menu');
  await pressButton(page, 'Delete');
  await captureScreen('block-delete-dialog');
  await pressButton(page, 'Cancel');
  await selectBlockAction(page, 'Day bag', 'Move to…');
  await captureScreen('block-move-menu');
  await pressButton(page, /^Belém/);
  await captureScreen('block-moved-toast');
  await pressButton(page, /Tap to call/);
  await captureScreen('call-unavailable-toast');
});

test('drag', async ({ page, captureScreen }) => {
  await launchDay(page, [buildBlock('text'), buildBlock('time'), buildBlock('link')]);
  const { x, y } = await getCenter(getButton(page, 'Reorder Skip the queue'));
  const touch = await startTouch(page, { x, y });
  await touch.moveTo({ x, y: y + 70 });
  await captureScreen('drag');
});
