import { millisecondsInDay } from 'date-fns/constants';

import {
  buildBlock,
  buildChecklistItem,
  buildDocument,
  NOW,
  TRIP_ID,
} from '../../../test/builders';
import { createMemoryStorage } from '../../../test/fakes/memoryStorage';
import { loadTestRuntime } from '../../../test/loadTestRuntime';
import {
  failWithTimeout,
  interceptRequests,
  recordRequests,
  respondWithJson,
  runDuringRequest,
} from '../../../test/serverFaults';
import { shareWithMember, signIn } from '../../../test/sharedTrips';
import { addText, editText, getDocument, listTexts, syncDevices } from '../../../test/tripEditing';
import { deleteBlock } from '../../domain/edits/blockEdits';
import { reorderBlocks } from '../../domain/edits/blockPositionEdits';
import { setItemsDone } from '../../domain/edits/checklistEdits';
import { getSyncState } from '../../domain/syncState';
import { discardFailedChange } from './sharedTrips';

const FIRST = buildBlock('text', { sortIndex: 1000, payload: { body: 'First' } });
const SECOND = buildBlock('text', { sortIndex: 2000, payload: { body: 'Second' } });
const OVERLONG_TEXT = 'a'.repeat(5001);
const PUSH = /^POST .*changes/;
const PULL = /^GET .*changes/;

function shareTwoTexts() {
  return shareWithMember(buildDocument({ blocks: [FIRST, SECOND] }));
}

function getStatus(runtime, recordId: string) {
  return getSyncState(getDocument(runtime), recordId).status;
}

function discardChange({ tripStore }, recordId: string) {
  tripStore.updateDocument(TRIP_ID, document => discardFailedChange(document, recordId));
}

beforeEach(() => jest.useFakeTimers());

describe('concurrent edits', () => {
  it('keeps the checks that two offline members made on different items', async () => {
    const items = [buildChecklistItem(), buildChecklistItem()];
    const checklist = buildBlock('checklist', { payload: { items } });
    const { owner, member } = await shareWithMember(buildDocument({ blocks: [checklist] }));
    owner.tripStore.editTrip(TRIP_ID, setItemsDone(checklist.id, [items[0].id], true));
    member.tripStore.editTrip(TRIP_ID, setItemsDone(checklist.id, [items[1].id], true));

    await syncDevices(owner, member, owner);

    expect(getDocument(owner).blocks[0].payload.items).toMatchObject([
      { done: true },
      { done: true },
    ]);
    expect(getDocument(member).blocks).toEqual(getDocument(owner).blocks);
  });

  it('keeps a text edit and a later offline reorder', async () => {
    const { owner, member } = await shareTwoTexts();
    editText(owner, FIRST.id, 'Edited');
    member.services.getNow = () => new Date(Date.parse(NOW) + 60_000);
    member.tripStore.editTrip(TRIP_ID, reorderBlocks(null, [SECOND.id, FIRST.id]));

    await syncDevices(owner, member, owner);

    expect(listTexts(owner)).toEqual(['Second', 'Edited']);
    expect(listTexts(member)).toEqual(['Second', 'Edited']);
  });

  it('applies an edit that follows one from a clock a year ahead', async () => {
    const { owner, member } = await shareTwoTexts();
    owner.services.getNow = () => new Date(Date.parse(NOW) + 365 * millisecondsInDay);
    editText(owner, FIRST.id, 'Earlier');
    await syncDevices(owner, member);

    editText(member, FIRST.id, 'Later');
    await syncDevices(member, owner);

    expect(listTexts(owner)).toEqual(['Later', 'Second']);
    expect(getStatus(owner, FIRST.id)).toBe('synced');
  });

  it('offers the losing text back to its author only', async () => {
    const { owner, member } = await shareTwoTexts();
    editText(owner, FIRST.id, 'Winner');
    editText(member, FIRST.id, 'Loser');

    await syncDevices(owner, member, owner);

    expect(listTexts(member)).toEqual(['Winner', 'Second']);
    expect(getDocument(member).sync.conflicts).toMatchObject([{ payload: { body: 'Loser' } }]);
    expect(getDocument(owner).sync.conflicts).toEqual([]);
  });

  it('offers back an unsent edit that a backup carried to a new phone', async () => {
    const { owner, member } = await shareTwoTexts();
    editText(owner, FIRST.id, 'Winner');
    editText(member, FIRST.id, 'Loser');
    await member.tripStore.flushWrites();
    const services = { ...member.services, secureStorage: createMemoryStorage() };
    const newPhone = await loadTestRuntime({ services });
    await signIn(newPhone, 'member@example.com');

    await syncDevices(owner, newPhone);

    expect(getDocument(newPhone).sync.conflicts).toMatchObject([{ payload: { body: 'Loser' } }]);
  });

  it('offers back an edit of a block that another member deleted', async () => {
    const { owner, member } = await shareTwoTexts();
    owner.tripStore.editTrip(TRIP_ID, deleteBlock(FIRST.id));
    editText(member, FIRST.id, 'Edited');

    await syncDevices(owner, member);

    expect(listTexts(member)).toEqual(['Second']);
    expect(getDocument(member).sync).toMatchObject({
      queue: [],
      conflicts: [{ payload: { body: 'Edited' } }],
    });
  });
});

