import { createFormatter, formatCount } from './formatting';

function buildFormatter(languageTag, uses24HourClock = null) {
  return createFormatter({ languageTag, regionCode: null, uses24HourClock });
}

describe('formatDateRange', () => {
  it.each([
    ['en-GB', '2027-06-03', '2027-06-03', '3 Jun 2027'],
    ['en-GB', '2028-06-03', '2028-06-05', '3–5 Jun 2028'],
    ['en-US', '2027-06-03', '2027-06-05', 'Jun 3–5, 2027'],
    ['ja-JP', '2027-05-03', '2027-05-05', '2027年5月3–5日'],
    ['en-GB', '2027-10-30', '2027-11-01', '30 Oct – 1 Nov 2027'],
    ['en-GB', '2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
  ])('in %s formats %s to %s as "%s"', (languageTag, startDate, endDate, expectedText) => {
    expect(buildFormatter(languageTag).formatDateRange({ startDate, endDate })).toBe(expectedText);
  });
});

describe('formatTime', () => {
  it('follows a 24-hour device setting in a 12-hour locale', () => {
    expect(buildFormatter('en-US', true).formatTime('00:05')).toBe('00:05');
  });

  it('follows a 12-hour device setting in a 24-hour locale', () => {
    expect(buildFormatter('en-GB', false).formatTime('12:30')).toMatch(/^12:30\spm$/);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 days'],
    [1, '1 day'],
    [2, '2 days'],
  ])('formats %i as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'day')).toBe(expectedText);
  });
});
