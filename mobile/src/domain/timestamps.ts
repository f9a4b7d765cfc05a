import { z } from 'zod';

/** An ISO 8601 instant in UTC, with milliseconds. */
export type Timestamp = string;

export const timestampSchema = z.iso.datetime();

/** Negative if `left` is earlier than `right`, positive if it is later, and 0 on a tie. */
export function compareTimestamps(left: Timestamp, right: Timestamp): number {
  return left === right ? 0 : Date.parse(left) - Date.parse(right);
}

/** Returns a timestamp later than `previous`, even if `now` comes from a clock that is behind. */
export function getNextTimestamp(previous: Timestamp, now: Date): Timestamp {
  return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}
