export interface NetworkMonitor {
  isConnected(): boolean;
  /** Calls `listener` when `isConnected()` changes. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
