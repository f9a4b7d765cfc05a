import { buildBlock, buildDay, buildDocument, TRIP_ID } from '../../../test/builders';
import {
  expireAccessTokens,
  failWithTimeout,
  interceptRequests,
  recordRequests,
  respondWithHtml,
} from '../../../test/serverFaults';
import { buildJpegBytes, shareWithMember } from '../../../test/sharedTrips';
import {
  addImage,
  addText,
  getDocument,
  runPendingWork,
  syncDevices,
} from '../../../test/tripEditing';
import {
  addBlock,
  deleteBlock,
  restoreBlockAsCopy,
  setBlockContent,
} from '../../domain/edits/blockEdits';
import { moveBlocks } from '../../domain/edits/blockPositionEdits';
import { getSyncState } from '../../domain/syncState';
import { startRuntime } from '../../runtime/appRuntime';

const PHOTO = new Uint8Array(buildJpegBytes());
const MEDIA = /media/;

/** Only the owner's device runs background work. */
async function startOwner(document = buildDocument()) {
  const devices = await shareWithMember(document);
  startRuntime(devices.owner);
  await runPendingWork();
  return devices;
}

/** The member has pulled the image's block, but not its file. */
async function shareImageBlock() {
  const devices = await startOwner();
  await addImage(devices.owner);
  await runPendingWork();
  await syncDevices(devices.member);
  return devices;
}

async function readImage(runtime) {
  const { localUri } = getDocument(runtime).blocks[0].payload;
  return new Uint8Array(await runtime.imageStore.readBytes(localUri));
}

function listStatuses({ imageSync }) {
  return Object.values(imageSync.state.getState().statuses);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('upload', () => {
  it('holds back its own block and no other change', async () => {
    const { owner, member } = await startOwner();
    interceptRequests(owner, MEDIA, () => new Promise(() => {}));

    const imageBlock = await addImage(owner);
    addText(owner, 'Added later');
    await runPendingWork();

    await syncDevices(member);
    expect(getDocument(member).blocks).toMatchObject([{ kind: 'text' }]);
    expect(getDocument(owner).sync.queue).toEqual([imageBlock.id]);
    expect(listStatuses(owner)).toEqual(['uploading']);
  });

  it('keeps localUri on the device and out of every request', async () => {
    const { owner } = await startOwner();
    const requests = recordRequests(owner);

    const { localUri } = (await addImage(owner)).payload;
    await runPendingWork();

    expect(JSON.stringify(requests.listConfigs())).not.toContain(localUri);
    expect(getDocument(owner)).toMatchObject({
      blocks: [{ payload: { localUri, remotePath: expect.any(String) } }],
      sync: { queue: [] },
    });
  });

  it('is retried after a timeout', async () => {
    const { owner } = await startOwner();
    const endOutage = interceptRequests(owner, MEDIA, failWithTimeout);
    await addImage(owner);
    await runPendingWork();
    expect(listStatuses(owner)).toEqual(['failed']);

    endOutage();
    await jest.advanceTimersByTimeAsync(1100);

    expect(listStatuses(owner)).toEqual([]);
    expect(getDocument(owner).sync.queue).toEqual([]);
  });

  it('fails the block when the server rejects the file', async () => {
    const { owner } = await startOwner();

    const block = await addImage(owner, new ArrayBuffer(8));
    await runPendingWork();

    expect(getSyncState(getDocument(owner), block.id)).toEqual({
      status: 'failed',
      lastError: 'This file is not a JPEG image.',
    });
  });

  it('starts when the file arrives after its block', async () => {
    const { owner } = await startOwner();
    const draft = buildBlock('image');
    owner.tripStore.editTrip(TRIP_ID, addBlock(null, draft));
    await runPendingWork();
    expect(getDocument(owner).sync.queue).toHaveLength(1);

    await owner.imageStore.writeBytes(draft.payload.localUri, PHOTO.buffer);
    await runPendingWork();

    expect(getDocument(owner).sync.queue).toEqual([]);
  });

  it('is repeated after the server has lost the file in a database restore', async () => {
    const { owner } = await shareImageBlock();
    const serverTrip = owner.services.server.trips.tripsById.get(TRIP_ID);
    serverTrip.restoreEmptyBackup();

    await syncDevices(owner);
    await runPendingWork();

    const { remotePath } = serverTrip.pullChanges(0).blocks[0].payload;
    expect([...serverTrip.images.keys()]).toEqual([remotePath]);
  });

  it('is repeated for a restored block whose file the server has deleted', async () => {
    const { owner, member } = await shareImageBlock();
    const [version] = getDocument(owner).blocks;
    owner.tripStore.editTrip(TRIP_ID, deleteBlock(version.id));
    owner.services.server.trips.tripsById.get(TRIP_ID).images.clear();

    owner.tripStore.editTrip(TRIP_ID, restoreBlockAsCopy(version));
    await runPendingWork();
    await syncDevices(member);
    await member.imageSync.syncImages();

    expect(await readImage(member)).toEqual(PHOTO);
  });
});

describe('download', () => {
  it('brings the image of a day that was never opened', async () => {
    const days = Array.from({ length: 9 }, (_, index) => buildDay({ sortIndex: index }));
    const { owner, member } = await startOwner(buildDocument({ days }));
    const block = await addImage(owner);
    owner.tripStore.editTrip(TRIP_ID, moveBlocks([block.id], days[8].id));
    await runPendingWork();

    startRuntime(member);
    await runPendingWork();
    member.services.network.setConnected(false);

    expect(await readImage(member)).toEqual(PHOTO);
  });

  it('refreshes an expired access token', async () => {
    const { member } = await shareImageBlock();
    expireAccessTokens(member);

    await member.imageSync.syncImages();

    expect(await readImage(member)).toEqual(PHOTO);
  });

  it('does not store a Wi-Fi login page, and succeeds on a retry', async () => {
    const { member } = await shareImageBlock();
    const endInterception = interceptRequests(member, MEDIA, respondWithHtml(200));
    await expect(member.imageSync.syncImages()).rejects.toThrow();
    expect(listStatuses(member)).toEqual(['failed']);

    endInterception();
    member.imageSync.retryTransfers();
    await runPendingWork();

    expect(await readImage(member)).toEqual(PHOTO);
  });

  it('is not retried on a timer when the server lacks the image', async () => {
    const { member } = await shareImageBlock();
    member.services.server.trips.tripsById.get(TRIP_ID).images.clear();
    const requests = recordRequests(member);

    await member.imageSync.syncImages();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(requests.listRoutes()).toHaveLength(1);
    expect(listStatuses(member)).toEqual(['failed']);
  });

  it('is not needed again after a change of the caption', async () => {
    const { owner, member } = await shareImageBlock();
    await member.imageSync.syncImages();
    const [block] = getDocument(owner).blocks;
    const payload = { ...block.payload, caption: 'Tram 28' };

    owner.tripStore.editTrip(TRIP_ID, setBlockContent(block, { kind: 'image', payload }));
    await syncDevices(owner, member);

    expect(getDocument(member).blocks[0].payload.caption).toBe('Tram 28');
    expect(await readImage(member)).toEqual(PHOTO);
  });
});
