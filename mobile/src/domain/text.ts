import { z } from 'zod';

// No `u` flag: Babel would rewrite the range so that it also consumes the preceding character.
const PAIR_OR_UNSTORABLE_CHARACTER = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/** Zero-width and bidirectional marks, which come along with copied text. */
export const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Shortens `text` to `maxLength` code points without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return text.replace(PAIR_OR_UNSTORABLE_CHARACTER, '$1');
}

/** Builds a schema that sanitizes a string and limits it to `maxLength` code points. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .refine(text => text.length <= maxLength || countCodePoints(text) <= maxLength, {
      error: () => `Use ${maxLength.toLocaleString('en')} characters or fewer`,
    });
}
