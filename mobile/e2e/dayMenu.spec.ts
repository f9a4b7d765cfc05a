import { buildBlock } from '../test/builders';
import { buildDatedTrip } from '../test/datedTrips';
import { launchApp, pressButton } from './support/app';
import { getBlockCards } from './support/blocks';
import { expect, test } from './support/fixtures';
import { longPressElement } from './support/gestures';
import { getDayRows, openDay, openTrip } from './support/trips';

test.beforeEach(async ({ page }) => {
  const labels = { '2027-06-03': 'Beach', '2027-06-05': 'Museums' };
  await launchApp(page, [
    buildDatedTrip({ labels, blocks: { '2027-06-03': [buildBlock('text')] } }),
  ]);
  await openTrip(page, 'Lisbon');
});

test("a long press on a day's row swaps its date with another day's", async ({ page }) => {
  await longPressElement(getDayRows(page, 'Beach'));

  await pressButton(page, 'Swap with another day');
  await pressButton(page.getByRole('dialog'), /^Museums/);

  await expect(getDayRows(page)).toHaveText([/Museums.*3 Jun/, /4 Jun/, /Beach.*5 Jun · 1 block/]);
});

test('deleting the open day returns to the trip, with its block in Trip Info', async ({ page }) => {
  await openDay(page, 'Beach');

  await pressButton(page, 'Day options');
  await pressButton(page, 'Delete day');
  await pressButton(page, 'Move 1 block to Trip Info');

  await expect(getDayRows(page)).toHaveText([/4 Jun/, /Museums/]);
  await expect(getBlockCards(page)).toHaveText([/Skip the queue/]);
});
