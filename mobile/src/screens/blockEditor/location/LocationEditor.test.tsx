import { act, screen } from '@testing-library/react-native';

import { buildBlock } from '../../../../test/builders';
import { createFakeGeocoder } from '../../../../test/fakeGeocoder';
import { DEVICE_POINT } from '../../../../test/fakes/fakeLocationProvider';
import {
  FAILING_GEOCODER,
  openLocationEditor,
  typeSearchText,
} from '../../../../test/locationEditorActions';
import { failMapTiles } from '../../../../test/mapActions';
import { pressButton, typeText } from '../../../../test/render';

async function chooseTower() {
  await typeSearchText('belem');
  await pressButton(/Belém Tower/);
}

async function typeCoordinates(lat, lng) {
  await typeText('Latitude', lat);
  await typeText('Longitude', lng);
}

describe('search', () => {
  it('shows the chosen result on the map before saving it', async () => {
    const { saveLocation } = await openLocationEditor();

    await chooseTower();

    expect(screen.getByLabelText('Pin at 38.69160, -9.21600')).toBeOnTheScreen();
    expect(await saveLocation()).toEqual({
      name: 'Belém Tower',
      lat: 38.6916,
      lng: -9.216,
      address: 'Lisbon, Portugal',
      note: null,
    });
  });

  it("ranks by the distance from the trip's place", async () => {
    const { services } = await openLocationEditor({ title: 'Porto weekend' });
    const searchPlaces = jest.spyOn(services.geocoder, 'searchPlaces');

    await typeSearchText('station');

    expect(searchPlaces).toHaveBeenCalledWith('station', { lat: 41.1496, lng: -8.6109 });
  });

  it('ignores the late result of an earlier query', async () => {
    const { services } = await openLocationEditor();
    let resolveSearch;
    jest
      .spyOn(services.geocoder, 'searchPlaces')
      .mockReturnValueOnce(new Promise(resolve => (resolveSearch = resolve)));
    await typeSearchText('porto');
    await typeSearchText('alfama');

    await act(async () => resolveSearch(await createFakeGeocoder().searchPlaces('porto')));

    expect(screen.getByText('Alfama')).toBeOnTheScreen();
    expect(screen.queryByText('Porto')).toBeNull();
  });

  it.each([
    [
      'https://www.google.com/maps/place/Caf%C3%A9+Azul/@38.70,-9.20,14z/data=!3d38.7139!4d-9.1334',
      { name: 'Café Azul', lat: 38.7139, lng: -9.1334 },
    ],
    [
      'https://maps.apple.com/place?coordinate=38.7139%2C-9.1334&name=Castle',
      { name: 'Castle', lat: 38.7139, lng: -9.1334 },
    ],
    [
      'Meet here: https://maps.apple.com/?ll=38.7139,-9.1334&q=Castle',
      { name: 'Castle', lat: 38.7139, lng: -9.1334 },
    ],
    ['41,1496 -8,6109', { name: 'Porto', lat: 41.1496, lng: -8.6109 }],
  ])('takes the point in %s', async (text, expected) => {
    const { saveLocation } = await openLocationEditor();

    await typeSearchText(text);
    await pressButton(new RegExp(String(expected.lat)));

    expect(await saveLocation()).toMatchObject(expected);
  });

  it.each([
    ['https://maps.app.goo.gl/Example1', /^A short link holds no location/],
    ['https://example.com/hotel', /^This link holds no location/],
    ['95.1234, 10.5678', /latitude from -90 to 90/],
    ['Hotel Azul', /^No places found.*paste its link or coordinates/],
  ])('explains why %s gives no point', async (text, expectedMessage) => {
    const { saveLocation } = await openLocationEditor();

    await typeSearchText(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await saveLocation()).toBeUndefined();
  });

  it('reports a geocoder failure', async () => {
    await openLocationEditor({ services: { geocoder: FAILING_GEOCODER } });

    await typeSearchText('belem');

    expect(await screen.findByText(/^Search isn't working/)).toBeOnTheScreen();
  });
});

describe('name', () => {
  it('stays as typed when a result is chosen', async () => {
    const { saveLocation } = await openLocationEditor();
    await typeText('Name', 'Meeting point');

    await chooseTower();

    expect(await saveLocation()).toMatchObject({ name: 'Meeting point', lat: 38.6916 });
  });

  it('follows a result that replaces a saved location', async () => {
    const block = buildBlock('location', {
      payload: { name: 'Castle', address: 'Hill Road', lat: 40 },
    });
    const { saveLocation } = await openLocationEditor({ blocks: [block], buttonName: /^Castle/ });

    await chooseTower();

    expect(await saveLocation()).toMatchObject({
      name: 'Belém Tower',
      address: 'Lisbon, Portugal',
    });
  });

  it('falls back to the reverse-geocoded name if it is blank', async () => {
    const { saveLocation } = await openLocationEditor();
    await chooseTower();

    await typeText('Name', '  ');

    expect(await saveLocation()).toMatchObject({ name: 'Belém Tower' });
  });

  it.each([
    ['no place is near', createFakeGeocoder([])],
    ['the geocoder fails', FAILING_GEOCODER],
  ])('falls back to "Pinned point" if %s', async (_, geocoder) => {
    const { saveLocation } = await openLocationEditor({ services: { geocoder } });

    await pressButton('Enter coordinates');
    await typeCoordinates('38.7', '-9.1');

    expect(await saveLocation()).toMatchObject({ name: 'Pinned point' });
  });

  it('is refused above 120 characters', async () => {
    const { saveLocation } = await openLocationEditor();
    await chooseTower();

    await typeText('Name', 'a'.repeat(121));

    expect(await saveLocation()).toBeUndefined();
    expect(screen.getByText('Use 120 characters or fewer')).toBeOnTheScreen();
  });
});

describe('point', () => {
  it('is required', async () => {
    const { saveLocation } = await openLocationEditor();

    expect(await saveLocation()).toBeUndefined();
    expect(screen.getByText('Choose a search result or pick a point')).toBeOnTheScreen();
  });

  it('is not discarded without a question', async () => {
    await openLocationEditor();
    await chooseTower();

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('can be typed, with decimal commas, in a build without a map', async () => {
    const { saveLocation } = await openLocationEditor({ services: { MapView: null } });

    await typeCoordinates('41,1496', '−8,6109');

    expect(await saveLocation()).toMatchObject({ lat: 41.1496, lng: -8.6109 });
  });

  it('is set by "Use my location" in a build without a map', async () => {
    const { saveLocation } = await openLocationEditor({ services: { MapView: null } });

    await pressButton('Use my location');

    expect(await saveLocation()).toMatchObject({ ...DEVICE_POINT, name: 'Alfama' });
  });

  it('gets its inputs when the tiles fail', async () => {
    await openLocationEditor();
    await chooseTower();

    await failMapTiles();

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('38.6916');
  });

  it.each([
    ['90.1', '10', 'Latitude must be between -90 and 90'],
    ['10', '-181', 'Longitude must be between -180 and 180'],
    ['', '10', 'Latitude must be between -90 and 90'],
  ])('is refused at "%s", "%s"', async (lat, lng, expectedMessage) => {
    const { saveLocation } = await openLocationEditor({ services: { MapView: null } });

    await typeCoordinates(lat, lng);

    expect(await saveLocation()).toBeUndefined();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
