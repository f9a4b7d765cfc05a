import type { UnreadableReason } from '../../domain/documentParsing';
import type { SyncState } from '../../domain/syncState';
import type { Timestamp } from '../../domain/timestamps';
import type { TripDocument } from '../../domain/tripDocument';
import type { CloudFile } from '../../services/cloudStore';

/** In order of precedence. */
const TRIP_STATUSES = ['storageFull', 'failed', 'syncing', 'upToDate'] as const;

/** `upToDate` means uploaded, not merely written. */
export type TripStatus = (typeof TRIP_STATUSES)[number];

export type CloudStatus = TripStatus | 'offline' | 'signedOut' | 'unsupported' | 'accountChanged';

export interface SkippedDocument {
  tripId: string;
  path: string;
  reason: UnreadableReason;
}

export interface PassReport {
  /** By trip ID. */
  tripStatuses: Record<string, TripStatus>;
  skippedDocuments: SkippedDocument[];
}

export interface CloudState extends PassReport {
  status: CloudStatus;
  /** When `status` was last `upToDate`. */
  lastSyncedAt: Timestamp | null;
}

export function combineStatuses(statuses: TripStatus[]): TripStatus {
  return TRIP_STATUSES.find(status => statuses.includes(status)) ?? 'upToDate';
}

export function getUploadStatus({ isOverQuota, isUploaded }: CloudFile): TripStatus {
  if (isOverQuota) {
    return 'storageFull';
  }
  return isUploaded ? 'upToDate' : 'syncing';
}

export function summarizePass({ tripStatuses }: PassReport, isConnected: boolean): CloudStatus {
  const status = combineStatuses(Object.values(tripStatuses));
  return isConnected || status === 'storageFull' ? status : 'offline';
}

/** Returns the SyncState of a private trip. iCloud transfers a trip whole, not record by record. */
export function getCloudSyncState(
  { trip, sync }: TripDocument,
  tripStatuses: PassReport['tripStatuses'],
): SyncState {
  if (sync.conflicts.length > 0) {
    return { status: 'conflict', lastError: null };
  }
  switch (tripStatuses[trip.id]) {
    case 'upToDate':
      return { status: 'synced', lastError: null };
    case 'storageFull':
      return { status: 'failed', lastError: 'No room in iCloud' };
    case 'failed':
      return { status: 'failed', lastError: "Couldn't be synced" };
    default:
      return { status: 'pending', lastError: null };
  }
}
