import { normalizeSearchText } from './searchText';
import { sanitizeText } from './text';

/** Lengths in UTF-16 code units. */
const MAX_PREFIX_LENGTH = 32;
const MAX_SNIPPET_LENGTH = 160;

export interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

interface TextRange {
  start: number;
  end: number;
}

/** Cuts one line out of `text` around its first match, and marks each of the normalized `terms`. */
export function buildSnippet(text: string, terms: readonly string[]): SnippetSegment[] {
  const excerpt = extractExcerpt(text.replace(/\s+/g, ' ').trim(), terms);
  const segments: SnippetSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(excerpt, terms)) {
    segments.push(
      { text: excerpt.slice(offset, start), isMatch: false },
      { text: excerpt.slice(Math.max(offset, start), end), isMatch: true },
    );
    offset = Math.max(offset, end);
  }
  segments.push({ text: excerpt.slice(offset), isMatch: false });
  return segments.filter(segment => segment.text !== '');
}

function extractExcerpt(line: string, terms: readonly string[]): string {
  const matchIndex = findMatchRanges(line, terms)[0]?.start ?? 0;
  const prefix =
    matchIndex > MAX_PREFIX_LENGTH
      ? `…${line.slice(matchIndex - MAX_PREFIX_LENGTH, matchIndex).replace(/^\S* (· )?/, '')}`
      : line.slice(0, matchIndex);
  // Either cut can split a surrogate pair.
  return sanitizeText(prefix + line.slice(matchIndex, matchIndex + MAX_SNIPPET_LENGTH));
}

/** Finds the first occurrence of each term, in text order. */
function findMatchRanges(text: string, terms: readonly string[]): TextRange[] {
  const normalizedText = normalizeSearchText(text);
  return terms
    .filter(term => normalizedText.includes(term))
    .map(term => {
      const index = normalizedText.indexOf(term);
      return { start: toSourceIndex(text, index), end: toSourceIndex(text, index + term.length) };
    })
    .sort((left, right) => left.start - right.start);
}

/** Maps an index of the normalized `text`, whose length can differ, back by binary search. */
function toSourceIndex(text: string, normalizedIndex: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (normalizeSearchText(text.slice(0, middle)).length <= normalizedIndex) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
