import { launchApp, openTab, pressButton } from '../e2e/support/app';
import { openTrip, selectTripAction } from '../e2e/support/trips';
import { NOW } from '../test/builders';
import { launchSamples, scrollScreen, waitForText } from './support/actions';
import { test } from './support/fixtures';

/** The text that each `?icloud=` state shows once its first sync pass has ended. */
const CLOUD_STATE_TEXTS = {
  syncing: 'Waiting to sync',
  offline: 'back online',
  storageFull: 'free up some space',
  failed: 'finish syncing',
  signedOut: 'iCloud is unavailable',
  unsupported: 'has no iCloud',
  skipped: 'Delete damaged copies',
};

test('settings', async ({ page, captureScreen }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await captureScreen('signed-out');
  await pressButton(page, /^Recently deleted/);
  await captureScreen('deleted-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'About Daystack');
  await captureScreen('about');
  await scrollScreen(page, 5000);
  await pressButton(page, /^Lucide/);
  await captureScreen('about-credit-menu');
});

test('privacy', async ({ page, captureScreen }) => {
  const entry = {
    occurredAt: NOW,
    message: 'Error: No space left on device',
    stack: 'at writeFile',
  };
  await page.addInitScript(log => localStorage.setItem('crashLog', log), JSON.stringify([entry]));
  await launchApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Privacy/);
  await captureScreen('privacy');
  await pressButton(page, /^Crash log/);
  await captureScreen('crash-log');
  await pressButton(page, 'Clear crash log');
  await captureScreen('crash-log-dialog');
  await pressButton(page, 'Clear log');
  await captureScreen('crash-log-empty');
});

test('recently deleted', async ({ page, captureScreen }) => {
  await launchSamples(page);
  await openTrip(page, 'Bangkok');
  await selectTripAction(page, 'Delete trip');
  await pressButton(page.getByRole('alertdialog'), 'Delete trip');
  await openTab(page, 'Settings');
  await pressButton(page, /^Recently deleted/);
  await captureScreen('deleted');
  await pressButton(page, /^Delete now/);
  await captureScreen('deleted-dialog');
});

for (const [state, text] of Object.entries(CLOUD_STATE_TEXTS)) {
  test(`iCloud ${state}`, async ({ page, captureScreen }) => {
    await page.goto(`/?sample&icloud=${state}`);
    await openTab(page, 'Settings');
    await pressButton(page, /^iCloud sync/);
    await waitForText(page, text);
    await captureScreen(`icloud-${state}`);
  });
}

test('iCloud account change', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await openTab(page, 'Settings');
  await pressButton(page, /^iCloud sync.*Up to date/);
  await captureScreen('icloud-upToDate');
  await page.goto('/?icloud=accountChanged');
  await openTab(page, 'Settings');
  await pressButton(page, /^iCloud sync.*Paused/);
  await captureScreen('icloud-accountChanged');
  await pressButton(page, 'Copy trips to this account');
  await captureScreen('icloud-accountChanged-dialog');
});
