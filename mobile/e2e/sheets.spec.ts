import { launchApp } from './support/app';
import { expect, test } from './support/fixtures';
import { dragElement } from './support/gestures';

test('a swipe down on the header closes a short sheet', async ({ page }) => {
  await launchApp(page);
  await page.getByRole('button', { name: 'Join' }).click();
  const heading = page.getByRole('heading', { name: 'Join a trip' });

  await dragElement(heading, 800);

  await expect(heading).toBeHidden();
});
