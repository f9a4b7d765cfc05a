import { DEFAULT_ACCOUNT } from '../../../dev/cloud/memoryCloudStore';
import { buildDocument, TRIP_ID } from '../../../test/builders';
import {
  createSyncedDevices,
  listTexts,
  restartApp,
  runDuringNextRead,
  setCloudConditions,
  syncDevices,
} from '../../../test/cloudDevices';
import { shareWithMember, signIn, type TestRuntime } from '../../../test/sharedTrips';
import { addImage, addText, getDocument } from '../../../test/tripEditing';
import { setTripDeleted } from '../../domain/edits/tripEdits';
import { listRecordIds } from '../../domain/tripDocument';
import { purgeTrip } from '../../runtime/cleanup';
import { keepPrivateCopy, signOut } from '../server/accountActions';
import { shareTrip } from '../server/tripActions';

const OWNER_EMAIL = 'owner@example.com';

async function startSharing(device: TestRuntime) {
  await signIn(device, OWNER_EMAIL);
  await shareTrip(device, TRIP_ID);
}

async function finishUpload(device: TestRuntime) {
  await device.imageSync.syncImages();
  await device.serverSync.syncAllTrips();
  await syncDevices(device);
}

describe('on the device that shares', () => {
  it('leaves iCloud unchanged while the first upload is incomplete', async () => {
    const { fixture, phone } = await createSyncedDevices();
    fixture.cloud.onUpload = jest.fn();

    await startSharing(phone);
    await addImage(phone);
    await syncDevices(phone);

    expect(fixture.cloud.onUpload).not.toHaveBeenCalled();
  });

  it('sets the marker and deletes the last file with the images after the upload', async () => {
    const { fixture, phone } = await createSyncedDevices();
    await addImage(phone);
    await syncDevices(phone);

    await startSharing(phone);
    await finishUpload(phone);

    const marker = JSON.parse((await phone.services.cloudStore.listValues())[TRIP_ID]);
    expect(marker).toMatchObject({ state: 'shared', ownerId: phone.session.getAccountId() });
    expect(fixture.listFileNames()).toEqual([]);
  });

  it('does not bring back a trip that was shared and purged while iCloud was off', async () => {
    const { fixture, phone } = await createSyncedDevices();
    setCloudConditions(phone, { account: null });
    await startSharing(phone);
    phone.tripStore.editTrip(TRIP_ID, setTripDeleted(true));
    await purgeTrip(phone, TRIP_ID);

    setCloudConditions(phone, { account: DEFAULT_ACCOUNT });
    await syncDevices(phone);

    expect(getDocument(phone)).toBeUndefined();
    expect(fixture.listFileNames()).toEqual([]);
  });

  it('writes nothing of a trip that is shared during a pass', async () => {
    const { phone, tablet } = await createSyncedDevices();
    addText(tablet, 'Tablet');
    await syncDevices(tablet);
    const writeText = jest.spyOn(phone.services.cloudStore, 'writeText');
    runDuringNextRead(phone, () => startSharing(phone));

    await syncDevices(phone);

    expect(writeText).not.toHaveBeenCalled();
  });
});

describe('a shared trip that leaves the device before its marker is set', () => {
  async function interruptFirstUpload() {
    const devices = await createSyncedDevices();
    await startSharing(devices.phone);
    await syncDevices(devices.phone);
    return devices;
  }

  it('does not return as a private trip after a sign-out', async () => {
    const { phone } = await interruptFirstUpload();

    await signOut(phone);
    await syncDevices(phone);

    expect(getDocument(phone)).toBeUndefined();
  });

  it('does not return beside its private copy', async () => {
    const { phone } = await interruptFirstUpload();

    const copyId = await keepPrivateCopy(phone, TRIP_ID);
    await syncDevices(phone);

    expect(phone.tripStore.listDocuments().map(({ trip }) => trip.id)).toEqual([copyId]);
  });

  it('becomes shared on another device, which keeps its records', async () => {
    const { phone, tablet } = await interruptFirstUpload();

    await signOut(phone);
    await syncDevices(phone, tablet);

    expect(getDocument(tablet).trip.isShared).toBe(true);
    expect(listTexts(tablet)).toEqual(['Original']);
  });

  it('does not return after a restart if it was shared while iCloud was off', async () => {
    const { phone } = await createSyncedDevices();
    setCloudConditions(phone, { account: null });
    await startSharing(phone);
    await finishUpload(phone);
    await signOut(phone);

    const restarted = await restartApp(phone);
    setCloudConditions(restarted, { account: DEFAULT_ACCOUNT });
    await syncDevices(restarted);

    expect(getDocument(restarted)).toBeUndefined();
  });
});

