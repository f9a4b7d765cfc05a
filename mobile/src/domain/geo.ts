/** WGS 84 coordinates in decimal degrees. */
export interface GeoPoint {
  lat: number;
  lng: number;
}

export type GeoBounds = [west: number, south: number, east: number, north: number];

const EARTH_RADIUS_METERS = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: GeoPoint, to: GeoPoint): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2 *
      Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * Returns the narrowest bounds that contain `points`. `east` exceeds 180 when the bounds cross the
 * antimeridian, so `east - west` is always their width.
 *
 * @throws RangeError if `points` is empty.
 */
export function getBounds(points: readonly GeoPoint[]): GeoBounds {
  if (points.length === 0) {
    throw new RangeError('points must not be empty');
  }
  const latitudes = points.map(point => point.lat);
  const longitudes = points.map(point => point.lng).sort((left, right) => left - right);

  let west = Math.min(...longitudes);
  let east = Math.max(...longitudes);
  let previousLongitude = west;
  for (const longitude of longitudes) {
    // Bounds that start at `longitude` wrap around the globe and end at its western neighbour.
    const wrappedEast = previousLongitude + 360;
    if (wrappedEast - longitude < east - west) {
      west = longitude;
      east = wrappedEast;
    }
    previousLongitude = longitude;
  }
  return [west, Math.min(...latitudes), east, Math.max(...latitudes)];
}

/** Formats `point` to about one metre, as in "38.69160, -9.21600". */
export function formatCoordinates(point: GeoPoint): string {
  return `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
}
