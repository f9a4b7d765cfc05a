import { useCallback, useEffect, useState } from 'react';

import { useServices } from './useRuntime';

export interface MapLoadState {
  hasFailed: boolean;
  /** The map's `key`, so that a retry mounts a new map. */
  attemptNumber: number;
  /** The map's `onLoadError`. */
  reportFailure: () => void;
  retryLoad: () => void;
}

/** Tracks a map's failure, and retries when the network or the app's foreground returns. */
export function useMapLoadState(): MapLoadState {
  const { network, subscribeToForeground } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptNumber, setAttemptNumber] = useState(1);

  const reportFailure = useCallback(() => setHasFailed(true), []);
  const retryLoad = useCallback(() => {
    setHasFailed(false);
    setAttemptNumber(number => number + 1);
  }, []);

  useEffect(() => {
    if (!hasFailed) {
      return;
    }
    function retryIfOnline() {
      if (network.isConnected()) {
        retryLoad();
      }
    }
    const unsubscribeFunctions = [
      network.subscribe(retryIfOnline),
      subscribeToForeground(retryIfOnline),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [hasFailed, network, subscribeToForeground, retryLoad]);

  return { hasFailed, attemptNumber, reportFailure, retryLoad };
}
