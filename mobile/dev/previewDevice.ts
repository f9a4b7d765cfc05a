import { createStore, del, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '../src/services/keyValueStorage';

const DEVICE_KEY = 'preview:device';

function readDeviceName(): string {
  const requestedName = new URLSearchParams(location.search).get('device');
  const deviceName = requestedName ?? sessionStorage.getItem(DEVICE_KEY) ?? '1';
  // Navigation can drop the query, and the tab has to stay the same device after a reload.
  sessionStorage.setItem(DEVICE_KEY, deviceName);
  return deviceName;
}

/** `?device=2` makes this tab another device, with its own storage, Keychain and images. */
const deviceName = readDeviceName();
const isFirstDevice = deviceName === '1';

export function getDeviceDatabaseName(baseName: string): string {
  return isFirstDevice ? baseName : `${baseName}-${deviceName}`;
}

/** Returns `firstDeviceStorage`, or else this device's own IndexedDB database. */
export function getDeviceStorage<Storage>(
  baseName: string,
  firstDeviceStorage: Storage,
): Storage | KeyValueStorage {
  if (isFirstDevice) {
    return firstDeviceStorage;
  }
  const database = createStore(getDeviceDatabaseName(baseName), 'values');
  return {
    getItem: async key => (await get<string>(key, database)) ?? null,
    setItem: (key, value) => set(key, value, database),
    removeItem: key => del(key, database),
    getAllKeys: () => keys<string>(database),
  };
}
