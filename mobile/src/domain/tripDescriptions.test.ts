import { buildTrip } from '../../test/builders';
import { formatter } from '../../test/formatter';
import { formatTripSummary } from './tripDescriptions';

describe('formatTripSummary', () => {
  it.each([
    ['2027-10-09', '2027-10-22', '9–22 Oct · in 4 months'],
    ['2027-03-12', '2027-03-14', '12–14 Mar · 3 days'],
    ['2026-03-12', '2026-03-12', '12 Mar 2026 · 1 day'],
    [null, null, 'No dates yet'],
  ])('describes %s to %s as "%s"', (startDate, endDate, expected) => {
    const trip = buildTrip({ startDate, endDate });

    expect(formatTripSummary(trip, '2027-06-04', formatter)).toBe(expected);
  });
});
