import { execFileSync } from 'node:child_process';

import { getDayOffset, listDatesInRange, parseClockTime, shiftDate, toClockTime } from './dates';

/** Jest cannot change its own time zone, so the call runs in a child process. */
function listDatesInTimeZone(timeZone, startDate, endDate) {
  const script = `require('./dates.ts').listDatesInRange('${startDate}', '${endDate}').join()`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    cwd: __dirname,
    env: { TZ: timeZone },
  });
  return output.toString().trim().split(',');
}

describe('listDatesInRange', () => {
  it.each(['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'lists the same dates in %s',
    timeZone => {
      expect(listDatesInTimeZone(timeZone, '2027-06-03', '2027-06-05')).toEqual([
        '2027-06-03',
        '2027-06-04',
        '2027-06-05',
      ]);
    },
  );

  it('lists consecutive dates across the end of daylight saving time', () => {
    expect(listDatesInTimeZone('Europe/Lisbon', '2027-10-30', '2027-11-01')).toEqual([
      '2027-10-30',
      '2027-10-31',
      '2027-11-01',
    ]);
  });

  it('lists one date when both ends are equal', () => {
    expect(listDatesInRange('2027-06-03', '2027-06-03')).toEqual(['2027-06-03']);
  });

  it('lists nothing when the end is before the start', () => {
    expect(listDatesInRange('2027-06-05', '2027-06-03')).toEqual([]);
  });
});

describe('shiftDate', () => {
  it('reaches a leap day', () => {
    expect(shiftDate('2028-02-28', 1)).toBe('2028-02-29');
  });
});

describe('getDayOffset', () => {
  it('is negative for an earlier date', () => {
    expect(getDayOffset('2027-01-02', '2026-12-31')).toBe(-2);
  });
});

describe('parseClockTime', () => {
  it.each(['00:00', '02:30', '23:59'])('round-trips %s', time => {
    expect(toClockTime(parseClockTime(time))).toBe(time);
  });
});
