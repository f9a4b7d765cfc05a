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

/** One trip's share of a sync pass. */
export interface TripContext extends CloudSyncDependencies {
  tripId: string;
  directory: TripDirectory;
  checkpoint: TripCheckpoint;
  markers: TripMarkers;
  /** Rejects if the iCloud account has changed since the pass started. Call it before a write. */
  assertSameAccount: () => Promise<void>;
}

/** `pending` means that a transfer was started, or that the step waits for one. */
export type StepResult = 'synced' | 'pending';

export function combineResults(results: StepResult[]): StepResult {
  return results.includes('pending') ? 'pending' : 'synced';
}
