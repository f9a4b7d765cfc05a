import { expect, test } from './support/fixtures';

test('a fresh install shows the empty state', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'No trips yet' })).toBeVisible();
});
