import { unlink } from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createOfflineGeocoder } from '../../geocoding/offlineGeocoder';
import type { AppServices } from '../appServices';
import { readBuildSettings } from './buildSettings';
import { clipboard } from './clipboard';
import { getNow } from './clock';
import { createCloudStore } from './cloudStore';
import { readDeviceLocale } from './deviceLocale';
import { subscribeToForeground } from './foreground';
import { createImageEncoder } from './imageEncoder';
import { imageFiles } from './imageFiles';
import { imagePicker } from './imagePicker';
import { subscribeToLinks } from './incomingLinks';
import { linkOpener } from './linkOpener';
import { locationProvider } from './locationProvider';
import { createNativeMapView } from './map/NativeMapView';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePdfView } from './NativePdfView';
import { createNetworkMonitor } from './networkMonitor';
import { pdfRenderer } from './pdfRenderer';
import { secureStorage } from './secureStorage';
import { serverTransport } from './serverTransport';
import { shareSheet } from './shareSheet';
import { subscribeToUncaughtErrors } from './uncaughtErrors';

export function createNativeServices(): AppServices {
  const settings = readBuildSettings();
  return {
    appVersion: settings.appVersion,
    apiUrl: settings.apiUrl,
    locale: readDeviceLocale(),
    getNow,
    createId: randomUUID,
    subscribeToForeground,
    subscribeToLinks,
    subscribeToUncaughtErrors,

    storage: AsyncStorage,
    secureStorage,
    cloudStore: createCloudStore(),
    network: createNetworkMonitor(),
    serverTransport,

    imageFiles,
    imageEncoder: createImageEncoder(uri => unlink(decodeURI(uri))),
    imagePicker,

    geocoder: createOfflineGeocoder(),
    locationProvider,
    MapView: createNativeMapView(settings),

    clipboard,
    linkOpener,
    shareSheet,

    pdfRenderer,
    PdfView: NativePdfView,

    DateTimePicker: NativeDateTimePicker,
  };
}
