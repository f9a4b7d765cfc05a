import type { Geocoder } from '../../src/geocoding/geocoder';

async function loadGeocoder(): Promise<Geocoder> {
  const { offlineGeocoder } = await import('./map/placeList');
  return offlineGeocoder;
}

/** The phone's geocoder, downloaded by the first query. */
export const geocoder: Geocoder = {
  searchPlaces: async (...query) => (await loadGeocoder()).searchPlaces(...query),
  findNearestPlace: async (...query) => (await loadGeocoder()).findNearestPlace(...query),
};
