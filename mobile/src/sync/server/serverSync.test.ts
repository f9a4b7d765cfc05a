import { buildBlock, buildDocument, TRIP_ID } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { loadTestRuntime } from '../../../test/loadTestRuntime';
import {
  expireAccessTokens,
  expireAllTokens,
  failWithTimeout,
  interceptRequests,
  recordRequests,
  respondWithJson,
} from '../../../test/serverFaults';
import { shareWithMember, signIn } from '../../../test/sharedTrips';
import {
  addImage,
  addText,
  getDocument,
  listTexts,
  runPendingWork,
  syncDevices,
} from '../../../test/tripEditing';
import { startRuntime } from '../../runtime/appRuntime';
import { purgeTrip } from '../../runtime/cleanup';
import { getTripKey } from '../../store/tripStorage';
import { removeMember } from './tripActions';

const PULL = `GET /trips/${TRIP_ID}/changes`;
const PUSH = `POST /trips/${TRIP_ID}/changes`;

async function startDevices() {
  const devices = await shareWithMember(buildDocument());
  Object.values(devices).forEach(startRuntime);
  await runPendingWork();
  return devices;
}

async function openTrip({ serverSync }) {
  const closeTrip = serverSync.watchTrip(TRIP_ID);
  await runPendingWork();
  return closeTrip;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('triggers', () => {
  it('pushes an edit at once, with no trip open', async () => {
    const { owner } = await startDevices();
    const requests = recordRequests(owner);

    addText(owner, 'New');
    await runPendingWork();

    expect(requests.listRoutes()).toEqual([PUSH, PULL]);
  });

  it('writes the trip once for an edit, and once for both responses', async () => {
    const { owner } = await startDevices();
    await jest.advanceTimersByTimeAsync(1000);
    const setItem = jest.spyOn(owner.services.storage, 'setItem');

    addText(owner, 'New');
    await jest.advanceTimersByTimeAsync(1000);

    expect(setItem.mock.calls.filter(([key]) => key === getTripKey(TRIP_ID))).toHaveLength(2);
  });

  it('holds an offline edit until the device reconnects', async () => {
    const { owner } = await startDevices();
    const requests = recordRequests(owner);
    owner.services.network.setConnected(false);
    addText(owner, 'New');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(requests.listRoutes()).toEqual([]);

    owner.services.network.setConnected(true);
    await runPendingWork();

    expect(getDocument(owner).sync.queue).toEqual([]);
  });

  it('retries within a second if the first request after a long outage fails', async () => {
    const { owner } = await startDevices();
    const endOutage = interceptRequests(owner, /./, failWithTimeout);
    addText(owner, 'New');
    owner.services.network.setConnected(false);
    await jest.advanceTimersByTimeAsync(600_000);

    owner.services.network.setConnected(true);
    await runPendingWork();
    endOutage();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getDocument(owner).sync.queue).toEqual([]);
  });

  it('pulls on a return to the foreground', async () => {
    const { owner, member } = await startDevices();
    addText(owner, 'New');
    await runPendingWork();

    member.services.enterForeground();
    await runPendingWork();

    expect(listTexts(member)).toEqual(['New']);
  });

  it('shows a server failure until a retry succeeds', async () => {
    const { owner } = await startDevices();
    const body = { code: 'service_unavailable', detail: 'Try again soon.' };
    const endOutage = interceptRequests(owner, /./, respondWithJson(503, body));
    addText(owner, 'New');
    await runPendingWork();
    expect(owner.serverSync.state.getState().errors).toEqual({ [TRIP_ID]: 'Try again soon.' });

    endOutage();
    await jest.advanceTimersByTimeAsync(1000);

    expect(owner.serverSync.state.getState().errors).toEqual({});
    expect(getDocument(owner).sync.queue).toEqual([]);
  });
});

describe('an open trip', () => {
  it('is polled every 5 s until its last screen closes', async () => {
    const { member } = await startDevices();
    const closeFunctions = [await openTrip(member), await openTrip(member)];
    const requests = recordRequests(member);

    for (const closeScreen of closeFunctions) {
      await jest.advanceTimersByTimeAsync(5000);
      closeScreen();
    }
    await jest.advanceTimersByTimeAsync(60_000);

    expect(requests.listRoutes()).toEqual([PULL, PULL]);
  });

  it("receives another member's edit without waiting for a poll", async () => {
    const { owner, member } = await startDevices();
    await openTrip(member);

    addText(owner, 'New');
    await runPendingWork();

    expect(listTexts(member)).toEqual(['New']);
  });

  it('reconnects its socket after the access token expires', async () => {
    const { owner, member } = await startDevices();
    await openTrip(member);
    expireAccessTokens(member);
    addText(owner, 'Polled');
    await jest.advanceTimersByTimeAsync(5000);

    addText(owner, 'Announced');
    await runPendingWork();

    expect(listTexts(member)).toEqual(['Polled', 'Announced']);
  });

  it('leaves the device as soon as the member is removed', async () => {
    const { owner, member } = await startDevices();
    await openTrip(member);

    await removeMember(owner, TRIP_ID, member.session.getAccountId());
    await runPendingWork();

    expect(getDocument(member)).toBeUndefined();
  });
});

