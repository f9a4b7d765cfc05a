import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

/** Keeps a shared trip current while the caller is mounted. A private trip causes no request. */
export function useLiveSync(tripId: string): void {
  const { serverSync } = useRuntime();
  useEffect(() => serverSync.watchTrip(tripId), [serverSync, tripId]);
}
