import type { TripDocument } from '../../domain/tripDocument';
import type { TripStore } from '../../store/tripStore';
import { type Checkpoint, createTripCheckpoint } from './checkpoint';
import type { CloudAccount } from './cloudAccount';
import {
  combineStatuses,
  getUploadStatus,
  type PassReport,
  type SkippedDocument,
  type TripStatus,
} from './cloudStatus';
import { getSkipReason } from './documentReads';
import { getFingerprint } from './fingerprint';
import { handOverTrip } from './handOver';
import { syncPrivateTrip } from './privateTripSync';
import type { CloudSyncDependencies, TripContext } from './syncContext';
import { buildTripDirectory, groupFilesByTrip } from './tripDirectory';
import { TripMarkers } from './tripMarkers';

/** Syncs every trip once. One trip's failure stops no other. */
export async function runSyncPass(
  dependencies: CloudSyncDependencies,
  checkpoint: Checkpoint,
  account: CloudAccount,
): Promise<{ report: PassReport; errors: unknown[] }> {
  const { cloudStore, tripStore } = dependencies;
  const { deviceId } = tripStore;
  const filesByTrip = groupFilesByTrip(await cloudStore.listFiles());
  const markers = new TripMarkers(cloudStore, await cloudStore.listValues());
  const privateTripIds = listPrivateDocuments(tripStore).map(({ trip }) => trip.id);
  const currentTripIds = new Set([...privateTripIds, ...filesByTrip.keys()]);

  const report: PassReport = { tripStatuses: {}, skippedDocuments: [] };
  const errors: unknown[] = [];
  // A trip that only the checkpoint knows has just left iCloud, and may still need its marker.
  for (const tripId of new Set([...currentTripIds, ...Object.keys(checkpoint.trips)])) {
    if (tripStore.isUnreadable(tripId)) {
      continue;
    }
    checkpoint.trips[tripId] ??= createTripCheckpoint();
    const context: TripContext = {
      ...dependencies,
      tripId,
      directory: buildTripDirectory(filesByTrip.get(tripId) ?? [], { tripId, deviceId }),
      checkpoint: checkpoint.trips[tripId],
      markers,
      assertSameAccount: () => account.assertAccepted(),
    };
    try {
      report.tripStatuses[tripId] = await syncTrip(context, checkpoint);
    } catch (error) {
      report.tripStatuses[tripId] = 'failed';
      errors.push(error);
    }
    report.skippedDocuments.push(...listSkippedDocuments(context));
  }
  checkpoint.trips = Object.fromEntries(
    Object.entries(checkpoint.trips).filter(([tripId]) => currentTripIds.has(tripId)),
  );
  reportLateEdits(report, tripStore, checkpoint);
  return { report, errors };
}

async function syncTrip(
  context: TripContext,
  { ownerIds, purges }: Checkpoint,
): Promise<TripStatus> {
  const { tripStore, tripId, markers, directory } = context;
  const marker = markers.getMarker(tripId);
  const ownerId =
    marker?.state === 'shared'
      ? marker.ownerId
      : (tripStore.getDocument(tripId)?.trip.ownerId ?? ownerIds[tripId]);
  const status = ownerId
    ? await handOverTrip(context, ownerId)
    : await syncPrivateTrip(context, purges[tripId]);

  const files = [...directory.documents, ...directory.images];
  return combineStatuses([status, ...files.map(getUploadStatus)]);
}

function listPrivateDocuments(tripStore: TripStore): TripDocument[] {
  return tripStore.listDocuments().filter(({ trip }) => !trip.isShared);
}

/** Takes `upToDate` back from the trips that were edited or added while the pass ran. */
function reportLateEdits(report: PassReport, tripStore: TripStore, checkpoint: Checkpoint): void {
  for (const document of listPrivateDocuments(tripStore)) {
    const tripId = document.trip.id;
    const isWritten = getFingerprint(document) === checkpoint.trips[tripId]?.fingerprint;
    if (!isWritten && (report.tripStatuses[tripId] ?? 'upToDate') === 'upToDate') {
      report.tripStatuses[tripId] = 'syncing';
    }
  }
}

function listSkippedDocuments(context: TripContext): SkippedDocument[] {
  return context.directory.documents.flatMap(file => {
    const reason = getSkipReason(context, file);
    return reason ? { tripId: context.tripId, path: file.path, reason } : [];
  });
}
