import { formatter } from '../../../test/formatter';
import { describeLastSync } from './describeLastSync';

it.each([
  ['12:00:30', 'Last synced just now'],
  ['11:59:30', 'Last synced just now'],
  ['11:58:00', 'Last synced 2 min ago'],
  ['11:00:00', 'Last synced 3 Jun, 11:00'],
])('describes a sync at %s as "%s" at noon', (time, expectedText) => {
  const lastSyncedAt = new Date(`2027-06-03T${time}`).toISOString();

  expect(describeLastSync(lastSyncedAt, new Date('2027-06-03T12:00'), formatter)).toBe(
    expectedText,
  );
});

it('says so before the first sync', () => {
  expect(describeLastSync(null, new Date(), formatter)).toBe('Not synced yet');
});
