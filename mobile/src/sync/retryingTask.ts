import { Mutex } from 'async-mutex';

import { ApiError } from '../api/apiError';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Runs `job`, one run at a time. Requests made during a run share one further run. A failed run
 * is passed to `onError` and retried with exponential backoff.
 */
export class RetryingTask {
  private readonly mutex = new Mutex();
  private nextRun: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(
    private readonly job: () => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Settles with a run that starts after this call, without waiting for a scheduled retry. */
  runNow(): Promise<void> {
    this.nextRun ??= this.mutex.runExclusive(() => this.runJob());
    return this.nextRun;
  }

  /** Like `runNow`, for a caller that leaves a failure to `onError`. */
  requestRun(): void {
    this.runNow().catch(() => undefined);
  }

  /** Requests a run and resets the backoff, for when the cause of the failures may be gone. */
  retryNow(): void {
    this.failureCount = 0;
    this.requestRun();
  }

  /** Runs `action` between two runs of the job. */
  runExclusive<Result>(action: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(action);
  }

  /** Whether the task is neither running nor waiting for a retry. */
  isIdle(): boolean {
    return !this.mutex.isLocked() && this.retryTimer === undefined;
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private async runJob(): Promise<void> {
    this.nextRun = null;
    this.cancelRetry();
    try {
      await this.job();
      this.failureCount = 0;
    } catch (error) {
      this.scheduleRetry(error);
      this.onError(error);
      throw error;
    }
  }

  private scheduleRetry(error: unknown): void {
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    const retryAfterMs = error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0;
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.requestRun(), Math.max(backoffMs, retryAfterMs));
  }
}
