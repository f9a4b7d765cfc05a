import { type GeoPoint, getDistanceMeters } from '../domain/geo';
import type { PlaceKind } from './geocoder';
import { isOptionalWord } from './optionalWords';
import type { PlaceRecord } from './placeRecord';

// Scores share the unit of `PlaceRecord.importance`: 10 points equal ten times the population.
const WORD_SCORES = {
  nameWord: 0,
  aliasWord: -3,
  regionWord: -3,
  namePrefix: -6,
  optionalWord: -8,
  regionPrefix: -14,
  aliasPrefix: -20,
};
const EXACT_NAME_SCORE = 14;
const NAME_START_SCORE = 7;
const MAX_SHORT_QUERY_LENGTH = 3;

/** How much lower a prefix of an alias scores than a prefix of the displayed name. */
export const ALIAS_PREFIX_PENALTY = WORD_SCORES.namePrefix - WORD_SCORES.aliasPrefix;

const NEAR_DISTANCE_METERS = 10_000;
const FAR_DISTANCE_METERS = 3_000_000;
const SCORE_PER_TENFOLD_DISTANCE = 12;

type WordMatch = keyof typeof WORD_SCORES;

const NAME_MATCHES = new Set<WordMatch>(['nameWord', 'aliasWord', 'namePrefix', 'aliasPrefix']);

/** Returns `null` unless every one of `words` fits `record`, and at least one is in its names. */
export function scoreTextMatch(
  words: readonly string[],
  record: PlaceRecord,
  regionWords: string,
): number | null {
  const names = `| ${record.searchNames} |`;
  const isShortQuery = words.join(' ').length <= MAX_SHORT_QUERY_LENGTH;
  let score = 0;
  let namePhrase = '|';
  for (const word of words) {
    const match = matchWord(word, record.kind, names, ` ${regionWords} `, isShortQuery);
    if (match === null) {
      return null;
    }
    score += WORD_SCORES[match];
    if (NAME_MATCHES.has(match)) {
      namePhrase += ` ${word}`;
    }
  }
  if (namePhrase === '|') {
    return null;
  }
  if (names.includes(`${namePhrase} |`)) {
    return score + EXACT_NAME_SCORE;
  }
  return names.includes(namePhrase) ? score + NAME_START_SCORE : score;
}

/** Falls from about 30 at `NEAR_DISTANCE_METERS` to 0 at `FAR_DISTANCE_METERS`. */
export function scoreProximity(point: GeoPoint, referencePoint: GeoPoint): number {
  const distance = Math.max(getDistanceMeters(point, referencePoint), NEAR_DISTANCE_METERS);
  return Math.max(0, SCORE_PER_TENFOLD_DISTANCE * Math.log10(FAR_DISTANCE_METERS / distance));
}

function matchWord(
  word: string,
  kind: PlaceKind,
  names: string,
  region: string,
  isShortQuery: boolean,
): WordMatch | null {
  const aliasesOffset = names.indexOf('|', 1);
  const wordOffset = names.indexOf(` ${word} `);
  if (wordOffset !== -1 && wordOffset < aliasesOffset) {
    return 'nameWord';
  }
  // On its own, "lo" is the start of "London" and not a word of Cairo's alias "Lo Caire".
  if (isShortQuery ? names.includes(`| ${word} |`) : wordOffset !== -1) {
    return 'aliasWord';
  }
  const prefixOffset = names.indexOf(` ${word}`);
  if (prefixOffset !== -1 && prefixOffset < aliasesOffset) {
    return 'namePrefix';
  }
  if (region.includes(` ${word} `)) {
    return 'regionWord';
  }
  if (prefixOffset !== -1) {
    return 'aliasPrefix';
  }
  if (isOptionalWord(word, kind)) {
    return 'optionalWord';
  }
  return region.includes(` ${word}`) ? 'regionPrefix' : null;
}
