import { parseLocationText } from './locationText';

const POINT = { type: 'point', lat: 38.7139, lng: -9.1334 };

describe('parseLocationText', () => {
  it('parses coordinates with decimal commas', () => {
    expect(parseLocationText(' 41,1496 -8,6109\n')).toEqual({
      type: 'point',
      lat: 41.1496,
      lng: -8.6109,
      name: null,
    });
  });

  it('reads the address in an Apple Maps link', () => {
    const link =
      'https://maps.apple.com/?address=Rua%20de%20Santa%20Cruz&ll=38.7139,-9.1334&q=Castle';

    expect(parseLocationText(link)).toEqual({
      ...POINT,
      name: 'Castle',
      address: 'Rua de Santa Cruz',
    });
  });

  it('takes the marker of a Google Maps link, not its viewport', () => {
    const link =
      'https://www.google.com/maps/place/Caf%C3%A9+Azul/@38.70,-9.20,14z/data=!3d38.7139!4d-9.1334';

    expect(parseLocationText(link)).toEqual({ ...POINT, name: 'Café Azul' });
  });

  it.each([
    'https://maps.apple.com/place?coordinate=38.7139%2C-9.1334&name=Castle',
    'https://maps.apple.com/?ll=38.7139,-9.1334&q=Castle',
    'https://www.google.co.uk/maps/place/Castle/@38.7139,-9.1334,17z',
    'https://www.google.pt/maps/place/Castle/data=!3d41.1!4d-8.6!3m5!8m2!3d38.7139!4d-9.1334?hl=pt',
    'https://www.google.com/maps/dir/Porto/Castle/@40,-9,8z/data=!1d-8.6!2d41.1!1d-9.1334!2d38.7139',
    'https://maps.google.com/?q=38.7139,-9.1334+(Castle)',
    'https://maps.google.com/maps?q=Castle@38.7139,-9.1334',
    'geo:0,0?q=38.7139,-9.1334(Castle)',
    'geo:38.7139,-9.1334?q=Castle',
  ])('reads the point and the name in %s', link => {
    expect(parseLocationText(link)).toEqual({ ...POINT, name: 'Castle' });
  });

  it.each([
    'https://www.google.com/maps/@38.7139,-9.1334,15z',
    'google.com/maps?q=38.7139,-9.1334',
    'HTTPS://WWW.GOOGLE.COM/maps/search/?api=1&query=38.7139%2C-9.1334',
    'https://www.google.com/maps/search/38.7139,+-9.1334?entry=tts',
    `https://www.google.com/maps/place/38%C2%B042'50.0%22N+9%C2%B008'00.2%22W/data=!3d38.7139!4d-9.1334`,
    'https://www.google.com/maps/dir/?api=1&origin=41.1,-8.6&destination=38.7139,-9.1334',
    'https://maps.apple.com/?daddr=38.7139,-9.1334',
    'https://maps.apple.com/frame?center=38.7139,-9.1334',
    'https://www.openstreetmap.org/?mlat=38.7139&mlon=-9.1334#map=12/38.70/-9.20',
    'https://www.openstreetmap.org/way/123#map=18/38.7139/-9.1334',
    'geo:38.7139,-9.1334,90;u=35',
  ])('reads the unnamed point in %s', link => {
    expect(parseLocationText(link)).toEqual({ ...POINT, name: null });
  });

  it.each([
    ['B%26B+Sol+%2B+Mar', 'B&B Sol + Mar'],
    ['B&B+100%', 'B&B 100%'],
  ])('decodes the name %s', (segment, expectedName) => {
    const link = `https://www.google.com/maps/place/${segment}/@38.7139,-9.1334,17z`;

    expect(parseLocationText(link)).toEqual({ ...POINT, name: expectedName });
  });

  it.each([
    'https://maps.app.goo.gl/Example1',
    'https://goo.gl/maps/Example1',
    'https://maps.apple/p/Example1',
    'https://osm.org/go/b5crq',
  ])('recognizes the short link %s', link => {
    expect(parseLocationText(link)).toEqual({ type: 'shortLink' });
  });

  it.each([
    ['https://www.google.com/maps/search/Belem+Tower/@40.0,-3.0,6z', 'Belem Tower'],
    ['https://maps.apple.com/?q=Belem+Tower&sll=40.0,-3.0', 'Belem Tower'],
    ['geo:0,0?q=Belem Tower', 'Belem Tower'],
    ['https://maps.google.com/?cid=123', null],
    ['https://www.google.com/maps/place/?q=place_id:Example1', null],
    ['https://maps.apple.com/?ll=0,0', null],
    ['https://maps.apple.com/?ll=95.5,10.5', null],
    ['https://www.openstreetmap.org/node/123?mlat=&mlon=', null],
  ])('finds no point in %s', (link, query) => {
    expect(parseLocationText(link)).toEqual({ type: 'linkWithoutPoint', query });
  });

  it.each([
    '',
    'Lisbon',
    'https://www.google.com/search?q=38.7139,-9.1334',
    'https://maps.google.com.example.org/?q=38.7139,-9.1334',
    'https://maps.apple.com/?ll=38.7139,-9.1334 is where we meet',
  ])('returns null for %j', text => {
    expect(parseLocationText(text)).toBeNull();
  });
});
