import type { ApiClient } from '../../api/apiClient';
import { hasErrorCode } from '../../api/apiError';
import { acceptInvite } from '../../api/invites';
import { createServerTrip, deleteMembership, eraseServerTrip } from '../../api/trips';
import type { ServerSync } from './serverSync';
import { markTripShared } from './sharedTrips';
import type { SyncContext } from './syncContext';
import { downloadTrip } from './syncPass';

// Each action needs the server, and rejects with an ApiError if its request fails.

type TripActionContext = SyncContext & { serverSync: ServerSync };

/** Resolves once the trip is shared. Its records and images upload in the background. */
export async function shareTrip(
  { session, tripStore }: SyncContext,
  tripId: string,
): Promise<void> {
  const document = tripStore.getDocument(tripId);
  if (document && !document.trip.isShared) {
    const { ownerId } = await createServerTrip(session.getClient(), document.trip);
    tripStore.updateDocument(tripId, current => markTripShared(current, ownerId));
  }
}

/** Resolves to the trip's ID once it is on this device. Joining twice is harmless. */
export async function joinTrip(context: SyncContext, code: string): Promise<string> {
  const { tripId } = await acceptInvite(context.session.getClient(), code);
  await downloadTrip(context, tripId);
  return tripId;
}

/** The server also revokes the trip's open invites. */
export async function removeMember(
  { session, tripStore }: SyncContext,
  tripId: string,
  userId: string,
): Promise<void> {
  await deleteMembership(session.getClient(), tripId, userId);
  tripStore.updateDocument(tripId, document => ({
    ...document,
    members: document.members.filter(member => member.userId !== userId),
  }));
}

/** Pushes the queue, ends this account's membership and removes the trip from the device. */
export function leaveTrip(context: TripActionContext, tripId: string): Promise<void> {
  return endAccess(context, tripId, (client, userId) => deleteMembership(client, tripId, userId));
}

/** Erases a shared trip in Recently deleted, on the server and on the device. */
export function eraseSharedTrip(context: TripActionContext, tripId: string): Promise<void> {
  return endAccess(context, tripId, client => eraseServerTrip(client, tripId));
}

async function endAccess(
  { serverSync, session, tripStore }: TripActionContext,
  tripId: string,
  sendRequest: (client: ApiClient, accountId: string) => Promise<void>,
): Promise<void> {
  await serverSync.syncTrip(tripId);
  // A concurrent pass would report the intended end of access as a lost trip.
  await serverSync.runBetweenPasses(tripId, async () => {
    const accountId = tripStore.getDocument(tripId)?.sync.accountId;
    if (!accountId) {
      return;
    }
    try {
      await sendRequest(session.getClient(accountId), accountId);
    } catch (error) {
      if (!hasErrorCode(error, 'trip_not_found')) {
        throw error;
      }
    }
    tripStore.removeTrip(tripId);
  });
}
