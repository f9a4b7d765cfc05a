import { openTripEvents } from '../../api/tripEvents';
import type { Socket } from '../../services/serverTransport';
import type { RetryingTask } from '../retryingTask';
import { findSyncableDocument, type SyncContext } from './syncContext';

const POLL_INTERVAL_MS = 5000;

/** While a screen shows the trip, runs its sync pass on an interval and on WebSocket messages. */
export class TripWatcher {
  private screenCount = 0;
  private pollTimer?: ReturnType<typeof setInterval>;
  private socket: Socket | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly tripId: string,
    private readonly pass: RetryingTask,
  ) {}

  /** Registers one screen. Returns a function that unregisters it. */
  addScreen(): () => void {
    this.screenCount += 1;
    if (this.screenCount === 1) {
      this.pollTimer = setInterval(() => this.pollTrip(), POLL_INTERVAL_MS);
      this.pollTrip();
    }
    return () => {
      this.screenCount -= 1;
      if (this.screenCount === 0) {
        clearInterval(this.pollTimer);
        this.closeSocket();
      }
    };
  }

  /**
   * Opens or closes the socket as needed. Call it after a successful pass: the access token is
   * then fresh, and reconnecting follows the backoff of the passes.
   */
  updateSocket(): void {
    const document = findSyncableDocument(this.context, this.tripId);
    if (!document || this.screenCount === 0) {
      this.closeSocket();
    } else {
      this.socket ??= this.openSocket(document.sync.accountId);
    }
  }

  closeSocket(): void {
    this.socket?.close();
    this.socket = null;
  }

  private pollTrip(): void {
    const isOnline = this.context.services.network.isConnected();
    if (isOnline && this.pass.isIdle() && findSyncableDocument(this.context, this.tripId)) {
      this.pass.requestRun();
    }
  }

  private openSocket(accountId: string | null): Socket {
    const { services, session, tripStore } = this.context;
    const socket = openTripEvents(services, {
      tripId: this.tripId,
      accessToken: session.getAccessToken(accountId),
      onRevision: revision => {
        if (revision !== tripStore.getDocument(this.tripId)?.sync.cursor) {
          this.pass.requestRun();
        }
      },
      onClose: hasAccessEnded => {
        if (this.socket === socket) {
          this.socket = null;
        }
        if (hasAccessEnded) {
          this.pass.requestRun();
        }
      },
    });
    return socket;
  }
}
