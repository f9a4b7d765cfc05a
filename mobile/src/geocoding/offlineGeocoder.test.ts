import { createOfflineGeocoder } from './offlineGeocoder';

const LISBON = { lat: 38.7223, lng: -9.1393 };
const BOSTON = { lat: 42.36, lng: -71.06 };
const LONDON = { lat: 51.51, lng: -0.13 };
const BELEM_TOWER = { lat: 38.6916, lng: -9.216 };

const geocoder = createOfflineGeocoder();

describe('searchPlaces', () => {
  it('returns the name, coordinates, kind and region of a place', async () => {
    const [place] = await geocoder.searchPlaces('Belém Tower');

    expect(place).toEqual({
      ...BELEM_TOWER,
      name: 'Belém Tower',
      kind: 'landmark',
      region: 'Lisbon, Portugal',
    });
  });

  it.each([
    ['upper case without accents', 'LODZ', 'Łódź'],
    ['a two-letter prefix', 'lo', 'London'],
    ['a later word of the name', 'redeemer', 'Christ the Redeemer'],
    ['words in another order', 'tower eiffel', 'Eiffel Tower'],
    ['a local name', 'Lisboa', 'Lisbon'],
    ['a local script', '東京', 'Tokyo'],
    ['an IATA code', 'lhr', 'London Heathrow Airport (LHR)'],
    ['an expanded abbreviation', 'saint pauls cathedral', "St Paul's Cathedral"],
    ['two words typed as one', 'chiangmai', 'Chiang Mai'],
    ['a descriptive word that the name lacks', 'Kinkaku-ji temple', 'Kinkaku-ji'],
    ['a stop word that the name lacks', 'the louvre', 'Louvre Museum'],
    ['the English name of a station', 'Vienna train station', 'Wien Hauptbahnhof'],
    ['one typo', 'Amstredam', 'Amsterdam'],
    ['a country', 'Japan', 'Japan'],
    ['a province', 'Tuscany', 'Tuscany'],
  ])('matches %s', async (_description, query, expectedName) => {
    const [place] = await geocoder.searchPlaces(query);

    expect(place?.name).toBe(expectedName);
  });

  it('ranks the more important of two namesakes first', async () => {
    const [place] = await geocoder.searchPlaces('Heathrow');

    expect(place?.region).toBe('London, United Kingdom');
  });

  it.each([
    [BOSTON, 'Massachusetts, United States'],
    [LONDON, 'England, United Kingdom'],
  ])('ranks the namesake near %j first', async (referencePoint, expectedRegion) => {
    const [place] = await geocoder.searchPlaces('Worcester', referencePoint);

    expect(place?.region).toBe(expectedRegion);
  });

  it('finds a nearby place by a word that thousands share', async () => {
    const [place] = await geocoder.searchPlaces('airport', LISBON);

    expect(place?.name).toContain('(LIS)');
  });

  it.each([
    ['Paris, TX', 'Texas, United States'],
    ['Pantheon Paris', 'Paris, France'],
    ['Pantheon Roma', 'Rome, Italy'],
  ])('narrows %j to the region that it names', async (query, expectedRegion) => {
    const [place] = await geocoder.searchPlaces(query);

    expect(place?.region).toBe(expectedRegion);
  });

  it('returns at most ten places', async () => {
    expect(await geocoder.searchPlaces('s')).toHaveLength(10);
  });

  it.each([
    ['an unknown hotel in a known city', 'Hotel Avenida Palace Lisbon'],
    ['empty text', ''],
    ['punctuation and emoji', ' |;% 🏖️'],
    ['half a surrogate pair', '\ud83c'],
    ['an Object.prototype key', 'constructor'],
    ['a very long text', 'lorem ipsum '.repeat(10_000)],
  ])('finds nothing for %s', async (_description, query) => {
    expect(await geocoder.searchPlaces(query, LISBON)).toEqual([]);
  });
});

describe('findNearestPlace', () => {
  it('names the landmark that the point is at', async () => {
    const place = await geocoder.findNearestPlace({ lat: 38.6919, lng: -9.2158 });

    expect(place?.name).toBe('Belém Tower');
  });

  it('names the neighborhood 300 m from a landmark', async () => {
    const place = await geocoder.findNearestPlace({ lat: 48.8867, lng: 2.339 });

    expect(place?.name).toBe('Montmartre');
  });

  it('names the town where no neighborhood is known', async () => {
    const place = await geocoder.findNearestPlace({ lat: 38.58, lng: -7.92 });

    expect(place?.name).toBe('Évora');
  });

  it('returns null in the open sea', async () => {
    expect(await geocoder.findNearestPlace({ lat: 30, lng: -40 })).toBeNull();
  });

  it('returns null if no place is within radiusMeters', async () => {
    expect(await geocoder.findNearestPlace({ lat: 38.58, lng: -7.92 }, 100)).toBeNull();
  });
});
