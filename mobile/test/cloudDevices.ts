import { MemoryCloud } from '../dev/cloud/memoryCloud';
import {
  type CloudConditions,
  DEFAULT_ACCOUNT,
  isValueKey,
  MemoryCloudStore,
} from '../dev/cloud/memoryCloudStore';
import { MemoryServer } from '../dev/memoryServer';
import { setBlockContent } from '../src/domain/edits/blockEdits';
import type { Block } from '../src/domain/records';
import { buildDocument, NOW, TRIP_ID } from './builders';
import { createFakeServices } from './fakeServices';
import { loadTestRuntime } from './loadTestRuntime';
import type { TestRuntime } from './sharedTrips';
import { addText, getDocument } from './tripEditing';

/** A document, its image and the other device's answer each take a request and a read. */
const SYNC_ROUND_COUNT = 6;

/** One user's iCloud and the devices on it. Their shared clock advances each time it is read. */
export class CloudFixture {
  readonly cloud = new MemoryCloud();
  timeMs = Date.parse(NOW);

  private readonly getNow = () => new Date(++this.timeMs);
  private readonly server = new MemoryServer(this.getNow);

  /** Installs the app, without background work. A repeated `deviceId` is a reinstall. */
  async installApp(deviceId: string, conditions?: Partial<CloudConditions>) {
    const services = {
      ...createFakeServices({ server: this.server }),
      getNow: this.getNow,
      cloudStore: new MemoryCloudStore(this.cloud, conditions),
    };
    await services.secureStorage.setItem('deviceId', deviceId);
    return loadTestRuntime({ services });
  }

  /** Lists the names of the uploaded files, sorted. */
  listFileNames(account = DEFAULT_ACCOUNT) {
    const paths = [...this.cloud.getEntries(account).keys()].filter(key => !isValueKey(key));
    return paths.map(path => path.split('/').at(-1)).sort();
  }
}

/** Returns two devices that hold a trip with the text block "Original", written on `phone`. */
export async function createSyncedDevices() {
  const fixture = new CloudFixture();
  const phone = await fixture.installApp('phone');
  const tablet = await fixture.installApp('tablet');
  phone.tripStore.saveDocument(buildDocument());
  addText(phone, 'Original');
  await syncDevices(phone, tablet);
  return { fixture, phone, tablet };
}

/** Runs passes until every device has the others' changes, and asserts that none failed. */
export async function syncDevices(...devices: TestRuntime[]) {
  for (let round = 0; round < SYNC_ROUND_COUNT; round++) {
    for (const device of devices) {
      await device.cloudSync.syncNow();
      expect(await device.crashLog.listEntries()).toEqual([]);
    }
  }
}

export async function restartApp({ services, tripStore }: TestRuntime) {
  await tripStore.flushWrites();
  return loadTestRuntime({ services });
}

export function setCloudConditions(device: TestRuntime, conditions: Partial<CloudConditions>) {
  device.services.cloudStore.setConditions(conditions);
}

export function getCloudStatus(device: TestRuntime) {
  return device.cloudSync.state.getState().status;
}

/** Rewrites the trip's first block. */
export function editText(device: TestRuntime, body: string) {
  const [block] = getDocument(device).blocks;
  device.tripStore.editTrip(TRIP_ID, setBlockContent(block, { kind: 'text', payload: { body } }));
}

export function listTexts(device: TestRuntime) {
  return listSortedBodies(getDocument(device).blocks);
}

export function listConflictTexts(device: TestRuntime) {
  return listSortedBodies(getDocument(device).sync.conflicts);
}

function listSortedBodies(blocks: Block[]) {
  return blocks.flatMap(block => (block.kind === 'text' ? block.payload.body : [])).sort();
}

/** Transfers one of the trip's files to or from a paused `device`, and syncs the device. */
export async function deliverFile(device: TestRuntime, fileName: string) {
  for (let round = 0; round < SYNC_ROUND_COUNT; round++) {
    device.services.cloudStore.completeTransfers(({ key }) => key.endsWith(`/${fileName}`));
    await device.cloudSync.syncNow();
  }
}

/** Runs `action` in the middle of the next pass that reads a document. */
export function runDuringNextRead(device: TestRuntime, action: () => unknown) {
  const { cloudStore } = device.services;
  const readTextVersions = cloudStore.readTextVersions.bind(cloudStore);
  jest.spyOn(cloudStore, 'readTextVersions').mockImplementationOnce(async path => {
    const texts = await readTextVersions(path);
    await action();
    return texts;
  });
}
