import { readFile } from 'node:fs/promises';

import { fillField, pressButton } from '../e2e/support/app';
import { choosePhoto, launchDay } from '../e2e/support/blocks';
import { discardForm, pasteText, waitForText } from './support/actions';
import { test } from './support/fixtures';

test.beforeEach(({ page }) => launchDay(page));

test('empty editors', async ({ page, captureScreen }) => {
  for (const kind of ['text', 'checklist', 'location', 'link', 'phone', 'image']) {
    await pressButton(page, `Add ${kind}`);
    await captureScreen(kind);
    await pressButton(page, 'Save');
    await captureScreen(`${kind}-invalid`);
    await pressButton(page, 'Close');
  }
});

test('time editor', async ({ page, captureScreen }) => {
  await pressButton(page, 'Add time');
  await captureScreen('time');
  await page.getByLabel('Start time').fill('14:00');
  await pressButton(page, /^End/);
  await page.getByLabel('End time').fill('13:30');
  await fillField(page, /happening/, 'Lunch at the market');
  await pressButton(page, 'Save');
  await captureScreen('time-invalid');
});

test('image editor', async ({ page, captureScreen }) => {
  await pressButton(page, 'Add image');
  await pressButton(page, 'Take photo');
  await captureScreen('image-no-camera');
  await choosePhoto(page, Buffer.from('not an image'));
  await waitForText(page, 'It may be damaged');
  await captureScreen('image-damaged');
  await choosePhoto(page, await readFile('assets/icon.png'));
  await page.getByRole('img', { name: 'Photo' }).waitFor();
  await captureScreen('image-chosen');
});

test('paste', async ({ page, captureScreen }) => {
  await pasteText(page, '- [x] Passports\n- [ ] Chargers\n- [ ] Rain jackets');
  await captureScreen('pasted-checklist');
  await discardForm(page);
  await pasteText(page, 'A long confirmation email. '.repeat(200));
  await pressButton(page, 'Save');
  await captureScreen('pasted-text-too-long');
  await discardForm(page);
  await pasteText(page, ' ');
  await captureScreen('pasted-nothing-toast');
});
