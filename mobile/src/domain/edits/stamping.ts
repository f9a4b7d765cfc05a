import type { CalendarDate, DateRange } from '../dates';
import type { ChecklistItem } from '../payloads';
import type { Block, Day, Trip } from '../records';
import { getNextTimestamp } from '../timestamps';

// Each function sets one field group and advances that group's timestamp alone.

export function stampTripDates(trip: Trip, range: DateRange | null, now: Date): Trip {
  return {
    ...trip,
    startDate: range?.startDate ?? null,
    endDate: range?.endDate ?? null,
    datesUpdatedAt: getNextTimestamp(trip.datesUpdatedAt, now),
  };
}

export function stampDayDate(day: Day, date: CalendarDate | null, now: Date): Day {
  return { ...day, date, positionUpdatedAt: getNextTimestamp(day.positionUpdatedAt, now) };
}

export function stampBlockSortIndex(block: Block, sortIndex: number, now: Date): Block {
  return { ...block, sortIndex, positionUpdatedAt: getNextTimestamp(block.positionUpdatedAt, now) };
}

export function stampBlockDayId(block: Block, dayId: string | null, now: Date): Block {
  return { ...block, dayId, dayIdUpdatedAt: getNextTimestamp(block.dayIdUpdatedAt, now) };
}

/** Returns `block` itself if `pinned` is already its value. */
export function stampBlockPinned(block: Block, pinned: boolean, now: Date): Block {
  if (block.pinned === pinned) {
    return block;
  }
  return { ...block, pinned, pinUpdatedAt: getNextTimestamp(block.pinUpdatedAt, now) };
}

export function stampItemDone(item: ChecklistItem, done: boolean, now: Date): ChecklistItem {
  return { ...item, done, doneUpdatedAt: getNextTimestamp(item.doneUpdatedAt, now) };
}
