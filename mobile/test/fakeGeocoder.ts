import { type GeoPoint, getDistanceMeters } from '../src/domain/geo';
import { normalizeSearchText } from '../src/domain/searchText';
import { DEFAULT_RADIUS_METERS, type Geocoder, type Place } from '../src/geocoding/geocoder';

const LISBON_REGION = 'Lisbon, Portugal';

const DEFAULT_PLACES: Place[] = [
  { name: 'Lisbon', lat: 38.7251, lng: -9.1498, kind: 'city', region: 'Portugal' },
  { name: 'Porto', lat: 41.1496, lng: -8.6109, kind: 'city', region: 'Portugal' },
  { name: 'Alfama', lat: 38.7118, lng: -9.1296, kind: 'neighborhood', region: LISBON_REGION },
  { name: 'Belém Tower', lat: 38.6916, lng: -9.216, kind: 'landmark', region: LISBON_REGION },
  { name: 'Lisbon Airport', lat: 38.7742, lng: -9.1342, kind: 'airport', region: LISBON_REGION },
];

/** Creates a geocoder that matches `places` by substring and ranks them by distance alone. */
export function createFakeGeocoder(places: readonly Place[] = DEFAULT_PLACES): Geocoder {
  function sortByDistance(point: GeoPoint): Place[] {
    return [...places].sort(
      (left, right) => getDistanceMeters(point, left) - getDistanceMeters(point, right),
    );
  }

  return {
    searchPlaces(query, referencePoint) {
      const searchText = normalizeSearchText(query.trim());
      const candidates = referencePoint ? sortByDistance(referencePoint) : places;
      return Promise.resolve(
        candidates.filter(
          place => searchText !== '' && normalizeSearchText(place.name).includes(searchText),
        ),
      );
    },
    findNearestPlace(point, radiusMeters = DEFAULT_RADIUS_METERS) {
      const nearestPlace = sortByDistance(point).find(
        place => getDistanceMeters(point, place) <= radiusMeters,
      );
      return Promise.resolve(nearestPlace ?? null);
    },
  };
}
