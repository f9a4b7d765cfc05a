import { type CalendarDate, getDayOffset, shiftDate } from '../dates';
import type { BlockDraft } from '../payloads';
import { type Block, getTripDateRange } from '../records';
import { applyChanges, createTripDocument, type TripDocument } from '../tripDocument';
import { setTripDates, shiftTripDates } from './dateEdits';
import type { EditContext, TripEdit } from './edit';
import {
  createBlockRecord,
  createDayRecord,
  createTripRecord,
  type TripFields,
} from './newRecords';

/**
 * Creates a private trip with one day for each date of `fields.range`.
 *
 * @throws LimitError if the range is too long.
 */
export function createTrip(fields: TripFields, context: EditContext): TripDocument {
  const document = createTripDocument(createTripRecord({ ...fields, range: null }, context));
  return applyChanges(document, setTripDates(fields.range)(document, context));
}

export interface CopyOptions {
  title: string;
  /** Moves the whole plan so that it starts on this date. */
  startDate?: CalendarDate | null;
  shouldUncheck?: boolean;
}

/** Makes a private copy of `source` in which every record has a new ID. */
export function copyTrip(
  source: TripDocument,
  { title, startDate = null, shouldUncheck = false }: CopyOptions,
  context: EditContext,
): TripDocument {
  const { coverEmoji } = source.trip;
  const range = getTripDateRange(source.trip);
  const trip = createTripRecord({ title, coverEmoji, range }, context);
  const dayCopies = new Map(
    source.days.map(day => [day.id, createDayRecord({ ...day, tripId: trip.id }, context)]),
  );
  const blocks = source.blocks.map(block => {
    const dayId = dayCopies.get(block.dayId ?? '')?.id ?? null;
    const draft = toPrivateDraft(block, shouldUncheck);
    return createBlockRecord(draft, { ...block, tripId: trip.id, dayId }, context);
  });
  const copy = { ...createTripDocument(trip), days: [...dayCopies.values()], blocks };
  return startDate === null ? copy : applyChanges(copy, startTripOn(startDate)(copy, context));
}

function toPrivateDraft(block: Block, shouldUncheck: boolean): BlockDraft {
  if (block.kind === 'image') {
    return { kind: 'image', payload: { ...block.payload, remotePath: null } };
  }
  if (block.kind === 'checklist' && shouldUncheck) {
    const items = block.payload.items.map(({ text }) => ({ text, done: false }));
    return { kind: 'checklist', payload: { ...block.payload, items } };
  }
  return block;
}

function startTripOn(startDate: CalendarDate): TripEdit {
  return (document, context) => {
    if (document.trip.startDate !== null) {
      return shiftTripDates(getDayOffset(document.trip.startDate, startDate))(document, context);
    }
    const endDate = shiftDate(startDate, Math.max(0, document.days.length - 1));
    return setTripDates({ startDate, endDate })(document, context);
  };
}
