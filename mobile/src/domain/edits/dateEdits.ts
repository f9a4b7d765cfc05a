import { dequal } from 'dequal';

import {
  type CalendarDate,
  countDaysInRange,
  type DateRange,
  getDayOffset,
  isDateInRange,
  listDatesInRange,
  shiftDate,
} from '../dates';
import { assertDayCount } from '../limits';
import { SORT_INDEX_STEP, sortDays } from '../ordering';
import { type Day, getTripDateRange } from '../records';
import type { TripDocument } from '../tripDocument';
import type { EditContext, TripEdit } from './edit';
import { createDayRecord, createTombstone } from './newRecords';
import { stampDayDate, stampTripDates } from './stamping';

/** Whether `day` has a label or a block, which a change of dates must never delete. */
export function hasDayContent(document: TripDocument, day: Day): boolean {
  return day.label !== '' || document.blocks.some(block => block.dayId === day.id);
}

function listDaysOutsideRange(document: TripDocument, range: DateRange | null): Day[] {
  return sortDays(document.days).filter(
    day => day.date !== null && (range === null || !isDateInRange(day.date, range)),
  );
}

/** Lists the days with content that `setTripDates(range)` makes undated. */
export function listDaysLosingDate(document: TripDocument, range: DateRange | null): Day[] {
  return listDaysOutsideRange(document, range).filter(day => hasDayContent(document, day));
}

/** Returns the offset in days if `range` moves both ends of the trip equally, else `null`. */
export function getRangeShift(document: TripDocument, range: DateRange | null): number | null {
  const currentRange = getTripDateRange(document.trip);
  if (!currentRange || !range || countDaysInRange(currentRange) !== countDaysInRange(range)) {
    return null;
  }
  return getDayOffset(currentRange.startDate, range.startDate) || null;
}

/**
 * Sets the trip's dates and gives each date a day. A day outside `range` becomes undated if it
 * has content, and is deleted otherwise. A `range` of `null` keeps every day, undated.
 *
 * @throws LimitError if `range` is too long.
 */
export function setTripDates(range: DateRange | null): TripEdit {
  return (document, context) => {
    if (dequal(range, getTripDateRange(document.trip))) {
      return {};
    }
    const outsideDays = listDaysOutsideRange(document, range);
    const keptDays = range ? listDaysLosingDate(document, range) : outsideDays;
    const undatedDays = clearDayDates(document, keptDays, context.now);
    return {
      trip: stampTripDates(document.trip, range, context.now),
      days: [...undatedDays, ...(range ? fillRange(document, range, context) : [])],
      tombstones: outsideDays
        .filter(day => !keptDays.includes(day))
        .map(day => createTombstone(day, context.now)),
    };
  };
}

/** Makes `orderedDays` undated. They stay ahead of the days that were undated already. */
function clearDayDates(document: TripDocument, orderedDays: Day[], now: Date): Day[] {
  const minSortIndex = Math.min(...document.days.map(day => day.sortIndex));
  return orderedDays.map((day, index) => ({
    ...stampDayDate(day, null, now),
    sortIndex: minSortIndex - (orderedDays.length - index) * SORT_INDEX_STEP,
  }));
}

/** Returns a day for each free date of `range`. A trip's first dates go to its undated days. */
function fillRange(document: TripDocument, range: DateRange, context: EditContext): Day[] {
  assertDayCount(countDaysInRange(range));
  const { trip, days } = document;
  const usedDates = new Set<CalendarDate | null>(days.map(day => day.date));
  const reusableDays = trip.startDate === null ? sortDays(days).filter(day => !day.date) : [];
  return listDatesInRange(range.startDate, range.endDate)
    .filter(date => !usedDates.has(date))
    .map((date, index) => {
      const reusableDay = reusableDays[index];
      const sortIndex = (index + 1) * SORT_INDEX_STEP;
      return reusableDay
        ? stampDayDate(reusableDay, date, context.now)
        : createDayRecord({ tripId: trip.id, label: '', date, sortIndex }, context);
    });
}

/** Moves the trip's dates and every dated day by `dayOffset`. */
export function shiftTripDates(dayOffset: number): TripEdit {
  return ({ trip, days }, { now }) => {
    const range = getTripDateRange(trip);
    if (!range) {
      return {};
    }
    const startDate = shiftDate(range.startDate, dayOffset);
    const endDate = shiftDate(range.endDate, dayOffset);
    return {
      trip: stampTripDates(trip, { startDate, endDate }, now),
      days: days.flatMap(day =>
        day.date === null ? [] : [stampDayDate(day, shiftDate(day.date, dayOffset), now)],
      ),
    };
  };
}
