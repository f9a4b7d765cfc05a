import {
  formatDayReference,
  formatDaySubtitle,
  formatDayTitle,
  listNumberedDays,
  type NumberedDay,
} from '../domain/dayDescriptions';
import { formatCount, type Formatter, joinMetadata } from '../domain/formatting';
import { groupBlocksByDay } from '../domain/ordering';
import { type Block, getTripDateRange, type Trip } from '../domain/records';
import type { TripDocument } from '../domain/tripDocument';

export const EMPTY_PLAN_TEXT = 'Nothing planned';

export interface OutlineEntry {
  block: Block;
  /** Names the day of a pinned block that is listed under Trip Info. */
  sourceDay?: string;
}

export interface OutlineSection {
  /** `null` for Trip Info. */
  day: NumberedDay | null;
  title: string;
  subtitle: string;
  entries: OutlineEntry[];
}

/** What an export contains, in order. Every format is built from it. */
export interface Outline {
  trip: Trip;
  /** The only exported day, or `null` for the whole trip. */
  day: NumberedDay | null;
  /** "3–5 Jun 2027 · 3 days", or "3–5 Jun 2027 · Day 2 of 3". */
  subtitle: string;
  sections: OutlineSection[];
}

/** Outlines the day with `dayId`, or the whole trip if `document` has no such day. */
export function buildOutline(
  document: TripDocument,
  dayId: string | null,
  formatter: Formatter,
): Outline {
  const { trip } = document;
  const days = listNumberedDays(document.days);
  const blocksByDay = groupBlocksByDay(document);

  function listEntries(sectionDayId: string | null): OutlineEntry[] {
    return (blocksByDay.get(sectionDayId) ?? []).map(block => ({ block }));
  }

  function listPinnedEntries(day: NumberedDay): OutlineEntry[] {
    return listEntries(day.id)
      .filter(({ block }) => block.pinned)
      .map(({ block }) => ({ block, sourceDay: formatDayReference(day, formatter) }));
  }

  function buildDaySection(day: NumberedDay): OutlineSection {
    const subtitle = formatDaySubtitle(day, formatter);
    return { day, title: formatDayTitle(day), subtitle, entries: listEntries(day.id) };
  }

  const dateRange = getTripDateRange(trip);
  const dates = dateRange && formatter.formatDateRange(dateRange);
  const day = days.find(({ id }) => id === dayId);
  if (day) {
    const subtitle = joinMetadata(dates, `Day ${day.number} of ${days.length}`);
    return { trip, day, subtitle, sections: [buildDaySection(day)] };
  }

  const sections = days.map(buildDaySection);
  const tripInfoEntries = [...listEntries(null), ...days.flatMap(listPinnedEntries)];
  if (tripInfoEntries.length > 0) {
    sections.unshift({ day: null, title: 'Trip Info', subtitle: '', entries: tripInfoEntries });
  }
  const subtitle = joinMetadata(dates, days.length > 0 && formatCount(days.length, 'day'));
  return { trip, day: null, subtitle, sections };
}

/** A pinned block of a whole-trip outline is listed twice. */
export function listOutlineBlocks({ sections }: Outline): Block[] {
  return sections.flatMap(section => section.entries.map(entry => entry.block));
}
