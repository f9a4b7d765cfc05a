import { fillField, launchApp, pressButton } from '../e2e/support/app';
import { openDay, openTrip, selectTripAction } from '../e2e/support/trips';
import { MAX_LENGTH } from '../src/domain/limits';
import { buildBlock, buildChecklistItem } from '../test/builders';
import { buildDayDocument } from '../test/dayBuilders';
import { scrollScreen, waitForText } from './support/actions';
import { test } from './support/fixtures';

const PHRASE =
  'Llanfairpwllgwyngyllgogerychwyrndrobwll and the long way round the coast by train. ';

function buildLongText(field: keyof typeof MAX_LENGTH) {
  return ''.padEnd(MAX_LENGTH[field], PHRASE).trim();
}

test.beforeEach(async ({ page }) => {
  const items = [buildChecklistItem({ text: buildLongText('checklistItem') })];
  const url = `https://bookings.example.com/${'confirmation'.repeat(30)}`;
  const document = buildDayDocument([
    buildBlock('time', {
      pinned: true,
      payload: { end: '23:30', text: buildLongText('timeText') },
    }),
    buildBlock('checklist', { payload: { title: buildLongText('checklistTitle'), items } }),
    buildBlock('link', { payload: { url } }),
    buildBlock('phone', { payload: { label: buildLongText('phoneLabel') } }),
    buildBlock('location', {
      payload: { name: buildLongText('locationName'), address: buildLongText('locationAddress') },
    }),
  ]);
  document.trip.title = buildLongText('tripTitle');
  document.days[0].label = buildLongText('dayLabel');
  await launchApp(page, [document]);
  await waitForText(page, 'Llanfair');
});

test('long trip title', async ({ page, captureScreen }) => {
  await captureScreen('trips');
  await pressButton(page, 'Search');
  await fillField(page, 'Search all trips', 'coast');
  await captureScreen('search');
  await pressButton(page, 'Back');
  await openTrip(page, 'Llanfair');
  await captureScreen('trip');
  await selectTripAction(page, 'Delete trip');
  await captureScreen('dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Export PDF');
  await captureScreen('export');
});

test('long blocks', async ({ page, captureScreen }) => {
  await openTrip(page, 'Llanfair');
  await openDay(page, 'Llanfair.*');
  await captureScreen('day-1');
  await scrollScreen(page, 560);
  await captureScreen('day-2');
  await pressButton(page, 'Map');
  await captureScreen('map');
  await pressButton(page, 'Close');
  await pressButton(page, 'Day options');
  await captureScreen('menu');
});
