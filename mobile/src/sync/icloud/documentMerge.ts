import { type DeviceIdentity, mergeRemoteChanges } from '../../domain/remoteChanges';
import { removeConflict, updateSyncData } from '../../domain/syncState';
import { createTripDocument, type TripDocument } from '../../domain/tripDocument';
import type { CloudDocument } from './cloudDocument';
import type { DocumentRead } from './documentReads';
import type { TripContext } from './syncContext';

/**
 * Merges `reads` into the stored trip, without saving the result.
 *
 * @returns The stored document itself if nothing changes, and `undefined` if there is no trip.
 */
export function mergeReads(
  { tripStore, tripId, directory, checkpoint }: TripContext,
  reads: DocumentRead[],
): TripDocument | undefined {
  let document = tripStore.getDocument(tripId);
  for (const { file, versions } of reads) {
    const isFromEarlierInstall = file === directory.ownDocument && !checkpoint.documents[file.path];
    for (const version of versions) {
      if (document && isFromEarlierInstall) {
        document = storeLosingVersions(document, version, tripStore);
      }
      document = mergeDocument(document, version, tripStore);
    }
  }
  return document;
}

function mergeDocument(
  local: TripDocument | undefined,
  remote: CloudDocument,
  { deviceId, formerDeviceIds }: DeviceIdentity,
): TripDocument {
  const document = local ?? createTripDocument(remote.trip);
  return mergeRemoteChanges(document, remote, { source: 'icloud', deviceId, formerDeviceIds });
}

/**
 * After a reinstall, this device's own document can arrive later than the edits that it loses to.
 * Merging in the opposite direction finds those conflicts.
 */
function storeLosingVersions(
  local: TripDocument,
  ownDocument: CloudDocument,
  identity: DeviceIdentity,
): TripDocument {
  const earlierInstall = { ...createTripDocument(ownDocument.trip), ...ownDocument };
  const losingVersions = mergeDocument(earlierInstall, local, identity).sync.conflicts;
  if (losingVersions.length === 0) {
    return local;
  }
  const otherConflicts = losingVersions.reduce(removeConflict, local).sync.conflicts;
  return updateSyncData(local, { conflicts: [...otherConflicts, ...losingVersions] });
}
