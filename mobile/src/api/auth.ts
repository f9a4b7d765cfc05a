import type { ApiClient, Schemas } from './apiClient';

export function requestSignInCode(client: ApiClient, email: string): Promise<void> {
  const data: Schemas['SignInCodeRequest'] = { email };
  return client.sendRequest({ method: 'POST', url: '/auth/request-code', data });
}

export function verifySignInCode(
  client: ApiClient,
  email: string,
  code: string,
): Promise<Schemas['Session']> {
  const data: Schemas['VerificationRequest'] = { email, code };
  return client.sendRequest({ method: 'POST', url: '/auth/verify', data });
}

export function refreshAccessToken(
  client: ApiClient,
  refreshToken: string,
): Promise<Schemas['AccessToken']> {
  const data: Schemas['RefreshTokenRequest'] = { refreshToken };
  return client.sendRequest({ method: 'POST', url: '/auth/refresh', data });
}

export function revokeRefreshToken(client: ApiClient, refreshToken: string): Promise<void> {
  const data: Schemas['RefreshTokenRequest'] = { refreshToken };
  return client.sendRequest({ method: 'POST', url: '/auth/logout', data });
}
