import { type GeoPoint, getDistanceMeters } from '../domain/geo';
import type { PlaceKind } from './geocoder';
import { type PlaceIndex, readRecordsAround } from './placeIndex';
import type { PlaceRecord } from './placeRecord';

interface Neighbor {
  record: PlaceRecord;
  distanceMeters: number;
}

/** How far from its coordinates a point still counts as being at a site. */
const SITE_RADIUS_METERS: Partial<Record<PlaceKind, number>> = {
  museum: 80,
  landmark: 100,
  market: 100,
  station: 120,
  park: 200,
  beach: 250,
  airport: 1200,
};
const NEIGHBORHOOD_RADIUS_METERS = 1200;

/** Returns the site that `point` is at, else the neighborhood that it is in, else its city. */
export function findRecordAt(
  index: PlaceIndex,
  point: GeoPoint,
  radiusMeters: number,
): PlaceRecord | null {
  const neighbors = readRecordsAround(index, point, radiusMeters)
    .map(record => ({ record, distanceMeters: getDistanceMeters(point, record) }))
    .filter(neighbor => neighbor.distanceMeters <= radiusMeters)
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
  const match = neighbors.find(isAtSite) ?? neighbors.find(isInNeighborhood) ?? findCity(neighbors);
  return match?.record ?? null;
}

function isAtSite({ record, distanceMeters }: Neighbor): boolean {
  return distanceMeters < (SITE_RADIUS_METERS[record.kind] ?? 0);
}

function isInNeighborhood({ record, distanceMeters }: Neighbor): boolean {
  return record.kind === 'neighborhood' && distanceMeters < NEIGHBORHOOD_RADIUS_METERS;
}

function findCity(neighbors: Neighbor[]): Neighbor | undefined {
  return neighbors
    .filter(neighbor => neighbor.record.kind === 'city')
    .sort((left, right) => getWeightedDistance(left) - getWeightedDistance(right))[0];
}

/** Divides by the fourth root of the population, since a larger city extends farther. */
function getWeightedDistance({ record, distanceMeters }: Neighbor): number {
  return distanceMeters / 10 ** (record.importance / 40);
}
