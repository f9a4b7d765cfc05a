import { type CalendarDate, countDaysInRange, isDateInRange, shiftDate } from '../dates';
import { assertDayCount } from '../limits';
import { getNextSortIndex, listBlocks, sortDays } from '../ordering';
import { type Day, getTripDateRange, type Trip } from '../records';
import { getNextTimestamp } from '../timestamps';
import { findDay, type TripDocument } from '../tripDocument';
import { moveBlocks } from './blockPositionEdits';
import { hasDayContent } from './dateEdits';
import type { TripEdit } from './edit';
import { createDayRecord, createTombstone } from './newRecords';
import { stampDayDate, stampTripDates } from './stamping';

/** Extends a dated trip by one day, or adds an undated day to a trip without dates. */
export function addDay(): TripEdit {
  return ({ trip, days }, context) => {
    const range = getTripDateRange(trip);
    const date = range && shiftDate(range.endDate, 1);
    const sortIndex = getNextSortIndex(days);
    return {
      trip: extendTripDates(trip, date, context.now),
      days: [createDayRecord({ tripId: trip.id, label: '', date, sortIndex }, context)],
    };
  };
}

export function setDayLabel(dayId: string, label: string): TripEdit {
  return (document, { now }) => {
    const day = findDay(document, dayId);
    if (!day || day.label === label) {
      return {};
    }
    return { days: [{ ...day, label, updatedAt: getNextTimestamp(day.updatedAt, now) }] };
  };
}

/**
 * Sets or clears a day's date. The day replaces an empty day on `date`, and the trip's dates
 * grow to include `date`.
 *
 * @throws LimitError if the trip's dates would span too many days.
 */
export function setDayDate(dayId: string, date: CalendarDate | null): TripEdit {
  return (document, { now }) => {
    const day = findDay(document, dayId);
    if (!day || day.date === date) {
      return {};
    }
    const replacedDays = document.days.filter(
      other => date !== null && other.date === date && !hasDayContent(document, other),
    );
    return {
      trip: extendTripDates(document.trip, date, now),
      days: [{ ...stampDayDate(day, date, now), sortIndex: getNextSortIndex(document.days) }],
      tombstones: replacedDays.map(replacedDay => createTombstone(replacedDay, now)),
    };
  };
}

/** Exchanges the positions of two days. Each keeps its label and blocks. */
export function swapDays(firstDayId: string, secondDayId: string): TripEdit {
  return (document, { now }) => {
    const [earlierDay, laterDay] = sortDays(
      document.days.filter(({ id }) => id === firstDayId || id === secondDayId),
    );
    if (!earlierDay || !laterDay) {
      return {};
    }
    // Days that two devices added concurrently have equal indexes.
    const laterSortIndex = Math.max(laterDay.sortIndex, earlierDay.sortIndex + 1);
    return {
      days: [
        { ...stampDayDate(earlierDay, laterDay.date, now), sortIndex: laterSortIndex },
        { ...stampDayDate(laterDay, earlierDay.date, now), sortIndex: earlierDay.sortIndex },
      ],
    };
  };
}

/** Deletes a day. If it is the trip's first or last day, the trip's dates shrink with it. */
export function deleteDay(dayId: string, blockAction: 'delete' | 'moveToTripInfo'): TripEdit {
  return (document, context) => {
    const day = findDay(document, dayId);
    if (!day) {
      return {};
    }
    const blocks = listBlocks(document, dayId);
    const trip = shrinkTripDates(document, day, context.now);
    if (blockAction === 'delete') {
      return {
        trip,
        tombstones: [...blocks, day].map(record => createTombstone(record, context.now)),
      };
    }
    const blockIds = blocks.map(block => block.id);
    return {
      ...moveBlocks(blockIds, null)(document, context),
      trip,
      tombstones: [createTombstone(day, context.now)],
    };
  };
}

/** Returns `null` if `trip` has no dates or already includes `date`. */
function extendTripDates(trip: Trip, date: CalendarDate | null, now: Date): Trip | null {
  const range = getTripDateRange(trip);
  if (!range || date === null || isDateInRange(date, range)) {
    return null;
  }
  const extendedRange =
    date < range.startDate ? { ...range, startDate: date } : { ...range, endDate: date };
  assertDayCount(countDaysInRange(extendedRange));
  return stampTripDates(trip, extendedRange, now);
}

/** Returns `null` unless `deletedDay` is at an end of the trip's dates. */
function shrinkTripDates({ trip, days }: TripDocument, deletedDay: Day, now: Date): Trip | null {
  if (deletedDay.date === null || ![trip.startDate, trip.endDate].includes(deletedDay.date)) {
    return null;
  }
  const dates = days.flatMap(day => (day === deletedDay ? [] : (day.date ?? []))).sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  return stampTripDates(trip, startDate && endDate ? { startDate, endDate } : null, now);
}
