import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildBlock } from '../../../test/builders';
import { buildDatedTrip } from '../../../test/datedTrips';
import { pressButton, typeText } from '../../../test/render';
import { listDayRows, openTrip, selectMenuItem } from '../../../test/tripScreens';
import { addBlock } from '../../domain/edits/blockEdits';
import { setDayDate } from '../../domain/edits/dayEdits';

const lisbon = buildDatedTrip({
  endDate: '2027-06-04',
  labels: { '2027-06-03': 'Alfama', '2027-06-04': 'Sintra' },
  blocks: { '2027-06-03': [buildBlock('text')] },
});

async function selectDayAction(name: string) {
  const runtime = await openTrip(lisbon);
  await fireEventAsync(screen.getByRole('button', { name: /^Alfama ·/ }), 'longPress');
  await selectMenuItem(name);
  return runtime;
}

describe("a day's menu", () => {
  it('edits the label', async () => {
    await selectDayAction('Edit label');

    await typeText('Label', ' Old town ');
    await pressButton('Save');

    expect(await listDayRows()).toContain('Old town · Day 1 · Thu 3 Jun · 1 block');
  });

  it('keeps a date that changed while the label was being edited', async () => {
    const { tripStore } = await selectDayAction('Edit label');
    await typeText('Label', 'Old town');
    await act(async () => tripStore.editTrip(lisbon.trip.id, setDayDate(lisbon.days[0].id, null)));

    await pressButton('Save');

    expect(await listDayRows()).toContain('Old town · Day 2 · No date · 1 block');
  });

  it('changes the date', async () => {
    await selectDayAction('Change date');

    await typeText('Choose date', '2027-06-05');
    await pressButton('Save');

    expect(await listDayRows()).toContain('Alfama · Day 2 · Sat 5 Jun · 1 block');
  });

  it.each([
    ['2027-06-04', 'Another day has this date. Both will stay in the trip.'],
    ['2027-06-09', 'The trip will be extended to this date.'],
  ])('explains the effect of the date %s', async (date, expectedHint) => {
    await selectDayAction('Change date');

    await typeText('Choose date', date);

    expect(screen.getByText(expectedHint)).toBeVisible();
  });

  it('clears the date', async () => {
    await selectDayAction('Clear date');

    expect(await listDayRows()).toContain('Alfama · Day 2 · No date · 1 block');
  });

  it('restores a cleared date on Undo', async () => {
    await selectDayAction('Clear date');

    await pressButton('Undo');

    expect(await listDayRows()).toContain('Alfama · Day 1 · Thu 3 Jun · 1 block');
  });

  it('swaps the dates of two days', async () => {
    await selectDayAction('Swap with another day');

    await selectMenuItem(/Sintra/);

    expect(await listDayRows()).toEqual([
      'Sintra · Day 1 · Thu 3 Jun · No blocks',
      'Alfama · Day 2 · Fri 4 Jun · 1 block',
    ]);
  });

  it('opens Export with the day selected', async () => {
    await selectDayAction('Export this day');

    expect(await screen.findByRole('radio', { name: /Alfama/ })).toBeChecked();
  });

  it('deletes the day with its blocks', async () => {
    const { tripStore } = await selectDayAction('Delete day');

    await pressButton('Delete day and 1 block');

    expect(tripStore.listDocuments()).toMatchObject([{ days: [{ label: 'Sintra' }], blocks: [] }]);
  });

  it('moves the blocks of a deleted day to Trip Info', async () => {
    const { tripStore } = await selectDayAction('Delete day');

    await pressButton('Move 1 block to Trip Info');

    expect(tripStore.listDocuments()).toMatchObject([
      { days: [{ label: 'Sintra' }], blocks: [{ dayId: null }] },
    ]);
  });

  it('asks again if a block arrived during the confirmation', async () => {
    const { tripStore } = await selectDayAction('Delete day');
    const edit = addBlock(lisbon.days[0].id, buildBlock('link'));
    await act(async () => tripStore.editTrip(lisbon.trip.id, edit));

    await pressButton('Delete day and 1 block');

    expect(tripStore.listDocuments()[0].blocks).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Delete day and 2 blocks' })).toBeOnTheScreen();
  });

  it('keeps the day on Cancel', async () => {
    const { tripStore } = await selectDayAction('Delete day');

    await pressButton('Cancel');

    expect(tripStore.listDocuments()).toEqual([lisbon]);
  });
});
