import type { AppServices } from '../../services/appServices';
import type { CrashLog } from '../../store/crashLog';
import type { ImageStore } from '../../store/imageStore';
import type { TripStore } from '../../store/tripStore';
import type { TripCheckpoint } from './checkpoint';
import type { TripDirectory } from './tripDirectory';
import type { TripMarkers } from './tripMarkers';

export interface CloudSyncDependencies extends Pick<
  AppServices,
  'cloudStore' | 'storage' | 'network' | 'getNow' | 'subscribeToForeground'
> {
  tripStore: TripStore;
  imageStore: ImageStore;
  crashLog: CrashLog;
}

/** What a sync pass knows about one trip. */
export interface TripContext extends CloudSyncDependencies {
  tripId: string;
  directory: TripDirectory;
  checkpoint: TripCheckpoint;
  markers: TripMarkers;
  /** Rejects if the iCloud account has changed since the pass started. It guards each upload. */
  assertSameAccount: () => Promise<void>;
}
