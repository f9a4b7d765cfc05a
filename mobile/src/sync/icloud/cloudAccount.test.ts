import { DEFAULT_ACCOUNT } from '../../../dev/cloud/memoryCloudStore';
import { TRIP_ID } from '../../../test/builders';
import {
  CloudFixture,
  createSyncedDevices,
  getCloudStatus,
  listTexts,
  restartApp,
  runDuringNextRead,
  setCloudConditions,
  syncDevices,
} from '../../../test/cloudDevices';
import { addImage, addText } from '../../../test/tripEditing';
import { getCloudPath } from './tripDirectory';

const SECOND_ACCOUNT = 'second-account';

async function changeAccount() {
  const devices = await createSyncedDevices();
  setCloudConditions(devices.phone, { account: SECOND_ACCOUNT });
  await addImage(devices.phone);
  await syncDevices(devices.phone);
  return devices;
}

it('uploads nothing to a new account, also after a restart', async () => {
  const { fixture, phone } = await changeAccount();
  const restarted = await restartApp(phone);

  await syncDevices(restarted);

  expect(getCloudStatus(restarted)).toBe('accountChanged');
  expect(fixture.listFileNames(SECOND_ACCOUNT)).toEqual([]);
});

it('copies the trips to the new account once the user agrees', async () => {
  const { fixture, phone } = await changeAccount();

  await phone.cloudSync.acceptAccountChange();

  expect(fixture.listFileNames(SECOND_ACCOUNT)).toEqual(['phone.json', 'photo.jpg']);
});

it('does not apply the agreement to a third account', async () => {
  const { fixture, phone } = await changeAccount();
  setCloudConditions(phone, { account: 'third-account' });

  await phone.cloudSync.acceptAccountChange();

  expect(fixture.listFileNames('third-account')).toEqual([]);
});

it('resumes without asking when the previous account returns', async () => {
  const { fixture, phone } = await changeAccount();

  setCloudConditions(phone, { account: DEFAULT_ACCOUNT });
  await syncDevices(phone);

  expect(fixture.listFileNames()).toEqual(['phone.json', 'photo.jpg']);
});

it('does not ask on a device without private trips', async () => {
  const phone = await new CloudFixture().installApp('phone');
  await syncDevices(phone);

  setCloudConditions(phone, { account: SECOND_ACCOUNT });
  await syncDevices(phone);

  expect(getCloudStatus(phone)).toBe('upToDate');
});

it('uploads nothing when the account changes during a pass', async () => {
  jest.useFakeTimers();
  const { fixture, phone, tablet } = await createSyncedDevices();
  addText(tablet, 'Tablet');
  runDuringNextRead(phone, () => setCloudConditions(phone, { account: SECOND_ACCOUNT }));
  await syncDevices(tablet);
  await phone.services.cloudStore.startDownload(getCloudPath(TRIP_ID, 'tablet.json'));

  await phone.cloudSync.syncNow();

  expect(listTexts(phone)).toContain('Tablet');
  expect(fixture.listFileNames(SECOND_ACCOUNT)).toEqual([]);
});
