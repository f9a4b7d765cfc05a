import { buildDocument, TRIP_ID } from '../../test/builders';
import { loadTestRuntime } from '../../test/loadTestRuntime';
import { setTripDeleted } from '../domain/edits/tripEdits';
import { startCleanup } from './cleanup';

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await loadTestRuntime({ documents: [buildDocument()] });
});

/** The fake clock starts on 2 May 2027 at 09:00. */
async function listTripsAfterCleanup(timestamp) {
  runtime.services.getNow = () => new Date(timestamp);
  startCleanup(runtime);
  await jest.advanceTimersByTimeAsync(0);
  return runtime.tripStore.listDocuments();
}

describe('startCleanup', () => {
  it('keeps a deleted trip for 30 days', async () => {
    runtime.tripStore.editTrip(TRIP_ID, setTripDeleted(true));

    expect(await listTripsAfterCleanup('2027-06-01T08:59:00Z')).toHaveLength(1);
  });

  it('purges a deleted trip after 30 days', async () => {
    runtime.tripStore.editTrip(TRIP_ID, setTripDeleted(true));

    expect(await listTripsAfterCleanup('2027-06-01T09:00:00Z')).toEqual([]);
  });

  it('keeps a restored trip', async () => {
    runtime.tripStore.editTrip(TRIP_ID, setTripDeleted(true));
    runtime.tripStore.editTrip(TRIP_ID, setTripDeleted(false));

    expect(await listTripsAfterCleanup('2028-01-01T09:00:00Z')).toHaveLength(1);
  });

  it("counts from when this device saw the deletion, not from another device's clock", async () => {
    runtime.tripStore.saveDocument(
      buildDocument({ trip: { deletedAt: '2020-01-01T00:00:00.000Z' } }),
    );

    expect(await listTripsAfterCleanup('2027-05-03T09:00:00Z')).toHaveLength(1);
  });
});
