import { getCellId, getCellIdsAround } from './grid';

describe('getCellIdsAround', () => {
  it('returns one cell for a circle inside it', () => {
    const center = { lat: 38.6, lng: -9.1 };

    expect(getCellIdsAround(center, 100)).toEqual([getCellId(center)]);
  });

  it.each([
    ['the antimeridian, eastwards', { lat: -16.8, lng: 179.9 }, { lat: -16.8, lng: -179.9 }],
    ['the antimeridian, westwards', { lat: -16.8, lng: -179.9 }, { lat: -16.8, lng: 179.9 }],
    ['the narrow cells of the Arctic', { lat: 78.2, lng: 15.6 }, { lat: 78.2, lng: 16.6 }],
    ['the pole', { lat: 89.95, lng: 0 }, { lat: 89.95, lng: 180 }],
  ])('reaches across %s', (_description, center, point) => {
    expect(getCellIdsAround(center, 25_000)).toContain(getCellId(point));
  });
});
