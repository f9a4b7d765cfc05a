import { createFormatter, type Formatter } from '../domain/formatting';
import type { AppServices } from '../services/appServices';
import { CrashLog } from '../store/crashLog';
import { loadDeviceId } from '../store/deviceId';
import { ImageStore } from '../store/imageStore';
import { loadPreferenceStore, type PreferenceStore } from '../store/preferences';
import { TripStore } from '../store/tripStore';
import { startCleanup } from './cleanup';

/** The objects that live as long as the app does. */
export interface AppRuntime {
  services: AppServices;
  formatter: Formatter;
  crashLog: CrashLog;
  preferenceStore: PreferenceStore;
  tripStore: TripStore;
  imageStore: ImageStore;
}

/** Reads the device's data. It makes no network request and starts no timer. */
export async function loadRuntime(services: AppServices): Promise<AppRuntime> {
  const tripStore = new TripStore(services, await loadDeviceId(services));
  const imageStore = new ImageStore(services.imageFiles, tripStore);
  const [preferenceStore] = await Promise.all([
    loadPreferenceStore(services.storage),
    tripStore.loadTrips(),
    imageStore.loadImages(),
  ]);
  const crashLog = new CrashLog(services);

  return {
    services,
    formatter: createFormatter(services.locale),
    crashLog,
    preferenceStore,
    tripStore,
    imageStore,
  };
}

/** Starts the background work. Returns a function that stops it. */
export function startRuntime(runtime: AppRuntime): () => void {
  const stopFunctions = [
    runtime.services.subscribeToUncaughtErrors(runtime.crashLog.recordError),
    startCleanup(runtime),
    () => runtime.tripStore.dispose(),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
