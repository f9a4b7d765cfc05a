import type { GeoPoint } from '../src/domain/geo';
import type { PlaceKind } from '../src/geocoding/geocoder';

export interface Region {
  label: string;
  /** Names that may qualify a place in a query, as "Texas" does in "Paris Texas". */
  names: string[];
}

/** A place from any data source, before it is encoded as a `PlaceRecord`. */
export interface SourcePlace extends GeoPoint {
  name: string;
  aliases: string[];
  kind: PlaceKind;
  importance: number;
  region: Region;
}
