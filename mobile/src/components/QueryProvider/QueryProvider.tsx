import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useRuntime';

function createQueryClient(): QueryClient {
  // The default `networkMode` would pause an offline request and send it later, unannounced.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Holds the state of the requests that screens wait for. Query keys contain the account ID. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const { subscribeToForeground } = useServices();
  const isOnline = useIsOnline();
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => subscribeToForeground(() => focusManager.onFocus()), [subscribeToForeground]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
