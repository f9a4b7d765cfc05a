import { type CloudEntry, createEntry, type MemoryCloud, replaceEntry } from './memoryCloud';

/** One step that the system would take in the background, at a time of its choosing. */
export interface Transfer {
  /** `metadata` tells the device of a change; `download` then fetches a file's content. */
  type: 'upload' | 'metadata' | 'download';
  key: string;
}

/** One device's view of one account. It changes on local writes and on completed transfers. */
export class CloudReplica {
  readonly entries = new Map<string, CloudEntry>();
  /** The server's version that each unsent change replaces, by key. */
  readonly unsentChanges = new Map<string, string | undefined>();
  readonly downloadStates = new Map<string, 'notRequested' | 'requested'>();

  constructor(
    private readonly cloud: MemoryCloud,
    private readonly account: string,
  ) {}

  /** Returns the new version. */
  writeEntry(key: string, content: CloudEntry['content']): string {
    const conflictTexts = this.entries.get(key)?.conflictTexts ?? [];
    const entry = { ...createEntry(content), conflictTexts };
    this.changeEntry(key, entry);
    return entry.version;
  }

  deleteEntry(key: string): void {
    if (this.entries.has(key)) {
      this.changeEntry(key, undefined);
    }
  }

  listTransfers(): Transfer[] {
    const serverEntries = this.cloud.getEntries(this.account);
    const keys = [...this.unsentChanges.keys(), ...this.entries.keys(), ...serverEntries.keys()];
    return [...new Set(keys)].flatMap((key): Transfer[] => {
      if (this.unsentChanges.has(key)) {
        return [{ type: 'upload', key }];
      }
      if (this.entries.get(key)?.version !== serverEntries.get(key)?.version) {
        return [{ type: 'metadata', key }];
      }
      return this.downloadStates.get(key) === 'requested' ? [{ type: 'download', key }] : [];
    });
  }

  completeTransfer({ type, key }: Transfer): void {
    if (type === 'upload') {
      this.uploadEntry(key);
    } else if (type === 'metadata') {
      replaceEntry(this.entries, key, this.cloud.getEntries(this.account).get(key));
      this.downloadStates.set(key, 'notRequested');
    } else {
      this.downloadStates.delete(key);
    }
  }

  private changeEntry(key: string, entry: CloudEntry | undefined): void {
    if (!this.unsentChanges.has(key)) {
      this.unsentChanges.set(key, this.entries.get(key)?.version);
    }
    this.downloadStates.delete(key);
    replaceEntry(this.entries, key, entry);
  }

  private uploadEntry(key: string): void {
    const entry = this.entries.get(key);
    const serverEntry = this.cloud.getEntries(this.account).get(key);
    const isConflict = serverEntry && serverEntry.version !== this.unsentChanges.get(key);
    if (entry && isConflict && typeof serverEntry.content === 'string') {
      const conflictTexts = [...serverEntry.conflictTexts, serverEntry.content];
      this.entries.set(key, { ...createEntry(entry.content), conflictTexts });
    }
    this.unsentChanges.delete(key);
    this.cloud.setEntry(this.account, key, this.entries.get(key));
  }
}
