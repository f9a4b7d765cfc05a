import type { NetworkMonitor } from '../../src/services/networkMonitor';
import { isOfflineRequested } from '../cloud/previewCloud';

export const network: NetworkMonitor = {
  isConnected: () => navigator.onLine && !isOfflineRequested,
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(), { signal: controller.signal });
    window.addEventListener('offline', () => listener(), { signal: controller.signal });
    return () => controller.abort();
  },
};
