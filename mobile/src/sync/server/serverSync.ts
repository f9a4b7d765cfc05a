import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError } from '../../api/apiError';
import { listServerTrips, type TripSummary } from '../../api/trips';
import type { TripDocument } from '../../domain/tripDocument';
import { RetryingTask } from '../retryingTask';
import { listPushableRecords } from './pushBatch';
import { markTripShared } from './sharedTrips';
import {
  listSyncableDocuments,
  recordUnexpectedError,
  subscribeToSyncableDocuments,
  subscribeToSyncTriggers,
  type SyncContext,
} from './syncContext';
import { downloadTrip, runSyncPass } from './syncPass';
import { TripWatcher } from './tripWatcher';

interface ServerSyncState {
  /** Why a trip's latest pass failed, written for the user, by trip ID. */
  errors: Record<string, string>;
}

interface TripSync {
  pass: RetryingTask;
  watcher: TripWatcher;
}

/** Decides when each shared trip's sync pass runs. */
export class ServerSync {
  readonly state: StoreApi<ServerSyncState> = createStore<ServerSyncState>(() => ({ errors: {} }));

  private readonly tripSyncs = new Map<string, TripSync>();
  private readonly discovery: RetryingTask;

  constructor(private readonly context: SyncContext) {
    this.discovery = new RetryingTask(
      () => this.discoverTrips(),
      error => recordUnexpectedError(context, error),
    );
  }

  /** Syncs after each edit, sign-in, reconnection and foreground. Returns a function that stops. */
  startSync(): () => void {
    const stopFunctions = [
      subscribeToSyncableDocuments(this.context, document => this.handleDocumentChange(document)),
      subscribeToSyncTriggers(this.context, () => {
        // A socket can be dead without a close event after a suspension or a change of network.
        this.tripSyncs.forEach(({ watcher }) => watcher.closeSocket());
        this.listTasks().forEach(task => task.retryNow());
      }),
      () => this.discovery.cancelRetry(),
      () => this.tripSyncs.forEach(({ pass }) => pass.cancelRetry()),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  /** Runs a pass now. If it rejects, it is also retried in the background. */
  syncTrip(tripId: string): Promise<void> {
    return this.getTripSync(tripId).pass.runNow();
  }

  /** Syncs every shared trip on the device, and downloads the account's other trips. */
  async syncAllTrips(): Promise<void> {
    await Promise.all(this.listTasks().map(task => task.runNow()));
  }

  /** Keeps the trip current while it is shared and on screen. Returns a function that stops. */
  watchTrip(tripId: string): () => void {
    return this.getTripSync(tripId).watcher.addScreen();
  }

  runBetweenPasses<Result>(tripId: string, action: () => Promise<Result>): Promise<Result> {
    return this.getTripSync(tripId).pass.runExclusive(action);
  }

  private handleDocumentChange(document: TripDocument): void {
    const needsPass = document.sync.cursor === 0 || listPushableRecords(document).length > 0;
    if (needsPass && this.context.services.network.isConnected()) {
      // A pass starts by writing the trip, which must not precede the edit's render.
      setTimeout(() => this.getTripSync(document.trip.id).pass.requestRun(), 0);
    }
  }

  private listTasks(): RetryingTask[] {
    const documents = listSyncableDocuments(this.context);
    return [...documents.map(({ trip }) => this.getTripSync(trip.id).pass), this.discovery];
  }

  private async discoverTrips(): Promise<void> {
    const { session } = this.context;
    const accountId = session.getAccountId();
    if (accountId !== null) {
      const summaries = await listServerTrips(session.getClient(accountId));
      await Promise.all(summaries.map(summary => this.addListedTrip(summary, accountId)));
    }
  }

  private async addListedTrip({ id, role }: TripSummary, accountId: string): Promise<void> {
    const { tripStore } = this.context;
    await downloadTrip(this.context, id);
    // The owner shared the trip from another device, or the response to sharing it was lost.
    if (role === 'owner' && tripStore.getDocument(id)?.trip.isShared === false) {
      tripStore.updateDocument(id, document => markTripShared(document, accountId));
      await this.syncTrip(id);
    }
  }

  private getTripSync(tripId: string): TripSync {
    const tripSync = this.tripSyncs.get(tripId) ?? this.createTripSync(tripId);
    this.tripSyncs.set(tripId, tripSync);
    return tripSync;
  }

  private createTripSync(tripId: string): TripSync {
    const pass = new RetryingTask(
      async () => {
        await runSyncPass(this.context, tripId);
        this.setTripError(tripId, undefined);
        watcher.updateSocket();
      },
      error => {
        this.setTripError(tripId, describeError(error));
        recordUnexpectedError(this.context, error);
      },
    );
    const watcher = new TripWatcher(this.context, tripId, pass);
    return { pass, watcher };
  }

  private setTripError(tripId: string, message: string | undefined): void {
    const { [tripId]: previousMessage, ...errors } = this.state.getState().errors;
    if (message !== previousMessage) {
      this.state.setState({ errors: message ? { ...errors, [tripId]: message } : errors });
    }
  }
}
