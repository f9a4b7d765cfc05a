import { fillField, pressButton } from '../e2e/support/app';
import { launchDay } from '../e2e/support/blocks';
import { getPins, tapMap } from '../e2e/support/maps';
import { openDay, openTrip } from '../e2e/support/trips';
import { buildBlock } from '../test/builders';
import { launchSamples, waitForText } from './support/actions';
import { test } from './support/fixtures';

const PALACE = buildBlock('location', {
  payload: { name: 'Grand Palace', lat: 13.75, lng: 100.4913, address: 'Na Phra Lan Road' },
});

test('map viewer', async ({ page, captureScreen }) => {
  await launchSamples(page);
  await openTrip(page, 'Bangkok');
  await pressButton(page, 'Map');
  await getPins(page, /Wat Traimit/).waitFor();
  await captureScreen('trip');
  await pressButton(page, 'Close');
  await openDay(page, 'Old City');
  await pressButton(page, 'Map');
  await captureScreen('day');
  await pressButton(page, 'Close');
  await pressButton(page, 'Move the map of Grand Palace');
  await captureScreen('block-unlocked');
  await pressButton(page, 'Show Grand Palace full screen');
  await captureScreen('block');
});

test('place search', async ({ page, captureScreen }) => {
  await launchDay(page);
  await pressButton(page, 'Add location');
  await fillField(page, 'Search for a place', 'Qxzw guesthouse');
  await waitForText(page, 'No places found');
  await captureScreen('search-no-results');
  await fillField(page, 'Search for a place', 'wat pho');
  await waitForText(page, 'Bangkok');
  await captureScreen('search-results');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Use my location');
  await waitForText(page, 'Location is off');
  await captureScreen('location-denied');
});

test('map picker', async ({ page, captureScreen }) => {
  await launchDay(page, [PALACE]);
  await pressButton(page, 'Add location');
  await pressButton(page, 'Pick point from map');
  await captureScreen('picker');
  await tapMap(page, { x: 10, y: 20 });
  await pressButton(page, 'Use my location');
  await waitForText(page, 'Location is off');
  await captureScreen('picker-denied');
});

test('no places', async ({ page, captureScreen }) => {
  await launchDay(page);
  await pressButton(page, 'Map');
  await captureScreen('empty');
});

test('tile failure', async ({ page, context, captureScreen }) => {
  await context.route('**/*.mvt', route => route.abort());
  await launchDay(page, [PALACE]);
  await waitForText(page, /The map couldn.t load/);
  await captureScreen('failed-block');
  await pressButton(page, 'Map');
  await page.getByRole('alert').waitFor();
  await captureScreen('failed-viewer');
});

test('no map provider', async ({ page, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('preview:map', 'off'));
  await launchDay(page, [PALACE]);
  await pressButton(page, 'Add location');
  await captureScreen('no-provider-editor');
  await pressButton(page, 'Close');
  await pressButton(page, 'Map');
  await captureScreen('no-provider-viewer');
});
