/** A file or a value. Entries are immutable. */
export interface CloudEntry {
  content: string | ArrayBuffer;
  version: string;
  /** The contents that lost a file conflict. */
  conflictTexts: string[];
}

export function createEntry(content: CloudEntry['content']): CloudEntry {
  return { content, version: Math.random().toString(36).slice(2), conflictTexts: [] };
}

/** Stands in for Apple's servers. Each device reaches it through a MemoryCloudStore. */
export class MemoryCloud {
  onUpload?: (account: string, key: string, entry: CloudEntry | undefined) => void;

  private readonly entriesByAccount = new Map<string, Map<string, CloudEntry>>();
  private readonly listeners = new Set<() => void>();

  getEntries(account: string): ReadonlyMap<string, CloudEntry> {
    return this.entriesByAccount.get(account) ?? new Map();
  }

  /** An `undefined` entry deletes `key`. */
  setEntry(account: string, key: string, entry: CloudEntry | undefined): void {
    this.onUpload?.(account, key, entry);
    this.replicateEntry(account, key, entry);
  }

  /** Applies a change that another instance of this cloud reported through `onUpload`. */
  replicateEntry(account: string, key: string, entry: CloudEntry | undefined): void {
    const entries = this.entriesByAccount.get(account) ?? new Map();
    this.entriesByAccount.set(account, entries);
    replaceEntry(entries, key, entry);
    this.listeners.forEach(listener => listener());
  }

  subscribe(listener: () => void): void {
    this.listeners.add(listener);
  }
}

export function replaceEntry(
  entries: Map<string, CloudEntry>,
  key: string,
  entry: CloudEntry | undefined,
): void {
  if (entry) {
    entries.set(key, entry);
  } else {
    entries.delete(key);
  }
}
