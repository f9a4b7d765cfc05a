import { enqueueRecords, updateSyncData } from '../../domain/syncState';
import { listRecordIds } from '../../domain/tripDocument';
import type { CloudFile } from '../../services/cloudStore';
import { isUploadComplete, markTripShared } from '../server/sharedTrips';
import type { TripStatus } from './cloudStatus';
import { deleteDocuments } from './documentDeletion';
import { mergeReads } from './documentMerge';
import { readChangedDocuments, recordReads } from './documentReads';
import { downloadImages } from './imageSync';
import type { TripContext } from './syncContext';

/**
 * Moves this device's part of a trip from iCloud to the server, after the trip was shared on any
 * device. It writes no file.
 */
export async function handOverTrip(context: TripContext, ownerId: string): Promise<TripStatus> {
  const { tripStore, tripId, checkpoint } = context;
  const { ownDocument } = context.directory;
  if (ownDocument && !checkpoint.documents[ownDocument.path]) {
    await queueEarlierInstall(context, ownDocument, ownerId);
    if (!ownDocument.isDownloaded) {
      return 'syncing';
    }
  }
  tripStore.updateDocument(tripId, local => markTripShared(local, ownerId));

  const document = tripStore.getDocument(tripId);
  if (document && !isUploadComplete(document)) {
    // The upload needs the images that this device does not hold yet.
    return downloadImages(context, document);
  }
  await removeFromCloud(context, ownerId);
  return 'upToDate';
}

/** Queues the records that this device wrote before a reinstall, which the server may lack. */
async function queueEarlierInstall(
  context: TripContext,
  ownDocument: CloudFile,
  ownerId: string,
): Promise<void> {
  const { tripStore, tripId } = context;
  const reads = await readChangedDocuments(context, [ownDocument]);
  const merged = mergeReads(context, reads);
  if (merged && merged !== tripStore.getDocument(tripId)) {
    const queued = enqueueRecords(markTripShared(merged, ownerId), listRecordIds(merged));
    // A full pull restores the fields that only the server sets.
    tripStore.saveDocument(updateSyncData(queued, { cursor: 0 }));
  }
  recordReads(context, reads);
}

async function removeFromCloud(context: TripContext, ownerId: string): Promise<void> {
  const { markers, tripId, directory, getNow } = context;
  if (markers.getMarker(tripId)?.state !== 'shared') {
    const updatedAt = getNow().toISOString();
    await markers.setMarker(tripId, { state: 'shared', ownerId, updatedAt });
  }
  await deleteDocuments(context, directory.ownDocument ? [directory.ownDocument] : []);
}
