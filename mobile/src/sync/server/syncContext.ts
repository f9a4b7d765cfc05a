import { ApiError } from '../../api/apiError';
import type { Session } from '../../api/session';
import type { TripDocument } from '../../domain/tripDocument';
import type { AppServices } from '../../services/appServices';
import type { CrashLog } from '../../store/crashLog';
import type { ImageStore } from '../../store/imageStore';
import type { TripStore } from '../../store/tripStore';
import type { LostTrips } from './lostTrips';
import { canSyncTrip } from './sharedTrips';

/** The parts of the runtime that shared-trip sync uses. */
export interface SyncContext {
  services: AppServices;
  crashLog: CrashLog;
  tripStore: TripStore;
  imageStore: ImageStore;
  session: Session;
  lostTrips: LostTrips;
}

/** Returns the trip only if it is shared under the signed-in account. */
export function findSyncableDocument(
  { tripStore, session }: SyncContext,
  tripId: string,
): TripDocument | undefined {
  const document = tripStore.getDocument(tripId);
  return document && canSyncTrip(document, session.getAccountId()) ? document : undefined;
}

export function listSyncableDocuments({ tripStore, session }: SyncContext): TripDocument[] {
  const accountId = session.getAccountId();
  return tripStore.listDocuments().filter(document => canSyncTrip(document, accountId));
}

/** Calls `listener` with each syncable trip that changes. Returns an unsubscribe function. */
export function subscribeToSyncableDocuments(
  context: SyncContext,
  listener: (document: TripDocument) => void,
): () => void {
  return context.tripStore.state.subscribe((_state, previous) => {
    listSyncableDocuments(context)
      .filter(document => document !== previous.documents[document.trip.id])
      .forEach(listener);
  });
}

/**
 * Calls `listener` now, and on each sign-in, reconnection and return to the foreground, provided
 * that the device is online and signed in. Returns an unsubscribe function.
 */
export function subscribeToSyncTriggers(
  { services, session }: SyncContext,
  listener: () => void,
): () => void {
  function notifyListener(): void {
    if (services.network.isConnected() && session.getAccountId() !== null) {
      listener();
    }
  }
  const unsubscribeFunctions = [
    services.network.subscribe(notifyListener),
    services.subscribeToForeground(notifyListener),
    // A token refresh keeps `user`; a new display name replaces it, and changes the member lists.
    session.state.subscribe((state, previous) => state.user !== previous.user && notifyListener()),
  ];
  notifyListener();
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}

/** A failed request is routine, and would displace real faults from the crash log. */
export function recordUnexpectedError({ crashLog }: SyncContext, error: unknown): void {
  if (!(error instanceof ApiError)) {
    void crashLog.recordError(error);
  }
}
