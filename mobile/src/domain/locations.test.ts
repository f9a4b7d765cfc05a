import { buildMapsAppUrl } from './locations';

describe('buildMapsAppUrl', () => {
  const location = { name: 'Café & Bar (old) #1', lat: 38.7139, lng: -9.1334 };
  const encodedName = 'Caf%C3%A9%20%26%20Bar%20%28old%29%20%231';

  it('keeps the name inside the query of an Apple Maps link', () => {
    expect(buildMapsAppUrl(location, 'apple')).toBe(
      `https://maps.apple.com/?ll=38.713900,-9.133400&q=${encodedName}`,
    );
  });

  it('keeps the name inside the label of a geo: URI', () => {
    expect(buildMapsAppUrl(location, 'geo')).toBe(
      `geo:38.713900,-9.133400?q=38.713900,-9.133400(${encodedName})`,
    );
  });

  it('writes a coordinate near zero without an exponent', () => {
    expect(buildMapsAppUrl({ ...location, lng: 1e-7 }, 'apple')).toContain(',0.000000&');
  });
});
