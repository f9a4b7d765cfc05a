import { MAX_LENGTH } from '../limits';
import type { BlockDraft } from '../payloads';
import { normalizePhoneNumber } from '../phoneNumbers';

/** Shorter numbers are more often codes or years, and longer ones card or ticket numbers. */
const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
/** Dates, year ranges, and postcodes such as "1100-148" and "10001-1234". */
const OTHER_NUMBER =
  /^(?:\d{4}[- ]\d\d?[- ]\d\d?|\d\d?[- ]\d\d?[- ]\d{4}|(?:19|20)\d\d ?- ?(?:19|20)\d\d|\d{4}-\d{3}|\d{5}-\d{4}|-.*)$/;
const LABELLED_NUMBER = /^(\D*?[^\s\d])(?::\s*|\s+(?:[-–—]\s+)?)([+(\d].*)$/;
const PHONE_WORD = /\b(?:tel|telephone|phone|mobile|cell|call|whatsapp|taxi)\b/i;

/** Parses a phone number, alone or after a label such as "Taxi:". */
export function parsePhoneText(text: string): BlockDraft | null {
  if (text.length > MAX_LENGTH.phoneLabel) {
    return null;
  }
  const number = parseNumber(text);
  if (number) {
    return { kind: 'phone', payload: { number, label: null } };
  }
  const [, label = '', numberText = ''] = LABELLED_NUMBER.exec(text) ?? [];
  const labelledNumber = parseNumber(numberText);
  // "Booking 4820193755" has a label and enough digits too.
  const isCertain = /^[+(]/.test(numberText) || PHONE_WORD.test(label);
  return labelledNumber && isCertain && !label.includes('\n')
    ? { kind: 'phone', payload: { number: labelledNumber, label } }
    : null;
}

function parseNumber(text: string): string | null {
  const number = text.includes('\n') ? null : normalizePhoneNumber(text);
  if (number === null || /^tel:/i.test(text)) {
    return number;
  }
  const digitCount = number.replace(/\D/g, '').length;
  const hasPhoneLength = digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
  return hasPhoneLength && !OTHER_NUMBER.test(number) ? number : null;
}
