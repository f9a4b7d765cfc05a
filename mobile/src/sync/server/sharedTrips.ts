import type { EditContext } from '../../domain/edits/edit';
import { copyTrip } from '../../domain/edits/tripCreation';
import { enqueueRecords, updateSyncData } from '../../domain/syncState';
import { listRecordIds, type TripDocument } from '../../domain/tripDocument';

interface UploadProgress {
  uploadedCount: number;
  totalCount: number;
}

/** @param accountId - The signed-in account, or `null`. */
export function canSyncTrip({ trip, sync }: TripDocument, accountId: string | null): boolean {
  return trip.isShared && accountId !== null && sync.accountId === accountId;
}

/** Whether the trip is shared under an account other than the signed-in `accountId`. */
export function needsSignIn(document: TripDocument, accountId: string | null): boolean {
  return document.trip.isShared && !canSyncTrip(document, accountId);
}

/**
 * Turns a private trip into one that `ownerId` shares, with every record queued. One write holds
 * both, so an interrupted upload resumes. Returns `document` itself if it is shared already.
 */
export function markTripShared(document: TripDocument, ownerId: string): TripDocument {
  if (document.trip.isShared) {
    return document;
  }
  const shared = { ...document, trip: { ...document.trip, isShared: true, ownerId } };
  return enqueueRecords(updateSyncData(shared, { accountId: ownerId }), listRecordIds(shared));
}

export function isUploadComplete({ trip, sync }: TripDocument): boolean {
  return trip.isShared && sync.queue.length === 0;
}

/** Counts records. Returns `null` if none is queued. */
export function getUploadProgress(document: TripDocument): UploadProgress | null {
  const queuedCount = document.sync.queue.length;
  const totalCount = listRecordIds(document).length;
  return queuedCount === 0 ? null : { uploadedCount: totalCount - queuedCount, totalCount };
}

/** Counts what only this device holds: queued and rejected records, and conflict versions. */
export function countUnsentChanges({ sync }: TripDocument): number {
  return sync.queue.length + Object.keys(sync.failures).length + sync.conflicts.length;
}

/** Moves a record from the queue to the failures. `reason` is written for the user. */
export function markChangeFailed(
  document: TripDocument,
  recordId: string,
  reason: string,
): TripDocument {
  const { queue, failures } = document.sync;
  return updateSyncData(document, {
    queue: queue.filter(id => id !== recordId),
    failures: { ...failures, [recordId]: reason },
  });
}

/**
 * Drops this device's version of a rejected record. The next pull starts from revision 0, so it
 * brings the server's version if there is one.
 */
export function discardFailedChange(document: TripDocument, recordId: string): TripDocument {
  const { [recordId]: reason, ...failures } = document.sync.failures;
  if (reason === undefined) {
    return document;
  }
  return {
    ...updateSyncData(document, { failures, cursor: 0 }),
    days: document.days.filter(day => day.id !== recordId),
    blocks: document.blocks.filter(block => block.id !== recordId),
    tombstones: document.tombstones.filter(tombstone => tombstone.id !== recordId),
  };
}

/** Makes a private copy in which each unanswered conflict version becomes a block. */
export function copySharedTrip(document: TripDocument, context: EditContext): TripDocument {
  const blocks = [...document.blocks, ...document.sync.conflicts];
  return copyTrip({ ...document, blocks }, { title: document.trip.title }, context);
}
