import { act, screen } from '@testing-library/react-native';

import { buildBlock, NOW } from '../../../test/builders';
import { buildDatedTrip } from '../../../test/datedTrips';
import { pressButton, renderApp, selectOption, typeText } from '../../../test/render';
import { shareWithMember } from '../../../test/sharedTrips';
import {
  createServicesAt,
  listDayRows,
  openTrip,
  selectTripAction,
} from '../../../test/tripScreens';
import { addBlock } from '../../domain/edits/blockEdits';
import { setTripDetails } from '../../domain/edits/tripEdits';

const FULL_YEAR = { startDate: '2028-01-01', endDate: '2028-12-31' };

describe('Trip Info', () => {
  const lisbon = buildDatedTrip({
    tripInfoBlocks: [buildBlock('text', { payload: { body: 'Own note' } })],
    blocks: {
      '2027-06-04': [
        buildBlock('text', { payload: { body: 'Day note' } }),
        buildBlock('text', { pinned: true, payload: { body: 'Pinned note' } }),
      ],
    },
  });

  it('lists its own blocks and then the pinned ones', async () => {
    await openTrip(lisbon);

    const notes = screen.getAllByText(/ note$/).map(note => note.props.children);
    expect(notes).toEqual(['Own note', 'Pinned note']);
  });

  it('labels a pinned block with its source day', async () => {
    await openTrip(lisbon);

    expect(screen.getByRole('button', { name: 'Pinned from Day 2 · Fri 4 Jun' })).toBeVisible();
  });
});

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

  it('keeps a title that changed while the untouched Rename form was open', async () => {
    const document = buildDatedTrip();
    const { tripStore } = await openTrip(document);
    await selectTripAction('Rename');
    await act(async () => tripStore.editTrip(document.trip.id, setTripDetails({ title: 'Porto' })));

    await pressButton('Save');

    expect(tripStore.listDocuments()[0].trip.title).toBe('Porto');
  });

  it('changes the cover', async () => {
    const { tripStore } = await openTrip(buildDatedTrip());
    await selectTripAction('Change cover');

    await selectOption('Castle');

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

describe("a shared trip's menu", () => {
  async function openTripAs(role: 'owner' | 'member') {
    const devices = await shareWithMember(buildDatedTrip());
    await renderApp({ services: devices[role].services });
    await pressButton(/Lisbon/);
  }

  it('warns the owner that a deletion affects every member', async () => {
    await openTripAs('owner');

    await selectTripAction('Delete trip');

    expect(screen.getByText(/^Every member will lose this trip/)).toBeOnTheScreen();
  });

  it('offers a collaborator Leave trip in place of Delete trip', async () => {
    await openTripAs('member');

    await pressButton('Trip options');

    expect(await screen.findByRole('button', { name: 'Leave trip' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete trip' })).toBeNull();
  });

  it('returns a collaborator who leaves to the list', async () => {
    await openTripAs('member');
    await selectTripAction('Leave trip');

    await pressButton('Leave trip');

    expect(await screen.findByText('No trips yet')).toBeVisible();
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
