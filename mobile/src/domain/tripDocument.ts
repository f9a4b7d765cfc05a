import { z } from 'zod';

import {
  type Block,
  blockSchema,
  type Day,
  daySchema,
  memberSchema,
  type Tombstone,
  tombstoneSchema,
  type Trip,
  tripSchema,
} from './records';
import { timestampSchema } from './timestamps';

/** The version of the document format on the device and in iCloud. */
export const FORMAT_VERSION = 1;

/** Sync bookkeeping, which never leaves the device. */
const syncDataSchema = z.object({
  /** The account that a shared trip syncs under; `null` for a private trip. */
  accountId: z.string().nullable(),
  /** The last server revision that was pulled. */
  cursor: z.int(),
  /** IDs of the records that wait for upload to the server, oldest first. */
  queue: z.array(z.string()),
  /** The server's reason for each rejected record, by record ID. */
  failures: z.record(z.string(), z.string()),
  /** This device's versions of blocks that lost to a concurrent edit or deletion. */
  conflicts: z.array(blockSchema),
  /** When this device first saw the trip's current deletion, by its own clock. */
  deletionSeenAt: timestampSchema.nullable(),
});

export const tripDocumentSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  trip: tripSchema,
  days: z.array(daySchema),
  blocks: z.array(blockSchema),
  tombstones: z.array(tombstoneSchema),
  members: z.array(memberSchema),
  sync: syncDataSchema,
});

/** One trip with all of its records. Immutable: an unchanged record keeps its identity. */
export type TripDocument = z.infer<typeof tripDocumentSchema>;

/** New versions of some of a trip's records. */
export interface RecordChanges {
  trip?: Trip | null;
  days?: Day[];
  blocks?: Block[];
  tombstones?: Tombstone[];
}

export function createTripDocument(trip: Trip): TripDocument {
  return {
    formatVersion: FORMAT_VERSION,
    trip,
    days: [],
    blocks: [],
    tombstones: [],
    members: [],
    sync: {
      accountId: null,
      cursor: 0,
      queue: [],
      failures: {},
      conflicts: [],
      deletionSeenAt: null,
    },
  };
}

export function findDay(document: TripDocument, dayId: string | null): Day | undefined {
  return document.days.find(day => day.id === dayId);
}

export function findBlock(document: TripDocument, blockId: string): Block | undefined {
  return document.blocks.find(block => block.id === blockId);
}

/** Lists the IDs in `changes` in upload order: deletions first make room within the trip's limits. */
export function listRecordIds(changes: RecordChanges): string[] {
  const { trip, days = [], blocks = [], tombstones = [] } = changes;
  return [...(trip ? [trip] : []), ...tombstones, ...days, ...blocks].map(record => record.id);
}

/** Writes `changes` into `document`. A tombstone removes the day or block with its ID. */
export function applyChanges(document: TripDocument, changes: RecordChanges): TripDocument {
  const { trip, days = [], blocks = [], tombstones = [] } = changes;
  const deletedIds = new Set(tombstones.map(tombstone => tombstone.id));
  return {
    ...document,
    trip: trip ?? document.trip,
    days: removeRecords(upsertRecords(document.days, days), deletedIds),
    blocks: removeRecords(upsertRecords(document.blocks, blocks), deletedIds),
    tombstones: upsertRecords(document.tombstones, tombstones),
  };
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

function upsertRecords<Item extends { id: string }>(records: Item[], changes: Item[]): Item[] {
  return changes.length === 0 ? records : [...indexById([...records, ...changes]).values()];
}

function removeRecords<Item extends { id: string }>(records: Item[], ids: Set<string>): Item[] {
  return ids.size === 0 ? records : records.filter(record => !ids.has(record.id));
}
