import type { GeoPoint } from './geo';

const MAX_TEXT_LENGTH = 100;

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SEPARATOR = '(?: ?[,;/] ?| )';
/** Degrees with optional minutes and seconds, whose symbols may be left out. */
const ANGLE = `${NUMBER}(?:(?:° ?| )${NUMBER}(?:(?:' ?| )${NUMBER}"?|')?|°)?`;
const SIGNED_ANGLE = `[-+]?${NUMBER}°(?: ?${NUMBER}'(?: ?${NUMBER}")?)?`;
const SIGNED_DECIMAL = String.raw`[-+]?\d{1,3}[.,]\d+`;

/** Notations whose symbols or labels identify them as coordinates. Each captures two angles. */
const EXPLICIT_PAIR_PATTERNS = [
  `(${ANGLE} ?[NSEW])${SEPARATOR}?(${ANGLE} ?[NSEW])`,
  `([NSEW] ?${ANGLE})${SEPARATOR}?([NSEW] ?${ANGLE})`,
  `(${SIGNED_ANGLE})${SEPARATOR}(${SIGNED_ANGLE})`,
  `LAT[A-Z]*[.:= ]*([-+]?${NUMBER})°?${SEPARATOR}LO?N[A-Z]*[.:= ]*([-+]?${NUMBER})°?`,
].map(source => new RegExp(`^${source}$`));
const DECIMAL_PAIR_PATTERN = new RegExp(`^(${SIGNED_DECIMAL})${SEPARATOR}(${SIGNED_DECIMAL})$`);

const AMOUNT = String.raw`\d+[.,]\d\d?0?`;
const CLOCK_TIME = String.raw`(?:[01]?\d|2[0-3])\.[0-5][05]`;
/** Pairs such as "12.50, 13.00", "1,200 1,500" and "10.30 -11.45". */
const PRICE_OR_TIME_PAIR_PATTERN = new RegExp(
  `^(?:${AMOUNT}${SEPARATOR}${AMOUNT}|${CLOCK_TIME} -${CLOCK_TIME})$`,
);

/**
 * Parses a latitude and longitude in decimal degrees (with a decimal point or comma) or in degrees,
 * minutes and seconds. Returns `null` if `text` is anything else.
 */
export function parseCoordinateText(text: string): GeoPoint | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const notation = normalizeNotation(text);
  for (const pattern of [DECIMAL_PAIR_PATTERN, ...EXPLICIT_PAIR_PATTERNS]) {
    const [, firstAngle, secondAngle] = pattern.exec(notation) ?? [];
    if (firstAngle && secondAngle) {
      return /[EW]/.test(firstAngle)
        ? parseAnglePair(secondAngle, firstAngle)
        : parseAnglePair(firstAngle, secondAngle);
    }
  }
  return null;
}

/** Whether the coordinates in `text` also read as two prices or two times. */
export function isPriceOrTimePair(text: string): boolean {
  return PRICE_OR_TIME_PAIR_PATTERN.test(normalizeNotation(text));
}

/** Returns `null` if `lat` or `lng` is out of range, or for 0, 0, which means "no location". */
export function createValidPoint(lat: number, lng: number): GeoPoint | null {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

function normalizeNotation(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[\s()[\]]+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/，/g, ',')
    .replace(/ ?[°º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .toUpperCase()
    .trim();
}

function parseAnglePair(latitudeText: string, longitudeText: string): GeoPoint | null {
  if (/[EW]/.test(latitudeText) || /[NS]/.test(longitudeText)) {
    return null;
  }
  return createValidPoint(parseAngle(latitudeText), parseAngle(longitudeText));
}

/** Returns signed decimal degrees, or NaN if the minutes or seconds exceed 60. */
function parseAngle(text: string): number {
  const numbers = text.replace(/,/g, '.').match(/[\d.]+/g) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = numbers.map(Number);
  if (minutes > 60 || seconds > 60) {
    return NaN;
  }
  const sign = /[-SW]/.test(text) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}
