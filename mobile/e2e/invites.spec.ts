import { fillField, getButton, launchApp, openTab, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  createEmail,
  getVisibleText,
  joinTrip,
  shareTrip,
  submitCodeAndName,
  submitEmail,
} from './support/sharing';

test('acceptance 9: a second account joins with an invite', async ({ page: owner, openDevice }) => {
  const editor = await openDevice();
  const code = await shareTrip(owner);

  await joinTrip(editor, code);

  await expect(editor.getByRole('heading', { name: 'Lisbon' })).toBeVisible();
  await pressButton(editor, 'Share');
  await expect(getVisibleText(editor, '2 of 10')).toBeVisible();
  await expect(getVisibleText(owner, '2 of 10')).toBeVisible();
});

test.describe('a link opened while signed out', () => {
  let editor;

  test.beforeEach(async ({ page: owner, openDevice }) => {
    editor = await openDevice();
    await editor.goto(`/?link=daystack://join/${await shareTrip(owner)}`);
    await pressButton(editor, 'Sign in to join');
    await submitEmail(editor, createEmail('Editor'));
  });

  test("resumes with the trip's title after a visit to the mail app", async () => {
    for (const visibilityState of ['hidden', 'visible']) {
      await editor.evaluate(value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, visibilityState);
    }

    await submitCodeAndName(editor, 'Editor');

    await expect(editor.getByRole('heading', { name: 'Lisbon' })).toBeVisible();
    await expect(getButton(editor, 'Join')).toBeEnabled();
  });

  test("resumes with the trip's title after a restart", async () => {
    await launchApp(editor);

    await submitCodeAndName(editor, 'Editor');

    await expect(editor.getByRole('heading', { name: 'Lisbon' })).toBeVisible();
  });

  test('says that its invite was revoked', async ({ page: owner }) => {
    await pressButton(owner, 'Revoke');
    await pressButton(owner, 'Revoke invite');
    await expect(getVisibleText(owner, "Who's coming?")).toBeVisible();

    await submitCodeAndName(editor, 'Editor');

    await expect(getVisibleText(editor, 'This invite was revoked')).toBeVisible();
  });
});

test('the link that the owner sends opens Join in a running app', async ({ context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await shareTrip(page);
  await pressButton(page, 'Send link');
  const [url] = /http\S+/.exec(await page.evaluate(() => navigator.clipboard.readText()));

  await page.goto(`/#link=${url}`);

  await expect(getVisibleText(page, "You're already a member of this trip.")).toBeVisible();
});

test('a wrong sign-in code is refused', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign in');
  await submitEmail(page, createEmail('Owner'));

  await page.keyboard.type('00000000');

  await expect(getVisibleText(page, 'Code invalid or expired')).toBeVisible();
});

test('solo use continues when the server is unreachable', async ({ page }) => {
  await page.route('**/auth/request-code', route => route.abort());
  await page.goto('/?link=daystack://join/K7QM4XPD');
  await pressButton(page, 'Sign in to join');

  await fillField(page, 'Email', createEmail('Editor'));
  await pressButton(page, 'Send code');

  await expect(page.getByText("can't reach its server")).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getButton(page, 'Sign in to join')).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getButton(page, 'New trip')).toBeVisible();
});
