import { z } from 'zod';

import { parseDocument, type UnreadableReason } from '../domain/documentParsing';
import { BLOCK_KINDS } from '../domain/payloads';
import type { Block } from '../domain/records';
import { type TripDocument, tripDocumentSchema } from '../domain/tripDocument';
import type { KeyValueStorage } from '../services/keyValueStorage';

const KEY_PREFIX = 'trip:';

export interface StoredTrips {
  /** By trip ID. */
  documents: Record<string, TripDocument>;
  /** Why each stored trip that is missing from `documents` could not be read, by trip ID. */
  unreadableTrips: Record<string, UnreadableReason>;
}

function hasBlockShape(block: Partial<Block> | null): boolean {
  return Boolean(block?.id && block.payload && block.kind && BLOCK_KINDS.includes(block.kind));
}

// Blocks were validated before they were stored, and checking every field of thousands of them
// again would dominate the launch.
const storedDocumentSchema = tripDocumentSchema.extend({
  blocks: z.custom<Block[]>(blocks => Array.isArray(blocks) && blocks.every(hasBlockShape)),
});

export function getTripKey(tripId: string): string {
  return KEY_PREFIX + tripId;
}

export async function listStoredTripIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(KEY_PREFIX)).map(key => key.slice(KEY_PREFIX.length));
}

export async function readStoredTrips(
  storage: KeyValueStorage,
  tripIds: string[],
): Promise<StoredTrips> {
  const trips: StoredTrips = { documents: {}, unreadableTrips: {} };
  await Promise.all(
    tripIds.map(async tripId => {
      // One trip that fails to load must not keep the others from opening.
      const text = await storage.getItem(getTripKey(tripId)).catch(() => null);
      const result = parseDocument(text ?? '', storedDocumentSchema);
      if (result.isReadable) {
        trips.documents[tripId] = result.document;
      } else {
        trips.unreadableTrips[tripId] = result.reason;
      }
    }),
  );
  return trips;
}
