import { useMemo } from 'react';

import type { GeoPoint } from '../../domain/geo';
import { useServices } from '../../hooks/useRuntime';
import { buildPointMarker, PLACE_ZOOM } from '../../services/mapView';

/** Centres the pin's head rather than its tip. */
const PADDING = { top: 28, right: 0, bottom: 0, left: 0 };

interface PointMapProps {
  point: GeoPoint;
  isInteractive?: boolean;
  onLoadError: () => void;
}

/** A small map around one pin. It returns to the pin when `isInteractive` changes. */
export function PointMap({
  point: { lat, lng },
  isInteractive = false,
  onLoadError,
}: PointMapProps) {
  const { MapView } = useServices();
  const viewProps = useMemo(
    () => ({ isInteractive, camera: { center: { lat, lng }, zoom: PLACE_ZOOM, padding: PADDING } }),
    [lat, lng, isInteractive],
  );
  const markers = [buildPointMarker({ lat, lng })];
  return MapView && <MapView {...viewProps} markers={markers} onLoadError={onLoadError} />;
}
