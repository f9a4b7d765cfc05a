import fc from 'fast-check';

import { isValueKey } from '../../../dev/cloud/memoryCloudStore';
import { TRIP_ID } from '../../../test/builders';
import {
  createSyncedDevices,
  getCloudStatus,
  listTexts,
  setCloudConditions,
  syncDevices,
} from '../../../test/cloudDevices';
import type { TestRuntime } from '../../../test/sharedTrips';
import { addText, getDocument } from '../../../test/tripEditing';
import { setTripDeleted } from '../../domain/edits/tripEdits';
import { purgeTrip } from '../../runtime/cleanup';

function isDeleted(device: TestRuntime) {
  return Boolean(getDocument(device)?.trip.deletedAt);
}

const ACTIONS: Record<string, (device: TestRuntime) => unknown> = {
  addText: device => getDocument(device) && addText(device, device.services.getNow().toISOString()),
  toggleDeletion: device => device.tripStore.editTrip(TRIP_ID, setTripDeleted(!isDeleted(device))),
  purgeTrip: device => isDeleted(device) && purgeTrip(device, TRIP_ID),
  transferFiles: ({ services }) =>
    services.cloudStore.completeTransfers(({ key }) => !isValueKey(key)),
  transferMarkers: ({ services }) =>
    services.cloudStore.completeTransfers(({ key }) => isValueKey(key)),
  transferAll: ({ services }) => services.cloudStore.completeTransfers(),
};

const scheduleArbitrary = fc.array(
  fc.record({ deviceIndex: fc.nat(2), actionName: fc.constantFrom(...Object.keys(ACTIONS)) }),
  { maxLength: 80, size: 'max' },
);

it('three devices agree and stop writing after any order of deletions, restores and purges', async () => {
  const property = fc.asyncProperty(scheduleArbitrary, async schedule => {
    const { fixture, phone, tablet } = await createSyncedDevices();
    const devices = [phone, tablet, await fixture.installApp('laptop')];
    await syncDevices(...devices);
    devices.forEach(device => setCloudConditions(device, { isPaused: true }));

    for (const { deviceIndex, actionName } of schedule) {
      await ACTIONS[actionName](devices[deviceIndex]);
      await devices[deviceIndex].cloudSync.syncNow();
    }
    devices.forEach(device => setCloudConditions(device, { isPaused: false }));
    await syncDevices(...devices);
    fixture.cloud.onUpload = jest.fn();
    await syncDevices(...devices);

    const outcomes = devices.map(
      device => getDocument(device) && [isDeleted(device), listTexts(device)],
    );
    expect(outcomes).toEqual([outcomes[0], outcomes[0], outcomes[0]]);
    expect(fixture.listFileNames().length > 0).toBe(outcomes[0] !== undefined);
    expect(fixture.cloud.onUpload).not.toHaveBeenCalled();
    expect(devices.map(getCloudStatus)).toEqual(['upToDate', 'upToDate', 'upToDate']);
  });

  await fc.assert(property, { numRuns: 150, seed: 1 });
});
