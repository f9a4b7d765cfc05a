import type { AppServices } from '../services/appServices';

const DEVICE_ID_KEY = 'deviceId';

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
