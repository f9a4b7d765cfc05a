import { requireOptionalNativeModule } from 'expo';

import type { CloudChangeReason, CloudStore } from '../cloudStore';

/** The Swift module in modules/cloud-store. Expo converts its `Data` to and from `Uint8Array`. */
interface CloudStoreModule extends Omit<
  CloudStore,
  'isSupported' | 'readBytes' | 'writeBytes' | 'subscribe'
> {
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<string>;
  addListener(
    eventName: 'onChange',
    listener: (event: { reason: CloudChangeReason }) => void,
  ): { remove(): void };
}

export function createCloudStore(): CloudStore {
  // The module is linked on iOS only.
  const nativeModule = requireOptionalNativeModule<CloudStoreModule>('CloudStore');

  function getModule(): CloudStoreModule {
    if (!nativeModule) {
      throw new Error('CloudStore was accessed although isSupported is false');
    }
    return nativeModule;
  }

  return {
    isSupported: nativeModule !== null,
    getAccountToken: async knownToken => (await nativeModule?.getAccountToken(knownToken)) ?? null,

    listFiles: () => getModule().listFiles(),
    startDownload: path => getModule().startDownload(path),
    readTextVersions: path => getModule().readTextVersions(path),
    writeText: (path, text) => getModule().writeText(path, text),
    readBytes: async path => new Uint8Array(await getModule().readBytes(path)).buffer,
    writeBytes: (path, bytes) => getModule().writeBytes(path, new Uint8Array(bytes)),
    deleteFile: path => getModule().deleteFile(path),

    listValues: () => getModule().listValues(),
    setValue: (key, value) => getModule().setValue(key, value),
    removeValue: key => getModule().removeValue(key),

    subscribe(listener) {
      const subscription = nativeModule?.addListener('onChange', event => listener(event.reason));
      return () => subscription?.remove();
    },
  };
}
