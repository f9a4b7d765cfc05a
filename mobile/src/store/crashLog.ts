import { Mutex } from 'async-mutex';

import type { Timestamp } from '../domain/timestamps';
import type { AppServices } from '../services/appServices';

const CRASH_LOG_KEY = 'crashLog';
const MAX_ENTRY_COUNT = 20;
const MAX_STACK_LENGTH = 4000;

export interface CrashLogEntry {
  occurredAt: Timestamp;
  message: string;
  stack: string;
}

/** The latest errors, newest first. They stay on the device. */
export class CrashLog {
  private readonly mutex = new Mutex();

  constructor(private readonly services: Pick<AppServices, 'storage' | 'getNow'>) {}

  async listEntries(): Promise<CrashLogEntry[]> {
    return JSON.parse((await this.services.storage.getItem(CRASH_LOG_KEY)) ?? '[]');
  }

  /** Never rejects: a failure to write the log has nowhere else to be recorded. */
  readonly recordError = async (error: unknown): Promise<void> => {
    const { storage, getNow } = this.services;
    const stack = error instanceof Error ? (error.stack ?? '') : '';
    const entry: CrashLogEntry = {
      occurredAt: getNow().toISOString(),
      message: String(error),
      stack: stack.slice(0, MAX_STACK_LENGTH),
    };
    await this.mutex
      .runExclusive(async () => {
        const entries = [entry, ...(await this.listEntries())].slice(0, MAX_ENTRY_COUNT);
        await storage.setItem(CRASH_LOG_KEY, JSON.stringify(entries));
      })
      .catch(() => undefined);
  };

  clearEntries(): Promise<void> {
    return this.mutex.runExclusive(() => this.services.storage.removeItem(CRASH_LOG_KEY));
  }
}
