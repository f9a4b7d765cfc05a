import { buildBlock, buildDay, buildDocument, TRIP_ID } from '../../../test/builders';
import { loadTestRuntime } from '../../../test/loadTestRuntime';
import { failWithTimeout, runDuringRequest } from '../../../test/serverFaults';
import { shareWithMember, signIn } from '../../../test/sharedTrips';
import {
  addText,
  getDocument,
  listTexts,
  runPendingWork,
  syncDevices,
} from '../../../test/tripEditing';
import { setTripDeleted } from '../../domain/edits/tripEdits';
import { startRuntime } from '../../runtime/appRuntime';
import { purgeTrip } from '../../runtime/cleanup';
import { getUploadProgress, isUploadComplete } from './sharedTrips';
import { leaveTrip, shareTrip } from './tripActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('shareTrip', () => {
  const document = buildDocument({ days: [buildDay()], blocks: [buildBlock('text')] });

  async function loadOwner() {
    const owner = await loadTestRuntime({ documents: [document] });
    await signIn(owner, 'owner@example.com');
    return owner;
  }

  it('leaves the trip private when the server is unreachable', async () => {
    const owner = await loadOwner();
    owner.services.network.setConnected(false);

    await expect(shareTrip(owner, TRIP_ID)).rejects.toMatchObject({ kind: 'unreachable' });

    expect(getDocument(owner)).toEqual(document);
  });

  it('reports progress until the upload is complete', async () => {
    const owner = await loadOwner();

    await shareTrip(owner, TRIP_ID);

    expect(getUploadProgress(getDocument(owner))).toEqual({ uploadedCount: 0, totalCount: 3 });
    await syncDevices(owner);
    expect(getUploadProgress(getDocument(owner))).toBeNull();
  });

  it('resumes the upload after a restart', async () => {
    const owner = await loadOwner();
    await shareTrip(owner, TRIP_ID);

    const relaunched = await loadTestRuntime({ services: owner.services });
    startRuntime(relaunched);
    await runPendingWork();

    expect(isUploadComplete(getDocument(relaunched))).toBe(true);
  });

  it('resumes after its response was lost', async () => {
    const owner = await loadOwner();
    runDuringRequest(owner, /^POST \/trips$/, failWithTimeout);
    await expect(shareTrip(owner, TRIP_ID)).rejects.toThrow();

    await owner.serverSync.syncAllTrips();

    expect(isUploadComplete(getDocument(owner))).toBe(true);
  });
});

describe('leaveTrip', () => {
  it("uploads the member's queue first", async () => {
    const { owner, member } = await shareWithMember(buildDocument());
    addText(member, 'Last edit');

    await leaveTrip(member, TRIP_ID);

    await syncDevices(owner);
    expect(listTexts(owner)).toEqual(['Last edit']);
    expect(getDocument(owner).members).toMatchObject([{ role: 'owner' }]);
  });

  it('removes an open trip without a lost-access message', async () => {
    const { member } = await shareWithMember(buildDocument());
    member.serverSync.watchTrip(TRIP_ID);
    await runPendingWork();
    runDuringRequest(member, /members/, () => jest.advanceTimersByTimeAsync(5000));

    await leaveTrip(member, TRIP_ID);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getDocument(member)).toBeUndefined();
    expect(member.lostTrips.state.getState().trips).toEqual([]);
  });
});

describe('purgeTrip of a shared trip', () => {
  async function loadOwnerOfDeletedTrip() {
    const { owner } = await shareWithMember(buildDocument());
    owner.tripStore.editTrip(TRIP_ID, setTripDeleted(true));
    return owner;
  }

  it('erases it on the server and on the device', async () => {
    const owner = await loadOwnerOfDeletedTrip();

    await purgeTrip(owner, TRIP_ID);

    expect(getDocument(owner)).toBeUndefined();
    expect(owner.services.server.trips.tripsById.size).toBe(0);
  });

  it('keeps it when the server is unreachable', async () => {
    const owner = await loadOwnerOfDeletedTrip();
    owner.services.network.setConnected(false);

    await expect(purgeTrip(owner, TRIP_ID)).rejects.toMatchObject({ kind: 'unreachable' });

    expect(getDocument(owner)).toBeDefined();
  });
});
