import { hasErrorCode } from '../../api/apiError';
import { pullChanges, pushChanges } from '../../api/changes';
import { updateSyncData } from '../../domain/syncState';
import { createTripDocument } from '../../domain/tripDocument';
import { applyPulledChanges, applyRestoredSnapshot } from './pulledChanges';
import { applyPushResults, listPushableRecords, selectBatch, toChange } from './pushBatch';
import { findSyncableDocument, type SyncContext } from './syncContext';

/**
 * Lets a push's results and the following pull share one write. If the app is killed before it,
 * the next pass repeats both requests.
 */
const RESPONSE_WRITE_DELAY_MS = 250;

/**
 * Pushes the trip's queue, then pulls. Sends nothing unless the trip is shared under the
 * signed-in account. The caller runs one pass at a time per trip.
 */
export async function runSyncPass(context: SyncContext, tripId: string): Promise<void> {
  try {
    await pushQueue(context, tripId);
    await pullTrip(context, tripId);
  } catch (error) {
    if (!hasErrorCode(error, 'trip_not_found')) {
      throw error;
    }
    await context.lostTrips.removeLostTrip(tripId);
  }
}

/** Adds a shared trip to this device, unless a readable or unreadable value has its ID. */
export async function downloadTrip(
  { tripStore, session, lostTrips }: SyncContext,
  tripId: string,
): Promise<void> {
  const isStored = (): boolean =>
    tripStore.getDocument(tripId) !== undefined || tripStore.isUnreadable(tripId);
  if (isStored()) {
    return;
  }
  const accountId = session.getAccountId();
  const changes = await pullChanges(session.getClient(accountId), tripId, 0);
  if (changes.trip && !isStored() && session.getAccountId() === accountId) {
    const emptyDocument = updateSyncData(createTripDocument(changes.trip), { accountId });
    tripStore.saveDocument(applyPulledChanges(emptyDocument, changes, tripStore));
    await lostTrips.dismissEmptyOffers(tripId);
  }
}

async function pushQueue(context: SyncContext, tripId: string): Promise<void> {
  const { tripStore, session } = context;
  const document = findSyncableDocument(context, tripId);
  const batch = document ? selectBatch(document) : [];
  if (!document || batch.length === 0) {
    return;
  }
  // An edit is stored before it is sent. If storage fails, the upload is its only lasting copy.
  await tripStore.flushWrites();
  const client = session.getClient(document.sync.accountId);
  const results = await pushChanges(client, tripId, batch.map(toChange));
  tripStore.updateDocument(
    tripId,
    current => applyPushResults(current, batch, results),
    RESPONSE_WRITE_DELAY_MS,
  );
  if (batch.length < listPushableRecords(document).length) {
    await pushQueue(context, tripId);
  }
}

async function pullTrip(context: SyncContext, tripId: string): Promise<void> {
  const { tripStore, imageStore, session } = context;
  const document = findSyncableDocument(context, tripId);
  if (!document) {
    return;
  }
  const { accountId, cursor } = document.sync;
  const client = session.getClient(accountId);
  const changes = await pullChanges(client, tripId, cursor);
  if (changes.revision < cursor) {
    const snapshot = await pullChanges(client, tripId, 0);
    const hasFile = (fileName: string): boolean => imageStore.getUri(fileName) !== undefined;
    tripStore.updateDocument(tripId, current =>
      applyRestoredSnapshot(current, snapshot, tripStore, hasFile),
    );
    return;
  }
  // Discarding a failed change resets the cursor, and then needs more than `changes` holds.
  tripStore.updateDocument(
    tripId,
    current =>
      current.sync.cursor === cursor ? applyPulledChanges(current, changes, tripStore) : current,
    RESPONSE_WRITE_DELAY_MS,
  );
}
