import type { Block } from './records';
import type { TripDocument } from './tripDocument';

export interface SyncState {
  status: 'synced' | 'pending' | 'conflict' | 'failed';
  lastError: string | null;
}

export function getSyncState({ sync }: TripDocument, recordId: string): SyncState {
  const lastError = sync.failures[recordId] ?? null;
  if (sync.conflicts.some(block => block.id === recordId)) {
    return { status: 'conflict', lastError };
  }
  if (lastError !== null) {
    return { status: 'failed', lastError };
  }
  return { status: sync.queue.includes(recordId) ? 'pending' : 'synced', lastError };
}

export function updateSyncData(
  document: TripDocument,
  fields: Partial<TripDocument['sync']>,
): TripDocument {
  return { ...document, sync: { ...document.sync, ...fields } };
}

/** Appends `recordIds` to the upload queue and clears their failures. Queued IDs do not move. */
export function enqueueRecords(document: TripDocument, recordIds: string[]): TripDocument {
  const queue = new Set([...document.sync.queue, ...recordIds]);
  const failures = Object.entries(document.sync.failures).filter(([id]) => !queue.has(id));
  return updateSyncData(document, { queue: [...queue], failures: Object.fromEntries(failures) });
}

/** Removes one stored conflict version, after the user restored or discarded it. */
export function removeConflict(document: TripDocument, version: Block): TripDocument {
  const conflicts = document.sync.conflicts.filter(
    block => block.id !== version.id || block.updatedAt !== version.updatedAt,
  );
  return updateSyncData(document, { conflicts });
}
