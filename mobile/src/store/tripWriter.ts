import type { TripDocument } from '../domain/tripDocument';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { getTripKey } from './tripStorage';

const RETRY_DELAY_MS = 5000;

/**
 * Writes trips to storage. One trip's writes run one at a time, and versions that were superseded
 * meanwhile are skipped. A failed write is retried.
 */
export class TripWriter {
  /** The latest unwritten version of each trip; `null` removes the trip. */
  private readonly unwrittenVersions = new Map<string, TripDocument | null>();
  private readonly activeWrites = new Map<string, Promise<void>>();
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onWriteSettled: (tripId: string, isSaved: boolean) => void,
  ) {}

  writeTrip(tripId: string, document: TripDocument, delayMs: number): void {
    this.unwrittenVersions.set(tripId, document);
    // Serializing a large trip takes longer than a frame, so the change renders first.
    setTimeout(() => this.startWrite(tripId), delayMs);
  }

  removeTrip(tripId: string): void {
    this.unwrittenVersions.set(tripId, null);
    this.startWrite(tripId);
  }

  /** Retries failed writes and waits for all writes. Resolves to whether everything is stored. */
  async flushWrites(): Promise<boolean> {
    for (const tripId of this.unwrittenVersions.keys()) {
      this.startWrite(tripId);
    }
    while (this.activeWrites.size > 0) {
      await Promise.all(this.activeWrites.values());
    }
    return this.unwrittenVersions.size === 0;
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
  }

  private startWrite(tripId: string): void {
    const document = this.unwrittenVersions.get(tripId);
    if (document !== undefined && !this.activeWrites.has(tripId)) {
      const write = this.storeVersion(tripId, document).then(
        () => this.handleSuccess(tripId, document),
        () => this.handleFailure(tripId),
      );
      this.activeWrites.set(tripId, write);
    }
  }

  private async storeVersion(tripId: string, document: TripDocument | null): Promise<void> {
    const key = getTripKey(tripId);
    await (document
      ? this.storage.setItem(key, JSON.stringify(document))
      : this.storage.removeItem(key));
  }

  private handleSuccess(tripId: string, document: TripDocument | null): void {
    this.activeWrites.delete(tripId);
    if (this.unwrittenVersions.get(tripId) === document) {
      this.unwrittenVersions.delete(tripId);
    }
    this.startWrite(tripId);
    this.onWriteSettled(tripId, true);
  }

  private handleFailure(tripId: string): void {
    this.activeWrites.delete(tripId);
    this.cancelRetry();
    this.retryTimer = setTimeout(() => this.flushWrites(), RETRY_DELAY_MS);
    this.onWriteSettled(tripId, false);
  }
}
