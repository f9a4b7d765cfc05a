import type { Locator } from '@playwright/test';
import sharp from 'sharp';

import { pressButton } from './support/app';
import {
  addImageBlock,
  choosePhoto,
  getBlockCards,
  launchDay,
  openFirstDay,
  saveBlock,
} from './support/blocks';
import { expect, test } from './support/fixtures';
import { getCenter, startTouch } from './support/gestures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(({ page }) => launchDay(page));

/** Creates an image whose left half is red and whose right half is blue. */
function createImage(width: number, height: number) {
  return sharp({ create: { width: width / 2, height, channels: 3, background: 'red' } }).extend({
    right: width / 2,
    background: 'blue',
  });
}

async function readImageBytes(image: Locator) {
  const bytes = await image.evaluate(async (element: HTMLImageElement) => {
    const response = await fetch(element.src);
    return [...new Uint8Array(await response.arrayBuffer())];
  });
  return Buffer.from(bytes);
}

test('a rotated 4032×3024 photo is stored upright at 1536×2048 without its tags', async ({
  page,
}) => {
  const photo = await createImage(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 50/1', GPSMapDatum: 'WGS-84' },
    })
    .jpeg()
    .toBuffer();
  const source = await sharp(photo).metadata();
  expect([source.orientation, source.exif?.includes('WGS-84')]).toEqual([6, true]);

  await addImageBlock(page, photo);
  await page.reload();
  await openFirstDay(page);

  const stored = sharp(await readImageBytes(getBlockCards(page).locator('img')));
  const { format, width, height, exif } = await stored.metadata();
  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1536,
    height: 2048,
    exif: undefined,
  });
  // Orientation 6 turns the red left half into the top half.
  const [red] = await stored.extract({ left: 1500, top: 10, width: 1, height: 1 }).raw().toBuffer();
  expect(red).toBeGreaterThan(200);
});

test('a 600×400 HEIF file named a.jpg is re-encoded as JPEG and not enlarged', async ({ page }) => {
  await addImageBlock(page, await createImage(600, 400).heif({ compression: 'av1' }).toBuffer());

  const stored = sharp(await readImageBytes(getBlockCards(page).locator('img')));
  expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 600, height: 400 });
});

test('a file that is not an image is refused with a message', async ({ page }) => {
  await pressButton(page, 'Add image');

  await choosePhoto(page, Buffer.from('plain text'));

  await expect(page.getByRole('alert')).toContainText("This image couldn't be added");
});

test('Paste turns a copied image into an image block', async ({ page }) => {
  const png = await createImage(600, 400).png().toBuffer();
  await page.evaluate(
    bytes => {
      const blob = new Blob([new Uint8Array(bytes)], { type: 'image/png' });
      return navigator.clipboard.write([new ClipboardItem({ 'image/png': blob })]);
    },
    [...png],
  );

  await pressButton(page, 'Paste');
  await saveBlock(page);

  await expect(getBlockCards(page).locator('img')).toHaveJSProperty('naturalWidth', 600);
});

test('a pinch zooms the full-screen image', async ({ page }) => {
  await addImageBlock(page, await createImage(600, 400).jpeg().toBuffer(), 'Tram ticket');
  await pressButton(page, 'View image full screen');
  const image = page.getByRole('img', { name: 'Tram ticket' });
  const { x, y } = await getCenter(image);

  const touch = await startTouch(page, { x: x - 30, y }, { x: x + 30, y });
  await touch.moveTo({ x: x - 150, y }, { x: x + 150, y });
  await touch.endTouch();

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(2 * 390);
});
