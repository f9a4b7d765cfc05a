import { loadSession, type Session } from '../api/session';
import { createFormatter, type Formatter } from '../domain/formatting';
import type { AppServices } from '../services/appServices';
import { CrashLog } from '../store/crashLog';
import { loadDeviceId, loadFormerDeviceIds } from '../store/deviceId';
import { ImageStore } from '../store/imageStore';
import { loadPendingSignInStore, type PendingSignInStore } from '../store/pendingSignIn';
import { loadPreferenceStore, type PreferenceStore } from '../store/preferences';
import { TripStore } from '../store/tripStore';
import { loadCheckpoint } from '../sync/icloud/checkpoint';
import { CloudSync } from '../sync/icloud/cloudSync';
import { ImageSync } from '../sync/server/imageSync';
import { LostTrips } from '../sync/server/lostTrips';
import { ServerSync } from '../sync/server/serverSync';
import { startCleanup } from './cleanup';

/** The objects that live as long as the app does. */
export interface AppRuntime {
  services: AppServices;
  formatter: Formatter;
  crashLog: CrashLog;
  preferenceStore: PreferenceStore;
  pendingSignInStore: PendingSignInStore;
  tripStore: TripStore;
  imageStore: ImageStore;
  session: Session;
  lostTrips: LostTrips;
  serverSync: ServerSync;
  imageSync: ImageSync;
  cloudSync: CloudSync;
}

/** Reads the device's data. It makes no network request and starts no timer. */
export async function loadRuntime(services: AppServices): Promise<AppRuntime> {
  const deviceId = await loadDeviceId(services);
  const formerDeviceIds = await loadFormerDeviceIds(services, deviceId);
  const tripStore = new TripStore(services, deviceId, formerDeviceIds);
  const imageStore = new ImageStore(services.imageFiles, tripStore);
  const lostTrips = new LostTrips(services, tripStore, imageStore);
  const [preferenceStore, pendingSignInStore, session, cloudCheckpoint] = await Promise.all([
    loadPreferenceStore(services.storage),
    loadPendingSignInStore(services.storage, services.getNow()),
    loadSession(services),
    loadCheckpoint(services.storage),
    lostTrips.loadOffers(),
    tripStore.loadTrips(),
    imageStore.loadImages(),
  ]);
  const crashLog = new CrashLog(services);
  const syncContext = { services, crashLog, tripStore, imageStore, session, lostTrips };

  return {
    services,
    formatter: createFormatter(services.locale),
    crashLog,
    preferenceStore,
    pendingSignInStore,
    tripStore,
    imageStore,
    session,
    lostTrips,
    serverSync: new ServerSync(syncContext),
    imageSync: new ImageSync(syncContext),
    cloudSync: new CloudSync({ ...services, crashLog, tripStore, imageStore }, cloudCheckpoint),
  };
}

/** Starts the background work. Returns a function that stops it. */
export function startRuntime(runtime: AppRuntime): () => void {
  const stopFunctions = [
    runtime.services.subscribeToUncaughtErrors(runtime.crashLog.recordError),
    startCleanup(runtime),
    runtime.serverSync.startSync(),
    runtime.imageSync.startSync(),
    runtime.cloudSync.startSync(),
    () => runtime.tripStore.dispose(),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
