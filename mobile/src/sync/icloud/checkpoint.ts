import { z } from 'zod';

import { parseDocument } from '../../domain/documentParsing';
import { timestampSchema } from '../../domain/timestamps';
import type { KeyValueStorage } from '../../services/keyValueStorage';

const CHECKPOINT_KEY = 'cloudCheckpoint';

const tripCheckpointSchema = z.object({
  /** The last version of each document that was merged, written or skipped, by path. */
  documents: z.record(
    z.string(),
    z.object({ version: z.string(), skipReason: z.enum(['damaged', 'newerFormat']).nullable() }),
  ),
  /** The fingerprint of the trip when iCloud last held all of it. */
  fingerprint: z.number().nullable(),
  /** The images that the trip referred to at the end of the last pass. */
  imageFileNames: z.array(z.string()),
});

const checkpointSchema = z.object({
  /** The iCloud account that the user's trips may be copied to. */
  accountToken: z.string().nullable(),
  lastSyncedAt: timestampSchema.nullable(),
  /** By trip ID. */
  trips: z.record(z.string(), tripCheckpointSchema),
  /** The `deletionUpdatedAt` of each trip that this device purged, by trip ID. */
  purges: z.record(z.string(), timestampSchema),
  /** The `ownerId` of each formerly private trip that this device held as shared, by trip ID. */
  ownerIds: z.record(z.string(), z.string()),
});

/** What this device remembers between sync passes. A pass mutates it as each step completes. */
export type Checkpoint = z.infer<typeof checkpointSchema>;
export type TripCheckpoint = z.infer<typeof tripCheckpointSchema>;

export function createTripCheckpoint(): TripCheckpoint {
  return { documents: {}, fingerprint: null, imageFileNames: [] };
}

/** A missing or damaged value gives an empty checkpoint, so every document is merged again. */
export async function loadCheckpoint(storage: KeyValueStorage): Promise<Checkpoint> {
  const result = parseDocument((await storage.getItem(CHECKPOINT_KEY)) ?? '', checkpointSchema);
  return result.isReadable
    ? result.document
    : { accountToken: null, lastSyncedAt: null, trips: {}, purges: {}, ownerIds: {} };
}

export function saveCheckpoint(storage: KeyValueStorage, checkpoint: Checkpoint): Promise<void> {
  return storage.setItem(CHECKPOINT_KEY, JSON.stringify(checkpoint));
}
