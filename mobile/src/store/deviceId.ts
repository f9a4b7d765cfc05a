import type { AppServices } from '../services/appServices';

const DEVICE_ID_KEY = 'deviceId';
const DEVICE_ID_HISTORY_KEY = 'deviceIdHistory';

/** Returns the random ID that names this device in version vectors, creating it on first use. */
export async function loadDeviceId({
  secureStorage,
  createId,
}: Pick<AppServices, 'secureStorage' | 'createId'>): Promise<string> {
  const storedId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const deviceId = createId();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/**
 * Lists the other IDs under which the stored trips were edited, and records `deviceId` beside
 * them. A backup carries that record to a new phone, but not the Keychain's ID.
 */
export async function loadFormerDeviceIds(
  { storage }: Pick<AppServices, 'storage'>,
  deviceId: string,
): Promise<string[]> {
  const history = (await storage.getItem(DEVICE_ID_HISTORY_KEY))?.split(',') ?? [];
  if (!history.includes(deviceId)) {
    // Full storage must not keep the app from opening. The next launch repeats the write.
    await storage
      .setItem(DEVICE_ID_HISTORY_KEY, [...history, deviceId].join(','))
      .catch(() => undefined);
  }
  return history.filter(id => id !== deviceId);
}
