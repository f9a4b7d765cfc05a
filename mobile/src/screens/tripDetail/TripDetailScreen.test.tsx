import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildBlock, NOW } from '../../../test/builders';
import { buildDatedTrip } from '../../../test/datedTrips';
import { pressButton, typeText } from '../../../test/render';
import {
  createServicesAt,
  listDayRows,
  openTrip,
  selectTripAction,
} from '../../../test/tripScreens';
import { addBlock } from '../../domain/edits/blockEdits';

const FULL_YEAR = { startDate: '2028-01-01', endDate: '2028-12-31' };

describe('the day list', () => {
  it('marks today', async () => {
    await openTrip(buildDatedTrip(), createServicesAt('2027-06-04T09:00'));

    expect(screen.getByText('Today · 4 Jun · No blocks')).toBeVisible();
  });

  it('extends the trip by a day', async () => {
    await openTrip(buildDatedTrip());

    await pressButton('Add day');

    expect(await listDayRows()).toContain('Day 4 · Sun 6 Jun · No blocks');
  });

  it('refuses a 367th day', async () => {
    await openTrip(buildDatedTrip(FULL_YEAR));

    await pressButton('Add day');

    expect(await screen.findByText('A trip can have up to 366 days')).toBeOnTheScreen();
  });

  it('renders only the first rows of a long trip', async () => {
    await openTrip(buildDatedTrip(FULL_YEAR));

    expect((await listDayRows()).length).toBeLessThan(30);
  });

  it('re-renders only the row whose block count changed', async () => {
    const document = buildDatedTrip();
    const { tripStore, formatter } = await openTrip(document);
    const formatWeekday = jest.spyOn(formatter, 'formatWeekday');

    const edit = addBlock(document.days[1].id, buildBlock('text'));
    await act(async () => tripStore.editTrip(document.trip.id, edit));

    expect(formatWeekday.mock.calls).toEqual([['2027-06-04']]);
  });
});

describe('the trip menu', () => {
  it('renames the trip', async () => {
    await openTrip(buildDatedTrip());
    await selectTripAction('Rename');

    await typeText('Title', 'Portugal');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Portugal' })).toBeVisible();
  });

  it('changes the cover', async () => {
    const { tripStore } = await openTrip(buildDatedTrip());
    await selectTripAction('Change cover');

    await fireEventAsync.press(screen.getByRole('radio', { name: 'Castle' }));

    expect(tripStore.listDocuments()[0].trip.coverEmoji).toBe('🏰');
  });

  it('moves the trip to Recently deleted and returns to the list', async () => {
    const { tripStore } = await openTrip(buildDatedTrip());
    await selectTripAction('Delete trip');

    await pressButton('Delete trip');

    expect(await screen.findByText('No trips yet')).toBeVisible();
    expect(tripStore.listDocuments()[0].trip.deletedAt).toBe(NOW);
  });

  it('restores a deleted trip on Undo', async () => {
    await openTrip(buildDatedTrip());
    await selectTripAction('Delete trip');
    await pressButton('Delete trip');

    await pressButton('Undo');

    expect(screen.getByText('Lisbon')).toBeVisible();
  });
});

describe('a trip that leaves the device while it is open', () => {
  it('is replaced by a way back to the list', async () => {
    const document = buildDatedTrip();
    const { tripStore } = await openTrip(document);
    await act(async () => tripStore.removeTrip(document.trip.id));

    await pressButton('Back to trips');

    expect(screen.getByText('No trips yet')).toBeVisible();
  });
});
