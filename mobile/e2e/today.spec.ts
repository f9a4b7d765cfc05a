import type { Page } from '@playwright/test';

import { buildBlock } from '../test/builders';
import { buildDatedTrip } from '../test/datedTrips';
import { getButton, launchApp, pressButton } from './support/app';
import { getBlockCards, saveBlock } from './support/blocks';
import { expect, test } from './support/fixtures';
import { createTrip, getDayRows, openDay, openTrip } from './support/trips';

const lisbon = buildDatedTrip({
  blocks: {
    '2027-06-04': [
      buildBlock('time', { payload: { start: '18:00', text: 'Dinner' } }),
      buildBlock('time', { payload: { start: '10:30', text: 'Tram 15' } }),
    ],
  },
});

test('Today opens the current day, with the next time block badged in place', async ({ page }) => {
  await page.clock.install({ time: '2027-06-04T09:00+01:00' });
  await launchApp(page, [lisbon]);
  await expect(page.getByText('up next · 10:30')).toBeVisible();

  await pressButton(page, 'Today');

  await expect(getBlockCards(page)).toHaveText([/Dinner/, /Up next.*Tram 15/]);
});

test('the running trip advances at midnight', async ({ page }) => {
  await page.clock.install({ time: '2027-06-03T23:55+01:00' });
  await launchApp(page, [lisbon]);
  await expect(getButton(page, /Lisbon/)).toContainText('Day 1 of 3');

  await page.clock.fastForward('05:00');

  await expect(getButton(page, /Lisbon/)).toContainText('Day 2 of 3');
});

test('a trip across the end of daylight saving time has consecutive days', async ({ page }) => {
  await launchApp(page);

  await createTrip(page, 'Porto', '2027-10-30', '2027-11-01');

  await expect(getDayRows(page)).toHaveText([/30 Oct/, /31 Oct/, /1 Nov/]);
});

test.describe('after a change of time zone', () => {
  // Chromium allows one time zone override at a time.
  test.use({ timezoneId: '' });

  async function connectTimeZone(page: Page) {
    const session = await page.context().newCDPSession(page);
    return (timezoneId: string) => session.send('Emulation.setTimezoneOverride', { timezoneId });
  }

  test('dates and times read as they were entered', async ({ page }) => {
    const setTimeZone = await connectTimeZone(page);
    await setTimeZone('Asia/Kolkata');
    await launchApp(page);
    await createTrip(page, 'Lisbon', '2027-06-03', '2027-06-05');
    await openDay(page, 'Day 1');
    await pressButton(page, 'Add time');
    await page.getByLabel('Start time').fill('09:00');
    await saveBlock(page);

    await setTimeZone('America/Los_Angeles');
    await page.reload();

    await openTrip(page, 'Lisbon');
    await expect(getDayRows(page)).toHaveText([/Thu.*3 Jun/, /Fri.*4 Jun/, /Sat.*5 Jun/]);
    await openDay(page, 'Day 1');
    await expect(getBlockCards(page)).toHaveText([/09:00/]);
  });

  test('the running trip follows the local date without a restart', async ({ page }) => {
    const setTimeZone = await connectTimeZone(page);
    await setTimeZone('Asia/Kolkata');
    await page.clock.install({ time: '2027-06-04T02:00Z' });
    await launchApp(page, [lisbon]);
    await expect(getButton(page, /Lisbon/)).toContainText('Day 2 of 3');

    await setTimeZone('America/Los_Angeles');
    await page.clock.fastForward('01:00');

    await expect(getButton(page, /Lisbon/)).toContainText(/Day 1 of 3.*3–5 Jun/);
  });
});
