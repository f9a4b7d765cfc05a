import { TRIP_ID } from '../../../test/builders';
import {
  createSyncedDevices,
  deliverFile,
  editText,
  listConflictTexts,
  listTexts,
  restartApp,
  runDuringNextRead,
  setCloudConditions,
  syncDevices,
} from '../../../test/cloudDevices';
import { addImage, addText, getDocument } from '../../../test/tripEditing';
import { deleteBlock } from '../../domain/edits/blockEdits';
import { getCloudPath } from './tripDirectory';

describe('first sync', () => {
  it('brings a trip to the other devices', async () => {
    const { fixture, phone, tablet } = await createSyncedDevices();
    const laptop = await fixture.installApp('laptop');

    await syncDevices(laptop);

    expect(getDocument(tablet)).toEqual(getDocument(phone));
    expect(getDocument(laptop)).toEqual(getDocument(phone));
  });

  it('stores the trip without its sync data under the trip ID and device ID', async () => {
    const { phone } = await createSyncedDevices();
    const { sync, ...expectedDocument } = getDocument(phone);

    const [text] = await phone.services.cloudStore.readTextVersions(`trips/${TRIP_ID}/phone.json`);

    expect(JSON.parse(text)).toEqual(expectedDocument);
  });

  it('writes nothing on a device that only receives the trip', async () => {
    const { fixture } = await createSyncedDevices();

    expect(fixture.listFileNames()).toEqual(['phone.json']);
  });

  it('sends no request to the server', async () => {
    const { phone, tablet } = await createSyncedDevices();

    expect(phone.services.serverTransport.httpAdapter).not.toHaveBeenCalled();
    expect(tablet.services.serverTransport.httpAdapter).not.toHaveBeenCalled();
  });
});

describe('concurrent edits', () => {
  it('keeps the blocks that three devices added', async () => {
    const { fixture, phone, tablet } = await createSyncedDevices();
    const laptop = await fixture.installApp('laptop');
    await syncDevices(laptop);
    addText(phone, 'Phone');
    addText(tablet, 'Tablet');
    addText(laptop, 'Laptop');

    await syncDevices(phone, tablet, laptop);

    for (const device of [phone, tablet, laptop]) {
      expect(listTexts(device)).toEqual(['Laptop', 'Original', 'Phone', 'Tablet']);
    }
  });

  it('keeps the later edit of a block, and offers the earlier one to its author', async () => {
    const { phone, tablet } = await createSyncedDevices();
    editText(phone, 'Earlier');
    editText(tablet, 'Later');

    await syncDevices(phone, tablet);

    expect([phone, tablet].map(listTexts)).toEqual([['Later'], ['Later']]);
    expect([phone, tablet].map(listConflictTexts)).toEqual([['Earlier'], []]);
  });

  it('offers back an edit of a block that another device deleted', async () => {
    const { phone, tablet } = await createSyncedDevices();
    phone.tripStore.editTrip(TRIP_ID, deleteBlock(getDocument(phone).blocks[0].id));
    editText(tablet, 'Edited');

    await syncDevices(phone, tablet);

    expect(listTexts(tablet)).toEqual([]);
    expect(listConflictTexts(tablet)).toEqual(['Edited']);
  });

  it('sees no conflict in an edit made after the previous one arrived', async () => {
    const { phone, tablet } = await createSyncedDevices();
    editText(tablet, 'Edited');

    await syncDevices(phone, tablet);

    expect(listTexts(phone)).toEqual(['Edited']);
    expect(listConflictTexts(phone)).toEqual([]);
  });

  it('keeps an edit made while a document is being read', async () => {
    const { phone, tablet } = await createSyncedDevices();
    addText(phone, 'Phone');
    runDuringNextRead(tablet, () => addText(tablet, 'Tablet'));

    await syncDevices(phone, tablet);

    expect(listTexts(phone)).toEqual(['Original', 'Phone', 'Tablet']);
  });
});

