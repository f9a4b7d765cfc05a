import { randomUUID } from 'node:crypto';

import { buildDocument, TRIP_ID } from '../../../test/builders';
import { failWithTimeout, interceptRequests, runDuringRequest } from '../../../test/serverFaults';
import { shareWithMember } from '../../../test/sharedTrips';
import { addImage, addText, getDocument, syncDevices } from '../../../test/tripEditing';
import { deleteAccount, keepPrivateCopy, signOut } from './accountActions';

let owner;
let member;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ owner, member } = await shareWithMember(buildDocument()));
});

describe('signOut', () => {
  it('removes shared trips and keeps private ones', async () => {
    const privateDocument = buildDocument({ trip: { id: randomUUID() } });
    member.tripStore.saveDocument(privateDocument);

    await signOut(member);

    expect(member.tripStore.listDocuments()).toEqual([privateDocument]);
    expect(member.session.state.getState().status).toBe('signedOut');
  });

  it('discards a trip download that is in flight', async () => {
    member.tripStore.removeTrip(TRIP_ID);
    runDuringRequest(member, /changes/, () => signOut(member));

    await member.serverSync.syncAllTrips();

    expect(member.tripStore.listDocuments()).toEqual([]);
  });
});

describe('keepPrivateCopy', () => {
  it('replaces the shared trip with a private one that has the unsent blocks', async () => {
    addText(member, 'Unsent');

    const copyId = await keepPrivateCopy(member, TRIP_ID);

    expect(member.tripStore.listDocuments()).toMatchObject([
      { trip: { id: copyId, isShared: false }, blocks: [{ payload: { body: 'Unsent' } }] },
    ]);
  });

  it('keeps the shared trip when the copy cannot be stored', async () => {
    jest.spyOn(member.services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await expect(keepPrivateCopy(member, TRIP_ID)).rejects.toThrow();

    expect(member.tripStore.listDocuments()).toMatchObject([{ trip: { id: TRIP_ID } }]);
  });
});

describe('deleteAccount', () => {
  it('signs out and takes the owned trips from every member', async () => {
    await deleteAccount(owner, { shouldKeepCopies: false });

    await syncDevices(member);
    expect(owner.session.state.getState().status).toBe('signedOut');
    expect(owner.tripStore.listDocuments()).toEqual([]);
    expect(member.tripStore.listDocuments()).toEqual([]);
  });

  it("keeps a private copy with another member's latest image", async () => {
    await addImage(member);
    await member.imageSync.syncImages();
    await syncDevices(member);

    await deleteAccount(owner, { shouldKeepCopies: true });

    const [{ trip, blocks }] = owner.tripStore.listDocuments();
    expect(trip.isShared).toBe(false);
    expect(owner.imageStore.getUri(blocks[0].payload.localUri)).toBeDefined();
  });

  it('does not copy a trip that another account owns', async () => {
    await deleteAccount(member, { shouldKeepCopies: true });

    expect(member.tripStore.listDocuments()).toEqual([]);
  });

  it('changes nothing on the device when the request fails', async () => {
    const document = getDocument(owner);
    interceptRequests(owner, /account/, failWithTimeout);

    await expect(deleteAccount(owner, { shouldKeepCopies: true })).rejects.toThrow();

    expect(owner.tripStore.listDocuments()).toEqual([document]);
    expect(owner.session.state.getState().status).toBe('signedIn');
  });
});
