import { buildBlock, buildDocument, TRIP_ID } from '../../test/builders';
import { createFakeServices } from '../../test/fakeServices';
import { loadTestRuntime } from '../../test/loadTestRuntime';
import { deleteBlock } from '../domain/edits/blockEdits';
import { getTripKey } from './tripStorage';

const image = buildBlock('image', { payload: { localUri: 'photo.jpg' } });
let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  await services.imageFiles.writeBytes('photo.jpg', new ArrayBuffer(4));
});

async function listFilesAfterCleanup({ imageStore }) {
  await imageStore.deleteUnreferencedFiles();
  return Object.keys(await services.imageFiles.listUris());
}

describe('deleteUnreferencedFiles', () => {
  it('deletes a file that nothing refers to', async () => {
    const runtime = await loadTestRuntime({ services });

    expect(await listFilesAfterCleanup(runtime)).toEqual([]);
  });

  it.each([
    ['a block', buildDocument({ blocks: [image] })],
    ['a stored conflict', buildDocument({ sync: { conflicts: [image] } })],
  ])('keeps the file of %s', async (_description, document) => {
    const runtime = await loadTestRuntime({ services, documents: [document] });

    expect(await listFilesAfterCleanup(runtime)).toEqual(['photo.jpg']);
  });

  it('keeps a file until every retention is released', async () => {
    const runtime = await loadTestRuntime({ services });
    const releaseFile = runtime.imageStore.retainFile('photo.jpg');
    runtime.imageStore.retainFile('photo.jpg');

    releaseFile();

    expect(await listFilesAfterCleanup(runtime)).toEqual(['photo.jpg']);
  });

  it('keeps every file while a stored trip is unreadable', async () => {
    await services.storage.setItem(getTripKey(TRIP_ID), 'damaged');
    const runtime = await loadTestRuntime({ services });

    expect(await listFilesAfterCleanup(runtime)).toEqual(['photo.jpg']);
  });

  it("keeps a file until its block's deletion is stored", async () => {
    const runtime = await loadTestRuntime({
      services,
      documents: [buildDocument({ blocks: [image] })],
    });
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    runtime.tripStore.editTrip(TRIP_ID, deleteBlock(image.id));

    expect(await listFilesAfterCleanup(runtime)).toEqual(['photo.jpg']);
  });
});
