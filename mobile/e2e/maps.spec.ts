import { getButton, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getCenter, longPressElement, startTouch } from './support/gestures';
import { getPins, openSampleDay, openSampleTrip } from './support/maps';
import { openDay } from './support/trips';

const UNLOCK_LABEL = 'Move the map of Grand Palace';
const PALACE_PIN = 'Pin at 13.75000, 100.49130';

async function swipeUp(page, start, distance) {
  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x, y: start.y - distance });
  await touch.endTouch();
}

async function getTop(locator) {
  return (await locator.boundingBox()).y;
}

test("a swipe on a block's map scrolls the list", async ({ page }) => {
  await openSampleDay(page);
  await expect(getPins(page, PALACE_PIN)).toBeVisible();
  const map = getButton(page, UNLOCK_LABEL);
  const initialTop = await getTop(map);

  await swipeUp(page, await getCenter(map), 100);

  await expect.poll(() => getTop(map)).toBeLessThan(initialTop - 50);
});

test("after a tap, a swipe pans a block's map and not the list", async ({ page }) => {
  await openSampleDay(page);
  const [pin, name] = [getPins(page, PALACE_PIN), page.getByText('Grand Palace', { exact: true })];
  const mapCenter = await getCenter(getButton(page, UNLOCK_LABEL));
  const [pinTop, nameTop] = [await getTop(pin), await getTop(name)];

  await pressButton(page, UNLOCK_LABEL);
  await swipeUp(page, { x: mapCenter.x + 60, y: mapCenter.y + 30 }, 50);

  await expect.poll(() => getTop(pin)).toBeLessThan(pinTop - 20);
  expect(await getTop(name)).toBe(nameTop);
});

test("a long press on a block's map opens the block menu", async ({ page }) => {
  await openSampleDay(page);
  await expect(getPins(page, PALACE_PIN)).toBeVisible();

  await longPressElement(getButton(page, UNLOCK_LABEL));

  await expect(getButton(page, 'Open map full screen')).toBeVisible();
});

test("a block's map opens full screen", async ({ page }) => {
  await openSampleDay(page);

  await pressButton(page, 'Show Grand Palace full screen');

  await expect(getPins(page, 'Grand Palace')).toBeInViewport();
  await expect(getButton(page, 'Open in maps app')).toBeVisible();
});

test('a block shows its coordinates offline, and its map once online', async ({
  page,
  context,
}) => {
  await openSampleTrip(page);
  await context.setOffline(true);
  await openDay(page, 'Old City');
  await expect(page.getByText('13.75000, 100.49130')).toBeVisible();

  await context.setOffline(false);

  await expect(getPins(page, PALACE_PIN)).toBeVisible();
});

test("a day's map numbers its stops and gives the distance between them", async ({ page }) => {
  await openSampleDay(page);
  await pressButton(page, 'Map');

  await getPins(page, '2. Wat Arun').click();

  await expect(page.getByRole('heading', { name: 'Old City · 3 places' })).toBeVisible();
  await expect(page.getByText('0.5 mi from Grand Palace')).toBeVisible();
});

test("a trip's map fits every stop", async ({ page }) => {
  await openSampleTrip(page, 'Japan by rail');

  await pressButton(page, 'Map');

  const pins = getPins(page, /^\d\. /);
  await expect(pins).toHaveCount(4);
  for (const pin of await pins.all()) {
    await expect(pin).toBeInViewport({ ratio: 1 });
  }
});
