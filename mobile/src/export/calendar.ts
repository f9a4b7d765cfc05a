import { millisecondsInMinute } from 'date-fns/constants';
import { ICalCalendar, type ICalEventData, ICalEventTransparency } from 'ical-generator';

import { type CalendarDate, type ClockTime, shiftDate } from '../domain/dates';
import type { Formatter } from '../domain/formatting';
import type { BlockOfKind, Trip } from '../domain/records';
import type { Outline, OutlineSection } from './outline';
import { formatEntries } from './plainText';

/** Counts the days that become events, and those that are left out for lack of a date. */
export function countCalendarDays({ sections }: Outline): { dated: number; undated: number } {
  const days = sections.flatMap(section => section.day ?? []);
  const dated = days.filter(day => day.date !== null).length;
  return { dated, undated: days.length - dated };
}

/**
 * Builds an iCalendar file with an all-day event for each dated day, and an event for each of its
 * time blocks. Times are floating: 09:00 reads 09:00 in every time zone.
 */
export function buildCalendar(outline: Outline, formatter: Formatter, now: Date): string {
  // A calendar app replaces an imported event with one of the same UID and a higher sequence.
  const sequence = Math.floor(now.getTime() / millisecondsInMinute);
  const events = outline.sections
    .flatMap(section => listSectionEvents(section, outline.trip, formatter))
    .map(event => ({ ...event, sequence, stamp: now }));
  const calendar = new ICalCalendar({ prodId: '//Daystack//Daystack//EN', events });
  // The library omits the line ending that RFC 5545 requires after the last line.
  return `${calendar.toString()}\r\n`;
}

function listSectionEvents(
  { day, title, entries }: OutlineSection,
  trip: Trip,
  formatter: Formatter,
): ICalEventData[] {
  if (!day?.date) {
    return [];
  }
  const { id, date } = day;
  const dayEvent: ICalEventData = {
    id,
    allDay: true,
    start: toEventDate(date),
    end: toEventDate(shiftDate(date, 1)),
    summary: `${trip.title}: ${title}`,
    description: formatEntries(entries, formatter),
    transparency: ICalEventTransparency.TRANSPARENT,
  };
  const timeEvents = entries.flatMap(({ block }) =>
    block.kind === 'time' ? buildTimeEvent(block, date, trip) : [],
  );
  return [dayEvent, ...timeEvents];
}

function buildTimeEvent(block: BlockOfKind<'time'>, date: CalendarDate, trip: Trip): ICalEventData {
  const { start, end, text } = block.payload;
  const [firstLine, ...otherLines] = text.trim().split(/\r?\n/);
  return {
    id: block.id,
    floating: true,
    start: toEventDate(date, start),
    end: end === null ? null : toEventDate(date, end),
    summary: firstLine || trip.title,
    description: otherLines.length > 0 ? text : null,
  };
}

/** The library writes the UTC fields of a date, so the device's time zone has no effect. */
function toEventDate(date: CalendarDate, time: ClockTime = '00:00'): Date {
  return new Date(`${date}T${time}:00Z`);
}
