import type { GeoPoint } from '../domain/geo';
import { toLngLat, unwrapLine } from '../domain/mapGeometry';

/** A MapLibre line layer's properties for a dotted line in `color`. */
export function buildRouteLayer(color: string) {
  return {
    id: 'route',
    type: 'line' as const,
    layout: { 'line-cap': 'round' as const },
    paint: { 'line-color': color, 'line-width': 3, 'line-dasharray': [0.4, 2.4] },
  };
}

export function buildRouteGeometry(route: readonly GeoPoint[]): GeoJSON.MultiLineString {
  const coordinates = route.length > 1 ? [unwrapLine(route.map(toLngLat))] : [];
  return { type: 'MultiLineString', coordinates };
}
