import type { Change, ChangeResult } from '../../api/changes';
import type { Block, Day, Tombstone, Trip } from '../../domain/records';
import { updateSyncData } from '../../domain/syncState';
import { indexById, type TripDocument } from '../../domain/tripDocument';
import { needsImageUpload } from './imageBlocks';
import { markChangeFailed } from './sharedTrips';

const MAX_BATCH_CHANGE_COUNT = 500;
const MAX_BATCH_BYTES = 1_000_000;
const EMPTY_BATCH_BYTES = '{"changes":[]}'.length;

export type TripRecord = Trip | Day | Block | Tombstone;

function indexRecords({ trip, days, blocks, tombstones }: TripDocument): Map<string, TripRecord> {
  return indexById<TripRecord>([trip, ...days, ...blocks, ...tombstones]);
}

/** Lists the queued records in order, except the blocks whose image has to upload first. */
export function listPushableRecords(document: TripDocument): TripRecord[] {
  if (document.sync.queue.length === 0) {
    return [];
  }
  const blocks = document.blocks.filter(block => !needsImageUpload(block));
  const records = indexRecords({ ...document, blocks });
  return document.sync.queue.flatMap(id => records.get(id) ?? []);
}

/** Returns as many of the first pushable records as fit in one request. */
export function selectBatch(document: TripDocument): TripRecord[] {
  const encoder = new TextEncoder();
  const batch: TripRecord[] = [];
  let byteCount = EMPTY_BATCH_BYTES;
  for (const record of listPushableRecords(document).slice(0, MAX_BATCH_CHANGE_COUNT)) {
    byteCount += encoder.encode(`${JSON.stringify(toChange(record))},`).length;
    if (byteCount > MAX_BATCH_BYTES) {
      break;
    }
    batch.push(record);
  }
  return batch;
}

export function toChange(record: TripRecord): Change {
  if ('title' in record) {
    return { type: 'trip', record };
  }
  if ('label' in record) {
    return { type: 'day', record };
  }
  if ('deletedAt' in record) {
    return { type: 'tombstone', record };
  }
  if (record.kind === 'image') {
    const { localUri, ...payload } = record.payload;
    return { type: 'block', record: { ...record, payload } };
  }
  return { type: 'block', record };
}

/**
 * Applies the server's `results` for the records of `batch`. A record that was edited during the
 * request stays queued. After a 404 the pull brings the tombstone, and with it any conflict.
 */
export function applyPushResults(
  document: TripDocument,
  batch: TripRecord[],
  results: ChangeResult[],
): TripDocument {
  const sentRecords = indexById(batch);
  const currentRecords = indexRecords(document);
  const finalResults = indexById(
    results.filter(({ id }) => currentRecords.get(id) === sentRecords.get(id)),
  );
  let updated = updateSyncData(document, {
    queue: document.sync.queue.filter(id => !finalResults.has(id)),
  });
  for (const record of batch) {
    const result = finalResults.get(record.id);
    if (result?.status === 403 && 'payload' in record) {
      updated = moveBlockToConflicts(updated, record);
    } else if (result?.status === 400 || result?.status === 403) {
      updated = markChangeFailed(updated, record.id, result.detail ?? 'The server refused this.');
    }
  }
  return updated;
}

/** The ID of `block` belongs to another trip, so only a copy of it can be uploaded. */
function moveBlockToConflicts(document: TripDocument, block: Block): TripDocument {
  return {
    ...updateSyncData(document, { conflicts: [...document.sync.conflicts, block] }),
    blocks: document.blocks.filter(other => other !== block),
  };
}
