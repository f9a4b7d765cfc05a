import { pressButton } from '../e2e/support/app';
import { selectExportOption } from '../e2e/support/export';
import { openTrip } from '../e2e/support/trips';
import { launchSamples, suspendRequests, waitForText } from './support/actions';
import { test } from './support/fixtures';

const PDF_SERVER_URL = /^http:\/\/127\.0\.0\.1/;

test.beforeEach(({ page }) => launchSamples(page));

test('PDF export', async ({ page, captureScreen }) => {
  await openTrip(page, 'Bangkok');
  await pressButton(page, 'Export PDF');
  await captureScreen('pdf');
  await page.route(PDF_SERVER_URL, route => route.abort(), { times: 1 });
  await pressButton(page, 'Preview');
  await waitForText(page, 'Try again');
  await captureScreen('pdf-failed');
  const resumeRequests = await suspendRequests(page, PDF_SERVER_URL);
  await pressButton(page, 'Try again');
  await captureScreen('pdf-progress');
  resumeRequests();
  await page.getByRole('img', { name: 'Page 1' }).waitFor();
  await captureScreen('pdf-preview');
});

test('other formats', async ({ page, captureScreen }) => {
  await openTrip(page, 'Dolomites');
  await pressButton(page, 'Export PDF');
  await selectExportOption(page, 'Calendar');
  await captureScreen('calendar-undated');
  await selectExportOption(page, 'Text');
  await pressButton(page, 'Copy');
  await captureScreen('text-copied');
});
