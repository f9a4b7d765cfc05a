import { useCallback } from 'react';

import { formatCoordinates, type GeoPoint } from '../../domain/geo';
import { FALLBACK_LOCATION_NAME } from '../../domain/locations';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useRuntime';
import { StopSummary } from './StopSummary';

/** The reverse-geocoded name and the coordinates of `point`. */
export function PointSummary({ point }: { point: GeoPoint }) {
  const { geocoder } = useServices();
  const place = useAsyncResult(
    useCallback(() => geocoder.findNearestPlace(point), [geocoder, point]),
  );
  const name = place.status === 'pending' ? null : (place.value?.name ?? FALLBACK_LOCATION_NAME);
  useAnnouncement(name);
  return <StopSummary name={name ?? 'Finding the name…'} detail={formatCoordinates(point)} />;
}
