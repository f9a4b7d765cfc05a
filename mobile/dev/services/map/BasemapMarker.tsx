import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { MapPin } from '../../../src/components/MapPin';
import type { MapMarker } from '../../../src/services/mapView';

interface BasemapMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

export function BasemapMarker({ map, marker, onPress }: BasemapMarkerProps) {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng } = marker.point;

  useEffect(() => {
    const mapMarker = new Marker({ element, anchor: 'bottom' }).setLngLat([lng, lat]).addTo(map);
    // The pin has a role and a label of its own.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    element.style.zIndex = marker.isSelected ? '1' : '0';
    return () => void mapMarker.remove();
  }, [element, map, lat, lng, marker.isSelected]);

  return createPortal(
    <div onClick={() => onPress?.(marker.id)}>
      <MapPin marker={marker} />
    </div>,
    element,
  );
}
