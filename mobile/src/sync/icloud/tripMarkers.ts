import { z } from 'zod';

import { parseDocument } from '../../domain/documentParsing';
import { compareTimestamps, timestampSchema } from '../../domain/timestamps';
import type { CloudStore } from '../../services/cloudStore';

/** The key-value store refuses writes beyond 1,024 keys. */
export const MAX_MARKER_COUNT = 1000;

const tripMarkerSchema = z.discriminatedUnion('state', [
  // `updatedAt` is the `deletionUpdatedAt` of the purged trip.
  z.object({ state: z.literal('purged'), updatedAt: timestampSchema }),
  z.object({ state: z.literal('shared'), updatedAt: timestampSchema, ownerId: z.string() }),
]);

/** Says why a trip has left iCloud, which the absence of its files never does. */
type TripMarker = z.infer<typeof tripMarkerSchema>;

/** The key-value store's markers, by trip ID, for the duration of one sync pass. */
export class TripMarkers {
  private readonly values: Map<string, string>;

  constructor(
    private readonly cloudStore: CloudStore,
    values: Record<string, string>,
  ) {
    this.values = new Map(Object.entries(values));
  }

  getMarker(tripId: string): TripMarker | undefined {
    const value = this.values.get(tripId);
    const result = value === undefined ? undefined : parseDocument(value, tripMarkerSchema);
    return result?.isReadable ? result.document : undefined;
  }

  async setMarker(tripId: string, marker: TripMarker): Promise<void> {
    if (!this.values.has(tripId) && this.values.size >= MAX_MARKER_COUNT) {
      await this.removeOldestMarker();
    }
    const value = JSON.stringify(marker);
    await this.cloudStore.setValue(tripId, value);
    this.values.set(tripId, value);
  }

  private async removeOldestMarker(): Promise<void> {
    const [oldest] = [...this.values.keys()]
      .flatMap(tripId => {
        const marker = this.getMarker(tripId);
        return marker ? { tripId, ...marker } : [];
      })
      .sort((left, right) => compareTimestamps(left.updatedAt, right.updatedAt));
    if (oldest) {
      await this.cloudStore.removeValue(oldest.tripId);
      this.values.delete(oldest.tripId);
    }
  }
}
