import { formatCoordinates, type GeoPoint } from '../../../domain/geo';
import { parseLocationText } from '../../../domain/locationText';
import type { Geocoder, PlaceKind } from '../../../geocoding/geocoder';
import type { PlaceChoice } from './usePlaceChoice';

const LINK_PATTERN = /https?:\/\/\S+/i;
const NUMBER_PAIR_PATTERN = /^-?\d+(?:\.\d+)?[, ]+-?\d+(?:\.\d+)?$/;

export interface SearchResult extends PlaceChoice {
  kind: PlaceKind | 'point';
  detail: string;
}

export type EmptySearchCause = 'noMatch' | 'shortLink' | 'linkWithoutPoint' | 'invalidCoordinates';

export type SearchOutcome = { results: SearchResult[]; emptyCause?: EmptySearchCause };

/** Resolves the search field's `text`: coordinates, a maps link, or the name of a place. */
export async function searchLocations(
  geocoder: Geocoder,
  text: string,
  referencePoint?: GeoPoint,
): Promise<SearchOutcome> {
  // A maps app's Share action puts the place's name and address in front of the link.
  const link = LINK_PATTERN.exec(text)?.[0];
  const parsed = parseLocationText(link ?? text);

  if (parsed?.type === 'point') {
    const point = { lat: parsed.lat, lng: parsed.lng };
    return {
      results: [
        {
          kind: 'point',
          point,
          name: parsed.name ?? undefined,
          address: parsed.address,
          detail: formatCoordinates(point),
        },
      ],
    };
  }
  if (parsed?.type === 'shortLink') {
    return { results: [], emptyCause: 'shortLink' };
  }
  if (NUMBER_PAIR_PATTERN.test(text)) {
    return { results: [], emptyCause: 'invalidCoordinates' };
  }

  const isLink = Boolean(parsed ?? link);
  const query = isLink ? parsed?.query : text;
  const places = query ? await geocoder.searchPlaces(query, referencePoint) : [];
  if (places.length === 0) {
    return { results: [], emptyCause: isLink ? 'linkWithoutPoint' : 'noMatch' };
  }
  return {
    results: places.map(({ kind, lat, lng, name, region }) => ({
      kind,
      point: { lat, lng },
      name,
      address: region,
      detail: region,
    })),
  };
}
