import type { ClockTime } from '../dates';
import { type BlockDraft, payloadSchemas } from '../payloads';

/** "14:00", "14.00", "14h", "14h30", "2", "2pm" or "2:30 p.m.". */
const TIME = String.raw`\d{1,2}(?:[:.h]\d\d|h)?(?:\s?[ap]\.m\.?|\s?[ap]m)?`;
const TIME_LINE = new RegExp(
  String.raw`^(${TIME})(?:(?:\s?[-‑–—−~→]\s?|\s(?:to|until|till)\s)(${TIME}))?(?:$|[,:]?\s+(?:[-–—:·|]\s+)?)`,
  'i',
);
const TIME_PARTS = /^(\d+)[:.h]?(\d\d)?\s?([ap])?/i;
/** "12.50" may be a price, "2h" a duration and "2" a count. These notations are only times. */
const CERTAIN_TIME = /:|[ap]\.?m|^\d\dh\d\d|^0\d[.h]/i;
const HOURS_PER_PERIOD = 12;

/** Parses text that starts with a time or a time range, such as "2pm Lunch". */
export function parseTimeText(text: string): BlockDraft | null {
  const [prefix = '', startText, endText] = TIME_LINE.exec(text) ?? [];
  if (!startText || !startsWithTime(text)) {
    return null;
  }
  const description = text.slice(prefix.length);
  // A schedule of several times is not one time block.
  if (description.split('\n').some(line => startsWithTime(line.trim()))) {
    return null;
  }
  const { data: payload } = payloadSchemas.time.safeParse({
    ...resolveTimeRange(startText, endText),
    text: description,
  });
  return payload ? { kind: 'time', payload } : null;
}

function startsWithTime(line: string): boolean {
  const [, startText = '', endText = ''] = TIME_LINE.exec(line) ?? [];
  // In "14:00 - 15 people", the number is not an end time.
  const hasDoubtfulEnd = /^\d+$/.test(endText);
  return !hasDoubtfulEnd && (CERTAIN_TIME.test(startText) || CERTAIN_TIME.test(endText));
}

function resolveTimeRange(
  startText: string,
  endText: string | undefined,
): { start: ClockTime | null; end: ClockTime | null | undefined } {
  if (endText === undefined) {
    return { start: parseTime(startText), end: null };
  }
  const end = parseTime(endText, getPeriod(startText)) ?? undefined;
  // "2-3pm" starts at 14:00, but "11-1pm" at 11:00.
  const start = parseTime(startText, getPeriod(endText));
  return { start: start && end && start < end ? start : parseTime(startText), end };
}

/** Returns "a", "p", or `undefined` for a time without am or pm. */
function getPeriod(timeText: string): string | undefined {
  return TIME_PARTS.exec(timeText)?.[3]?.toLowerCase();
}

/** Returns `null` for an hour that does not exist on a 12-hour clock, as in "14am". */
function parseTime(timeText: string, defaultPeriod?: string): ClockTime | null {
  const [, hourText, minutes = '00'] = TIME_PARTS.exec(timeText) ?? [];
  const period = getPeriod(timeText) ?? defaultPeriod;
  let hour = Number(hourText);
  if (period) {
    if (hour > HOURS_PER_PERIOD) {
      return null;
    }
    hour = (hour % HOURS_PER_PERIOD) + (period === 'p' ? HOURS_PER_PERIOD : 0);
  }
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
