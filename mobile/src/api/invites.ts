import type { ApiClient, Schemas } from './apiClient';

export type Invite = Schemas['Invite'];
export type InvitePreview = Schemas['InvitePreview'];

/** Lists the active invites, newest first. Only the owner may call it. */
export function listInvites(client: ApiClient, tripId: string): Promise<Invite[]> {
  return client.sendRequest({ url: `/trips/${tripId}/invites` });
}

export function createInvite(client: ApiClient, tripId: string): Promise<Invite> {
  return client.sendRequest({ method: 'POST', url: `/trips/${tripId}/invites` });
}

export function revokeInvite(client: ApiClient, tripId: string, code: string): Promise<void> {
  return client.sendRequest({ method: 'DELETE', url: `/trips/${tripId}${getInvitePath(code)}` });
}

export function previewInvite(client: ApiClient, code: string): Promise<InvitePreview> {
  return client.sendRequest({ url: getInvitePath(code) });
}

export function acceptInvite(client: ApiClient, code: string): Promise<Schemas['JoinResponse']> {
  return client.sendRequest({ method: 'POST', url: `${getInvitePath(code)}/join` });
}

function getInvitePath(code: string): string {
  return `/invites/${encodeURIComponent(code)}`;
}
