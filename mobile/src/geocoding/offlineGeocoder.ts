import { DEFAULT_RADIUS_METERS, type Geocoder } from './geocoder';
import { convertToPlace, type PlaceIndex } from './placeIndex';
import { searchRecords } from './placeSearch';
import { findRecordAt } from './reverseGeocoding';

/** Creates a geocoder over the bundled place list, which is loaded by the first query. */
export function createOfflineGeocoder(): Geocoder {
  return {
    async searchPlaces(query, referencePoint) {
      const index = await loadPlaceIndex();
      const records = searchRecords(index, query, referencePoint);
      return records.map(record => convertToPlace(index, record));
    },
    async findNearestPlace(point, radiusMeters = DEFAULT_RADIUS_METERS) {
      const index = await loadPlaceIndex();
      const record = findRecordAt(index, point, radiusMeters);
      return record && convertToPlace(index, record);
    },
  };
}

/** Unlike `import`, `require` defers evaluation and keeps the compiler from parsing the file. */
function loadPlaceIndex(): Promise<PlaceIndex> {
  return Promise.resolve(require('./generated/placeIndex.json') as PlaceIndex);
}
