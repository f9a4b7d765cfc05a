import type { Checkpoint } from './checkpoint';
import type { CloudSyncDependencies } from './syncContext';

/** Keeps the trips out of any iCloud account that the user has not accepted for them. */
export class CloudAccount {
  private latestToken: string | null = null;

  constructor(
    private readonly dependencies: CloudSyncDependencies,
    private readonly checkpoint: Checkpoint,
  ) {}

  /** Accepts the first account, and any account while there is no private trip to copy to it. */
  async checkAccount(): Promise<'accepted' | 'signedOut' | 'accountChanged'> {
    const { cloudStore, tripStore } = this.dependencies;
    const { accountToken } = this.checkpoint;
    this.latestToken = await cloudStore.getAccountToken(accountToken);
    if (this.latestToken === null) {
      return 'signedOut';
    }
    const mayHavePrivateTrips =
      tripStore.listDocuments().some(({ trip }) => !trip.isShared) ||
      Object.keys(tripStore.state.getState().unreadableTrips).length > 0;
    if (accountToken === null || !mayHavePrivateTrips) {
      this.acceptLatestAccount();
    }
    return this.latestToken === this.checkpoint.accountToken ? 'accepted' : 'accountChanged';
  }

  /** Accepts the account that `checkAccount` last saw. */
  acceptLatestAccount(): void {
    if (this.latestToken !== null && this.latestToken !== this.checkpoint.accountToken) {
      this.checkpoint.accountToken = this.latestToken;
      this.checkpoint.lastSyncedAt = null;
      this.checkpoint.trips = {};
    }
  }

  async assertAccepted(): Promise<void> {
    const { accountToken } = this.checkpoint;
    if ((await this.dependencies.cloudStore.getAccountToken(accountToken)) !== accountToken) {
      throw new Error('The iCloud accountToken changed during a sync pass');
    }
  }
}
