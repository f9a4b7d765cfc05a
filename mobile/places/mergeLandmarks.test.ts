import { mergeLandmarks } from './mergeLandmarks';
import type { SourcePlace } from './sourcePlace';

const SOHO: SourcePlace = {
  name: 'Soho',
  aliases: [],
  lat: 51.5136,
  lng: -0.134,
  kind: 'neighborhood',
  importance: 58,
  region: { label: 'London, United Kingdom', names: [] },
};

describe('mergeLandmarks', () => {
  it('replaces an imported duplicate and keeps its aliases', () => {
    const duplicate = { ...SOHO, lat: 51.5144, aliases: ['Сохо'] };

    expect(mergeLandmarks([SOHO], [duplicate])).toEqual([{ ...SOHO, aliases: ['Сохо'] }]);
  });

  it('keeps a distant namesake', () => {
    expect(mergeLandmarks([SOHO], [{ ...SOHO, lat: 40.7233, lng: -74.001 }])).toHaveLength(2);
  });

  it('keeps a namesake of another kind', () => {
    expect(mergeLandmarks([SOHO], [{ ...SOHO, kind: 'station' }])).toHaveLength(2);
  });
});