describe('push', () => {
  async function listPushBodies(blocks) {
    const { owner } = await shareWithMember(buildDocument());
    owner.tripStore.editTrip(TRIP_ID, () => ({ blocks }));
    const requests = recordRequests(owner);
    await syncDevices(owner);
    return requests.listConfigs().flatMap(config => config.data ?? []);
  }

  it('sends the queue in order, 500 changes at a time', async () => {
    const blocks = Array.from({ length: 1001 }, () => buildBlock('text'));

    const batches = (await listPushBodies(blocks)).map(body => JSON.parse(body).changes);

    expect(batches.map(batch => batch.length)).toEqual([500, 500, 1]);
    expect(batches.flat().map(change => change.record.id)).toEqual(blocks.map(block => block.id));
  });

  it('keeps each request within 1 MB of UTF-8', async () => {
    const payload = { body: '🚆'.repeat(5000) };
    const blocks = Array.from({ length: 60 }, () => buildBlock('text', { payload }));

    const bodies = await listPushBodies(blocks);

    expect(bodies.map(body => Buffer.byteLength(body) <= 1_000_000)).toEqual([true, true]);
  });

  it('keeps a record pending if it is edited while its request is in flight', async () => {
    const { owner } = await shareTwoTexts();
    editText(owner, FIRST.id, 'Sent');
    runDuringRequest(owner, PUSH, () => editText(owner, FIRST.id, 'Typed meanwhile'));

    await syncDevices(owner);

    expect(listTexts(owner)).toEqual(['Typed meanwhile', 'Second']);
    expect(getStatus(owner, FIRST.id)).toBe('pending');
  });

  it('adds a block once when the first response is lost', async () => {
    const { owner, member } = await shareTwoTexts();
    const block = addText(owner, 'Third');
    runDuringRequest(owner, PUSH, failWithTimeout);
    await expect(syncDevices(owner)).rejects.toThrow();
    expect(getStatus(owner, block.id)).toBe('pending');

    await syncDevices(owner, member);

    expect(listTexts(member)).toEqual(['First', 'Second', 'Third']);
  });

  it("turns a block with another trip's ID into a conflict", async () => {
    const { owner } = await shareTwoTexts();
    const block = buildBlock('text', { tripId: FIRST.id });
    owner.tripStore.editTrip(TRIP_ID, () => ({ blocks: [block] }));

    await syncDevices(owner);

    expect(listTexts(owner)).toEqual(['First', 'Second']);
    expect(getDocument(owner).sync).toMatchObject({ queue: [], conflicts: [block] });
  });
});

describe('a rejected record', () => {
  async function shareWithRejectedEdit() {
    const devices = await shareTwoTexts();
    editText(devices.owner, FIRST.id, OVERLONG_TEXT);
    editText(devices.owner, SECOND.id, 'Valid');
    await syncDevices(devices.owner, devices.member);
    return devices;
  }

  it('fails with its reason and does not block the queue', async () => {
    const { owner, member } = await shareWithRejectedEdit();

    expect(getSyncState(getDocument(owner), FIRST.id)).toEqual({
      status: 'failed',
      lastError: 'This value is not valid.',
    });
    expect(listTexts(member)).toEqual(['First', 'Valid']);
  });

  it('uploads after another edit', async () => {
    const { owner, member } = await shareWithRejectedEdit();

    editText(owner, FIRST.id, 'Shorter');
    await syncDevices(owner, member);

    expect(listTexts(member)).toEqual(['Shorter', 'Valid']);
  });

  it("returns to the server's version when it is discarded", async () => {
    const { owner } = await shareWithRejectedEdit();

    discardChange(owner, FIRST.id);
    await syncDevices(owner);

    expect(listTexts(owner)).toEqual(['First', 'Valid']);
    expect(getStatus(owner, FIRST.id)).toBe('synced');
  });

  it("returns to the server's version when it is discarded during a pull", async () => {
    const { owner } = await shareWithRejectedEdit();
    runDuringRequest(owner, PULL, () => discardChange(owner, FIRST.id));

    await syncDevices(owner, owner);

    expect(listTexts(owner)).toEqual(['First', 'Valid']);
  });

  it('becomes a conflict when another member deletes it', async () => {
    const { owner, member } = await shareWithRejectedEdit();

    member.tripStore.editTrip(TRIP_ID, deleteBlock(FIRST.id));
    await syncDevices(member, owner);

    expect(getSyncState(getDocument(owner), FIRST.id)).toEqual({
      status: 'conflict',
      lastError: null,
    });
  });
});

describe('pull', () => {
  it('writes and notifies nothing when nothing is new', async () => {
    const { owner } = await shareTwoTexts();
    const setItem = jest.spyOn(owner.services.storage, 'setItem');
    const listener = jest.fn();
    [owner.tripStore, owner.serverSync, owner.session].forEach(({ state }) =>
      state.subscribe(listener),
    );

    await syncDevices(owner);

    expect(setItem).not.toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
  });

  it('refills a server whose database was restored', async () => {
    const { owner } = await shareTwoTexts();
    const serverTrip = owner.services.server.trips.tripsById.get(TRIP_ID);
    serverTrip.restoreEmptyBackup();

    await syncDevices(owner, owner);

    expect(serverTrip.pullChanges(0).blocks).toMatchObject([{ id: FIRST.id }, { id: SECOND.id }]);
    expect(getDocument(owner).sync).toMatchObject({ cursor: serverTrip.revision, queue: [] });
  });

  it('stores nothing from a malformed response', async () => {
    const { owner } = await shareTwoTexts();
    const document = getDocument(owner);
    interceptRequests(owner, PULL, respondWithJson(200, { status: 'login required' }));

    await expect(syncDevices(owner)).rejects.toMatchObject({ kind: 'foreign' });

    expect(getDocument(owner)).toBe(document);
  });
});
