import { buildDocument } from '../../../test/builders';
import {
  CloudFixture,
  createSyncedDevices,
  editText,
  getCloudStatus,
  listTexts,
  restartApp,
  setCloudConditions,
  syncDevices,
} from '../../../test/cloudDevices';
import type { TestRuntime } from '../../../test/sharedTrips';
import { addText, getDocument } from '../../../test/tripEditing';
import { getCloudSyncState } from './cloudStatus';
import { PASS_DELAY_MS } from './cloudSync';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

function waitForPasses() {
  return jest.advanceTimersByTimeAsync(10 * PASS_DELAY_MS);
}

async function startSyncedDevices() {
  const devices = await createSyncedDevices();
  const stopPhone = devices.phone.cloudSync.startSync();
  devices.tablet.cloudSync.startSync();
  await waitForPasses();
  return { ...devices, stopPhone };
}

function getTripSyncState(device: TestRuntime) {
  return getCloudSyncState(getDocument(device), device.cloudSync.state.getState().tripStatuses);
}

describe('scheduling', () => {
  it('brings an edit to the other device by itself, and then goes idle', async () => {
    const { phone, tablet } = await startSyncedDevices();

    editText(phone, 'Edited');
    await waitForPasses();

    expect(listTexts(tablet)).toEqual(['Edited']);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('writes a burst of edits once', async () => {
    const { phone } = await startSyncedDevices();
    const writeText = jest.spyOn(phone.services.cloudStore, 'writeText');

    ['First', 'Second', 'Third'].forEach(body => editText(phone, body));
    await waitForPasses();

    expect(writeText).toHaveBeenCalledTimes(1);
  });

  it('retries a failed write', async () => {
    const { phone, tablet } = await startSyncedDevices();
    jest.spyOn(phone.services.cloudStore, 'writeText').mockRejectedValueOnce(new Error('Timeout'));

    editText(phone, 'Edited');
    await waitForPasses();

    expect(listTexts(tablet)).toEqual(['Edited']);
  });

  it('syncs the other trips when one fails', async () => {
    const { phone, tablet } = await createSyncedDevices();
    jest.spyOn(phone.services.cloudStore, 'writeText').mockRejectedValueOnce(new Error('Timeout'));
    editText(phone, 'Edited');
    phone.tripStore.saveDocument(buildDocument({ trip: { id: phone.services.createId() } }));

    await phone.cloudSync.syncNow();
    await syncDevices(tablet);

    expect(tablet.tripStore.listDocuments()).toHaveLength(2);
  });

  it('runs no pass after it is stopped', async () => {
    const { phone, tablet, stopPhone } = await startSyncedDevices();
    editText(phone, 'Edited');

    stopPhone();
    await waitForPasses();

    expect(listTexts(tablet)).toEqual(['Original']);
  });
});

describe('status', () => {
  it('is syncing from the moment of an edit', async () => {
    const { phone } = await startSyncedDevices();

    editText(phone, 'Edited');

    expect(getCloudStatus(phone)).toBe('syncing');
  });

  it('stays syncing while a written file is not uploaded', async () => {
    const { phone } = await startSyncedDevices();
    const { lastSyncedAt } = phone.cloudSync.state.getState();
    setCloudConditions(phone, { isPaused: true });

    editText(phone, 'Edited');
    await waitForPasses();

    expect(phone.cloudSync.state.getState()).toMatchObject({ status: 'syncing', lastSyncedAt });
    expect(getTripSyncState(phone).status).toBe('pending');
  });

  it('keeps the time of the last sync across a restart', async () => {
    const { fixture, phone } = await createSyncedDevices();
    await phone.cloudSync.syncNow();
    const expectedTime = new Date(fixture.timeMs).toISOString();

    const restarted = await restartApp(phone);

    expect(restarted.cloudSync.state.getState().lastSyncedAt).toBe(expectedTime);
  });

  it('is offline without a network', async () => {
    const { phone } = await startSyncedDevices();

    phone.services.network.setConnected(false);
    await waitForPasses();

    expect(getCloudStatus(phone)).toBe('offline');
  });

  it('is signedOut without an account, and the trips stay', async () => {
    const { phone } = await startSyncedDevices();

    setCloudConditions(phone, { account: null });
    await waitForPasses();

    expect(getCloudStatus(phone)).toBe('signedOut');
    expect(listTexts(phone)).toEqual(['Original']);
  });

  it('is unsupported on a platform without iCloud', async () => {
    const phone = await new CloudFixture().installApp('phone', { isSupported: false });

    phone.cloudSync.startSync();
    await waitForPasses();

    expect(getCloudStatus(phone)).toBe('unsupported');
  });

  it('is failed while passes fail, with one entry in the crash log', async () => {
    const { phone } = await startSyncedDevices();

    setCloudConditions(phone, { isFailing: true });
    await waitForPasses();

    expect(getCloudStatus(phone)).toBe('failed');
    expect(await phone.crashLog.listEntries()).toHaveLength(1);
  });
});

describe('full storage', () => {
  async function editWithFullStorage() {
    const devices = await startSyncedDevices();
    setCloudConditions(devices.phone, { isStorageFull: true });
    addText(devices.phone, 'Phone');
    await waitForPasses();
    return devices;
  }

  it('shows in the status and in the sync state of the trip', async () => {
    const { phone } = await editWithFullStorage();

    expect(getCloudStatus(phone)).toBe('storageFull');
    expect(getTripSyncState(phone)).toEqual({ status: 'failed', lastError: 'No room in iCloud' });
  });

  it('does not stop downloads', async () => {
    const { phone, tablet } = await editWithFullStorage();

    addText(tablet, 'Tablet');
    await waitForPasses();

    expect(listTexts(phone)).toEqual(['Original', 'Phone', 'Tablet']);
  });

  it('delays the upload only until there is room', async () => {
    const { phone, tablet } = await editWithFullStorage();

    setCloudConditions(phone, { isStorageFull: false });
    await waitForPasses();

    expect(listTexts(tablet)).toEqual(['Original', 'Phone']);
    expect(getCloudStatus(phone)).toBe('upToDate');
  });
});
