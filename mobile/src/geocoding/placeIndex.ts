import type { GeoPoint } from '../domain/geo';
import type { Place } from './geocoder';
import { getCellIdsAround } from './grid';
import { countIntegers, findLowerBound, getInteger, type IntegerList } from './integerList';
import { decodePlaceRecord, type PlaceRecord } from './placeRecord';

/**
 * The bundled place list. Its bulk is a few strings that are searched without being parsed. They
 * are ASCII because Hermes stores any other string at two bytes per character.
 */
export interface PlaceIndex {
  /** One encoded `PlaceRecord` per line, by grid cell and then by descending importance. */
  records: string;
  /** The IDs of the non-empty grid cells, ascending. */
  cellIds: IntegerList;
  /** The offset in `records` of each cell in `cellIds`, then the length of `records`. */
  cellOffsets: IntegerList;
  /** The offset in `records` of every search word, by word and then by descending importance. */
  wordOffsets: IntegerList;
  /** The most important matches of each prefix that has more than `MAX_MATCHES_PER_PREFIX`. */
  topWordOffsets: Record<string, IntegerList>;
  regions: { encodedLabel: string; searchWords: string }[];
}

export const MAX_MATCHES_PER_PREFIX = 128;
const MAX_MATCHES_PER_CELL = 8;

/** Returns the offsets of the best words that start with `prefix`. Their number is bounded. */
export function findWordOffsets(index: PlaceIndex, prefix: string): number[] {
  const { records, wordOffsets, topWordOffsets } = index;
  const firstPosition = findLowerBound(
    wordOffsets,
    offset => records.slice(offset, offset + prefix.length) < prefix,
  );
  const topOffsets = Object.hasOwn(topWordOffsets, prefix) && topWordOffsets[prefix];
  return [
    ...takeMatchingOffsets(index, wordOffsets, firstPosition, prefix),
    ...(topOffsets ? takeMatchingOffsets(index, topOffsets, 0, prefix) : []),
  ];
}

/** Returns the offsets of `phrase` in the most important places of each cell around `center`. */
export function findNearbyPhraseOffsets(
  index: PlaceIndex,
  phrase: string,
  center: GeoPoint,
  radiusMeters: number,
): number[] {
  return getCellRanges(index, center, radiusMeters).flatMap(({ start, end }) => {
    const cellRecords = index.records.slice(start, end);
    const offsets: number[] = [];
    let offset = cellRecords.indexOf(` ${phrase}`);
    while (offset !== -1 && offsets.length < MAX_MATCHES_PER_CELL) {
      offsets.push(start + offset);
      offset = cellRecords.indexOf(` ${phrase}`, cellRecords.indexOf('\n', offset));
    }
    return offsets;
  });
}

/** Decodes the records that contain `offsets`, each once. */
export function readRecordsAt({ records }: PlaceIndex, offsets: number[]): PlaceRecord[] {
  const lineStarts = new Set(offsets.map(offset => records.lastIndexOf('\n', offset) + 1));
  return [...lineStarts].map(start =>
    decodePlaceRecord(records.slice(start, records.indexOf('\n', start))),
  );
}

/** Decodes every record within `radiusMeters` of `center`, and the rest of their cells. */
export function readRecordsAround(
  index: PlaceIndex,
  center: GeoPoint,
  radiusMeters: number,
): PlaceRecord[] {
  return getCellRanges(index, center, radiusMeters)
    .flatMap(({ start, end }) => index.records.slice(start, end - 1).split('\n'))
    .map(decodePlaceRecord);
}

export function convertToPlace(index: PlaceIndex, record: PlaceRecord): Place {
  const { name, lat, lng, kind, regionIndex } = record;
  const region = decodeURI(index.regions[regionIndex]?.encodedLabel ?? '');
  return { name, lat, lng, kind, region };
}

function getCellRanges(
  { cellIds, cellOffsets }: PlaceIndex,
  center: GeoPoint,
  radiusMeters: number,
): { start: number; end: number }[] {
  return getCellIdsAround(center, radiusMeters).flatMap(cellId => {
    const position = findLowerBound(cellIds, otherCellId => otherCellId < cellId);
    return getInteger(cellIds, position) === cellId
      ? { start: getInteger(cellOffsets, position), end: getInteger(cellOffsets, position + 1) }
      : [];
  });
}

function takeMatchingOffsets(
  { records }: PlaceIndex,
  list: IntegerList,
  start: number,
  prefix: string,
): number[] {
  const end = Math.min(start + MAX_MATCHES_PER_PREFIX, countIntegers(list));
  const offsets: number[] = [];
  for (let position = start; position < end; position++) {
    const offset = getInteger(list, position);
    if (!records.startsWith(prefix, offset)) {
      break;
    }
    offsets.push(offset);
  }
  return offsets;
}
