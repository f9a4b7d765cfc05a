import { addHours } from 'date-fns/addHours';

import { type ClockTime, parseClockTime, toClockTime } from './dates';
import type { Block } from './records';

const FIRST_START_TIME = '09:00';
const LAST_TIME_OF_DAY = '23:59';

/** Suggests the start of a time block that follows `blocks`: where their last time block ends. */
export function suggestStartTime(blocks: readonly Block[]): ClockTime {
  const previous = blocks.filter(block => block.kind === 'time').at(-1)?.payload;
  return previous ? (previous.end ?? suggestEndTime(previous.start)) : FIRST_START_TIME;
}

/** Returns one hour after `start`, but no later than the end of the day. */
export function suggestEndTime(start: ClockTime): ClockTime {
  const end = toClockTime(addHours(parseClockTime(start), 1));
  return end > start ? end : LAST_TIME_OF_DAY;
}
