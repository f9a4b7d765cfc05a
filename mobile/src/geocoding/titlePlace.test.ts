import { createOfflineGeocoder } from './offlineGeocoder';
import { findTitlePlace } from './titlePlace';

const geocoder = createOfflineGeocoder();

describe('findTitlePlace', () => {
  it.each([
    ['Lisbon', 'Lisbon'],
    ['Lisboa 2027 🚋', 'Lisbon'],
    ['Paris weekend', 'Paris'],
    ['Japan by rail', 'Japan'],
    ['Summer in San Francisco', 'San Francisco'],
    ['Rome & Florence', 'Rome'],
    ['Eating our way through Hanoi', 'Hanoi'],
    ['Great food in Vienna', 'Vienna'],
    ['New Year in Berlin', 'Berlin'],
    ['New York marathon', 'New York City'],
    ["Mum's 60th in Madrid", 'Madrid'],
  ])('finds the place in "%s"', async (title, expectedName) => {
    expect(await findTitlePlace(geocoder, title)).toMatchObject({ name: expectedName });
  });

  it.each(['Summer holiday', 'Our honeymoon', 'Spring break 2027', '🎉'])(
    'finds no place in "%s"',
    async title => {
      expect(await findTitlePlace(geocoder, title)).toBeNull();
    },
  );
});
