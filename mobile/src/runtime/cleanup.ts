import { isRetentionExpired } from '../domain/retention';
import { eraseSharedTrip } from '../sync/server/tripActions';
import type { AppRuntime } from './appRuntime';

const IMAGE_CLEANUP_DELAY_MS = 30_000;

/** Erases a trip in Recently deleted for good. A shared trip needs the server. */
export async function purgeTrip(runtime: AppRuntime, tripId: string): Promise<void> {
  const { tripStore, cloudSync } = runtime;
  const trip = tripStore.getDocument(tripId)?.trip;
  if (trip?.isShared) {
    await eraseSharedTrip(runtime, tripId);
  } else {
    tripStore.removeTrip(tripId);
  }
  // iCloud can also hold a shared trip, from before it was shared.
  if (trip) {
    await cloudSync.recordPurge(trip);
  }
}

/**
 * Purges expired trips at launch and on each return to the foreground, and deletes unreferenced
 * images once edits have paused. Returns a function that stops both.
 */
export function startCleanup(runtime: AppRuntime): () => void {
  const { services, tripStore, imageStore, crashLog } = runtime;
  let imageCleanupTimer: ReturnType<typeof setTimeout> | undefined;

  function purgeExpiredTrips(): void {
    for (const document of tripStore.listDocuments()) {
      // The server purges a shared trip, which then leaves every member's device.
      if (!document.trip.isShared && isRetentionExpired(document, services.getNow())) {
        purgeTrip(runtime, document.trip.id).catch(crashLog.recordError);
      }
    }
  }

  function scheduleImageCleanup(): void {
    clearTimeout(imageCleanupTimer);
    imageCleanupTimer = setTimeout(
      () => imageStore.deleteUnreferencedFiles().catch(crashLog.recordError),
      IMAGE_CLEANUP_DELAY_MS,
    );
  }

  purgeExpiredTrips();
  scheduleImageCleanup();
  const unsubscribeFromForeground = services.subscribeToForeground(purgeExpiredTrips);
  const unsubscribeFromTrips = tripStore.state.subscribe(scheduleImageCleanup);

  return () => {
    unsubscribeFromForeground();
    unsubscribeFromTrips();
    clearTimeout(imageCleanupTimer);
  };
}
