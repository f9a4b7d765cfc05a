import type { GeoPoint } from '../domain/geo';
import type { Place } from './geocoder';
import { getCellIdsAround } from './grid';
import { countOffsets, getOffset, type OffsetList } from './offsetList';
import { decodePlaceRecord, type PlaceRecord } from './placeRecord';

/**
 * The bundled place list. Its bulk is a few strings that are searched without being parsed. They
 * are ASCII because Hermes stores any other string at two bytes per character.
 */
export interface PlaceIndex {
  /** One encoded `PlaceRecord` per line, by grid cell and then by descending importance. */
  records: string;
  /** The range of `records` that each non-empty grid cell occupies. */
  cellRanges: Record<number, [start: number, end: number]>;
  /** The offset in `records` of every search word, by word and then by descending importance. */
  wordOffsets: OffsetList;
  /** The most important matches of each prefix that has more than `MAX_MATCHES_PER_PREFIX`. */
  topWordOffsets: Record<string, OffsetList>;
  regions: { label: string; searchWords: string }[];
}

export const MAX_MATCHES_PER_PREFIX = 32;
const MAX_MATCHES_PER_CELL = 8;

/** Returns the offsets of the best words that start with `prefix`. Their number is bounded. */
export function findWordOffsets(index: PlaceIndex, prefix: string): number[] {
  const topOffsets = Object.hasOwn(index.topWordOffsets, prefix) && index.topWordOffsets[prefix];
  return [
    ...takeMatchingOffsets(index, index.wordOffsets, findLowerBound(index, prefix), prefix),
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
  return getCellRanges(index, center, radiusMeters).flatMap(([start, end]) => {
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
    .flatMap(([start, end]) => index.records.slice(start, end - 1).split('\n'))
    .map(decodePlaceRecord);
}

export function convertToPlace(index: PlaceIndex, record: PlaceRecord): Place {
  const { name, lat, lng, kind, regionIndex } = record;
  return { name, lat, lng, kind, region: index.regions[regionIndex]?.label ?? '' };
}

function getCellRanges(index: PlaceIndex, center: GeoPoint, radiusMeters: number) {
  return getCellIdsAround(center, radiusMeters)
    .map(cellId => index.cellRanges[cellId])
    .filter(range => range !== undefined);
}

/** Returns the first position in `wordOffsets` whose word does not sort before `prefix`. */
function findLowerBound({ records, wordOffsets }: PlaceIndex, prefix: string): number {
  let low = 0;
  let high = countOffsets(wordOffsets);
  while (low < high) {
    const middle = (low + high) >>> 1;
    const offset = getOffset(wordOffsets, middle);
    if (records.slice(offset, offset + prefix.length) < prefix) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function takeMatchingOffsets(
  { records }: PlaceIndex,
  list: OffsetList,
  start: number,
  prefix: string,
): number[] {
  const end = Math.min(start + MAX_MATCHES_PER_PREFIX, countOffsets(list));
  const offsets: number[] = [];
  for (let position = start; position < end; position++) {
    const offset = getOffset(list, position);
    if (!records.startsWith(prefix, offset)) {
      break;
    }
    offsets.push(offset);
  }
  return offsets;
}
