import { eraseAccount } from '../../api/account';
import type { TripDocument } from '../../domain/tripDocument';
import type { ImageSync } from './imageSync';
import type { ServerSync } from './serverSync';
import { copySharedTrip, countUnsentChanges } from './sharedTrips';
import type { SyncContext } from './syncContext';

type AccountContext = Pick<SyncContext, 'session' | 'tripStore'>;

/** Lists the shared trips of the session's user, whether signed in or expired. */
export function listAccountTrips({ session, tripStore }: AccountContext): TripDocument[] {
  const { user } = session.state.getState();
  return tripStore
    .listDocuments()
    .filter(({ trip, sync }) => trip.isShared && sync.accountId === user?.id);
}

/** Lists the shared trips that the session's user owns and has not deleted. */
export function listOwnedTrips(context: AccountContext): TripDocument[] {
  return listAccountTrips(context).filter(
    ({ trip, sync }) => trip.ownerId === sync.accountId && trip.deletedAt === null,
  );
}

/**
 * Lists the trips that signing in again may not bring back whole. An expired session may belong
 * to a deleted account, whose own trips the server has erased.
 */
export function listUnrecoverableTrips(context: AccountContext): TripDocument[] {
  const isExpired = context.session.state.getState().status === 'expired';
  const ownedTrips = listOwnedTrips(context);
  return listAccountTrips(context).filter(
    document => countUnsentChanges(document) > 0 || (isExpired && ownedTrips.includes(document)),
  );
}

/** Ends the session and removes its shared trips, unsent changes included. Works offline. */
export async function signOut(context: AccountContext): Promise<void> {
  for (const { trip } of listAccountTrips(context)) {
    context.tripStore.removeTrip(trip.id);
  }
  await context.session.endSession();
}

/**
 * Replaces a shared trip on this device with a private copy, and resolves to the copy's ID.
 *
 * @throws Error if the copy cannot be stored; the shared trip is then unchanged.
 */
export async function keepPrivateCopy(
  { tripStore }: Pick<SyncContext, 'tripStore'>,
  tripId: string,
): Promise<string> {
  const document = tripStore.getDocument(tripId);
  if (!document) {
    throw new Error(`No trip has tripId ${tripId}`);
  }
  const copyId = tripStore.addTrip(editContext => copySharedTrip(document, editContext));
  if (!(await tripStore.flushWrites())) {
    tripStore.removeTrip(copyId);
    throw new Error(`Failed to store the private copy of tripId ${tripId}`);
  }
  tripStore.removeTrip(tripId);
  return copyId;
}

/** Erases the account and the trips that it owns from the server, then signs out. */
export async function deleteAccount(
  context: AccountContext & { serverSync: ServerSync; imageSync: ImageSync },
  { shouldKeepCopies }: { shouldKeepCopies: boolean },
): Promise<void> {
  if (shouldKeepCopies) {
    // The copies need the other members' latest changes and images.
    await context.serverSync.syncAllTrips();
    await context.imageSync.syncImages();
  }
  await eraseAccount(context.session.getClient());
  for (const { trip } of shouldKeepCopies ? listOwnedTrips(context) : []) {
    await keepPrivateCopy(context, trip.id);
  }
  await signOut(context);
}
