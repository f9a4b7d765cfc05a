import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { version } from '../package.json';
import type { AppServices } from '../src/services/appServices';
import { clipboard } from '../src/services/native/clipboard';
import { readDeviceLocale } from '../src/services/native/deviceLocale';
import { subscribeToForeground } from '../src/services/native/foreground';
import { createImageEncoder } from '../src/services/native/imageEncoder';
import { serverTransport } from '../src/services/native/serverTransport';
import { cloudStore } from './cloud/previewCloud';
import { getDeviceStorage } from './previewDevice';
import { readPreviewSetting } from './previewSettings';
import { geocoder } from './services/geocoder';
import { imageFiles } from './services/imageFiles';
import { imagePicker } from './services/imagePicker';
import { subscribeToLinks } from './services/incomingLinks';
import { linkOpener } from './services/linkOpener';
import { locationProvider } from './services/locationProvider';
import { PreviewMapView } from './services/map/PreviewMapView';
import { network } from './services/networkMonitor';
import { pdfRenderer } from './services/pdfRenderer';
import { PreviewDateTimePicker } from './services/PreviewDateTimePicker';
import { PreviewPdfView } from './services/PreviewPdfView';
import { secureStorage } from './services/secureStorage';
import { shareSheet } from './services/shareSheet';
import { subscribeToUncaughtErrors } from './services/uncaughtErrors';

/** Uses the phone's adapter where its library runs in a browser, and a stand-in elsewhere. */
export function createPreviewServices(): AppServices {
  return {
    appVersion: version,
    apiUrl: readPreviewSetting('apiUrl', `http://${location.hostname}:8000`),
    locale: readDeviceLocale(),
    getNow: () => new Date(),
    createId: randomUUID,
    subscribeToForeground,
    subscribeToLinks,
    subscribeToUncaughtErrors,

    storage: getDeviceStorage('daystack-storage', AsyncStorage),
    secureStorage: getDeviceStorage('daystack-keychain', secureStorage),
    cloudStore,
    network,
    serverTransport,

    imageFiles,
    imageEncoder: createImageEncoder(async uri => URL.revokeObjectURL(uri)),
    imagePicker,

    geocoder,
    locationProvider,
    MapView: readPreviewSetting('map', 'on') === 'on' ? PreviewMapView : null,

    clipboard,
    linkOpener,
    shareSheet,

    pdfRenderer,
    PdfView: PreviewPdfView,

    DateTimePicker: PreviewDateTimePicker,
  };
}
