import { launchApp } from './support/app';
import { expect, test } from './support/fixtures';
import { createTrip, openDay } from './support/trips';

test('the day strip centres each day that is selected', async ({ page }) => {
  await launchApp(page);
  await createTrip(page, 'Italy', '2027-09-24', '2027-10-07');
  await openDay(page, 'Day 1');

  for (const name of ['Day 4 ·', 'Day 6 ·']) {
    const chip = page.getByRole('tab', { name });
    await chip.click();

    await expect
      .poll(() => chip.boundingBox().then(({ x, width }) => x + width / 2))
      .toBe(page.viewportSize().width / 2);
  }
});
