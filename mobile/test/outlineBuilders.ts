import type { Block, Trip } from '../src/domain/records';
import { buildOutline } from '../src/export/outline';
import { buildDay, buildDocument } from './builders';
import { formatter } from './formatter';

/** A trip whose only day, "Belém" on 4 June 2027, holds `blocks` in the given order. */
export function buildOneDayDocument(blocks: Block[], trip: Partial<Trip> = {}) {
  const day = buildDay({ label: 'Belém', date: '2027-06-04' });
  return buildDocument({
    trip: { startDate: day.date, endDate: day.date, ...trip },
    days: [day],
    blocks: blocks.map((block, sortIndex) => ({ ...block, dayId: day.id, sortIndex })),
  });
}

/** The whole-trip outline of `buildOneDayDocument`. */
export function buildOneDayOutline(blocks: Block[], trip?: Partial<Trip>) {
  return buildOutline(buildOneDayDocument(blocks, trip), null, formatter);
}
