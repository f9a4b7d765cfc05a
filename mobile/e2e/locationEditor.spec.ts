import { fillField, getButton, pressButton } from './support/app';
import { getBlockCards, launchDay, saveBlock } from './support/blocks';
import { expect, test } from './support/fixtures';
import { getPins, tapMap } from './support/maps';

/** Degrees of longitude in one pixel at the picker's zoom level, 14. */
const DEGREES_PER_PIXEL = 360 / (512 * 2 ** 14);

test.beforeEach(async ({ page }) => {
  await launchDay(page);
  await pressButton(page, 'Add location');
});

test('acceptance 6: a point tapped after "Use my location" gets a pin and a name', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 13.7465, longitude: 100.493 - 100 * DEGREES_PER_PIXEL });

  await pressButton(page, 'Use my location');
  await tapMap(page, { x: 100, y: 0 });
  await pressButton(page, 'Confirm');
  await saveBlock(page);

  await expect(getBlockCards(page)).toContainText('Wat Pho');
  await expect(getPins(page, 'Pin at 13.74650, 100.49300')).toBeVisible();
});

test('acceptance 7: a denied permission links to Settings, and a tap still picks', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);

  await pressButton(page, 'Use my location');

  const notice = page.getByRole('alert').filter({ hasText: 'Location is off for Daystack' });
  await expect(getButton(notice, 'Settings')).toBeVisible();

  await pressButton(page, 'Pick point from map');
  await tapMap(page, { x: 0, y: 0 });
  await pressButton(page, 'Confirm');
  await saveBlock(page);

  await expect(getPins(page, /^Pin at 38\.7\d+, -9\.1\d+$/)).toBeVisible();
});

test('a search result is shown on the map and then saved', async ({ page }) => {
  await fillField(page, 'Search for a place', 'jeronimos');
  await pressButton(page, /^Jerónimos Monastery/);
  await expect(getPins(page, /^Pin at 38\.69\d+, -9\.20\d+$/)).toBeVisible();

  await saveBlock(page);

  await expect(getBlockCards(page)).toContainText('Jerónimos Monastery');
});

test('a pasted maps link gives its marker without a request to another host', async ({ page }) => {
  const hostnames = new Set(['localhost']);
  page.on('request', request => hostnames.add(new URL(new URL(request.url()).origin).hostname));

  await fillField(
    page,
    'Search for a place',
    'https://www.google.com/maps/place/Caf%C3%A9+Azul/@38.70,-9.20,14z/data=!3d38.7139!4d-9.1334',
  );
  await pressButton(page, /^Café Azul/);
  await saveBlock(page);

  await expect(getBlockCards(page)).toContainText('Café Azul');
  await expect(getPins(page, 'Pin at 38.71390, -9.13340')).toBeVisible();
  expect([...hostnames]).toEqual(['localhost']);
});
