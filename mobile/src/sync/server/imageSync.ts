import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '../../api/apiError';
import type { TripDocument } from '../../domain/tripDocument';
import { RetryingTask } from '../retryingTask';
import {
  getTransferKey,
  type ImageTransfer,
  listImageTransfers,
  runImageTransfer,
} from './imageTransfers';
import {
  listSyncableDocuments,
  recordUnexpectedError,
  subscribeToSyncableDocuments,
  subscribeToSyncTriggers,
  type SyncContext,
} from './syncContext';

export type ImageTransferStatus = ImageTransfer['direction'] | 'failed';

interface ImageSyncState {
  /** The running and the failed transfers, by `getTransferKey`. */
  statuses: Record<string, ImageTransferStatus>;
}

/**
 * Uploads and downloads the images of all shared trips, apart from the sync passes so that no
 * other change waits for them. One transfer runs at a time, which bounds the memory in use.
 */
export class ImageSync {
  readonly state: StoreApi<ImageSyncState> = createStore<ImageSyncState>(() => ({ statuses: {} }));

  private readonly task: RetryingTask;

  constructor(private readonly context: SyncContext) {
    this.task = new RetryingTask(
      () => this.runTransfers(),
      error => recordUnexpectedError(context, error),
    );
  }

  /** Transfers each image as it appears. Returns a function that stops. */
  startSync(): () => void {
    const { context } = this;
    const stopFunctions = [
      subscribeToSyncableDocuments(context, document => this.startNewTransfers([document])),
      // iCloud can deliver a file after its trip was shared.
      context.imageStore.state.subscribe(() =>
        this.startNewTransfers(listSyncableDocuments(context)),
      ),
      subscribeToSyncTriggers(context, () => this.retryTransfers()),
      () => this.task.cancelRetry(),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  /** Attempts every outstanding transfer. Rejects if one failed that a retry could complete. */
  syncImages(): Promise<void> {
    return this.task.runNow();
  }

  retryTransfers(): void {
    this.task.retryNow();
  }

  private startNewTransfers(documents: TripDocument[]): void {
    const { statuses } = this.state.getState();
    const isNew = ({ block }: ImageTransfer): boolean => !(getTransferKey(block) in statuses);
    if (this.context.services.network.isConnected() && this.listTransfers(documents).some(isNew)) {
      this.task.requestRun();
    }
  }

  private listTransfers(documents: TripDocument[]): ImageTransfer[] {
    return documents.flatMap(document => listImageTransfers(document, this.context.imageStore));
  }

  /** Prefers an upload, because its block and the other members are waiting for it. */
  private findNextTransfer(failedKeys: Set<string>): ImageTransfer | undefined {
    const transfers = this.listTransfers(listSyncableDocuments(this.context)).filter(
      ({ block }) => !failedKeys.has(getTransferKey(block)),
    );
    return transfers.find(({ direction }) => direction === 'uploading') ?? transfers[0];
  }

  private async runTransfers(): Promise<void> {
    const failedKeys = new Set<string>();
    const errors: unknown[] = [];
    this.state.setState({ statuses: {} });
    let transfer = this.findNextTransfer(failedKeys);
    while (transfer) {
      const key = getTransferKey(transfer.block);
      this.setStatus(key, transfer.direction);
      try {
        await runImageTransfer(this.context, transfer);
        this.setStatus(key, null);
      } catch (error) {
        this.setStatus(key, 'failed');
        failedKeys.add(key);
        errors.push(error);
      }
      transfer = this.findNextTransfer(failedKeys);
    }
    const retryableError = errors.find(error => !hasErrorCode(error, 'image_not_found'));
    if (retryableError) {
      throw retryableError;
    }
  }

  private setStatus(key: string, status: ImageTransferStatus | null): void {
    const { [key]: previousStatus, ...statuses } = this.state.getState().statuses;
    this.state.setState({ statuses: status ? { ...statuses, [key]: status } : statuses });
  }
}
