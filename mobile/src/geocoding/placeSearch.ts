import type { GeoPoint } from '../domain/geo';
import { isStopWord } from './optionalWords';
import {
  findNearbyPhraseOffsets,
  findWordOffsets,
  type PlaceIndex,
  readRecordsAt,
} from './placeIndex';
import type { PlaceRecord } from './placeRecord';
import { scoreProximity, scoreTextMatch } from './ranking';
import { splitSearchWords } from './searchWords';
import { correctSpelling } from './spelling';

const MAX_QUERY_LENGTH = 120;
const MAX_RESULT_COUNT = 10;
const NEARBY_RADIUS_METERS = 25_000;

/** Returns the records that match `query`, best first. */
export function searchRecords(
  index: PlaceIndex,
  query: string,
  referencePoint?: GeoPoint,
): PlaceRecord[] {
  const words = splitSearchWords(query.slice(0, MAX_QUERY_LENGTH));
  const records = rankRecords(index, words, referencePoint);
  if (records.length > 0) {
    return records;
  }
  const correctedWords = words.map(word => correctSpelling(index, word));
  const hasCorrection = correctedWords.join() !== words.join();
  return hasCorrection ? rankRecords(index, correctedWords, referencePoint) : [];
}

function rankRecords(index: PlaceIndex, words: string[], referencePoint?: GeoPoint): PlaceRecord[] {
  const matches: { record: PlaceRecord; score: number }[] = [];
  for (const record of findCandidates(index, words, referencePoint)) {
    const regionWords = index.regions[record.regionIndex]?.searchWords ?? '';
    const textScore = scoreTextMatch(words, record, regionWords);
    if (textScore !== null) {
      const proximityScore = referencePoint ? scoreProximity(record, referencePoint) : 0;
      matches.push({ record, score: record.importance + textScore + proximityScore });
    }
  }
  return matches
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(match => match.record);
}

/** Collects the most important places with any of `words`, and minor ones near `referencePoint`. */
function findCandidates(
  index: PlaceIndex,
  words: string[],
  referencePoint?: GeoPoint,
): PlaceRecord[] {
  const offsets = words
    .filter((word, position) => position === 0 || !isStopWord(word))
    .flatMap(word => findWordOffsets(index, word));
  // The last word alone finds the nearby matches of a query such as "train station".
  const nearbyOffsets = [...new Set([words.join(' '), ...words.slice(-1)])].flatMap(phrase =>
    referencePoint
      ? findNearbyPhraseOffsets(index, phrase, referencePoint, NEARBY_RADIUS_METERS)
      : [],
  );
  return readRecordsAt(index, [...offsets, ...nearbyOffsets]);
}
