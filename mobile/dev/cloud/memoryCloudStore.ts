import type { CloudChangeReason, CloudFile, CloudStore } from '../../src/services/cloudStore';
import { CloudReplica, type Transfer } from './cloudReplica';
import { type CloudEntry, MemoryCloud } from './memoryCloud';

export const DEFAULT_ACCOUNT = 'first-account';

/** Tells the keys of values from the paths of files. */
const VALUE_PREFIX = 'value:';

export interface CloudConditions {
  isSupported: boolean;
  /** `null` while signed out. */
  account: string | null;
  /** While true, only `completeTransfers` moves anything to or from this device. */
  isPaused: boolean;
  isStorageFull: boolean;
  /** While true, every access to files and values rejects. */
  isFailing: boolean;
}

export function isValueKey(key: string): boolean {
  return key.startsWith(VALUE_PREFIX);
}

/** One device's CloudStore. Devices that share a MemoryCloud and an account see the same files. */
export class MemoryCloudStore implements CloudStore {
  private conditions: CloudConditions;
  private readonly replicas = new Map<string, CloudReplica>();
  private readonly listeners = new Set<(reason: CloudChangeReason) => void>();

  constructor(
    private readonly cloud = new MemoryCloud(),
    conditions: Partial<CloudConditions> = {},
  ) {
    this.conditions = {
      isSupported: true,
      account: DEFAULT_ACCOUNT,
      isPaused: false,
      isStorageFull: false,
      isFailing: false,
      ...conditions,
    };
    cloud.subscribe(() => this.resumeTransfers());
    this.resumeTransfers();
  }

  get isSupported(): boolean {
    return this.conditions.isSupported;
  }

  setConditions(conditions: Partial<CloudConditions>): void {
    this.conditions = { ...this.conditions, ...conditions };
    this.emitChange('account' in conditions ? 'account' : 'content');
    this.resumeTransfers();
  }

  listTransfers(): Transfer[] {
    const transfers = this.findReplica()?.listTransfers() ?? [];
    return transfers.filter(({ key }) => !this.isOverQuota(key));
  }

  /** Completes the outstanding transfers that match `predicate`, even while `isPaused`. */
  completeTransfers(predicate: (transfer: Transfer) => boolean = () => true): void {
    let transfer = this.listTransfers().find(predicate);
    while (transfer) {
      this.findReplica()?.completeTransfer(transfer);
      this.emitChange('content');
      transfer = this.listTransfers().find(predicate);
    }
  }

  async getAccountToken(): Promise<string | null> {
    return this.conditions.account;
  }

  async listFiles(): Promise<CloudFile[]> {
    const { entries, unsentChanges, downloadStates } = this.getReplica();
    return [...entries]
      .filter(([key]) => !isValueKey(key))
      .map(([path, { version }]) => ({
        path,
        version,
        isDownloaded: !downloadStates.has(path),
        isUploaded: !unsentChanges.has(path),
        isOverQuota: this.isOverQuota(path),
      }));
  }

  async startDownload(path: string): Promise<void> {
    const { downloadStates } = this.getReplica();
    if (downloadStates.has(path)) {
      downloadStates.set(path, 'requested');
      this.resumeTransfers();
    }
  }

  async readTextVersions(path: string): Promise<[string, ...string[]]> {
    const { content, conflictTexts } = this.readEntry(path);
    return [String(content), ...conflictTexts];
  }

  async writeText(path: string, text: string): Promise<string> {
    return this.writeEntry(path, text);
  }

  async readBytes(path: string): Promise<ArrayBuffer> {
    return this.readEntry(path).content as ArrayBuffer;
  }

  async writeBytes(path: string, bytes: ArrayBuffer): Promise<string> {
    return this.writeEntry(path, bytes);
  }

  async deleteFile(path: string): Promise<void> {
    this.deleteEntry(path);
  }

  async listValues(): Promise<Record<string, string>> {
    const entries = [...this.getReplica().entries].filter(([key]) => isValueKey(key));
    return Object.fromEntries(
      entries.map(([key, { content }]) => [key.slice(VALUE_PREFIX.length), String(content)]),
    );
  }

  async setValue(key: string, value: string): Promise<void> {
    this.writeEntry(VALUE_PREFIX + key, value);
  }

  async removeValue(key: string): Promise<void> {
    this.deleteEntry(VALUE_PREFIX + key);
  }

  subscribe(listener: (reason: CloudChangeReason) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private findReplica(): CloudReplica | undefined {
    const { account } = this.conditions;
    if (account === null) {
      return undefined;
    }
    const replica = this.replicas.get(account) ?? new CloudReplica(this.cloud, account);
    this.replicas.set(account, replica);
    return replica;
  }

  private getReplica(): CloudReplica {
    const replica = this.findReplica();
    if (!replica || this.conditions.isFailing) {
      throw new Error(`iCloud is inaccessible with conditions ${JSON.stringify(this.conditions)}`);
    }
    return replica;
  }

  /** Like a coordinated read, this waits for a download, and times out if none can complete. */
  private readEntry(path: string): CloudEntry {
    const { entries, downloadStates } = this.getReplica();
    const entry = entries.get(path);
    if (!entry || (downloadStates.has(path) && this.conditions.isPaused)) {
      throw new Error(`No downloaded file has path ${path}`);
    }
    return entry;
  }

  private writeEntry(key: string, content: CloudEntry['content']): string {
    const version = this.getReplica().writeEntry(key, content);
    this.emitChange('content');
    this.resumeTransfers();
    return version;
  }

  private deleteEntry(key: string): void {
    this.getReplica().deleteEntry(key);
    this.resumeTransfers();
  }

  private isOverQuota(key: string): boolean {
    const replica = this.findReplica();
    const isUnsentWrite = Boolean(replica?.unsentChanges.has(key) && replica.entries.has(key));
    return this.conditions.isStorageFull && isUnsentWrite && !isValueKey(key);
  }

  private resumeTransfers(): void {
    if (!this.conditions.isPaused) {
      this.completeTransfers();
    }
  }

  private emitChange(reason: CloudChangeReason): void {
    this.listeners.forEach(listener => listener(reason));
  }
}
