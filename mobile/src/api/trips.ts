import type { ApiClient, Schemas } from './apiClient';

export type TripSummary = Schemas['TripSummary'];

export function listServerTrips(client: ApiClient): Promise<TripSummary[]> {
  return client.sendRequest({ url: '/trips' });
}

/** Repeating the call returns the stored trip and changes nothing. */
export function createServerTrip(
  client: ApiClient,
  trip: Schemas['TripRequest'],
): Promise<Schemas['Trip']> {
  return client.sendRequest({ method: 'POST', url: '/trips', data: trip });
}

/** Erases a trip that is already soft-deleted on the server. */
export function eraseServerTrip(client: ApiClient, tripId: string): Promise<void> {
  return client.sendRequest({ method: 'DELETE', url: `/trips/${tripId}` });
}

/** With the caller's own `userId`, this leaves the trip. */
export function deleteMembership(client: ApiClient, tripId: string, userId: string): Promise<void> {
  return client.sendRequest({ method: 'DELETE', url: `/trips/${tripId}/members/${userId}` });
}
