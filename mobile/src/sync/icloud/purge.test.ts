import { millisecondsInDay } from 'date-fns/constants';

import { DEFAULT_ACCOUNT } from '../../../dev/cloud/memoryCloudStore';
import { TRIP_ID } from '../../../test/builders';
import {
  createSyncedDevices,
  deliverFile,
  listTexts,
  restartApp,
  runDuringNextRead,
  setCloudConditions,
  syncDevices,
} from '../../../test/cloudDevices';
import type { TestRuntime } from '../../../test/sharedTrips';
import { addImage, addText, getDocument } from '../../../test/tripEditing';
import { setTripDeleted } from '../../domain/edits/tripEdits';
import { countRetentionDaysLeft } from '../../domain/retention';
import { purgeTrip, startCleanup } from '../../runtime/cleanup';
import { getCloudPath } from './tripDirectory';

function setDeleted(device: TestRuntime, isDeleted: boolean) {
  device.tripStore.editTrip(TRIP_ID, setTripDeleted(isDeleted));
}

async function createDevicesWithDeletedTrip() {
  const devices = await createSyncedDevices();
  await addImage(devices.tablet);
  setDeleted(devices.phone, true);
  await syncDevices(devices.phone, devices.tablet);
  return devices;
}

describe('deletion', () => {
  it('moves the trip to Recently deleted on the other device', async () => {
    const { tablet } = await createDevicesWithDeletedTrip();

    expect(getDocument(tablet).trip.deletedAt).not.toBeNull();
  });

  it('is undone on both devices by a restore on either', async () => {
    const { phone, tablet } = await createDevicesWithDeletedTrip();

    setDeleted(tablet, false);
    await syncDevices(phone, tablet);

    expect(getDocument(phone).trip.deletedAt).toBeNull();
  });

  it('starts the 30 days when a device first sees it', async () => {
    const { fixture, phone, tablet } = await createSyncedDevices();
    setDeleted(phone, true);
    fixture.timeMs += 20 * millisecondsInDay;

    await syncDevices(phone, tablet);

    expect(countRetentionDaysLeft(getDocument(tablet), new Date(fixture.timeMs))).toBe(30);
  });

  it('ends in a purge after 30 days', async () => {
    const { fixture, phone } = await createDevicesWithDeletedTrip();
    fixture.timeMs += 30 * millisecondsInDay;

    const stopCleanup = startCleanup(phone);
    await syncDevices(phone);
    stopCleanup();

    expect(fixture.listFileNames()).toEqual([]);
  });
});

describe('purge', () => {
  it('erases the trip from iCloud and from every device', async () => {
    const { fixture, phone, tablet } = await createDevicesWithDeletedTrip();
    const laptop = await fixture.installApp('laptop');
    await syncDevices(laptop);

    await purgeTrip(phone, TRIP_ID);
    await syncDevices(phone, tablet, laptop);

    expect([phone, tablet, laptop].flatMap(device => device.tripStore.listDocuments())).toEqual([]);
    expect(fixture.listFileNames()).toEqual([]);
  });

  it('holds across a restart when iCloud was unavailable', async () => {
    const { fixture, phone, tablet } = await createDevicesWithDeletedTrip();
    setCloudConditions(phone, { account: null });
    await purgeTrip(phone, TRIP_ID);
    const restarted = await restartApp(phone);

    setCloudConditions(restarted, { account: DEFAULT_ACCOUNT });
    await syncDevices(restarted, tablet);

    expect([restarted, tablet].map(getDocument)).toEqual([undefined, undefined]);
    expect(fixture.listFileNames()).toEqual([]);
  });

  it('holds when it happens during a pass', async () => {
    const { phone, tablet } = await createDevicesWithDeletedTrip();
    addText(tablet, 'Tablet');
    runDuringNextRead(phone, () => purgeTrip(phone, TRIP_ID));

    await syncDevices(tablet, phone);

    expect(getDocument(phone)).toBeUndefined();
  });

  it('holds when another device uploads the trip again before the marker arrives', async () => {
    const { fixture, phone, tablet } = await createDevicesWithDeletedTrip();
    setCloudConditions(tablet, { isPaused: true });
    await purgeTrip(phone, TRIP_ID);
    await syncDevices(phone);
    await deliverFile(tablet, 'tablet.json');
    expect(fixture.listFileNames()).toEqual(['tablet.json']);

    await syncDevices(phone);

    expect(getDocument(phone)).toBeUndefined();
    expect(fixture.listFileNames()).toEqual([]);
  });

  it('erases the trip on a device that never saw the deletion', async () => {
    const { phone, tablet } = await createSyncedDevices();
    setDeleted(phone, true);

    await purgeTrip(phone, TRIP_ID);
    await syncDevices(phone, tablet);

    expect(getDocument(tablet)).toBeUndefined();
  });

  it('leaves the trip in Recently deleted if a device wrote in it after the deletion', async () => {
    const { phone, tablet } = await createSyncedDevices();
    setDeleted(phone, true);
    await purgeTrip(phone, TRIP_ID);

    addText(tablet, 'Unaware');
    await syncDevices(phone, tablet);

    expect(getDocument(tablet).trip.deletedAt).not.toBeNull();
    expect(listTexts(tablet)).toEqual(['Original', 'Unaware']);
  });

  it('leaves a document in a newer format, which may hold a restore', async () => {
    const { fixture, phone, tablet } = await createDevicesWithDeletedTrip();
    const path = getCloudPath(TRIP_ID, 'tablet.json');
    await tablet.services.cloudStore.writeText(path, '{"formatVersion":99}');

    await purgeTrip(phone, TRIP_ID);
    await syncDevices(phone);

    expect(fixture.listFileNames()).toEqual(['photo.jpg', 'tablet.json']);
  });
});

describe('a restore that is concurrent with a purge', () => {
  async function restoreAndPurge() {
    const devices = await createDevicesWithDeletedTrip();
    setDeleted(devices.tablet, false);
    await purgeTrip(devices.phone, TRIP_ID);
    return devices;
  }

  it('brings the trip and its image back if the purge reaches iCloud first', async () => {
    const { fixture, phone, tablet } = await restoreAndPurge();

    await syncDevices(phone);
    await syncDevices(tablet, phone);

    expect([phone, tablet].map(device => getDocument(device).trip.deletedAt)).toEqual([null, null]);
    expect(fixture.listFileNames()).toContain('photo.jpg');
  });

  it('brings the trip back if the restore reaches iCloud first', async () => {
    const { phone, tablet } = await restoreAndPurge();

    await syncDevices(tablet);
    await syncDevices(phone);

    expect(getDocument(phone).trip.deletedAt).toBeNull();
  });

  it('recovers an edit that only a third device still holds', async () => {
    const { fixture, phone, tablet } = await createDevicesWithDeletedTrip();
    const laptop = await fixture.installApp('laptop');
    addText(phone, 'Phone');
    await syncDevices(phone, laptop);
    setDeleted(tablet, false);
    await purgeTrip(phone, TRIP_ID);
    await syncDevices(phone);

    await syncDevices(tablet, laptop);

    expect(listTexts(tablet)).toEqual(['Original', 'Phone']);
  });

  it('does not prevent a later purge', async () => {
    const { fixture, phone, tablet } = await restoreAndPurge();
    await syncDevices(phone, tablet);

    setDeleted(tablet, true);
    await purgeTrip(tablet, TRIP_ID);
    await syncDevices(phone, tablet);

    expect(getDocument(phone)).toBeUndefined();
    expect(fixture.listFileNames()).toEqual([]);
  });
});
