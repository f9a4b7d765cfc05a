import { useState } from 'react';

import type { GeoPoint } from '../../domain/geo';
import { useServices } from '../../hooks/useRuntime';
import type { LocationFailure } from '../../services/locationProvider';

interface LocationRequest {
  isLocating: boolean;
  failure: LocationFailure | null;
  requestLocation: () => void;
}

/** The state of a "Use my location" button. Only `requestLocation` asks for permission. */
export function useLocationRequest(onLocated: (point: GeoPoint) => void): LocationRequest {
  const { locationProvider } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function requestLocation() {
    setFailure(null);
    setIsLocating(true);
    const result = await locationProvider.requestLocation().finally(() => setIsLocating(false));
    if (result.status === 'located') {
      onLocated(result.point);
    } else {
      setFailure(result.status);
    }
  }

  return { isLocating, failure, requestLocation: () => void requestLocation() };
}
