import { buildBlock, buildDocument, TRIP_ID } from '../../../test/builders';
import {
  createSyncedDevices,
  getCloudStatus,
  listTexts,
  restartApp,
  syncDevices,
} from '../../../test/cloudDevices';
import { addText, getDocument } from '../../../test/tripEditing';
import { getTripKey } from '../../store/tripStorage';
import { serializeCloudDocument } from './cloudDocument';
import { getCloudPath } from './tripDirectory';

const NEWER_DOCUMENT = '{"formatVersion":99}';
const OTHER_TRIP_ID = '00000000-0000-4000-8000-000000000002';
const PHONE_PATH = getCloudPath(TRIP_ID, 'phone.json');
const LAPTOP_PATH = getCloudPath(TRIP_ID, 'laptop.json');

function serializeTrip(fields: Parameters<typeof buildDocument>[0]) {
  return serializeCloudDocument(buildDocument(fields));
}

it.each([
  ['truncated JSON', '{"formatVersion":1,"trip":', 'damaged'],
  ['another trip', serializeTrip({ trip: { id: OTHER_TRIP_ID } }), 'damaged'],
  ['a shared trip', serializeTrip({ trip: { isShared: true } }), 'damaged'],
  [
    "another trip's block",
    serializeTrip({ blocks: [buildBlock('text', { tripId: OTHER_TRIP_ID })] }),
    'damaged',
  ],
  [
    'an image outside the image directory',
    serializeTrip({ blocks: [buildBlock('image', { payload: { localUri: '../a.jpg' } })] }),
    'damaged',
  ],
  ['a newer format', NEWER_DOCUMENT, 'newerFormat'],
])('skips and reports a document that holds %s', async (_, text, reason) => {
  const { phone, tablet } = await createSyncedDevices();
  const expectedDocument = getDocument(phone);
  await tablet.services.cloudStore.writeText(LAPTOP_PATH, text);

  await syncDevices(phone);

  expect(getDocument(phone)).toBe(expectedDocument);
  expect(phone.cloudSync.state.getState().skippedDocuments).toEqual([
    { tripId: TRIP_ID, path: LAPTOP_PATH, reason },
  ]);
});

it('merges the readable documents beside a damaged one', async () => {
  const { phone, tablet } = await createSyncedDevices();
  await tablet.services.cloudStore.writeText(LAPTOP_PATH, '');
  addText(tablet, 'Tablet');

  await syncDevices(tablet, phone);

  expect(listTexts(phone)).toEqual(['Original', 'Tablet']);
});

it("replaces this device's own damaged document", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await tablet.services.cloudStore.writeText(PHONE_PATH, '');

  await syncDevices(phone);

  const [text] = await phone.services.cloudStore.readTextVersions(PHONE_PATH);
  expect(text).toBe(serializeCloudDocument(getDocument(phone)));
});

it('reports a failure instead of writing over its own document in a newer format', async () => {
  const { phone } = await createSyncedDevices();
  await phone.services.cloudStore.writeText(PHONE_PATH, NEWER_DOCUMENT);
  addText(phone, 'After a downgrade');

  await syncDevices(phone);

  expect(await phone.services.cloudStore.readTextVersions(PHONE_PATH)).toEqual([NEWER_DOCUMENT]);
  expect(getCloudStatus(phone)).toBe('failed');
});

describe('an unreadable stored trip', () => {
  async function restartWithUnreadableTrip() {
    const { phone } = await createSyncedDevices();
    await phone.services.storage.setItem(getTripKey(TRIP_ID), NEWER_DOCUMENT);
    const restarted = await restartApp(phone);
    await syncDevices(restarted);
    return restarted;
  }

  it('is not overwritten from iCloud', async () => {
    const phone = await restartWithUnreadableTrip();

    expect(await phone.services.storage.getItem(getTripKey(TRIP_ID))).toBe(NEWER_DOCUMENT);
  });

  it('comes back from iCloud once the user removes it', async () => {
    const phone = await restartWithUnreadableTrip();

    phone.tripStore.removeTrip(TRIP_ID);
    await syncDevices(phone);

    expect(listTexts(phone)).toEqual(['Original']);
  });
});
