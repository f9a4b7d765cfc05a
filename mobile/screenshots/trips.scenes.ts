import { fillField, launchApp, pressButton } from '../e2e/support/app';
import { openTrip, pickDates, selectTripAction } from '../e2e/support/trips';
import { launchSamples, scrollScreen, waitForText } from './support/actions';
import { test } from './support/fixtures';

test('first trip', async ({ page, captureScreen }) => {
  await launchApp(page);
  await waitForText(page, 'No trips yet');
  await captureScreen('empty');
  await pressButton(page, 'New trip');
  await captureScreen('new');
  await pressButton(page, 'Save');
  await captureScreen('new-invalid');
  await fillField(page, 'Title', 'Lisbon');
  await pickDates(page, '2027-06-03', '2027-06-05');
  await page.getByRole('radio', { name: 'Tram' }).click();
  await captureScreen('new-filled');
  await pressButton(page, 'Close');
  await captureScreen('new-discard-dialog');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Clear dates');
  await pressButton(page, 'Save');
  await captureScreen('detail-empty');
  await pressButton(page, 'Add block');
  await captureScreen('add-block-menu');
});

test('trip list and detail', async ({ page, captureScreen }) => {
  await launchSamples(page);
  await captureScreen('list');
  await openTrip(page, 'Bangkok');
  await captureScreen('detail');
  await pressButton(page, 'Back');
  await openTrip(page, 'Japan by rail');
  await waitForText(page, 'Before we go');
  await scrollScreen(page, 600);
  await captureScreen('detail-scrolled');
});

test('trip menu', async ({ page, captureScreen }) => {
  await launchSamples(page);
  await openTrip(page, 'Bangkok');
  await pressButton(page, 'Trip options');
  await captureScreen('menu');
  await pressButton(page, 'Rename');
  await captureScreen('rename');
  await pressButton(page, 'Close');
  await selectTripAction(page, 'Change cover');
  await captureScreen('cover');
  await pressButton(page, 'Close');
  await selectTripAction(page, 'Duplicate trip');
  await captureScreen('duplicate');
  await pressButton(page, 'Close');
  await selectTripAction(page, 'Delete trip');
  await captureScreen('delete-dialog');
  await pressButton(page.getByRole('alertdialog'), 'Delete trip');
  await captureScreen('deleted-toast');
});

test('trip dates', async ({ page, captureScreen }) => {
  await launchSamples(page);
  await openTrip(page, 'Bangkok');
  await selectTripAction(page, 'Edit dates');
  await captureScreen('dates');
  await pickDates(page, '2027-06-03', '2027-06-04');
  await pressButton(page, 'Save');
  await captureScreen('dates-shorten-dialog');
  await pressButton(page, 'Cancel');
  await pickDates(page, '2027-06-10', '2027-06-12');
  await pressButton(page, 'Save');
  await captureScreen('dates-move-dialog');
});

test('search', async ({ page, captureScreen }) => {
  await launchSamples(page);
  await pressButton(page, 'Search');
  await captureScreen('search');
  await fillField(page, 'Search all trips', 'market');
  await captureScreen('search-results');
  await fillField(page, 'Search all trips', 'zeppelin');
  await captureScreen('search-no-results');
});
