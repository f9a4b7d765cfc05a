import { addBlock, setBlockContent } from '../src/domain/edits/blockEdits';
import { listBlocks } from '../src/domain/ordering';
import { findBlock } from '../src/domain/tripDocument';
import type { AppRuntime } from '../src/runtime/appRuntime';
import { buildBlock, TRIP_ID } from './builders';
import { buildJpegBytes } from './sharedTrips';

// Each function works on Trip Info of the trip with TRIP_ID.

export function getDocument({ tripStore }: AppRuntime) {
  return tripStore.getDocument(TRIP_ID);
}

export function listTexts(runtime: AppRuntime) {
  return listBlocks(getDocument(runtime), null).flatMap(block =>
    block.kind === 'text' ? block.payload.body : [],
  );
}

export function addText({ tripStore }: AppRuntime, body: string) {
  return tripStore.editTrip(TRIP_ID, addBlock(null, { kind: 'text', payload: { body } })).blocks[0];
}

export function editText(runtime: AppRuntime, blockId: string, body: string) {
  const opened = findBlock(getDocument(runtime), blockId);
  runtime.tripStore.editTrip(TRIP_ID, setBlockContent(opened, { kind: 'text', payload: { body } }));
}

export async function addImage({ tripStore, imageStore }: AppRuntime, bytes = buildJpegBytes()) {
  const draft = buildBlock('image');
  await imageStore.writeBytes(draft.payload.localUri, bytes);
  return tripStore.editTrip(TRIP_ID, addBlock(null, draft)).blocks[0];
}

/** Runs one sync pass on each device, in order. */
export async function syncDevices(...runtimes: AppRuntime[]) {
  for (const { serverSync } of runtimes) {
    await serverSync.syncTrip(TRIP_ID);
  }
}

/** Runs the background work that waits for no timer. Requires fake timers. */
export function runPendingWork() {
  return jest.advanceTimersByTimeAsync(0);
}
