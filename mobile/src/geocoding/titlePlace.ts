import { normalizeSearchText } from '../domain/searchText';
import type { Geocoder, Place, PlaceKind } from './geocoder';

const AREA_KINDS: PlaceKind[] = ['country', 'region', 'city'];
const MAX_WORD_COUNT = 6;

/** Usual words of a trip's title. Several are also the names of small towns. */
const GENERIC_WORDS = new Set(
  `a and at by for in my of on our the to via with
  adventure anniversary beach birthday break business christmas city conference day days easter
  family friends getaway hiking holiday holidays home honeymoon rail road roadtrip ski tour trip
  vacation visit wedding week weekend weeks work spring summer autumn fall winter
  january february march april may june july august september october november december`.split(
    /\s+/,
  ),
);

function listDistinctiveWords(text: string): string[] {
  const words = normalizeSearchText(text).match(/[\p{L}\p{M}]+/gu) ?? [];
  return words.filter(word => !GENERIC_WORDS.has(word));
}

/** Lists every run of consecutive `words`, longest first. */
function listPhrases(words: string[]): string[] {
  const phrases: string[] = [];
  for (let length = words.length; length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      phrases.push(words.slice(start, start + length).join(' '));
    }
  }
  return phrases;
}

/** Finds the country, region or city that a trip's `title` names, as in "Summer in New York". */
export async function findTitlePlace(geocoder: Geocoder, title: string): Promise<Place | null> {
  const words = listDistinctiveWords(title).slice(0, MAX_WORD_COUNT);
  for (const phrase of listPhrases(words)) {
    const area = (await geocoder.searchPlaces(phrase)).find(place =>
      AREA_KINDS.includes(place.kind),
    );
    if (area && listDistinctiveWords(area.name).join(' ') === phrase) {
      return area;
    }
  }
  // A local name or an abbreviation, such as "Lisboa" or "NYC", differs from its place's `name`.
  const [bestMatch] = await geocoder.searchPlaces(words.join(' '));
  return bestMatch ?? null;
}
