import { formatCoordinates, getBounds, getDistanceMeters } from './geo';

const LISBON = { lat: 38.7223, lng: -9.1393 };
const PORTO = { lat: 41.1496, lng: -8.6109 };
const WEST_OF_ANTIMERIDIAN = { lat: -16.8, lng: 179.9 };
const EAST_OF_ANTIMERIDIAN = { lat: -16.8, lng: -179.9 };

describe('getDistanceMeters', () => {
  it('measures the great-circle distance', () => {
    expect(getDistanceMeters(LISBON, PORTO) / 1000).toBeCloseTo(274, 0);
  });

  it('takes the short way across the antimeridian', () => {
    expect(getDistanceMeters(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN) / 1000).toBeCloseTo(21, 0);
  });
});

describe('getBounds', () => {
  it('returns west, south, east and north', () => {
    expect(getBounds([PORTO, LISBON])).toEqual([-9.1393, 38.7223, -8.6109, 41.1496]);
  });

  it('has no extent for one point', () => {
    expect(getBounds([PORTO])).toEqual([-8.6109, 41.1496, -8.6109, 41.1496]);
  });

  it('spans 0.2° for points on either side of the antimeridian', () => {
    const bounds = getBounds([EAST_OF_ANTIMERIDIAN, WEST_OF_ANTIMERIDIAN]);

    expect(bounds).toEqual([179.9, -16.8, expect.closeTo(180.1), -16.8]);
  });

  it('rejects an empty list', () => {
    expect(() => getBounds([])).toThrow(RangeError);
  });
});

describe('formatCoordinates', () => {
  it('pads to five decimals', () => {
    expect(formatCoordinates({ lat: 38.6916, lng: -9.216 })).toBe('38.69160, -9.21600');
  });
});
