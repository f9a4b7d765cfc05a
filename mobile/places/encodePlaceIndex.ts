import { groupBy, orderBy, sortBy, uniq, uniqBy } from 'lodash';

import { getCellId } from '../src/geocoding/grid';
import { encodeIntegerList, type IntegerList } from '../src/geocoding/integerList';
import { MAX_MATCHES_PER_PREFIX, type PlaceIndex } from '../src/geocoding/placeIndex';
import { encodePlaceRecord, SEARCH_NAME_SEPARATOR } from '../src/geocoding/placeRecord';
import { ALIAS_PREFIX_PENALTY } from '../src/geocoding/ranking';
import { splitSearchWords } from '../src/geocoding/searchWords';
import { getSearchNames } from './searchNames';
import type { Region, SourcePlace } from './sourcePlace';

/** An occurrence of `word` in the record of `place`. */
interface Posting {
  word: string;
  offset: number;
  weight: number;
  place: SourcePlace;
}

const TOP_MATCH_COUNT = 48;

export function encodePlaceIndex(places: SourcePlace[]): PlaceIndex {
  const regions = uniqBy(
    places.map(place => place.region),
    getRegionKey,
  );
  const regionIndexes = new Map(regions.map((region, index) => [getRegionKey(region), index]));
  const placesByCellId = groupBy(orderBy(places, 'importance', 'desc'), getCellId);
  const cellIds = sortBy(Object.keys(placesByCellId).map(Number));

  let records = '';
  const cellOffsets = [0];
  const postings: Posting[] = [];
  for (const cellId of cellIds) {
    for (const place of placesByCellId[cellId] ?? []) {
      const searchNames = getSearchNames(place).join(SEARCH_NAME_SEPARATOR);
      const regionIndex = regionIndexes.get(getRegionKey(place.region)) ?? -1;
      records += encodePlaceRecord({ ...place, regionIndex, searchNames });
      postings.push(...listPostings(place, searchNames, records.length - searchNames.length));
      records += '\n';
    }
    cellOffsets.push(records.length);
  }

  const postingsByWeight = orderBy(postings, 'weight', 'desc');
  return {
    records,
    cellIds: encodeIntegerList(cellIds),
    cellOffsets: encodeIntegerList(cellOffsets),
    wordOffsets: encodePostings(orderBy(postingsByWeight, 'word')),
    topWordOffsets: Object.fromEntries(listTopWordOffsets(postingsByWeight, 1)),
    regions: regions.map(({ label, names }) => ({
      encodedLabel: encodeURI(label),
      searchWords: uniq(names.flatMap(splitSearchWords)).join(' '),
    })),
  };
}

function getRegionKey(region: Region): string {
  return [region.label, ...region.names].join();
}

function listPostings(place: SourcePlace, searchNames: string, baseOffset: number): Posting[] {
  const postings = [...searchNames.matchAll(/[^ |]+/g)].map(({ 0: word, index }) => {
    const isAlias = searchNames.lastIndexOf(SEARCH_NAME_SEPARATOR, index) !== -1;
    const weight = place.importance - (isAlias ? ALIAS_PREFIX_PENALTY : 0);
    return { word, offset: baseOffset + index, weight, place };
  });
  return uniqBy(postings, 'word');
}

/** Lists the first `postings` of each too-frequent prefix of `prefixLength` or more characters. */
function listTopWordOffsets(postings: Posting[], prefixLength: number): [string, IntegerList][] {
  const postingsByPrefix = groupBy(postings, ({ word }) => {
    const characters = [...decodeURIComponent(word)].slice(0, prefixLength);
    return characters.length === prefixLength ? encodeURIComponent(characters.join('')) : '';
  });
  return Object.entries(postingsByPrefix)
    .filter(([prefix, matches]) => prefix !== '' && matches.length > MAX_MATCHES_PER_PREFIX)
    .flatMap(([prefix, matches]): [string, IntegerList][] => [
      [prefix, encodePostings(uniqBy(matches, 'place').slice(0, TOP_MATCH_COUNT))],
      ...listTopWordOffsets(matches, prefixLength + 1),
    ]);
}

function encodePostings(postings: Posting[]): IntegerList {
  return encodeIntegerList(postings.map(posting => posting.offset));
}
