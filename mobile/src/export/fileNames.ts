import { INVISIBLE_CHARACTERS, truncateText } from '../domain/text';
import type { Outline } from './outline';

// File systems reserve most of these. react-native-pdf decodes "%" twice, and "#" ends a URL's path.
const UNSAFE_CHARACTERS = /[\p{Cc}/\\:*?"<>|%#]/gu;

// A file name holds 255 bytes, and a code point takes up to four.
const MAX_TITLE_LENGTH = 50;

/** "Lisbon.pdf", or "Lisbon - Day 2.pdf". The name is valid on every common file system. */
export function buildFileName({ trip, day }: Outline, extension: string): string {
  const title = trip.title
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ');
  // A leading dot hides a file.
  const baseName = truncateText(title, MAX_TITLE_LENGTH).replace(/^[. ]+|[. ]+$/g, '') || 'Trip';
  return day ? `${baseName} - Day ${day.number}.${extension}` : `${baseName}.${extension}`;
}
