import {
  type CalendarDate,
  type ClockTime,
  type DateRange,
  toCalendarDate,
  toClockTime,
} from './dates';
import type { Timestamp } from './timestamps';

export interface DeviceLocale {
  /** A BCP 47 tag, such as "en-GB". */
  languageTag: string;
  regionCode: string | null;
  /** `null` leaves the choice to `languageTag`. */
  uses24HourClock: boolean | null;
}

/** Formats dates and times in the device's locale. The examples are British English. */
export interface Formatter {
  /** "Thu" */
  formatWeekday(date: CalendarDate): string;
  /** "3 Jun" */
  formatMonthDay(date: CalendarDate): string;
  /** "Thu 3 Jun" */
  formatWeekdayDate(date: CalendarDate): string;
  /** "3 Jun 2027" */
  formatFullDate(date: CalendarDate): string;
  /** "3–5 Jun 2027" */
  formatDateRange(range: DateRange, options?: { hasYear: boolean }): string;
  /** "14:00" */
  formatTime(time: ClockTime): string;
  /** "14:00 – 15:30", or the start alone */
  formatTimeRange(range: { start: ClockTime; end: ClockTime | null }): string;
  /** "3 Jun, 14:00", in the device's time zone */
  formatTimestamp(timestamp: Timestamp): string;
}

export function createFormatter({ languageTag, uses24HourClock }: DeviceLocale): Formatter {
  // An Intl format keeps the time zone that it was created in, and a traveller's zone changes.
  // Reading and printing the value in one fixed zone leaves its digits as they are.
  function createFormat(options: Intl.DateTimeFormatOptions): (isoValue: string) => string {
    const format = new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    return isoValue => format.format(new Date(isoValue));
  }

  const formatMonthDay = createFormat({ day: 'numeric', month: 'short' });
  const formatFullDate = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatClock = createFormat(getClockOptions(uses24HourClock));

  function formatTime(time: ClockTime): string {
    return formatClock(`2001-01-01T${time}:00Z`);
  }

  function formatDateRange({ startDate, endDate }: DateRange, options = { hasYear: true }): string {
    const formatEndDate = options.hasYear ? formatFullDate : formatMonthDay;
    if (startDate === endDate) {
      return formatEndDate(endDate);
    }
    if (startDate.slice(0, 4) !== endDate.slice(0, 4)) {
      return `${formatEndDate(startDate)} – ${formatEndDate(endDate)}`;
    }
    // Hermes has no formatRange. The 28th marks where the locale puts the day of the month.
    const month = startDate.slice(0, 7);
    const template = formatEndDate(`${month}-28`);
    const dayPlaceholder = /\b28\b/;
    if (endDate.startsWith(month) && dayPlaceholder.test(template)) {
      return template.replace(
        dayPlaceholder,
        `${getDayOfMonth(startDate)}–${getDayOfMonth(endDate)}`,
      );
    }
    return `${formatMonthDay(startDate)} – ${formatEndDate(endDate)}`;
  }

  return {
    formatWeekday: createFormat({ weekday: 'short' }),
    formatMonthDay,
    formatWeekdayDate: createFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
    formatFullDate,
    formatDateRange,
    formatTime,
    formatTimeRange: ({ start, end }) =>
      end === null ? formatTime(start) : `${formatTime(start)} – ${formatTime(end)}`,
    formatTimestamp(timestamp) {
      const instant = new Date(timestamp);
      return `${formatMonthDay(toCalendarDate(instant))}, ${formatTime(toClockTime(instant))}`;
    },
  };
}

function getClockOptions(uses24HourClock: boolean | null): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) {
    return { timeStyle: 'short' };
  }
  return uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** "1 day", "3 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts of a metadata line, leaving out absent ones: "Day 2 · Fri 4 Jun". */
export function joinMetadata(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
