import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { requireOptionalNativeModule } from 'expo';

import { createCloudStore } from './cloudStore';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const SWIFT_SOURCE = readFileSync(
  join(__dirname, '../../../modules/cloud-store/ios/CloudStoreModule.swift'),
  'utf8',
);

/** The mock has only the functions that the Swift source defines. */
function linkNativeModule() {
  const functionNames = [...SWIFT_SOURCE.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(
    match => match[1],
  );
  const nativeModule = Object.fromEntries(
    [...functionNames, 'addListener'].map(name => [name, jest.fn()]),
  );
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return { nativeModule, cloudStore: createCloudStore() };
}

describe('on iOS', () => {
  it.each([
    ['getAccountToken', ['known-token']],
    ['listFiles', []],
    ['startDownload', ['a.json']],
    ['readTextVersions', ['a.json']],
    ['writeText', ['a.json', '{}']],
    ['deleteFile', ['a.json']],
    ['listValues', []],
    ['setValue', ['key', 'value']],
    ['removeValue', ['key']],
  ])('forwards %s to the Swift module', async (name, parameters) => {
    const { nativeModule, cloudStore } = linkNativeModule();
    nativeModule[name].mockResolvedValue('result');

    expect(await cloudStore[name](...parameters)).toBe('result');
    expect(nativeModule[name]).toHaveBeenCalledWith(...parameters);
  });

  it('passes bytes as the Uint8Array that Expo converts to Data', async () => {
    const { nativeModule, cloudStore } = linkNativeModule();

    await cloudStore.writeBytes('a.jpg', Uint8Array.of(1, 2).buffer);

    expect(nativeModule.writeBytes).toHaveBeenCalledWith('a.jpg', Uint8Array.of(1, 2));
  });

  it('returns only the bytes within the native view', async () => {
    const { nativeModule, cloudStore } = linkNativeModule();
    nativeModule.readBytes.mockResolvedValue(Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

    expect(new Uint8Array(await cloudStore.readBytes('a.jpg'))).toEqual(Uint8Array.of(2, 3));
  });

  it('reports the reason of each change', () => {
    const { nativeModule, cloudStore } = linkNativeModule();
    const listener = jest.fn();
    cloudStore.subscribe(listener);
    const [eventName, emitEvent] = nativeModule.addListener.mock.calls[0];

    emitEvent({ reason: 'account' });

    expect(SWIFT_SOURCE).toContain(`Events("${eventName}")`);
    expect(listener).toHaveBeenCalledWith('account');
  });

  it('removes the native listener on unsubscribe', () => {
    const { nativeModule, cloudStore } = linkNativeModule();
    const subscription = { remove: jest.fn() };
    nativeModule.addListener.mockReturnValue(subscription);
    const unsubscribe = cloudStore.subscribe(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.mocked(requireOptionalNativeModule).mockReturnValue(null);
  });

  it('is unsupported and has no account', async () => {
    const cloudStore = createCloudStore();

    expect(cloudStore.isSupported).toBe(false);
    expect(await cloudStore.getAccountToken('known-token')).toBeNull();
  });

  it('accepts a subscription', () => {
    const unsubscribe = createCloudStore().subscribe(jest.fn());

    expect(unsubscribe).not.toThrow();
  });
});
