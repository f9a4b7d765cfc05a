import { groupBy, sortBy } from 'lodash';

import { type GeoPoint, getDistanceMeters } from '../src/domain/geo';
import { getCellId, getCellIdsAround } from '../src/geocoding/grid';

/** Returns the items within `radiusMeters` of `center`, nearest first. */
export type SpatialLookup<Item> = (center: GeoPoint, radiusMeters: number) => Item[];

export function createSpatialLookup<Item extends GeoPoint>(items: Item[]): SpatialLookup<Item> {
  const itemsByCellId = groupBy(items, getCellId);
  return (center, radiusMeters) =>
    sortBy(
      getCellIdsAround(center, radiusMeters)
        .flatMap(cellId => itemsByCellId[cellId] ?? [])
        .filter(item => getDistanceMeters(center, item) <= radiusMeters),
      item => getDistanceMeters(center, item),
    );
}
