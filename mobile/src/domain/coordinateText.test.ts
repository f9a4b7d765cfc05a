import { parseCoordinateText } from './coordinateText';

describe('parseCoordinateText', () => {
  it.each([
    '41.1496, -8.6109',
    '41.1496,-8.6109',
    '+41.1496 -8.6109',
    '41.1496\n-8.6109',
    '(41.1496, −8.6109)',
    '\u200e41.1496,\u00a0-8.6109',
    '41,1496 -8,6109',
    '41,1496, -8,6109',
    '41,1496;-8,6109',
    '41.1496° N, 8.6109° W',
    '41,14960° N, 8,61090° W',
    '41.1496n 8.6109w',
    'N41.1496 W8.6109',
    '8.6109 W, 41.1496 N',
    '41.1496°, -8.6109°',
    `41°08'58.6"N 8°36'39.2"W`,
    '41° 8′ 58.6″ N, 8° 36′ 39.2″ W',
    '41º08’58,6”N 8º36’39,2”W',
    `41°08'58.6", -8°36'39.2"`,
    '41 08 58.6 N 8 36 39.2 W',
    'N 41° 08.976 W 008° 36.654',
    'Latitude: 41.1496, Longitude: -8.6109',
    'lat=41.1496 lng=-8.6109',
  ])('parses %j', text => {
    expect(parseCoordinateText(text)).toEqual({
      lat: expect.closeTo(41.1496, 4),
      lng: expect.closeTo(-8.6109, 4),
    });
  });

  it.each([
    ['-16.8, 179.9', { lat: -16.8, lng: 179.9 }],
    ['48.85, 2.35', { lat: 48.85, lng: 2.35 }],
    ['48.858 2.294', { lat: 48.858, lng: 2.294 }],
    ['51.47790, 0.00000', { lat: 51.4779, lng: 0 }],
    [`0°30'S 78°30'W`, { lat: -0.5, lng: -78.5 }],
  ])('parses the short or zero values in %j', (text, expected) => {
    expect(parseCoordinateText(text)).toEqual(expected);
  });

  it.each([
    ['a phone number', '+351 21 362 0034'],
    ['a phone number with dots', '01.42.68.53.00'],
    ['a price', '12,50'],
    ['a time range', '10.30-11.45'],
    ['a date', '03.06.2027'],
    ['two integers', '12, 14'],
    ['a latitude above 90', '91.1234, 8.1234'],
    ['a longitude above 180', '41.1234, 181.1234'],
    ['minutes above 60', `41°75'N 8°36'W`],
    ['two latitudes', '41.1496 N 8.6109 S'],
    ['the null position', '0.00000, 0.00000'],
    ['empty text', ''],
  ])('rejects %s', (_description, text) => {
    expect(parseCoordinateText(text)).toBeNull();
  });
});
