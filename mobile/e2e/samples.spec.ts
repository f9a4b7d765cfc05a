import { expect, test } from './support/fixtures';
import { openSampleDay } from './support/maps';

test('opening ?sample again keeps the edits to the sample trips', async ({ page }) => {
  const checkbox = page.getByRole('checkbox', { name: 'Sunscreen' });
  await openSampleDay(page);
  await checkbox.check();

  await openSampleDay(page);

  await expect(checkbox).toBeChecked();
});
