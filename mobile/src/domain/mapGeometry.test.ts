import { getViewBounds, toGeoPoint, unwrapLine } from './mapGeometry';

describe('toGeoPoint', () => {
  it('rounds to six decimals', () => {
    expect(toGeoPoint([-9.21600049, 38.69160051])).toEqual({ lat: 38.691601, lng: -9.216 });
  });

  it('wraps a longitude from a repeat of the world', () => {
    expect(toGeoPoint([180.1, -16.8])).toEqual({ lat: -16.8, lng: -179.9 });
  });
});

describe('unwrapLine', () => {
  it('crosses the antimeridian and returns the short way', () => {
    const line = unwrapLine([179, -179, -170, 175].map(lng => [lng, 0]));

    expect(line.map(([lng]) => lng)).toEqual([179, 181, 190, 175]);
  });
});

describe('getViewBounds', () => {
  it('gives coincident points a width', () => {
    const point = { lat: 10, lng: 20 };

    expect(getViewBounds([point, point])).toEqual([19.997, 10, 20.003, 10]);
  });
});