it('puts nothing of a joined trip in iCloud', async () => {
  const { member } = await shareWithMember(buildDocument());

  await syncDevices(member);

  expect(await member.services.cloudStore.listFiles()).toEqual([]);
  expect(await member.services.cloudStore.listValues()).toEqual({});
});

describe('when another device has unsent edits', () => {
  async function shareWithUnsentEdits() {
    const devices = await createSyncedDevices();
    const { phone, tablet } = devices;
    setCloudConditions(tablet, { isPaused: true });
    addText(tablet, 'Unsent');
    await addImage(tablet);
    await syncDevices(tablet);
    await startSharing(phone);
    await finishUpload(phone);
    setCloudConditions(tablet, { isPaused: false });
    await syncDevices(tablet, phone);
    return devices;
  }

  it('queues them there, and keeps its files until the owner signs in', async () => {
    const { fixture, phone, tablet } = await shareWithUnsentEdits();

    expect(getDocument(tablet).sync).toMatchObject({
      accountId: phone.session.getAccountId(),
      queue: listRecordIds(getDocument(tablet)),
    });
    expect(fixture.listFileNames()).toEqual(['photo.jpg', 'tablet.json']);
  });

  it('sends them to the server once the owner signs in, and empties iCloud', async () => {
    const { fixture, phone, tablet } = await shareWithUnsentEdits();

    await signIn(tablet, OWNER_EMAIL);
    await finishUpload(tablet);
    await phone.serverSync.syncTrip(TRIP_ID);

    expect(listTexts(phone)).toEqual(['Original', 'Unsent']);
    expect(getDocument(phone).blocks.map(block => block.kind)).toContain('image');
    expect(fixture.listFileNames()).toEqual([]);
  });

  it('sends them after a reinstall that reads iCloud before the owner signs in', async () => {
    const { fixture, phone } = await shareWithUnsentEdits();
    const tablet = await fixture.installApp('tablet');

    await syncDevices(tablet);
    await signIn(tablet, OWNER_EMAIL);
    await finishUpload(tablet);
    await phone.serverSync.syncTrip(TRIP_ID);

    expect(listTexts(phone)).toEqual(['Original', 'Unsent']);
  });

  it('sends them after a reinstall that downloads the shared trip first', async () => {
    const { fixture, phone } = await shareWithUnsentEdits();
    const tablet = await fixture.installApp('tablet');

    await signIn(tablet, OWNER_EMAIL);
    await tablet.serverSync.syncAllTrips();
    await syncDevices(tablet);
    await finishUpload(tablet);
    await phone.serverSync.syncTrip(TRIP_ID);

    expect(listTexts(phone)).toEqual(['Original', 'Unsent']);
    expect(fixture.listFileNames()).toEqual([]);
  });

  it('does not give the remaining file to a third device as a private trip', async () => {
    const { fixture } = await shareWithUnsentEdits();
    const laptop = await fixture.installApp('laptop');

    await syncDevices(laptop);

    expect(getDocument(laptop)).toBeUndefined();
  });

  it('does not bring the trip back after it left that device', async () => {
    const { fixture, tablet } = await shareWithUnsentEdits();

    tablet.tripStore.removeTrip(TRIP_ID);
    await syncDevices(tablet);

    expect(getDocument(tablet)).toBeUndefined();
    expect(fixture.listFileNames()).toEqual([]);
  });
});
