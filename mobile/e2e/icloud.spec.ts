import { buildDocument } from '../test/builders';
import { launchApp, openTab } from './support/app';
import { addImageBlock, addTextBlock, getBlockCards, openFirstDay } from './support/blocks';
import { expect, test } from './support/fixtures';
import { createJpeg } from './support/images';
import { createTrip, openDay } from './support/trips';

test('a private trip with an image reaches a second device, and an edit comes back', async ({
  page,
  context,
}) => {
  await launchApp(page);
  await createTrip(page, 'Lisbon', '2027-06-03', '2027-06-05');
  await openDay(page, 'Day 1');
  await addImageBlock(page, await createJpeg(600, 400), 'Tram 28');

  const secondDevice = await context.newPage();
  await secondDevice.goto('/?device=2');
  await openFirstDay(secondDevice);

  await expect(getBlockCards(secondDevice)).toContainText('Tram 28');
  await expect(getBlockCards(secondDevice).locator('img')).toHaveJSProperty('naturalWidth', 600);

  await addTextBlock(secondDevice, 'Sit on the left');

  await expect(page.getByText('Sit on the left')).toBeVisible();
});

test('a second device that is signed out of iCloud does not get the trip', async ({
  page,
  context,
}) => {
  await launchApp(page, [buildDocument()]);
  await openTab(page, 'Settings');
  await expect(page.getByText('Up to date')).toBeVisible();

  const secondDevice = await context.newPage();
  await secondDevice.goto('/?device=2&icloud=signedOut');
  await openTab(secondDevice, 'Settings');
  await expect(secondDevice.getByText('Your trips stay on this device')).toBeVisible();
  await openTab(secondDevice, 'Trips');

  await expect(secondDevice.getByRole('heading', { name: 'No trips yet' })).toBeVisible();
});
