import { randomUUID } from 'node:crypto';

import { listDatesInRange } from '../src/domain/dates';
import type { Block } from '../src/domain/records';
import { buildDay, buildDocument } from './builders';

interface DatedTripFields {
  title?: string;
  startDate?: string;
  endDate?: string;
  /** Day labels by date. */
  labels?: Record<string, string>;
  /** Each day's blocks in order, by date. */
  blocks?: Record<string, Block[]>;
  tripInfoBlocks?: Block[];
}

/** Builds a trip with a new ID and a day for each date; by default "Lisbon", 3–5 June 2027. */
export function buildDatedTrip({
  title = 'Lisbon',
  startDate = '2027-06-03',
  endDate = '2027-06-05',
  labels = {},
  blocks = {},
  tripInfoBlocks = [],
}: DatedTripFields = {}) {
  const tripId = randomUUID();
  const days = listDatesInRange(startDate, endDate).map(date => ({
    ...buildDay({ tripId, label: labels[date] ?? '' }),
    date,
  }));

  function assignBlocks(dayId: string | null, dayBlocks: Block[] = []) {
    return dayBlocks.map((block, index) => ({ ...block, tripId, dayId, sortIndex: index * 1000 }));
  }

  return buildDocument({
    trip: { id: tripId, title, startDate, endDate },
    days,
    blocks: [
      ...assignBlocks(null, tripInfoBlocks),
      ...days.flatMap(day => assignBlocks(day.id, blocks[day.date])),
    ],
  });
}