describe('late and out-of-order files', () => {
  it('does not bring back a deleted block from an older document that arrives last', async () => {
    const { phone, tablet } = await createSyncedDevices();
    setCloudConditions(tablet, { isPaused: true });
    addText(tablet, 'Late');
    phone.tripStore.editTrip(TRIP_ID, deleteBlock(getDocument(phone).blocks[0].id));
    await syncDevices(phone, tablet);

    setCloudConditions(tablet, { isPaused: false });
    await syncDevices(phone);

    expect(listTexts(phone)).toEqual(['Late']);
  });

  it('keeps the newer content when a third device gets the newer document first', async () => {
    const { fixture, tablet } = await createSyncedDevices();
    editText(tablet, 'Newer');
    await syncDevices(tablet);
    const laptop = await fixture.installApp('laptop', { isPaused: true });

    await deliverFile(laptop, 'tablet.json');
    await deliverFile(laptop, 'phone.json');

    expect(listTexts(laptop)).toEqual(['Newer']);
  });

  it('uploads the trip again when its files go missing', async () => {
    const { fixture, phone, tablet } = await createSyncedDevices();
    await phone.services.cloudStore.deleteFile(getCloudPath(TRIP_ID, 'phone.json'));

    await syncDevices(tablet);

    expect(listTexts(tablet)).toEqual(['Original']);
    expect(fixture.listFileNames()).toEqual(['tablet.json']);
  });
});

describe('reinstall', () => {
  it.each([
    ['the same', 'phone'],
    ['a new', 'new-phone'],
  ])('restores the trip and its image with %s deviceId, uploading nothing', async (_, deviceId) => {
    const { fixture, phone } = await createSyncedDevices();
    await addImage(phone);
    await syncDevices(phone);
    const reinstalled = await fixture.installApp(deviceId);
    fixture.cloud.onUpload = jest.fn();

    await syncDevices(reinstalled);

    expect(getDocument(reinstalled)).toEqual(getDocument(phone));
    expect(reinstalled.imageStore.getUri('photo.jpg')).toBe(phone.imageStore.getUri('photo.jpg'));
    expect(fixture.cloud.onUpload).not.toHaveBeenCalled();
  });

  it('offers back a losing edit that a restored backup had not sent', async () => {
    const { phone, tablet } = await createSyncedDevices();
    editText(phone, 'Earlier');
    editText(tablet, 'Later');
    await phone.services.secureStorage.removeItem('deviceId');
    const restored = await restartApp(phone);

    await syncDevices(tablet, restored);

    expect(listConflictTexts(restored)).toEqual(['Earlier']);
  });

  /** The phone's file holds an edit that the tablet has not seen, and has not arrived yet. */
  async function reinstallWithLateOwnFile(editOnPhone = addText, editOnTablet = addText) {
    const { fixture, phone, tablet } = await createSyncedDevices();
    setCloudConditions(phone, { isPaused: true });
    editOnPhone(phone, 'Before');
    editOnTablet(tablet, 'Tablet');
    await syncDevices(phone, tablet);
    setCloudConditions(phone, { isPaused: false });
    const reinstalled = await fixture.installApp('phone', { isPaused: true });
    await deliverFile(reinstalled, 'tablet.json');
    return reinstalled;
  }

  it('does not write over its own file before downloading it', async () => {
    const phone = await reinstallWithLateOwnFile();
    const { cloudStore } = phone.services;
    cloudStore.completeTransfers(({ type }) => type === 'metadata');
    addText(phone, 'After');

    await syncDevices(phone);

    expect(cloudStore.listTransfers().map(({ type }) => type)).toEqual(['download']);
  });

  it('recovers its own file after writing before that file was listed', async () => {
    const phone = await reinstallWithLateOwnFile();
    addText(phone, 'After');
    await syncDevices(phone);

    setCloudConditions(phone, { isPaused: false });
    await syncDevices(phone);

    expect(listTexts(phone)).toEqual(['After', 'Before', 'Original', 'Tablet']);
  });

  it('offers back a losing edit in its own file when that file arrives last', async () => {
    const phone = await reinstallWithLateOwnFile(editText, editText);

    await deliverFile(phone, 'phone.json');

    expect(listTexts(phone)).toEqual(['Tablet']);
    expect(listConflictTexts(phone)).toEqual(['Before']);
  });
});
