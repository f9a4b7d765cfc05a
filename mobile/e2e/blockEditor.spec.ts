import type { Page } from '@playwright/test';

import { fillField, getButton, pressButton } from './support/app';
import { getBlockCards, launchDay, saveBlock } from './support/blocks';
import { expect, test } from './support/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(({ page }) => launchDay(page));

function copyText(page: Page, text: string) {
  return page.evaluate(copiedText => navigator.clipboard.writeText(copiedText), text);
}

test('acceptance 5: an end before the start blocks the save', async ({ page }) => {
  await pressButton(page, 'Add time');
  await page.getByLabel('Start time').fill('14:00');
  await pressButton(page, /^End/);
  await page.getByLabel('End time').fill('13:30');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('End must be after start');
  await expect(getBlockCards(page)).toHaveCount(0);
});

test('acceptance 11: an ftp address is refused', async ({ page }) => {
  await pressButton(page, 'Add link');
  await fillField(page, 'Web address', 'ftp://x');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Use an http or https address');
  await expect(getBlockCards(page)).toHaveCount(0);
});

test('a checklist is written with Return, Backspace and pasted lines', async ({ page }) => {
  await copyText(page, '- Hat\n- Water');
  await pressButton(page, 'Add checklist');
  await fillField(page, 'Item 1', 'Tickets');

  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Item 2' })).toBeFocused();
  await page.keyboard.press('ControlOrMeta+V');
  await expect(page.getByRole('textbox', { name: 'Item 3' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Item 4' })).toBeFocused();
  await page.keyboard.press('Backspace');
  await expect(page.getByRole('textbox', { name: 'Item 4' })).toBeHidden();
  await saveBlock(page);

  await expect(page.getByRole('checkbox')).toHaveText(['Tickets', 'Hat', 'Water']);
});

test('Paste turns a copied time range into a time block', async ({ page }) => {
  await copyText(page, '14:00–15:30 Lunch');

  await pressButton(page, 'Paste');
  await expect(getButton(page, 'Start, 14:00')).toBeVisible();
  await saveBlock(page);

  await expect(getBlockCards(page)).toHaveText([/14:00 – 15:30.*Lunch/]);
});
