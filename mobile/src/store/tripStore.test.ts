import { buildBlock, buildDocument, DEVICE_ID, TRIP_ID } from '../../test/builders';
import { createFakeServices } from '../../test/fakeServices';
import storedTripVersion1 from '../../test/fixtures/storedTripVersion1.json';
import { setTripDetails } from '../domain/edits/tripEdits';
import { getTripKey } from './tripStorage';
import { TripStore } from './tripStore';

let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});

async function loadStore(storedText) {
  if (storedText !== undefined) {
    await services.storage.setItem(getTripKey(TRIP_ID), storedText);
  }
  const store = new TripStore(services, DEVICE_ID);
  await store.loadTrips();
  return store;
}

function loadLisbon() {
  return loadStore(JSON.stringify(buildDocument()));
}

async function readStoredTitle() {
  return (await loadStore()).getDocument(TRIP_ID).trip.title;
}

describe('reading', () => {
  it('opens format version 1 whole', async () => {
    const store = await loadStore(JSON.stringify(storedTripVersion1));

    expect(store.getDocument(TRIP_ID)).toMatchObject(storedTripVersion1);
  });

  it.each([
    ['truncated JSON', '{"formatVersion":1,"tr', 'damaged'],
    [
      'a block without a payload',
      JSON.stringify(buildDocument({ blocks: [{ ...buildBlock('text'), payload: null }] })),
      'damaged',
    ],
    ['a newer format', JSON.stringify({ ...buildDocument(), formatVersion: 2 }), 'newerFormat'],
  ])('reports %s', async (_description, storedText, expectedReason) => {
    const store = await loadStore(storedText);

    expect(store.state.getState().unreadableTrips).toEqual({ [TRIP_ID]: expectedReason });
  });

  it('refuses to overwrite an unreadable trip', async () => {
    const store = await loadStore('damaged');

    expect(() => store.saveDocument(buildDocument())).toThrow('Refusing to overwrite');
  });

  it('opens a trip on a second attempt after a failed read', async () => {
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    const store = await loadLisbon();

    await store.loadTrips();

    expect(store.getDocument(TRIP_ID).trip.title).toBe('Lisbon');
  });
});

describe('writing', () => {
  it('starts the write without a debounce', async () => {
    const store = await loadLisbon();
    const setItem = jest.spyOn(services.storage, 'setItem');

    store.editTrip(TRIP_ID, setTripDetails({ title: 'Porto' }));
    await jest.advanceTimersByTimeAsync(0);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('starts no second write of a trip while one is running', async () => {
    const store = await loadLisbon();
    const setItem = jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => {}));

    store.editTrip(TRIP_ID, setTripDetails({ title: 'Porto' }));
    await jest.advanceTimersByTimeAsync(0);
    store.editTrip(TRIP_ID, setTripDetails({ title: 'Faro' }));
    await jest.advanceTimersByTimeAsync(0);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('stores the last of several quick edits', async () => {
    const store = await loadLisbon();

    store.editTrip(TRIP_ID, setTripDetails({ title: 'Porto' }));
    store.editTrip(TRIP_ID, setTripDetails({ title: 'Faro' }));
    await store.flushWrites();

    expect(await readStoredTitle()).toBe('Faro');
  });

  it('erases a removed trip from storage', async () => {
    const store = await loadLisbon();

    store.removeTrip(TRIP_ID);
    await store.flushWrites();

    expect(await services.storage.getAllKeys()).toEqual([]);
  });
});

describe('a failed write', () => {
  async function editWithFailedWrite() {
    const store = await loadLisbon();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    store.editTrip(TRIP_ID, setTripDetails({ title: 'Porto' }));
    await jest.advanceTimersByTimeAsync(0);
    return store;
  }

  it('is reported', async () => {
    const store = await editWithFailedWrite();

    expect(store.state.getState().unsavedTripIds).toEqual([TRIP_ID]);
  });

  it('is retried after five seconds', async () => {
    await editWithFailedWrite();

    await jest.advanceTimersByTimeAsync(5000);

    expect(await readStoredTitle()).toBe('Porto');
  });

  it('is no longer reported once a retry succeeds', async () => {
    const store = await editWithFailedWrite();

    await store.flushWrites();

    expect(store.state.getState().unsavedTripIds).toEqual([]);
  });
});
