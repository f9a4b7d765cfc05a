import { type GeoBounds, type GeoPoint, getBounds } from './geo';

export type LngLat = [lng: number, lat: number];

/** About 600 m, which keeps a map of adjacent points at street level. */
const MIN_SPAN_DEGREES = 0.006;

export function toLngLat({ lng, lat }: GeoPoint): LngLat {
  return [lng, lat];
}

/** Converts a map position to a point with six decimals. `lng` may be on a repeat of the world. */
export function toGeoPoint([lng, lat]: LngLat): GeoPoint {
  return { lat: Number(lat.toFixed(6)), lng: Number(wrapLongitude(lng, 0).toFixed(6)) };
}

/** Returns the equivalent of `lng` that is within 180° of `referenceLng`. */
function wrapLongitude(lng: number, referenceLng: number): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

/** Shifts longitudes past ±180 so that each segment of `line` takes the short way round. */
export function unwrapLine(line: readonly LngLat[]): LngLat[] {
  let previousLng = line[0]?.[0] ?? 0;
  return line.map(([lng, lat]) => {
    previousLng = wrapLongitude(lng, previousLng);
    return [previousLng, lat];
  });
}

/** Returns the bounds of `points`, widened to at least `MIN_SPAN_DEGREES` of longitude. */
export function getViewBounds(points: readonly GeoPoint[]): GeoBounds {
  const [west, south, east, north] = getBounds(points);
  const margin = Math.max(0, MIN_SPAN_DEGREES - (east - west)) / 2;
  return [west - margin, south, east + margin, north];
}
