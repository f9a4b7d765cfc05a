import { randomUUID } from 'node:crypto';

import { MemoryCloudStore } from '../dev/cloud/memoryCloudStore';
import { MemoryServer } from '../dev/memoryServer';
import type { AppServices } from '../src/services/appServices';
import { NOW } from './builders';
import { createFakeGeocoder } from './fakeGeocoder';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { createFakeLocationProvider } from './fakes/fakeLocationProvider';
import { FakeMapView } from './fakes/FakeMapView';
import { createFakeNetwork } from './fakes/fakeNetwork';
import { FakePdfView } from './fakes/FakePdfView';
import { createFakeServerTransport } from './fakes/fakeServerTransport';
import { createMemoryImageFiles } from './fakes/memoryImageFiles';
import { createMemoryStorage } from './fakes/memoryStorage';
import { TEST_LOCALE } from './formatter';

export type FakeServices = ReturnType<typeof createFakeServices>;

/**
 * One in-memory device. Loading a second runtime from the same services is a restart, and devices
 * with the same `server` can share trips.
 */
export function createFakeServices({ server = new MemoryServer(() => new Date(NOW)) } = {}) {
  const network = createFakeNetwork();
  const linkListeners = new Set<(url: string) => void>();
  const foregroundListeners = new Set<() => void>();
  const services = {
    appVersion: '1.0.0',
    apiUrl: 'https://api.daystack.test',
    locale: TEST_LOCALE,
    getNow: () => new Date(NOW),
    createId: (): string => randomUUID(),
    subscribeToForeground(listener: () => void) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    subscribeToLinks(listener: (url: string) => void) {
      linkListeners.add(listener);
      return () => void linkListeners.delete(listener);
    },
    subscribeToUncaughtErrors: () => () => {},

    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    cloudStore: new MemoryCloudStore(),
    network,
    serverTransport: createFakeServerTransport(server, network),

    imageFiles: createMemoryImageFiles(),
    imagePicker: {
      pickImage: jest.fn().mockResolvedValue({ status: 'picked', uri: 'file:///tmp/a.jpg' }),
    },
    imageEncoder: {
      encodeJpeg: jest.fn().mockResolvedValue({ base64: '/9j/2Q==', width: 600, height: 400 }),
    },

    geocoder: createFakeGeocoder(),
    locationProvider: createFakeLocationProvider(),
    MapView: FakeMapView as AppServices['MapView'],

    clipboard: {
      readContent: jest.fn().mockResolvedValue(null),
      writeText: jest.fn(async () => {}),
    },
    linkOpener: {
      openUrl: jest.fn().mockResolvedValue(true),
      startCall: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn().mockResolvedValue(true),
    },
    shareSheet: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      shareTextAsFile: jest.fn(async () => {}),
    },

    pdfRenderer: {
      loadFonts: jest.fn().mockResolvedValue([]),
      renderPdf: jest.fn().mockResolvedValue('file:///cache/export.pdf'),
    },
    PdfView: FakePdfView,

    DateTimePicker: FakeDateTimePicker,
  } satisfies AppServices;

  return {
    ...services,
    server,
    receiveLink: (url: string) => linkListeners.forEach(listener => listener(url)),
    enterForeground: () => foregroundListeners.forEach(listener => listener()),
  };
}
