import { millisecondsInDay } from 'date-fns/constants';

import { updateSyncData } from './syncState';
import type { TripDocument } from './tripDocument';

export const RETENTION_DAY_COUNT = 30;

/**
 * Starts or ends the retention period when the trip's `deletedAt` differs from `previous`.
 * The period runs on this device's clock, so another device's wrong clock cannot shorten it.
 */
export function trackDeletion(
  document: TripDocument,
  previous: TripDocument | undefined,
  now: Date,
): TripDocument {
  const { deletedAt } = document.trip;
  if (deletedAt === (previous?.trip.deletedAt ?? null)) {
    return document;
  }
  return updateSyncData(document, { deletionSeenAt: deletedAt && now.toISOString() });
}

/** Counts the days, rounded up, for which a deleted trip can still be restored. */
export function countRetentionDaysLeft({ sync }: TripDocument, now: Date): number {
  const elapsedMs = sync.deletionSeenAt ? now.getTime() - Date.parse(sync.deletionSeenAt) : 0;
  return Math.ceil(RETENTION_DAY_COUNT - Math.max(0, elapsedMs) / millisecondsInDay);
}

export function isRetentionExpired(document: TripDocument, now: Date): boolean {
  return countRetentionDaysLeft(document, now) <= 0;
}
