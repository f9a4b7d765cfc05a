import type { GeoPoint } from '../domain/geo';

const CELL_DEGREES = 0.25;
const COLUMN_COUNT = 360 / CELL_DEGREES;
const METERS_PER_LATITUDE_DEGREE = 111_000;

/** Returns the ID of the latitude/longitude grid cell that contains `point`. */
export function getCellId(point: GeoPoint): number {
  return combineCellId(getRow(point.lat), getColumn(point.lng));
}

/** Returns the IDs of cells that together cover every point within `radiusMeters` of `center`. */
export function getCellIdsAround(center: GeoPoint, radiusMeters: number): number[] {
  const latitudeRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const south = Math.max(-90, center.lat - latitudeRadius);
  const north = Math.min(90, center.lat + latitudeRadius);
  const longitudeScale = Math.cos((Math.max(-south, north) * Math.PI) / 180);
  const longitudeRadius = Math.min(180, latitudeRadius / longitudeScale);
  const firstColumn = getColumn(center.lng - longitudeRadius);
  const lastColumn = getColumn(center.lng + longitudeRadius);

  const cellIds = new Set<number>();
  for (let row = getRow(south); row <= getRow(north); row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      cellIds.add(combineCellId(row, column));
    }
  }
  return [...cellIds];
}

function getRow(latitude: number): number {
  return Math.floor((latitude + 90) / CELL_DEGREES);
}

function getColumn(longitude: number): number {
  return Math.floor((longitude + 180) / CELL_DEGREES);
}

/** `column` wraps around at the antimeridian. */
function combineCellId(row: number, column: number): number {
  return row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
}
