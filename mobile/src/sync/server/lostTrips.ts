import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseDocument } from '../../domain/documentParsing';
import type { EditContext } from '../../domain/edits/edit';
import { listImageFileNames } from '../../domain/images';
import { type TripDocument, tripDocumentSchema } from '../../domain/tripDocument';
import type { AppServices } from '../../services/appServices';
import type { ImageStore } from '../../store/imageStore';
import type { TripStore } from '../../store/tripStore';
import { copySharedTrip } from './sharedTrips';

const KEY_PREFIX = 'lostTrip:';

const lostTripSchema = z.object({
  /** The ID that the shared trip had. */
  tripId: z.string(),
  offer: z.enum(['nothing', 'unsentBlocks', 'wholeTrip']),
  /** The private trip that accepting the offer adds. */
  copy: tripDocumentSchema,
});

export type LostTrip = z.infer<typeof lostTripSchema>;

interface LostTripsState {
  trips: LostTrip[];
}

function getStorageKey({ copy }: LostTrip): string {
  return KEY_PREFIX + copy.trip.id;
}

function createLostTrip(document: TripDocument, context: EditContext): LostTrip {
  const { trip, sync } = document;
  if (trip.ownerId === sync.accountId) {
    return { tripId: trip.id, offer: 'wholeTrip', copy: copySharedTrip(document, context) };
  }
  const unsentIds = new Set([...sync.queue, ...Object.keys(sync.failures)]);
  const blocks = document.blocks.filter(block => unsentIds.has(block.id));
  const dayIds = new Set([...blocks, ...sync.conflicts].map(block => block.dayId));
  const days = document.days.filter(day => dayIds.has(day.id));
  const copy = copySharedTrip({ ...document, days, blocks }, context);
  return { tripId: trip.id, offer: copy.blocks.length > 0 ? 'unsentBlocks' : 'nothing', copy };
}

/** Shared trips to which access has ended. Each is stored until the user answers its offer. */
export class LostTrips {
  readonly state: StoreApi<LostTripsState> = createStore<LostTripsState>(() => ({ trips: [] }));

  private releaseFunctions: (() => void)[] = [];

  constructor(
    private readonly services: Pick<AppServices, 'storage' | 'getNow' | 'createId'>,
    private readonly tripStore: TripStore,
    private readonly imageStore: ImageStore,
  ) {}

  async loadOffers(): Promise<void> {
    const { storage } = this.services;
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
    // An unreadable offer stays in storage, and must not keep the app from opening.
    const texts = await Promise.all(keys.map(key => storage.getItem(key).catch(() => null)));
    const results = texts.map(text => parseDocument(text ?? '', lostTripSchema));
    this.setTrips(results.flatMap(result => (result.isReadable ? [result.document] : [])));
  }

  /** Removes the trip from the device once its offer is stored. */
  async removeLostTrip(tripId: string): Promise<void> {
    const { storage, getNow, createId } = this.services;
    const document = this.tripStore.getDocument(tripId);
    if (!document) {
      return;
    }
    // The owner deleted the trip, and its retention period has ended.
    if (document.trip.deletedAt !== null) {
      this.tripStore.removeTrip(tripId);
      return;
    }
    const { deviceId } = this.tripStore;
    const lostTrip = createLostTrip(document, { now: getNow(), deviceId, createId });
    await storage.setItem(getStorageKey(lostTrip), JSON.stringify(lostTrip));
    if (this.tripStore.getDocument(tripId) !== document) {
      // The offer lacks an edit that was made during the write.
      await storage.removeItem(getStorageKey(lostTrip));
      return this.removeLostTrip(tripId);
    }
    this.setTrips([...this.state.getState().trips, lostTrip]);
    this.tripStore.removeTrip(tripId);
  }

  /** Adds `lostTrip.copy` to the trips. The offer stays in storage until the copy is there too. */
  async acceptOffer(lostTrip: LostTrip): Promise<void> {
    if (!this.tripStore.getDocument(lostTrip.copy.trip.id)) {
      this.tripStore.saveDocument(lostTrip.copy);
    }
    this.hideOffer(lostTrip);
    if (await this.tripStore.flushWrites()) {
      await this.dismissOffer(lostTrip);
    }
  }

  dismissOffer(lostTrip: LostTrip): Promise<void> {
    this.hideOffer(lostTrip);
    return this.services.storage.removeItem(getStorageKey(lostTrip));
  }

  /** Withdraws the message about a trip that has returned, unless it offers something. */
  async dismissEmptyOffers(tripId: string): Promise<void> {
    const { trips } = this.state.getState();
    const emptyOffers = trips.filter(trip => trip.tripId === tripId && trip.offer === 'nothing');
    await Promise.all(emptyOffers.map(lostTrip => this.dismissOffer(lostTrip)));
  }

  private hideOffer(lostTrip: LostTrip): void {
    this.setTrips(this.state.getState().trips.filter(other => other !== lostTrip));
  }

  private setTrips(trips: LostTrip[]): void {
    this.releaseFunctions.forEach(release => release());
    this.releaseFunctions = trips
      .flatMap(({ copy }) => listImageFileNames(copy))
      .map(fileName => this.imageStore.retainFile(fileName));
    this.state.setState({ trips });
  }
}
