import { randomUUID } from 'node:crypto';

import { expect, test as baseTest } from '@playwright/test';
import WebSocket from 'ws';

import { MemoryServer, TEST_SIGN_IN_CODE } from '../../dev/memoryServer';
import type { ApiClient } from '../../src/api/apiClient';
import { acceptInvite, createInvite } from '../../src/api/invites';
import { loadSession, type Session } from '../../src/api/session';
import { createServerTrip } from '../../src/api/trips';
import type { Trip } from '../../src/domain/records';
import type { AppServices } from '../../src/services/appServices';
import { serverTransport } from '../../src/services/native/serverTransport';
import { buildTrip } from '../../test/builders';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import { createEmail } from './sharing';

// The phone's transport needs a global WebSocket, which Node 20 lacks.
globalThis.WebSocket ??= WebSocket;

interface Account {
  id: string;
  session: Session;
  client: ApiClient;
}

interface ApiFixtures {
  serverKind: 'django' | 'memory';
  connection: Pick<AppServices, 'apiUrl' | 'serverTransport'>;
  createAccount: () => Promise<Account>;
  owner: Account;
  /** Shared by `owner`. */
  trip: Trip;
  /** A member of `trip`. */
  editor: Account;
}

export function expectRefusal(request: Promise<unknown>, code: string) {
  return expect(request).rejects.toMatchObject({ code });
}

/** Runs the app's own API functions against `serverKind`, without a browser. */
export const test = baseTest.extend<ApiFixtures>({
  serverKind: ['django', { option: true }],

  connection: async ({ serverKind, baseURL }, use) => {
    await use({
      apiUrl: `http://localhost:${Number(new URL(baseURL).port) + 1}`,
      serverTransport:
        serverKind === 'memory' ? new MemoryServer() : { ...serverTransport, httpAdapter: 'http' },
    });
  },

  createAccount: async ({ connection }, use) => {
    await use(async () => {
      const storages = { storage: createMemoryStorage(), secureStorage: createMemoryStorage() };
      const session = await loadSession({ ...connection, ...storages });
      const email = createEmail('member');
      await session.requestCode(email);
      const { id } = await session.signIn(email, TEST_SIGN_IN_CODE);
      return { id, session, client: session.getClient() };
    });
  },

  owner: async ({ createAccount }, use) => use(await createAccount()),

  trip: async ({ owner }, use) =>
    use(await createServerTrip(owner.client, buildTrip({ id: randomUUID() }))),

  editor: async ({ createAccount, owner, trip }, use) => {
    const editor = await createAccount();
    await acceptInvite(editor.client, (await createInvite(owner.client, trip.id)).code);
    await use(editor);
  },
});
