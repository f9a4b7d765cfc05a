import { findWordOffsets, type PlaceIndex } from './placeIndex';

const CORRECTABLE_WORD_PATTERN = /^[a-z]{5,16}$/;
const VOWELS = ['a', 'e', 'i', 'o', 'u', 'y'];

/** Returns `word`, or if the index lacks it, the most frequent indexed word one typo away. */
export function correctSpelling(index: PlaceIndex, word: string): string {
  if (!CORRECTABLE_WORD_PATTERN.test(word) || findWordOffsets(index, word).length > 0) {
    return word;
  }
  const [bestVariant] = listTypoVariants(word)
    .map(variant => ({ variant, matchCount: findWordOffsets(index, variant).length }))
    .filter(({ matchCount }) => matchCount > 0)
    .sort((left, right) => right.matchCount - left.matchCount);
  return bestVariant?.variant ?? word;
}

/** Lists `word` with one letter removed, doubled or transposed, or one vowel replaced. */
function listTypoVariants(word: string): string[] {
  return [...word].flatMap((letter, position) => {
    const head = word.slice(0, position);
    const tail = word.slice(position + 1);
    const replacements = ['', letter + letter, ...(VOWELS.includes(letter) ? VOWELS : [])];
    return [
      ...replacements.map(replacement => head + replacement + tail),
      head + tail.slice(0, 1) + letter + tail.slice(1),
    ];
  });
}
