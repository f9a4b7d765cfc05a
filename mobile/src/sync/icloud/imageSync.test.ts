import { TRIP_ID } from '../../../test/builders';
import {
  createSyncedDevices,
  deliverFile,
  setCloudConditions,
  syncDevices,
} from '../../../test/cloudDevices';
import { buildJpegBytes } from '../../../test/sharedTrips';
import { addImage } from '../../../test/tripEditing';
import { deleteBlock, duplicateBlock } from '../../domain/edits/blockEdits';

async function createDevicesWithImage() {
  const devices = await createSyncedDevices();
  const block = await addImage(devices.phone);
  return { ...devices, block };
}

it('brings the bytes of an image to another device', async () => {
  const { phone, tablet } = await createDevicesWithImage();

  await syncDevices(phone, tablet);

  const bytes = await tablet.imageStore.readBytes('photo.jpg');
  expect(new Uint8Array(bytes)).toEqual(new Uint8Array(buildJpegBytes('photo')));
});

it.each([
  ['photo.jpg', 'phone.json'],
  ['phone.json', 'photo.jpg'],
])('gets the image when %s arrives before %s', async (firstName, secondName) => {
  const { phone, tablet } = await createDevicesWithImage();
  setCloudConditions(tablet, { isPaused: true });
  await syncDevices(phone);

  await deliverFile(tablet, firstName);
  await deliverFile(tablet, secondName);
  setCloudConditions(tablet, { isPaused: false });
  await syncDevices(tablet);

  expect(tablet.imageStore.getUri('photo.jpg')).toBeDefined();
});

it('deletes an image from iCloud with its last block', async () => {
  const { fixture, phone, tablet, block } = await createDevicesWithImage();
  await syncDevices(phone, tablet);

  phone.tripStore.editTrip(TRIP_ID, deleteBlock(block.id));
  await syncDevices(phone, tablet);

  expect(fixture.listFileNames()).toEqual(['phone.json']);
});

it('uploads a deleted image again when a concurrent copy of its block needs it', async () => {
  const { fixture, phone, tablet, block } = await createDevicesWithImage();
  await syncDevices(phone, tablet);

  phone.tripStore.editTrip(TRIP_ID, deleteBlock(block.id));
  tablet.tripStore.editTrip(TRIP_ID, duplicateBlock(block.id));
  await syncDevices(phone, tablet);

  expect(fixture.listFileNames()).toContain('photo.jpg');
});
