import { buildBlock } from '../test/builders';
import { buildDatedTrip } from '../test/datedTrips';
import { fillField, launchApp, pressButton } from './support/app';
import { getBlockCards } from './support/blocks';
import { expect, test } from './support/fixtures';

/** Builds several screens of notes that end with `lastBody`. */
function buildNotes(lastBody: string) {
  const bodies = [...Array.from({ length: 30 }, (_, index) => `Note ${index}`), lastBody];
  return bodies.map(body => buildBlock('text', { payload: { body } }));
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, [
    buildDatedTrip({ blocks: { '2027-06-04': buildNotes('Pastéis de Belém') } }),
    buildDatedTrip({ title: 'Porto', tripInfoBlocks: buildNotes('Door code 4471') }),
  ]);
  await pressButton(page, 'Search');
});

test('a search result opens its day, scrolled to the block', async ({ page }) => {
  await fillField(page, 'Search all trips', 'PASTEIS');

  await pressButton(page, /^Pastéis de Belém Lisbon · Day 2/);

  await expect(getBlockCards(page).filter({ hasText: 'Pastéis' })).toBeInViewport();
});

test('a search result opens Trip Info, scrolled to the block', async ({ page }) => {
  await fillField(page, 'Search all trips', '4471');

  await pressButton(page, 'Door code 4471 Porto · Trip Info');

  await expect(getBlockCards(page).filter({ hasText: 'Door code' })).toBeInViewport();
});
