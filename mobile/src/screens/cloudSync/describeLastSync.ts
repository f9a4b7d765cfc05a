import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Formatter } from '../../domain/formatting';
import type { Timestamp } from '../../domain/timestamps';

export function describeLastSync(
  lastSyncedAt: Timestamp | null,
  now: Date,
  formatter: Formatter,
): string {
  if (lastSyncedAt === null) {
    return 'Not synced yet';
  }
  const minuteCount = differenceInMinutes(now, lastSyncedAt);
  if (minuteCount >= 60) {
    return `Last synced ${formatter.formatTimestamp(lastSyncedAt)}`;
  }
  return minuteCount < 1 ? 'Last synced just now' : `Last synced ${minuteCount} min ago`;
}
