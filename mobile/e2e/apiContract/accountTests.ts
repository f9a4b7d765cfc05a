import { expect } from '@playwright/test';

import { TEST_SIGN_IN_CODE } from '../../dev/memoryServer';
import { eraseAccount } from '../../src/api/account';
import { type ApiClient, createApiClient } from '../../src/api/apiClient';
import {
  refreshAccessToken,
  requestSignInCode,
  revokeRefreshToken,
  verifySignInCode,
} from '../../src/api/auth';
import { pullChanges } from '../../src/api/changes';
import { listServerTrips } from '../../src/api/trips';
import { expectRefusal, test } from '../support/apiFixtures';
import { createEmail } from '../support/sharing';

async function submitCode(client: ApiClient, code = TEST_SIGN_IN_CODE) {
  const email = createEmail('member');
  await requestSignInCode(client, email);
  return verifySignInCode(client, email, code);
}

export function defineAccountTests() {
  test('a new account has no display name', async ({ connection }) => {
    const { user } = await submitCode(createApiClient(connection));

    expect(user).toEqual({ id: expect.any(String), email: expect.any(String), displayName: '' });
  });

  test('a wrong code is refused', async ({ connection }) => {
    await expect(submitCode(createApiClient(connection), '00000000')).rejects.toMatchObject({
      code: 'invalid_code',
      detail: 'Code invalid or expired',
    });
  });

  test('a code works once', async ({ connection }) => {
    const client = createApiClient(connection);
    const { user } = await submitCode(client);

    await expectRefusal(verifySignInCode(client, user.email, TEST_SIGN_IN_CODE), 'invalid_code');
  });

  test('a request without a token is refused', async ({ connection }) => {
    await expectRefusal(listServerTrips(createApiClient(connection)), 'not_authenticated');
  });

  test('a refresh token works until it is revoked', async ({ connection }) => {
    const client = createApiClient(connection);
    const { refreshToken } = await submitCode(client);
    await expect(refreshAccessToken(client, refreshToken)).resolves.toHaveProperty('accessToken');

    await revokeRefreshToken(client, refreshToken);

    await expectRefusal(refreshAccessToken(client, refreshToken), 'invalid_refresh_token');
  });

  test('a new display name reaches the other members', async ({ owner, editor, trip }) => {
    const { revision } = await pullChanges(owner.client, trip.id, 0);

    await editor.session.setDisplayName('Navigator');

    const { members } = await pullChanges(owner.client, trip.id, revision);
    expect(members).toMatchObject([
      { userId: owner.id, role: 'owner' },
      { userId: editor.id, role: 'editor', displayName: 'Navigator' },
    ]);
  });

  test('deleting an account ends its session and its trips', async ({ owner, editor, trip }) => {
    await eraseAccount(owner.client);

    await expectRefusal(listServerTrips(owner.client), 'invalid_refresh_token');
    await expectRefusal(pullChanges(editor.client, trip.id, 0), 'trip_not_found');
  });
}
