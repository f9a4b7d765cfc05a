import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Trip } from '../../domain/records';
import type { CloudChangeReason } from '../../services/cloudStore';
import type { TripState } from '../../store/tripStore';
import { RetryingTask } from '../retryingTask';
import { type Checkpoint, saveCheckpoint } from './checkpoint';
import { CloudAccount } from './cloudAccount';
import { type CloudState, summarizePass } from './cloudStatus';
import type { CloudSyncDependencies } from './syncContext';
import { runSyncPass } from './syncPass';

/** Batches a burst of edits or iCloud events into one pass, and keeps the pass out of the launch. */
export const PASS_DELAY_MS = 1000;

/** Syncs the private trips through the user's iCloud. docs/icloud.md has the rules. */
export class CloudSync {
  readonly state: StoreApi<CloudState>;

  private readonly account: CloudAccount;
  private readonly task = new RetryingTask(
    () => this.runPass(),
    error => this.handleFailure(error),
  );
  private passTimer?: ReturnType<typeof setTimeout>;
  private lastFailure?: string;

  constructor(
    private readonly dependencies: CloudSyncDependencies,
    private readonly checkpoint: Checkpoint,
  ) {
    this.account = new CloudAccount(dependencies, checkpoint);
    this.state = createStore<CloudState>(() => ({
      status: dependencies.cloudStore.isSupported ? 'syncing' : 'unsupported',
      lastSyncedAt: checkpoint.lastSyncedAt,
      tripStatuses: {},
      skippedDocuments: [],
    }));
  }

  /** Syncs after each change on the device or in iCloud. Returns a function that stops it. */
  startSync(): () => void {
    const { cloudStore, tripStore, network, subscribeToForeground } = this.dependencies;
    const unsubscribeFunctions = [
      cloudStore.subscribe(reason => this.handleCloudChange(reason)),
      tripStore.state.subscribe((state, previous) => this.handleTripChange(state, previous)),
      network.subscribe(() => this.schedulePass()),
      subscribeToForeground(() => this.schedulePass()),
    ];
    this.schedulePass();
    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      this.cancelScheduledPass();
      this.task.cancelRetry();
    };
  }

  readonly requestSync = (): void => {
    if (['upToDate', 'failed'].includes(this.state.getState().status)) {
      this.state.setState({ status: 'syncing' });
    }
    this.schedulePass();
  };

  /** Runs one pass. Never rejects: a failure shows in `state`, and is retried. */
  async syncNow(): Promise<void> {
    this.cancelScheduledPass();
    await this.task.runNow().catch(() => undefined);
  }

  /** Remembers to erase `trip` from iCloud, which may be unavailable now. */
  recordPurge(trip: Trip): Promise<void> {
    const { [trip.id]: purgedOwnerId, ...ownerIds } = this.checkpoint.ownerIds;
    this.checkpoint.ownerIds = ownerIds;
    this.checkpoint.purges[trip.id] = trip.deletionUpdatedAt;
    return this.storeCheckpoint();
  }

  /** Agrees to copy this device's trips to the account that caused `accountChanged`. */
  async acceptAccountChange(): Promise<void> {
    await this.task.runExclusive(async () => this.account.acceptLatestAccount());
    this.state.setState({ status: 'syncing', lastSyncedAt: null });
    await this.syncNow();
  }

  async deleteDamagedDocuments(): Promise<void> {
    for (const { path, reason } of this.state.getState().skippedDocuments) {
      if (reason === 'damaged') {
        await this.dependencies.cloudStore.deleteFile(path);
      }
    }
    await this.syncNow();
  }

  private handleCloudChange(reason: CloudChangeReason): void {
    if (reason === 'valueQuota') {
      void this.dependencies.crashLog.recordError('The iCloud key-value store is over its quota');
    }
    this.schedulePass();
  }

  private handleTripChange(state: TripState, previous: TripState): void {
    const hasRelevantChange = Object.values({ ...previous.documents, ...state.documents }).some(
      ({ trip: { id, isShared } }) =>
        state.documents[id] !== previous.documents[id] &&
        (!isShared || id in this.checkpoint.trips),
    );
    if (hasRelevantChange || state.unreadableTrips !== previous.unreadableTrips) {
      this.requestSync();
    }
  }

  private schedulePass(): void {
    if (this.dependencies.cloudStore.isSupported) {
      this.passTimer ??= setTimeout(() => this.syncNow(), PASS_DELAY_MS);
    }
  }

  private cancelScheduledPass(): void {
    clearTimeout(this.passTimer);
    this.passTimer = undefined;
  }

  private async runPass(): Promise<void> {
    const { network, getNow } = this.dependencies;
    await this.recordSharedTrips();
    const accountStatus = await this.account.checkAccount();
    if (accountStatus !== 'accepted') {
      this.state.setState({ status: accountStatus, tripStatuses: {}, skippedDocuments: [] });
      return;
    }

    const { report, errors } = await runSyncPass(this.dependencies, this.checkpoint, this.account);
    const status = summarizePass(report, network.isConnected());
    if (status === 'upToDate') {
      this.checkpoint.lastSyncedAt = getNow().toISOString();
    }
    this.state.setState({ ...report, status, lastSyncedAt: this.checkpoint.lastSyncedAt });
    await this.storeCheckpoint();
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  /**
   * A shared trip can leave the device, as in a sign-out, before iCloud has its marker. Without
   * this record, its document in iCloud would bring it back as a private trip.
   */
  private async recordSharedTrips(): Promise<void> {
    const { checkpoint } = this;
    for (const { trip } of this.dependencies.tripStore.listDocuments()) {
      if (trip.ownerId && trip.id in checkpoint.trips && !(trip.id in checkpoint.ownerIds)) {
        checkpoint.ownerIds[trip.id] = trip.ownerId;
        await this.storeCheckpoint();
      }
    }
  }

  private async storeCheckpoint(): Promise<void> {
    const { tripStore, storage } = this.dependencies;
    // The stored checkpoint must not claim a merge that the stored trips lack.
    if (await tripStore.flushWrites()) {
      await saveCheckpoint(storage, this.checkpoint);
    }
  }

  private handleFailure(error: unknown): void {
    const { network, crashLog } = this.dependencies;
    this.state.setState({ status: network.isConnected() ? 'failed' : 'offline' });
    // The retries of one failure would push every other entry out of the log.
    if (String(error) !== this.lastFailure) {
      this.lastFailure = String(error);
      void crashLog.recordError(error);
    }
  }
}
