import { screen } from '@testing-library/react-native';

import { buildBlock, buildDocument, NOW } from '../../../test/builders';
import { buildDatedTrip } from '../../../test/datedTrips';
import { pressButton, renderApp, typeText } from '../../../test/render';
import { selectTripAction } from '../../../test/tripScreens';

const lisbon = buildDatedTrip({
  blocks: { '2027-06-04': [buildBlock('text', { payload: { body: 'Pastéis de Belém' } })] },
  tripInfoBlocks: [buildBlock('text', { payload: { body: 'Door code 4471' } })],
});
const deletedTrip = buildDocument({ trip: { title: 'Oslo', deletedAt: NOW } });

async function enterQuery(query: string) {
  await renderApp({ documents: [lisbon, deletedTrip] });
  await pressButton('Search');
  await typeText('Search all trips', query);
}

describe('Search', () => {
  it('shows a highlighted match with its trip and day', async () => {
    await enterQuery('PASTEIS');

    expect(screen.getByText('Pastéis')).toBeVisible();
    expect(screen.getByText('Lisbon · Day 2 · Fri 4 Jun')).toBeVisible();
  });

  it('opens the trip of a Trip Info block', async () => {
    await enterQuery('4471');

    await pressButton(/Door code/);

    expect(screen.getByRole('heading', { name: 'Lisbon' })).toBeVisible();
  });

  it('does not find a deleted trip', async () => {
    await enterQuery('oslo');

    expect(screen.getByText('No matches')).toBeVisible();
  });

  it('reflects an edit that was made in an opened result', async () => {
    await enterQuery('4471');
    await pressButton(/Door code/);
    await selectTripAction('Rename');
    await typeText('Title', 'Portugal');
    await pressButton('Save');

    await pressButton('Back');

    expect(await screen.findByText('Portugal · Trip Info')).toBeVisible();
  });

  it('returns to the prompt when the query is cleared', async () => {
    await enterQuery('door');

    await pressButton('Clear search');

    expect(screen.getByText('Find anything')).toBeVisible();
  });
});
