import { createStore, del, set, values } from 'idb-keyval';

import { FORMAT_VERSION } from '../../src/domain/tripDocument';
import { getCloudPath } from '../../src/sync/icloud/tripDirectory';
import { type CloudEntry, createEntry, MemoryCloud } from './memoryCloud';
import { type CloudConditions, DEFAULT_ACCOUNT, MemoryCloudStore } from './memoryCloudStore';

type EntryChange = [account: string, key: string, entry: CloudEntry | undefined];

/** By the value of `?icloud=`, which can also be `skipped`. */
const CONDITIONS_BY_STATE: Record<string, Partial<CloudConditions>> = {
  syncing: { isPaused: true },
  offline: { isPaused: true },
  storageFull: { isStorageFull: true },
  failed: { isFailing: true },
  signedOut: { account: null },
  unsupported: { isSupported: false, account: null },
  accountChanged: { account: 'second-account' },
};

/** By trip ID. */
const UNREADABLE_DOCUMENTS = {
  '00000000-0000-4000-8000-00000000bad1': '{"formatVersion":',
  '00000000-0000-4000-8000-00000000bad2': JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }),
};

const requestedState = new URLSearchParams(location.search).get('icloud') ?? '';
const conditions = CONDITIONS_BY_STATE[requestedState];
const cloud = new MemoryCloud();

export const isOfflineRequested = requestedState === 'offline';
export const cloudStore = new MemoryCloudStore(cloud, { ...conditions, isPaused: true });

/** Connects `cloudStore` to the cloud that this browser's tabs share. */
export async function loadPreviewCloud(): Promise<void> {
  if (requestedState === 'skipped') {
    for (const [tripId, text] of Object.entries(UNREADABLE_DOCUMENTS)) {
      cloud.setEntry(DEFAULT_ACCOUNT, getCloudPath(tripId, 'other.json'), createEntry(text));
    }
  }
  await shareCloudBetweenTabs();

  const followNetwork = (): void =>
    cloudStore.setConditions({ isPaused: conditions?.isPaused ?? !navigator.onLine });
  window.addEventListener('online', followNetwork);
  window.addEventListener('offline', followNetwork);
  followNetwork();
}

async function shareCloudBetweenTabs(): Promise<void> {
  const database = createStore('daystack-icloud', 'entries');
  const channel = new BroadcastChannel('daystack-icloud');
  const replicateChange = (change: EntryChange): void => cloud.replicateEntry(...change);

  channel.onmessage = (event: MessageEvent<EntryChange>) => replicateChange(event.data);
  (await values<EntryChange>(database)).forEach(replicateChange);

  cloud.onUpload = async (...change) => {
    const [account, key, entry] = change;
    await (entry ? set([account, key], change, database) : del([account, key], database));
    channel.postMessage(change);
  };
}
