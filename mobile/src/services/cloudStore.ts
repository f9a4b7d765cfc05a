export interface CloudFile {
  /** Relative to the iCloud container. */
  path: string;
  /** Changes with each write. */
  version: string;
  /** Whether this device holds the latest content that it knows of. */
  isDownloaded: boolean;
  isUploaded: boolean;
  /** Whether the upload failed because the account's storage is full. */
  isOverQuota: boolean;
}

/** `content` covers files, their transfer state, and values. */
export type CloudChangeReason = 'content' | 'valueQuota' | 'account';

/**
 * This device's replica of the user's iCloud files and key-value store. A write resolves once it
 * is local; the system transfers files and values later, in any order.
 */
export interface CloudStore {
  /** Whether the platform has iCloud. */
  isSupported: boolean;
  /**
   * Identifies the iCloud account. Files and values are accessible only while there is one.
   *
   * @returns `knownToken` itself if it stands for the current account, and `null` if iCloud is
   * unavailable.
   */
  getAccountToken(knownToken: string | null): Promise<string | null>;

  /** Lists the files that this device knows of so far, downloaded or not. */
  listFiles(): Promise<CloudFile[]>;
  startDownload(path: string): Promise<void>;
  /** Reads a downloaded file: its current text, then any text that lost a file conflict. */
  readTextVersions(path: string): Promise<[string, ...string[]]>;
  /** Resolves to the file's new `version`. */
  writeText(path: string, text: string): Promise<string>;
  readBytes(path: string): Promise<ArrayBuffer>;
  /** Resolves to the file's new `version`. */
  writeBytes(path: string, bytes: ArrayBuffer): Promise<string>;
  /** Succeeds if the file is already gone. */
  deleteFile(path: string): Promise<void>;

  listValues(): Promise<Record<string, string>>;
  setValue(key: string, value: string): Promise<void>;
  removeValue(key: string): Promise<void>;

  /** Returns a function that unsubscribes. */
  subscribe(listener: (reason: CloudChangeReason) => void): () => void;
}
