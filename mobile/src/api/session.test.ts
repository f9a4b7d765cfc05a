import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import { createFakeServices } from '../../test/fakeServices';
import {
  expireAccessTokens,
  expireAllTokens,
  failWithTimeout,
  interceptRequests,
  recordRequests,
  respondWithHtml,
  runDuringRequest,
} from '../../test/serverFaults';
import { signIn } from '../../test/sharedTrips';
import { loadSession } from './session';
import { listServerTrips } from './trips';

const USER = { id: expect.any(String), email: 'owner@example.com', displayName: 'owner' };

async function createSignedInDevice() {
  const services = createFakeServices();
  const device = { services, session: await loadSession(services) };
  await signIn(device, USER.email);
  return device;
}

describe('stored session', () => {
  it('survives a restart', async () => {
    const { services } = await createSignedInDevice();

    const session = await loadSession(services);

    expect(session.state.getState()).toEqual({ status: 'signedIn', user: USER });
    expect(await listServerTrips(session.getClient())).toEqual([]);
  });

  it('keeps the tokens out of ordinary storage', async () => {
    const { storage } = (await createSignedInDevice()).services;

    const values = await Promise.all((await storage.getAllKeys()).map(storage.getItem));

    expect(values.map(value => JSON.parse(value))).toEqual([USER]);
  });

  it('is signed out after a reinstall, and the Keychain is cleared', async () => {
    const { services } = await createSignedInDevice();

    const session = await loadSession({ ...services, storage: createMemoryStorage() });

    expect(session.state.getState()).toEqual({ status: 'signedOut', user: null });
    expect(await services.secureStorage.getAllKeys()).toEqual([]);
  });

  it('is expired on a device restored from a backup', async () => {
    const { services } = await createSignedInDevice();

    const session = await loadSession({ ...services, secureStorage: createMemoryStorage() });

    expect(session.state.getState()).toEqual({ status: 'expired', user: USER });
  });
});

describe('token refresh', () => {
  it('is shared by concurrent requests', async () => {
    const device = await createSignedInDevice();
    expireAccessTokens(device);
    const requests = recordRequests(device);

    await Promise.all([1, 2, 3].map(() => listServerTrips(device.session.getClient())));

    expect(requests.listRoutes().filter(route => route === 'POST /auth/refresh')).toHaveLength(1);
  });

  it.each([
    ['a timeout', failWithTimeout],
    ["a proxy's 401", respondWithHtml(401)],
  ])('leaves the user signed in after %s', async (_name, respond) => {
    const device = await createSignedInDevice();
    expireAccessTokens(device);
    interceptRequests(device, /refresh/, respond);

    await expect(listServerTrips(device.session.getClient())).rejects.toThrow();

    expect(device.session.state.getState().status).toBe('signedIn');
  });

  it('expires the session when the API refuses it', async () => {
    const device = await createSignedInDevice();
    expireAllTokens(device);

    await expect(listServerTrips(device.session.getClient())).rejects.toThrow();

    expect(device.session.state.getState()).toEqual({ status: 'expired', user: USER });
  });

  it('does not undo a sign-out that happens meanwhile', async () => {
    const device = await createSignedInDevice();
    expireAccessTokens(device);
    runDuringRequest(device, /refresh/, () => device.session.endSession());

    await expect(listServerTrips(device.session.getClient())).rejects.toThrow();

    expect(await device.services.secureStorage.getAllKeys()).toEqual([]);
  });

  it('does not repeat a request under an account that signed in meanwhile', async () => {
    const device = await createSignedInDevice();
    expireAccessTokens(device);
    runDuringRequest(device, /trips/, () => signIn(device, 'other@example.com'));

    await expect(listServerTrips(device.session.getClient())).rejects.toMatchObject({
      code: 'not_authenticated',
    });
  });
});

describe('endSession', () => {
  it('revokes the refresh token', async () => {
    jest.useFakeTimers();
    const { session, services } = await createSignedInDevice();

    await session.endSession();
    await jest.runAllTimersAsync();

    expect(services.server.accounts.refreshTokens.size).toBe(0);
  });

  it('works offline', async () => {
    const { session, services } = await createSignedInDevice();
    services.network.setConnected(false);

    await session.endSession();

    expect((await loadSession(services)).state.getState().status).toBe('signedOut');
  });
});
