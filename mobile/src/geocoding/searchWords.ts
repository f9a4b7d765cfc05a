import { normalizeSearchText } from '../domain/searchText';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

const CANONICAL_WORDS = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['ko', 'koh'],
]);

/** Splits a place name or a query into the folded, percent-encoded words that the index holds. */
export function splitSearchWords(text: string): string[] {
  const words = normalizeSearchText(text).replace(/'s\b/g, 's').match(WORD_PATTERN) ?? [];
  return words.map((word, index) => {
    // The last word may be incomplete: "st" is also the start of "stockholm".
    const canonicalWord = index < words.length - 1 ? CANONICAL_WORDS.get(word) : undefined;
    return canonicalWord ?? encodeURIComponent(word);
  });
}
