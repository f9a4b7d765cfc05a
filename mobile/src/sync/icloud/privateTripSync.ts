import type { Timestamp } from '../../domain/timestamps';
import type { TripDocument } from '../../domain/tripDocument';
import { combineStatuses, type TripStatus } from './cloudStatus';
import { mergeReads } from './documentMerge';
import { readChangedDocuments, recordReads, resetReads } from './documentReads';
import { writeOwnDocument } from './documentWrite';
import { getFingerprint } from './fingerprint';
import { syncImages } from './imageSync';
import { eraseTrip, isPurged, keepLaterEdits, publishPurge } from './purge';
import type { TripContext } from './syncContext';

/**
 * Merges the changed documents of a private trip, then writes this device's document and images.
 *
 * @param ownPurge - The trip's `deletionUpdatedAt` when this device purged it, if it did.
 */
export async function syncPrivateTrip(
  context: TripContext,
  ownPurge: Timestamp | undefined,
): Promise<TripStatus> {
  const { tripStore, tripId, directory } = context;
  const initialTrip = tripStore.getDocument(tripId)?.trip;
  if (!initialTrip) {
    resetReads(context);
  }
  const purge = await publishPurge(context, ownPurge);
  const reads = await readChangedDocuments(context, directory.documents);
  // The trip was shared, purged or added during the reads, which has scheduled another pass.
  if (tripStore.getDocument(tripId)?.trip.isShared !== initialTrip?.isShared) {
    return 'syncing';
  }

  if (purge) {
    tripStore.updateDocument(tripId, local => keepLaterEdits(local, purge, tripStore.deviceId));
  }
  const document = mergeReads(context, reads);
  if (purge && (!document || isPurged(document, purge))) {
    recordReads(
      context,
      reads.filter(read => read.skipReason !== null),
    );
    return eraseTrip(context);
  }
  if (document) {
    saveMergedDocument(context, document);
  }
  recordReads(context, reads);

  const isDownloading = directory.documents.some(file => !file.isDownloaded);
  const statuses: TripStatus[] = [isDownloading ? 'syncing' : 'upToDate'];
  if (document) {
    statuses.push(await writeOwnDocument(context, document), await syncImages(context, document));
  }
  return combineStatuses(statuses);
}

function saveMergedDocument(context: TripContext, merged: TripDocument): void {
  const { tripStore, tripId, directory, checkpoint } = context;
  const local = tripStore.getDocument(tripId);
  const hasLocalChanges = local && getFingerprint(local) !== checkpoint.fingerprint;
  // A device that has only ever received the trip needs no document of its own.
  if (!hasLocalChanges && !checkpoint.documents[directory.ownDocumentPath]) {
    checkpoint.fingerprint = getFingerprint(merged);
  }
  tripStore.saveDocument(merged);
}
