import { buildBlock, buildDocument, TRIP_ID } from '../../../test/builders';
import { loadTestRuntime } from '../../../test/loadTestRuntime';
import { interceptRequests, respondWithHtml, respondWithJson } from '../../../test/serverFaults';
import { shareWithMember } from '../../../test/sharedTrips';
import {
  addImage,
  addText,
  editText,
  getDocument,
  listTexts,
  syncDevices,
} from '../../../test/tripEditing';
import { setTripDeleted } from '../../domain/edits/tripEdits';
import { removeMember } from './tripActions';

const BLOCK = buildBlock('text', { payload: { body: 'Synced' } });

let owner;
let member;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ owner, member } = await shareWithMember(buildDocument({ blocks: [BLOCK] })));
});

function listLostTrips({ lostTrips }) {
  return lostTrips.state.getState().trips;
}

async function endMemberAccess() {
  await removeMember(owner, TRIP_ID, member.session.getAccountId());
  await syncDevices(member);
}

describe('lost access', () => {
  it('removes the trip and leaves a message', async () => {
    await endMemberAccess();

    expect(member.tripStore.listDocuments()).toEqual([]);
    expect(listLostTrips(member)).toMatchObject([
      { tripId: TRIP_ID, offer: 'nothing', copy: { trip: { title: 'Lisbon' }, blocks: [] } },
    ]);
  });

  it.each([
    ["a proxy's 404", respondWithHtml(404)],
    ['an unknown route', respondWithJson(404, { code: 'not_found', detail: 'Not found.' })],
  ])('is not inferred from %s', async (_name, respond) => {
    interceptRequests(member, /./, respond);

    await expect(syncDevices(member)).rejects.toThrow();

    expect(listTexts(member)).toEqual(['Synced']);
  });

  it("offers an editor's unsent blocks and conflict versions", async () => {
    editText(owner, BLOCK.id, 'Winner');
    editText(member, BLOCK.id, 'Loser');
    await syncDevices(owner, member);
    addText(member, 'Unsent');

    await endMemberAccess();

    const [{ offer, copy }] = listLostTrips(member);
    expect(offer).toBe('unsentBlocks');
    expect(copy.blocks.map(block => block.payload.body)).toEqual(['Unsent', 'Loser']);
  });

  it('offers an owner the whole trip', async () => {
    owner.services.server.trips.tripsById.clear();

    await syncDevices(owner);

    expect(listLostTrips(owner)).toMatchObject([
      { offer: 'wholeTrip', copy: { blocks: [{ payload: BLOCK.payload }] } },
    ]);
  });

  it('offers nothing for a deleted trip that the server has purged', async () => {
    owner.tripStore.editTrip(TRIP_ID, setTripDeleted(true));
    await syncDevices(owner);
    owner.services.server.trips.tripsById.clear();

    await syncDevices(owner);

    expect(getDocument(owner)).toBeUndefined();
    expect(listLostTrips(owner)).toEqual([]);
  });

  it('keeps the trip while its offer cannot be stored', async () => {
    addText(member, 'Unsent');
    jest.spyOn(member.services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await expect(endMemberAccess()).rejects.toThrow('Disk full');

    expect(listTexts(member)).toEqual(['Synced', 'Unsent']);
  });
});

describe('a trip that its owner deletes and restores', () => {
  async function deleteAndRestoreTrip() {
    owner.tripStore.editTrip(TRIP_ID, setTripDeleted(true));
    await syncDevices(owner, member);
    expect(getDocument(member)).toBeUndefined();
    owner.tripStore.editTrip(TRIP_ID, setTripDeleted(false));
    await syncDevices(owner);
    await member.serverSync.syncAllTrips();
  }

  it('returns to a member, and its message is withdrawn', async () => {
    await deleteAndRestoreTrip();

    expect(listTexts(member)).toEqual(['Synced']);
    expect(listLostTrips(member)).toEqual([]);
  });

  it("still offers the member's unsent blocks", async () => {
    addText(member, 'Unsent');

    await deleteAndRestoreTrip();

    expect(listLostTrips(member)).toMatchObject([{ offer: 'unsentBlocks' }]);
  });
});

describe('an offer', () => {
  it('survives a restart with its images', async () => {
    const { localUri } = (await addImage(member)).payload;
    await endMemberAccess();

    const relaunched = await loadTestRuntime({ services: member.services });
    await relaunched.imageStore.deleteUnreferencedFiles();

    expect(listLostTrips(relaunched)).toEqual(listLostTrips(member));
    expect(relaunched.imageStore.getUri(localUri)).toBeDefined();
  });

  it('becomes a private trip when it is accepted', async () => {
    addText(member, 'Unsent');
    await endMemberAccess();

    await member.lostTrips.acceptOffer(listLostTrips(member)[0]);

    expect(member.tripStore.listDocuments()).toMatchObject([
      { trip: { isShared: false }, blocks: [{ payload: { body: 'Unsent' } }] },
    ]);
  });

  it.each(['acceptOffer', 'dismissOffer'])('is gone for good after %s', async methodName => {
    await endMemberAccess();

    await member.lostTrips[methodName](listLostTrips(member)[0]);

    expect(listLostTrips(await loadTestRuntime({ services: member.services }))).toEqual([]);
  });
});
