import type { Timestamp } from '../../domain/timestamps';
import type { CloudDocument } from './cloudDocument';

// Primes whose product stays below Number.MAX_SAFE_INTEGER.
const HASH_MULTIPLIER = 8191;
const HASH_MODULUS = 999_999_999_989;

const fingerprintCache = new WeakMap<CloudDocument, number>();

/**
 * Hashes a trip's timestamps. Every edit advances one, so this detects a change without
 * serializing the trip, and without a dirty flag that a crash could lose.
 */
export function getFingerprint(document: CloudDocument): number {
  const fingerprint = fingerprintCache.get(document) ?? hashTimestamps(document);
  fingerprintCache.set(document, fingerprint);
  return fingerprint;
}

function hashTimestamps({ trip, days, blocks, tombstones }: CloudDocument): number {
  let hash = 0;
  function addTimestamps(...timestamps: Timestamp[]): void {
    for (const timestamp of timestamps) {
      hash = (hash * HASH_MULTIPLIER + Date.parse(timestamp)) % HASH_MODULUS;
    }
  }

  addTimestamps(trip.updatedAt, trip.datesUpdatedAt, trip.deletionUpdatedAt);
  days.forEach(day => addTimestamps(day.updatedAt, day.positionUpdatedAt));
  tombstones.forEach(tombstone => addTimestamps(tombstone.deletedAt));
  for (const block of blocks) {
    addTimestamps(block.updatedAt, block.positionUpdatedAt);
    addTimestamps(block.dayIdUpdatedAt, block.pinUpdatedAt);
    if (block.kind === 'checklist') {
      block.payload.items.forEach(item => addTimestamps(item.doneUpdatedAt));
    }
  }
  return hash;
}
