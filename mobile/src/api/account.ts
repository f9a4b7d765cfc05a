import type { ApiClient, Schemas } from './apiClient';

export type User = Schemas['User'];

export function updateAccount(client: ApiClient, data: Schemas['UserRequest']): Promise<User> {
  return client.sendRequest({ method: 'PATCH', url: '/account', data });
}

export function eraseAccount(client: ApiClient): Promise<void> {
  return client.sendRequest({ method: 'DELETE', url: '/account' });
}
