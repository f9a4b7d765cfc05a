import { screen } from '@testing-library/react-native';

import { buildBlock } from '../../../test/builders';
import { DEVICE_POINT } from '../../../test/fakes/fakeLocationProvider';
import {
  FAILING_GEOCODER,
  openLocationEditor,
  typeSearchText,
} from '../../../test/locationEditorActions';
import { getMapProps, tapMap } from '../../../test/mapActions';
import { pressButton, typeText } from '../../../test/render';

const PORTO_POINT = { lat: 41.15, lng: -8.61 };

async function openPicker(options?) {
  const editor = await openLocationEditor(options);
  await pressButton('Pick point from map');
  return editor;
}

async function confirmPoint(point) {
  await tapMap(point);
  await pressButton('Confirm');
}

describe('start position', () => {
  it("is the trip's last location", async () => {
    const blocks = [buildBlock('location'), buildBlock('location', { payload: PORTO_POINT })];

    await openPicker({ blocks });

    expect(getMapProps().camera.center).toEqual(PORTO_POINT);
  });

  it('is otherwise the place that the title names', async () => {
    await openPicker({ title: 'Summer in Porto' });

    expect(getMapProps().camera.center).toEqual({ lat: 41.1496, lng: -8.6109 });
  });

  it('is otherwise the world', async () => {
    await openPicker({ title: 'Our honeymoon' });

    expect(getMapProps().camera.zoom).toBe(1);
  });
});

describe('picking', () => {
  it('disables Confirm until there is a pin', async () => {
    await openPicker();

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('names the tapped point', async () => {
    await openPicker();

    await tapMap(PORTO_POINT);

    expect(await screen.findByText('Porto')).toBeOnTheScreen();
  });

  it('returns the point to the editor', async () => {
    const { saveLocation } = await openPicker();

    await confirmPoint(PORTO_POINT);

    expect(await saveLocation()).toMatchObject({
      ...PORTO_POINT,
      name: 'Porto',
      address: 'Portugal',
    });
  });

  it('replaces the name of an earlier pick', async () => {
    const { saveLocation } = await openPicker();
    await confirmPoint(PORTO_POINT);

    await pressButton('Pick point from map');
    await confirmPoint(DEVICE_POINT);

    expect(await saveLocation()).toMatchObject({ name: 'Alfama' });
  });

  it('keeps the name from a link when its pin is corrected', async () => {
    const { saveLocation } = await openLocationEditor();
    await typeSearchText('geo:0,0?q=38.7139,-9.1334(Café Azul)');
    await pressButton(/Café Azul/);

    await pressButton('Move the pin');
    await confirmPoint({ lat: 38.7141, lng: -9.1334 });

    expect(await saveLocation()).toMatchObject({ name: 'Café Azul', lat: 38.7141 });
  });

  it('keeps the name of a saved location', async () => {
    const blocks = [buildBlock('location', { payload: { name: 'Our hotel' } })];
    const { saveLocation } = await openPicker({ blocks, buttonName: /^Our hotel/ });

    await confirmPoint(PORTO_POINT);

    expect(await saveLocation()).toMatchObject({ ...PORTO_POINT, name: 'Our hotel' });
  });

  it('takes a pin and a typed name when the geocoder fails', async () => {
    const { saveLocation } = await openPicker({ services: { geocoder: FAILING_GEOCODER } });

    await confirmPoint(PORTO_POINT);
    await typeText('Name', 'Our hotel');

    expect(await saveLocation()).toMatchObject({ ...PORTO_POINT, name: 'Our hotel' });
  });
});

describe('Use my location', () => {
  it('is the only thing that asks for the location', async () => {
    const { services, saveLocation } = await openPicker();

    await confirmPoint(PORTO_POINT);
    await saveLocation();

    expect(services.locationProvider.requestLocation).not.toHaveBeenCalled();
  });

  it.each([
    ['editor', openLocationEditor],
    ['picker', openPicker],
  ])('centres the picker on the device from the %s', async (_, openScreen) => {
    await openScreen();

    await pressButton('Use my location');

    expect(getMapProps()).toMatchObject({ camera: { center: DEVICE_POINT }, isInteractive: true });
  });

  it.each([
    ['denied', /^Location is off for Daystack/, 'Settings'],
    ['servicesOff', /^Location Services are off/, 'Settings'],
    ['timeout', /^Finding your location took too long/, 'Try again'],
    ['unavailable', /^Your location isn't available/, 'Try again'],
  ])('explains the status %s', async (status, expectedMessage, expectedAction) => {
    const { services } = await openLocationEditor();
    services.locationProvider.requestLocation.mockResolvedValue({ status });

    await pressButton('Use my location');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
  });

  it('leaves the camera where it is when permission is denied', async () => {
    const { services } = await openPicker();
    services.locationProvider.requestLocation.mockResolvedValue({ status: 'denied' });
    const { camera } = getMapProps();

    await pressButton('Use my location');

    expect(getMapProps().camera).toBe(camera);
  });

  it('links to the system settings when permission is denied', async () => {
    const { services } = await openPicker();
    services.locationProvider.requestLocation.mockResolvedValue({ status: 'denied' });
    await pressButton('Use my location');

    await pressButton('Settings');

    expect(services.linkOpener.openSettings).toHaveBeenCalledTimes(1);
  });
});
