export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Encrypted values that stay on this device: a backup does not carry them to another one. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;
