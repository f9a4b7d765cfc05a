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
  let lastTimestamp: Timestamp = '';
  let timeMs = 0;
  function addTimestamp(timestamp: Timestamp): void {
    // Parsing is most of the cost, and a record's unchanged fields share its creation time.
    if (timestamp !== lastTimestamp) {
      lastTimestamp = timestamp;
      timeMs = Date.parse(timestamp);
    }
    hash = (hash * HASH_MULTIPLIER + timeMs) % HASH_MODULUS;
  }

  [trip.updatedAt, trip.datesUpdatedAt, trip.deletionUpdatedAt].forEach(addTimestamp);
  days.forEach(day => [day.updatedAt, day.positionUpdatedAt].forEach(addTimestamp));
  tombstones.forEach(tombstone => addTimestamp(tombstone.deletedAt));
  for (const block of blocks) {
    addTimestamp(block.updatedAt);
    addTimestamp(block.positionUpdatedAt);
    addTimestamp(block.dayIdUpdatedAt);
    addTimestamp(block.pinUpdatedAt);
    if (block.kind === 'checklist') {
      block.payload.items.forEach(item => addTimestamp(item.doneUpdatedAt));
    }
  }
  return hash;
}
