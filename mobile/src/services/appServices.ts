import type { ComponentType } from 'react';

import type { DeviceLocale } from '../domain/formatting';
import type { Geocoder } from '../geocoding/geocoder';
import type { Clipboard } from './clipboard';
import type { CloudStore } from './cloudStore';
import type { DateTimePickerProps } from './dateTimePicker';
import type { ImageEncoder } from './imageEncoder';
import type { ImageFiles } from './imageFiles';
import type { ImagePicker } from './imagePicker';
import type { KeyValueStorage, SecureStorage } from './keyValueStorage';
import type { LinkOpener } from './linkOpener';
import type { LocationProvider } from './locationProvider';
import type { MapViewProps } from './mapView';
import type { NetworkMonitor } from './networkMonitor';
import type { PdfRenderer } from './pdfRenderer';
import type { PdfViewProps } from './pdfView';
import type { ServerTransport } from './serverTransport';
import type { ShareSheet } from './shareSheet';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface AppServices {
  appVersion: string;
  /** The sharing server's origin, without a trailing slash. */
  apiUrl: string;
  locale: DeviceLocale;
  getNow: () => Date;
  /** Returns a random UUID. */
  createId: () => string;
  /** Calls `listener` when the app returns to the foreground. Returns an unsubscribe function. */
  subscribeToForeground: (listener: () => void) => () => void;
  /** Calls `listener` with the launch link and each later one. Returns an unsubscribe function. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
  /** Calls `listener` with each error that nothing caught. Returns an unsubscribe function. */
  subscribeToUncaughtErrors: (listener: (error: unknown) => Promise<void>) => () => void;

  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  cloudStore: CloudStore;
  network: NetworkMonitor;
  serverTransport: ServerTransport;

  imageFiles: ImageFiles;
  imageEncoder: ImageEncoder;
  imagePicker: ImagePicker;

  geocoder: Geocoder;
  locationProvider: LocationProvider;
  /** `null` in a build without a tile provider. */
  MapView: ComponentType<MapViewProps> | null;

  clipboard: Clipboard;
  linkOpener: LinkOpener;
  shareSheet: ShareSheet;

  pdfRenderer: PdfRenderer;
  PdfView: ComponentType<PdfViewProps>;

  DateTimePicker: ComponentType<DateTimePickerProps>;
}
