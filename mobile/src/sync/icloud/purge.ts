import { compareTimestamps, getNextTimestamp, type Timestamp } from '../../domain/timestamps';
import type { TripDocument } from '../../domain/tripDocument';
import type { TripStatus } from './cloudStatus';
import { deleteDocuments } from './documentDeletion';
import type { TripContext } from './syncContext';

// A purge erases one deletion, named by its `deletionUpdatedAt`. A trip with a later value was
// restored on a device that had not heard of the purge, and it lives on.

/**
 * Sets the marker for this device's `ownPurge`, unless iCloud holds that one or a later one.
 *
 * @returns The `deletionUpdatedAt` of the trip's latest purge on any device.
 */
export async function publishPurge(
  { markers, tripId }: TripContext,
  ownPurge: Timestamp | undefined,
): Promise<Timestamp | undefined> {
  const publishedPurge = markers.getMarker(tripId)?.updatedAt;
  if (!ownPurge || (publishedPurge && compareTimestamps(publishedPurge, ownPurge) >= 0)) {
    return publishedPurge;
  }
  await markers.setMarker(tripId, { state: 'purged', updatedAt: ownPurge });
  return ownPurge;
}

export function isPurged({ trip }: TripDocument, purge: Timestamp): boolean {
  return compareTimestamps(trip.deletionUpdatedAt, purge) <= 0;
}

/**
 * Moves the trip to Recently deleted, out of reach of `purge`, if this device wrote a block after
 * the deletion without having seen it. Otherwise returns `document` itself.
 */
export function keepLaterEdits(
  document: TripDocument,
  purge: Timestamp,
  deviceId: string,
): TripDocument {
  const hasMissedDeletion = document.trip.deletedAt === null && isPurged(document, purge);
  const hasLaterEdit = document.blocks.some(
    block => block.deviceId === deviceId && compareTimestamps(block.updatedAt, purge) > 0,
  );
  if (!hasMissedDeletion || !hasLaterEdit) {
    return document;
  }
  // The smallest later timestamp lets any restore win.
  const deletionUpdatedAt = getNextTimestamp(purge, new Date(purge));
  return { ...document, trip: { ...document.trip, deletedAt: purge, deletionUpdatedAt } };
}

/** Erases a purged trip from the device and from iCloud, the other devices' files included. */
export async function eraseTrip(context: TripContext): Promise<TripStatus> {
  const { tripStore, tripId, directory } = context;
  // A document that has not been read yet may hold a restore.
  if (directory.documents.some(file => !file.isDownloaded)) {
    return 'syncing';
  }
  if (tripStore.getDocument(tripId)) {
    tripStore.removeTrip(tripId);
  }
  await deleteDocuments(context, directory.documents);
  return 'upToDate';
}
