import { type Formatter, joinMetadata } from './formatting';
import { sortDays } from './ordering';
import type { Day } from './records';

/** A day with its 1-based position in the trip. */
export interface NumberedDay extends Day {
  number: number;
}

export function listNumberedDays(days: readonly Day[]): NumberedDay[] {
  return sortDays(days).map((day, index) => ({ ...day, number: index + 1 }));
}

/** The label, or "Day 2" for a day without one. */
export function formatDayTitle(day: NumberedDay): string {
  return day.label || `Day ${day.number}`;
}

/** The line below the title, which does not repeat it: "Day 2 · Fri 4 Jun" or "Fri 4 Jun". */
export function formatDaySubtitle(day: NumberedDay, formatter: Formatter): string {
  const date = day.date ? formatter.formatWeekdayDate(day.date) : 'No date';
  return joinMetadata(day.label && `Day ${day.number}`, date);
}

/** Names a day where its title is not shown: "Day 2 · Fri 4 Jun", or with its label if undated. */
export function formatDayReference(day: NumberedDay, formatter: Formatter): string {
  const detail = day.date ? formatter.formatWeekdayDate(day.date) : day.label;
  return joinMetadata(`Day ${day.number}`, detail);
}
