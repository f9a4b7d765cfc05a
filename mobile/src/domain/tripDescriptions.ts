import { type CalendarDate, countDaysInRange } from './dates';
import { formatCount, type Formatter, joinMetadata } from './formatting';
import { getTripDateRange, type Trip } from './records';
import { formatCountdown, isSameYear } from './today';

/** "3–5 Jun 2027", or "No dates yet". */
export function formatTripDates(trip: Trip, formatter: Formatter): string {
  const range = getTripDateRange(trip);
  return range ? formatter.formatDateRange(range) : 'No dates yet';
}

/** A trip's line in a list: "9–22 Oct · in 4 months", or "12–14 Mar · 3 days" once it is over. */
export function formatTripSummary(trip: Trip, today: CalendarDate, formatter: Formatter): string {
  const range = getTripDateRange(trip);
  if (!range) {
    return formatTripDates(trip, formatter);
  }
  const dates = formatter.formatDateRange(range, { hasYear: !isSameYear(range.startDate, today) });
  const detail =
    range.startDate > today
      ? formatCountdown(today, range.startDate)
      : formatCount(countDaysInRange(range), 'day');
  return joinMetadata(dates, detail);
}
