import { formatDistance } from './distanceText';

describe('formatDistance', () => {
  it.each([
    [347, 'en-IE', 'IE', '350 m'],
    [996, 'en-IE', 'IE', '1 km'],
    [1120, 'en-IE', 'IE', '1.1 km'],
    [21_290, 'en-IE', 'IE', '21 km'],
    [1_450_000, 'en', null, '1,450 km'],
    [1120, 'de-DE', 'DE', '1,1 km'],
    [100, 'en-US', 'US', '330 ft'],
    [1120, 'en-US', 'US', '0.7 mi'],
    [100, 'en-GB', 'GB', '110 yd'],
    [21_290, 'en-GB', 'GB', '13 mi'],
  ])('formats %d m for %s in region %s as %s', (meters, languageTag, regionCode, expected) => {
    expect(formatDistance(meters, { languageTag, regionCode, uses24HourClock: null })).toBe(
      expected,
    );
  });
});
