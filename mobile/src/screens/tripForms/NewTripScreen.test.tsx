import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, selectOption, typeText } from '../../../test/render';
import { listDayRows, pickDates } from '../../../test/tripScreens';

async function openForm(title = 'Lisbon') {
  const runtime = await renderApp();
  await pressButton('New trip');
  await typeText('Title', title);
  return runtime;
}

describe('New trip', () => {
  it('opens the trip with a day for each date', async () => {
    await openForm();
    await pickDates('2027-06-03', '2027-06-05');

    await pressButton('Save');

    expect(await listDayRows()).toEqual([
      'Day 1 · Thu 3 Jun · No blocks',
      'Day 2 · Fri 4 Jun · No blocks',
      'Day 3 · Sat 5 Jun · No blocks',
    ]);
  });

  it('saves the chosen cover', async () => {
    const { tripStore } = await openForm();
    await selectOption('Tram');

    await pressButton('Save');

    expect(tripStore.listDocuments()[0].trip.coverEmoji).toBe('🚋');
  });

  it('cleans a pasted title', async () => {
    const { tripStore } = await openForm('\u202D Lisbon\nand Porto ');

    await pressButton('Save');

    expect(tripStore.listDocuments()[0].trip.title).toBe('Lisbon and Porto');
  });

  it.each([
    ['  ', 'Give your trip a title'],
    ['x'.repeat(81), 'Use 80 characters or fewer'],
  ])('rejects the title "%s"', async (title, expectedMessage) => {
    const { tripStore } = await openForm(title);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(tripStore.listDocuments()).toEqual([]);
  });

  it.each([
    ['2027-06-02', 'End date must be on or after start date'],
    ['2028-06-03', 'A trip can have up to 366 days'],
  ])('rejects the end date %s', async (endDate, expectedMessage) => {
    await openForm();
    await pickDates('2027-06-03', endDate);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('moves on to an end date that starts at the picked start date', async () => {
    await openForm();
    await pressButton(/^Start date/);

    await typeText('Choose start date', '2027-03-12');

    expect(screen.getByLabelText('Choose end date')).toHaveDisplayValue('2027-03-12');
  });

  it('creates no days after the dates are cleared', async () => {
    await openForm();
    await pickDates('2027-06-03', '2027-06-05');

    await pressButton('Clear dates');
    await pressButton('Save');

    expect(await screen.findByText(/^No days yet/)).toBeVisible();
  });
});
