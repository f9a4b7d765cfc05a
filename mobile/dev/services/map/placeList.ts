import once from 'lodash/once';

import { type GeoPoint, getDistanceMeters } from '../../../src/domain/geo';
import { createOfflineGeocoder } from '../../../src/geocoding/offlineGeocoder';
import { type PlaceIndex, readRecordsAround } from '../../../src/geocoding/placeIndex';
import { decodePlaceRecord, type PlaceRecord } from '../../../src/geocoding/placeRecord';

// Only this module may import the index: Metro loads what two lazy bundles share at launch.
const index: PlaceIndex = require('../../../src/geocoding/generated/placeIndex.json');

const MAX_DETAILED_RADIUS_METERS = 250_000;
/** A city of about 300,000 people. */
const MIN_MAJOR_IMPORTANCE = 55;

export const offlineGeocoder = createOfflineGeocoder();

const listMajorCities = once(() =>
  index.records
    .trimEnd()
    .split('\n')
    .map(decodePlaceRecord)
    .filter(record => record.kind === 'city' && record.importance >= MIN_MAJOR_IMPORTANCE),
);

/** Lists the places within `radiusMeters`, most important first; of a wide area, its major cities. */
export function listPlacesAround(center: GeoPoint, radiusMeters: number): PlaceRecord[] {
  const records =
    radiusMeters > MAX_DETAILED_RADIUS_METERS
      ? listMajorCities()
      : readRecordsAround(index, center, radiusMeters);
  return records
    .filter(record => record.kind !== 'country' && record.kind !== 'region')
    .filter(record => getDistanceMeters(center, record) <= radiusMeters)
    .sort((left, right) => right.importance - left.importance);
}
