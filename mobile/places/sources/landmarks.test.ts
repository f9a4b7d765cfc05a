import { createSpatialLookup } from '../spatialLookup';
import { findLandmarkTown, readLandmarks } from './landmarks';

const LISBON = {
  name: 'Lisbon',
  aliases: ['Lisboa'],
  lat: 38.7167,
  lng: -9.1333,
  featureCode: 'PPLC',
  countryCode: 'PT',
  divisionCode: 'PT.14',
  population: 517_802,
  boroughNames: [],
};
const BELEM_TOWER = {
  country: 'PT',
  city: 'Lisbon',
  kind: 'landmark',
  lat: 38.6916,
  lng: -9.216,
  name: 'Belém Tower',
} as const;

const findTowns = createSpatialLookup([LISBON]);

describe('findLandmarkTown', () => {
  it.each(['Lisbon', 'Lisboa'])('finds the town named %s', city => {
    expect(findLandmarkTown({ ...BELEM_TOWER, city }, findTowns)).toBe(LISBON);
  });

  it('rejects a landmark that is implausibly far from its city', () => {
    expect(() => findLandmarkTown({ ...BELEM_TOWER, lat: 39.6916 }, findTowns)).toThrow(
      'Landmark "Belém Tower" is not within 50000 m of city "Lisbon" in PT',
    );
  });

  it('rejects a landmark whose city is in another country', () => {
    expect(() => findLandmarkTown({ ...BELEM_TOWER, country: 'ES' }, findTowns)).toThrow('in ES');
  });
});

describe('readLandmarks', () => {
  it('lists each landmark of a city once', () => {
    const keys = readLandmarks().map(({ city, name }) => `${name}, ${city}`);

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });
});
