import { screen } from '@testing-library/react-native';

import { buildBlock, buildChecklistItem } from '../../../test/builders';
import { buildDatedTrip } from '../../../test/datedTrips';
import { pressButton, selectOption, typeText } from '../../../test/render';
import { openTrip, selectTripAction } from '../../../test/tripScreens';

async function openForm(document = buildDatedTrip()) {
  const runtime = await openTrip(document);
  await selectTripAction('Duplicate trip');
  return runtime;
}

describe('Duplicate trip', () => {
  it('opens a copy that starts on the new date', async () => {
    await openForm();
    await pressButton(/^New start date/);
    await typeText('Choose new start date', '2028-04-10');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Lisbon copy' })).toBeVisible();
    expect(screen.getByText('10–12 Apr 2028 · 3 days')).toBeVisible();
  });

  it('unchecks the checklists of the copy only', async () => {
    const items = [buildChecklistItem({ done: true })];
    const tripInfoBlocks = [buildBlock('checklist', { payload: { items } })];
    const { tripStore } = await openForm(buildDatedTrip({ tripInfoBlocks }));
    await selectOption('Uncheck all');

    await pressButton('Save');

    expect(tripStore.listDocuments().map(({ blocks }) => blocks[0].payload)).toMatchObject([
      { items: [{ done: true }] },
      { items: [{ done: false }] },
    ]);
  });

  it('suggests a title within the length limit', async () => {
    await openForm(buildDatedTrip({ title: 'x'.repeat(80) }));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(`${'x'.repeat(75)} copy`);
  });

  it('warns of images that have not downloaded', async () => {
    const image = buildBlock('image', { payload: { localUri: null, remotePath: '/media/1' } });

    await openForm(buildDatedTrip({ blocks: { '2027-06-03': [image] } }));

    expect(screen.getByText(/^Some images haven't downloaded/)).toBeVisible();
  });
});