describe('accounts', () => {
  it('opens and edits a shared trip after an offline launch with an expired token', async () => {
    const { owner, member } = await shareWithMember(buildDocument());
    expireAccessTokens(owner);
    owner.services.network.setConnected(false);
    const relaunched = await loadTestRuntime({ services: owner.services });
    startRuntime(relaunched);
    await openTrip(relaunched);

    addText(relaunched, 'Written offline');
    relaunched.services.network.setConnected(true);
    await runPendingWork();

    await syncDevices(member);
    expect(listTexts(member)).toEqual(['Written offline']);
  });

  async function startWithExpiredSession() {
    const { member } = await startDevices();
    expireAllTokens(member);
    const block = addText(member, 'Unsent');
    await runPendingWork();
    return { member, block };
  }

  it('uploads the queue once the same account signs in again', async () => {
    const { member, block } = await startWithExpiredSession();
    expect(getDocument(member).sync.queue).toEqual([block.id]);

    await signIn(member, 'member@example.com');
    await runPendingWork();

    expect(getDocument(member).sync.queue).toEqual([]);
  });

  it("does not upload the queue under another member's account", async () => {
    const { member, block } = await startWithExpiredSession();
    const requests = recordRequests(member);

    await signIn(member, 'owner@example.com');
    await openTrip(member);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(requests.listRoutes().join()).not.toContain(TRIP_ID);
    expect(getDocument(member).sync.queue).toEqual([block.id]);
  });
});

describe("the owner's second device", () => {
  async function signInOnSecondDevice(storedValue?: string) {
    const { owner } = await shareWithMember(buildDocument());
    const services = createFakeServices({ server: owner.services.server });
    if (storedValue) {
      await services.storage.setItem(getTripKey(TRIP_ID), storedValue);
    }
    const device = await loadTestRuntime({ services });
    startRuntime(device);
    await signIn(device, 'owner@example.com');
    await runPendingWork();
    return { owner, device };
  }

  it("downloads the account's trips", async () => {
    const { owner, device } = await signInOnSecondDevice();

    expect(getDocument(device).trip).toEqual(getDocument(owner).trip);
  });

  it('uploads the edits in its private version of the trip', async () => {
    const blocks = [buildBlock('text', { payload: { body: 'Only here' } })];
    const { owner } = await signInOnSecondDevice(JSON.stringify(buildDocument({ blocks })));

    await syncDevices(owner);

    expect(listTexts(owner)).toEqual(['Only here']);
  });

  it('does not overwrite an unreadable version of the trip', async () => {
    const { device } = await signInOnSecondDevice('{"formatVersion":2}');

    expect(await device.services.storage.getItem(getTripKey(TRIP_ID))).toBe('{"formatVersion":2}');
    expect(await device.crashLog.listEntries()).toEqual([]);
  });
});

describe('a private trip', () => {
  async function fireEveryTrigger(runtime) {
    startRuntime(runtime);
    await openTrip(runtime);
    addText(runtime, 'Private');
    await addImage(runtime);
    runtime.services.network.setConnected(false);
    runtime.services.network.setConnected(true);
    runtime.services.enterForeground();
    await runtime.serverSync.syncAllTrips();
    await syncDevices(runtime);
    await jest.advanceTimersByTimeAsync(60_000);
    await purgeTrip(runtime, TRIP_ID);
    await jest.advanceTimersByTimeAsync(60_000);
  }

  it('causes no request while signed out', async () => {
    const runtime = await loadTestRuntime({ documents: [buildDocument()] });

    await fireEveryTrigger(runtime);

    expect(runtime.services.serverTransport.httpAdapter).not.toHaveBeenCalled();
    expect(runtime.services.serverTransport.openSocket).not.toHaveBeenCalled();
  });

  it('appears in no request while signed in', async () => {
    const runtime = await loadTestRuntime({ documents: [buildDocument()] });
    await signIn(runtime, 'owner@example.com');
    const requests = recordRequests(runtime);

    await fireEveryTrigger(runtime);

    expect(new Set(requests.listRoutes())).toEqual(new Set(['GET /trips']));
    expect(JSON.stringify(requests.listConfigs())).not.toContain(TRIP_ID);
    expect(runtime.services.serverTransport.openSocket).not.toHaveBeenCalled();
  });
});
