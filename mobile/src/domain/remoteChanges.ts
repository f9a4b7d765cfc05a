import { dequal } from 'dequal';

import {
  mergeBlock,
  mergeDay,
  type MergeSource,
  mergeTombstone,
  mergeTrip,
  type Versions,
} from './merge';
import type { Block, Tombstone } from './records';
import { updateSyncData } from './syncState';
import { compareTimestamps } from './timestamps';
import {
  applyChanges,
  indexById,
  listRecordIds,
  type RecordChanges,
  type TripDocument,
} from './tripDocument';

export interface DeviceIdentity {
  /** The ID of this device. */
  deviceId: string;
  /** The devices from whose backups this one was restored. Their edits count as its own. */
  formerDeviceIds?: string[];
}

interface MergeOptions extends DeviceIdentity {
  source: MergeSource;
}

/**
 * Merges records from the server or from iCloud into `document`, and stores each version of this
 * device that loses to a concurrent edit or deletion in `sync.conflicts`. The queue is unchanged.
 *
 * @returns `document` itself if `remote` changes nothing.
 */
export function mergeRemoteChanges(
  document: TripDocument,
  remote: RecordChanges,
  { source, deviceId, formerDeviceIds = [] }: MergeOptions,
): TripDocument {
  const changes = resolveChanges(document, remote, source);
  if (listRecordIds(changes).length === 0) {
    return document;
  }
  const replacements = indexById([...changes.blocks, ...changes.tombstones]);
  const ownDeviceIds = new Set([deviceId, ...formerDeviceIds]);
  const lostVersions = document.blocks.filter(block => {
    const replacement = replacements.get(block.id);
    return ownDeviceIds.has(block.deviceId) && replacement && isContentLost(block, replacement);
  });
  return updateSyncData(applyChanges(document, changes), {
    conflicts: [...document.sync.conflicts, ...lostVersions],
  });
}

/** Returns the merged version of each record in `remote` that differs from the local version. */
function resolveChanges(
  document: TripDocument,
  { trip, days = [], blocks = [], tombstones = [] }: RecordChanges,
  source: MergeSource,
): Required<RecordChanges> {
  const unsentIds = new Set([...document.sync.queue, ...Object.keys(document.sync.failures)]);
  const deletedIds = new Set(document.tombstones.map(tombstone => tombstone.id));
  const isLive = (record: { id: string }): boolean => !deletedIds.has(record.id);

  function resolveRecords<Item extends { id: string }>(
    localRecords: Item[],
    remoteRecords: Item[],
    mergeRecord: (versions: Versions<Item>) => Item,
  ): Item[] {
    const localById = indexById(localRecords);
    return remoteRecords.flatMap(remote => {
      const local = localById.get(remote.id);
      if (dequal(local, remote)) {
        return [];
      }
      // The server has already merged every local change that is no longer queued.
      if (!local || (source === 'server' && !unsentIds.has(remote.id))) {
        return [remote];
      }
      const merged = mergeRecord({ local, remote, source });
      return dequal(local, merged) ? [] : [merged];
    });
  }

  const remoteBlocks = attachLocalImages(blocks.filter(isLive), document.blocks);
  return {
    trip: resolveRecords([document.trip], trip ? [trip] : [], mergeTrip)[0] ?? null,
    days: resolveRecords(document.days, days.filter(isLive), mergeDay),
    blocks: resolveRecords(document.blocks, remoteBlocks, mergeBlock),
    tombstones: resolveRecords(document.tombstones, tombstones, mergeTombstone),
  };
}

/** Gives each remote image the `localUri` that this device holds for the same `remotePath`. */
function attachLocalImages(remoteBlocks: Block[], localBlocks: Block[]): Block[] {
  const localUris = new Map<string | null, string>();
  for (const { kind, payload } of localBlocks) {
    if (kind === 'image' && payload.remotePath !== null && payload.localUri !== null) {
      localUris.set(payload.remotePath, payload.localUri);
    }
  }
  return remoteBlocks.map(block => {
    if (block.kind !== 'image') {
      return block;
    }
    const localUri = block.payload.localUri ?? localUris.get(block.payload.remotePath) ?? null;
    return { ...block, payload: { ...block.payload, localUri } };
  });
}

/** Whether `replacement` was written without having seen the content of `block`. */
function isContentLost(block: Block, replacement: Block | Tombstone): boolean {
  const seenUpdatedAt = replacement.versionVector[block.deviceId];
  if (seenUpdatedAt !== undefined && compareTimestamps(seenUpdatedAt, block.updatedAt) >= 0) {
    return false;
  }
  return !('payload' in replacement && dequal(replacement.payload, block.payload));
}
