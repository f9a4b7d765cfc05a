import { MAX_LENGTH } from './limits';
import { INVISIBLE_CHARACTERS } from './text';

const MIN_DIGIT_COUNT = 4;
const MAX_DIGIT_COUNT = 20;
const UNICODE_DASHES = /[\u2010-\u2015\u2212]/g;

export function isPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return (
    /^[\d +()-]+$/.test(text) &&
    text.length <= MAX_LENGTH.phoneNumber &&
    digitCount >= MIN_DIGIT_COUNT &&
    digitCount <= MAX_DIGIT_COUNT
  );
}

/**
 * Cleans a typed or pasted phone number, keeping its grouping.
 *
 * @returns `null` unless `text` has 4 to 20 digits and otherwise only spaces and `+-()`.
 */
export function normalizePhoneNumber(text: string): string | null {
  const number = text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(UNICODE_DASHES, '-')
    .replace(/^\s*tel:/i, '')
    .replace(/\s+/g, ' ')
    .trim();
  return isPhoneNumber(number) ? number : null;
}

export function buildCallUrl(number: string): string {
  // In "+44 (0)20 …" the trunk prefix "(0)" is not dialled after the country code.
  const dialledNumber = number.replace(/^(\(?(?:\+ ?|00)\d+\)?)[ -]*\(0\)/, '$1');
  return `tel:${dialledNumber.replace(/[^\d+]/g, '')}`;
}
