import { dequal } from 'dequal';

import type { PulledChanges } from '../../api/changes';
import { type DeviceIdentity, mergeRemoteChanges } from '../../domain/remoteChanges';
import { enqueueRecords, updateSyncData } from '../../domain/syncState';
import { indexById, listRecordIds, type TripDocument } from '../../domain/tripDocument';
import { listImageBlocks, setImageLocation } from './imageBlocks';

/** Merges `changes` and advances the cursor. Returns `document` itself if nothing is new. */
export function applyPulledChanges(
  document: TripDocument,
  changes: PulledChanges,
  { deviceId, formerDeviceIds }: DeviceIdentity,
): TripDocument {
  if (changes.revision === document.sync.cursor) {
    return document;
  }
  const merged = mergeRemoteChanges(document, changes, {
    source: 'server',
    deviceId,
    formerDeviceIds,
  });
  const tombstones = indexById(changes.tombstones);
  const failures = Object.entries(merged.sync.failures).filter(([id]) => !tombstones.has(id));
  const members = changes.members ?? document.members;
  return {
    ...updateSyncData(merged, { cursor: changes.revision, failures: Object.fromEntries(failures) }),
    members: dequal(members, document.members) ? document.members : members,
  };
}

/**
 * Prepares to refill a server whose database was restored from a backup: queues every record, and
 * marks for upload each image that the server has lost and for which `hasFile` holds.
 *
 * @param snapshot - The server's changes since revision 0.
 */
export function applyRestoredSnapshot(
  document: TripDocument,
  snapshot: PulledChanges,
  device: DeviceIdentity,
  hasFile: (fileName: string) => boolean,
): TripDocument {
  const serverPaths = new Set(listImageBlocks(snapshot).map(block => block.payload.remotePath));
  const reset = setImageLocation(
    updateSyncData(document, { cursor: 0 }),
    ({ localUri, remotePath }) =>
      !serverPaths.has(remotePath) && localUri !== null && hasFile(localUri),
    { remotePath: null },
  );
  return applyPulledChanges(enqueueRecords(reset, listRecordIds(reset)), snapshot, device);
}
