import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { MemoryServer } from '../../dev/memoryServer';
import type { NetworkMonitor } from '../../src/services/networkMonitor';
import type { SocketListener } from '../../src/services/serverTransport';

/** Connects one device to `server`. Nothing passes while `network` is disconnected. */
export function createFakeServerTransport(server: MemoryServer, network: NetworkMonitor) {
  return {
    httpAdapter: jest.fn(async (config: InternalAxiosRequestConfig) => {
      if (!network.isConnected()) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      }
      return server.httpAdapter(config);
    }),
    openSocket: jest.fn((url: string, listener: SocketListener) =>
      server.openSocket(url, {
        ...listener,
        onMessage: text => network.isConnected() && listener.onMessage(text),
      }),
    ),
  };
}
