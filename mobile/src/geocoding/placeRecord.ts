import type { GeoPoint } from '../domain/geo';
import { PLACE_KINDS, type PlaceKind } from './geocoder';

/** A place as the index stores it. */
export interface PlaceRecord extends GeoPoint {
  name: string;
  kind: PlaceKind;
  /** 10 × log10 of a city's population, or of the population of a city of equal renown. */
  importance: number;
  /** Position in `PlaceIndex.regions`. */
  regionIndex: number;
  /** The search words of `name`, then those of each alias: "belem tower | torre de belem". */
  searchNames: string;
}

export const SEARCH_NAME_SEPARATOR = ' | ';

const RADIX = 36;
/** Four decimals, or about 10 m. */
const COORDINATE_SCALE = 10_000;

/** Encodes `record` as one line of ASCII that ends with a space and `record.searchNames`. */
export function encodePlaceRecord(record: PlaceRecord): string {
  const integers = [
    record.lat * COORDINATE_SCALE,
    record.lng * COORDINATE_SCALE,
    PLACE_KINDS.indexOf(record.kind),
    record.importance,
    record.regionIndex,
  ].map(value => Math.round(value).toString(RADIX));
  // In a record, a space always precedes a search word.
  const name = encodeURIComponent(record.name).replace(/%20/g, '+');
  return [...integers, name, ` ${record.searchNames}`].join(';');
}

export function decodePlaceRecord(line: string): PlaceRecord {
  const [lat, lng, kind, importance, regionIndex, name = '', searchNames = ''] = line.split(';');
  return {
    name: decodeURIComponent(name.replace(/\+/g, ' ')),
    lat: decodeInteger(lat) / COORDINATE_SCALE,
    lng: decodeInteger(lng) / COORDINATE_SCALE,
    kind: PLACE_KINDS[decodeInteger(kind)] as PlaceKind,
    importance: decodeInteger(importance),
    regionIndex: decodeInteger(regionIndex),
    searchNames: searchNames.slice(1),
  };
}

function decodeInteger(text = ''): number {
  return parseInt(text, RADIX);
}
