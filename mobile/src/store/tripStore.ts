import { createStore, type StoreApi } from 'zustand/vanilla';

import { commitChanges, type EditContext, type TripEdit } from '../domain/edits/edit';
import { trackDeletion } from '../domain/retention';
import type { RecordChanges, TripDocument } from '../domain/tripDocument';
import type { AppServices } from '../services/appServices';
import { listStoredTripIds, readStoredTrips, type StoredTrips } from './tripStorage';
import { TripWriter } from './tripWriter';

export interface TripState extends StoredTrips {
  /** Trips whose latest write failed. Their changes are in `documents` and are retried. */
  unsavedTripIds: string[];
}

type TripStoreServices = Pick<AppServices, 'storage' | 'getNow' | 'createId'>;

/** Every trip on the device. A change is visible at once and is written to storage behind it. */
export class TripStore {
  readonly state: StoreApi<TripState> = createStore<TripState>(() => ({
    documents: {},
    unreadableTrips: {},
    unsavedTripIds: [],
  }));

  private readonly writer: TripWriter;

  constructor(
    private readonly services: TripStoreServices,
    readonly deviceId: string,
    readonly formerDeviceIds: string[] = [],
  ) {
    this.writer = new TripWriter(services.storage, (tripId, isSaved) =>
      this.recordWriteResult(tripId, isSaved),
    );
  }

  /** Reads the stored trips that are not open yet, which includes the unreadable ones. */
  async loadTrips(): Promise<void> {
    const { storage } = this.services;
    await this.flushWrites();
    const tripIds = (await listStoredTripIds(storage)).filter(id => !this.getDocument(id));
    const { documents, unreadableTrips } = await readStoredTrips(storage, tripIds);
    this.state.setState(state => ({
      documents: { ...documents, ...state.documents },
      unreadableTrips,
    }));
  }

  getDocument(tripId: string): TripDocument | undefined {
    return this.state.getState().documents[tripId];
  }

  listDocuments(): TripDocument[] {
    return Object.values(this.state.getState().documents);
  }

  isUnreadable(tripId: string): boolean {
    return tripId in this.state.getState().unreadableTrips;
  }

  /** Adds the trip that `createDocument` builds, and returns its ID. */
  addTrip(createDocument: (context: EditContext) => TripDocument): string {
    const document = createDocument(this.createEditContext());
    this.saveDocument(document);
    return document.trip.id;
  }

  /**
   * Applies a user's edit, queues it if the trip is shared, and returns the changed records.
   *
   * @throws LimitError if the edit exceeds a limit; the trip is then unchanged.
   */
  editTrip(tripId: string, edit: TripEdit): RecordChanges {
    const document = this.getDocument(tripId);
    if (!document) {
      return {};
    }
    const changes = edit(document, this.createEditContext());
    this.saveDocument(commitChanges(document, changes));
    return changes;
  }

  /** Replaces a trip's document without queueing anything. Does nothing if the trip is gone. */
  updateDocument(
    tripId: string,
    update: (document: TripDocument) => TripDocument,
    writeDelayMs = 0,
  ): void {
    const document = this.getDocument(tripId);
    if (document) {
      this.saveDocument(update(document), writeDelayMs);
    }
  }

  /** @throws Error if the trip's stored value is unreadable, which is never overwritten. */
  saveDocument(document: TripDocument, writeDelayMs = 0): void {
    const tripId = document.trip.id;
    if (this.isUnreadable(tripId)) {
      throw new Error(`Refusing to overwrite the unreadable value of tripId ${tripId}`);
    }
    const previous = this.getDocument(tripId);
    if (document === previous) {
      return;
    }
    const next = trackDeletion(document, previous, this.services.getNow());
    this.writer.writeTrip(tripId, next, writeDelayMs);
    this.state.setState(({ documents }) => ({ documents: { ...documents, [tripId]: next } }));
  }

  /** Erases a trip from this device, readable or not. */
  removeTrip(tripId: string): void {
    this.writer.removeTrip(tripId);
    this.state.setState(state => {
      const { [tripId]: removedDocument, ...documents } = state.documents;
      const { [tripId]: removedReason, ...unreadableTrips } = state.unreadableTrips;
      return { documents, unreadableTrips };
    });
  }

  /** Retries failed writes and waits for all writes. Resolves to whether everything is stored. */
  flushWrites(): Promise<boolean> {
    return this.writer.flushWrites();
  }

  dispose(): void {
    this.writer.cancelRetry();
  }

  private createEditContext(): EditContext {
    const { getNow, createId } = this.services;
    return { now: getNow(), deviceId: this.deviceId, createId };
  }

  private recordWriteResult(tripId: string, isSaved: boolean): void {
    const { unsavedTripIds } = this.state.getState();
    const wasSaved = !unsavedTripIds.includes(tripId);
    if (isSaved !== wasSaved) {
      const otherIds = unsavedTripIds.filter(id => id !== tripId);
      this.state.setState({ unsavedTripIds: isSaved ? otherIds : [...otherIds, tripId] });
    }
  }
}
