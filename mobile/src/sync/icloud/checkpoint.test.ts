import { buildDocument, TRIP_ID } from '../../../test/builders';
import {
  createSyncedDevices,
  editText,
  getCloudStatus,
  listTexts,
  restartApp,
  syncDevices,
} from '../../../test/cloudDevices';
import { addImage } from '../../../test/tripEditing';
import { getTripKey } from '../../store/tripStorage';

it('reads and writes no file at a launch with 50 unchanged trips', async () => {
  const { phone, tablet } = await createSyncedDevices();
  for (let index = 0; index < 50; index++) {
    const device = index % 2 === 0 ? phone : tablet;
    device.tripStore.saveDocument(buildDocument({ trip: { id: device.services.createId() } }));
  }
  await addImage(tablet);
  await syncDevices(phone, tablet);
  const methodNames = ['readTextVersions', 'readBytes', 'writeText', 'writeBytes'] as const;
  const spies = methodNames.map(name => jest.spyOn(phone.services.cloudStore, name));
  const restarted = await restartApp(phone);

  await restarted.cloudSync.syncNow();

  expect(getCloudStatus(restarted)).toBe('upToDate');
  spies.forEach(spy => expect(spy).not.toHaveBeenCalled());
});

it('uploads an edit that was made just before the app was terminated', async () => {
  const { phone, tablet } = await createSyncedDevices();
  editText(phone, 'Edited');

  await syncDevices(await restartApp(phone), tablet);

  expect(listTexts(tablet)).toEqual(['Edited']);
});

it('merges a document again if the merged trip was never stored', async () => {
  jest.useFakeTimers();
  const { phone, tablet } = await createSyncedDevices();
  const { storage } = tablet.services;
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key === getTripKey(TRIP_ID) ? Promise.reject(new Error('Disk full')) : setItem(key, value);
  editText(phone, 'Edited');
  await syncDevices(phone, tablet);
  const restarted = await restartApp(tablet);

  await syncDevices(restarted);

  expect(listTexts(restarted)).toEqual(['Edited']);
});

it('starts over when the stored checkpoint is damaged', async () => {
  const { phone, tablet } = await createSyncedDevices();
  editText(phone, 'Edited');
  await phone.services.storage.setItem('cloudCheckpoint', '{');

  await syncDevices(await restartApp(phone), tablet);

  expect(listTexts(tablet)).toEqual(['Edited']);
});
