import { buildDayBagChecklist, buildTextBlocks } from '../test/dayBuilders';
import { getButton, openTab, pressButton } from './support/app';
import { getBlockCards, launchDay, selectBlockAction } from './support/blocks';
import { expect, test } from './support/fixtures';
import { longPressElement } from './support/gestures';

test('acceptance 3: "…" and a long press open the same block menu', async ({ page }) => {
  const expectedLabels = ['Uncheck all', 'Edit', 'Duplicate', 'Pin to trip', 'Move to…', 'Delete'];
  const menu = page.getByRole('dialog', { name: 'Day bag' });
  await launchDay(page, [buildDayBagChecklist()]);

  await getButton(page, 'Options for Day bag').tap();
  await expect(menu.getByRole('button')).toHaveText(expectedLabels);
  await getButton(menu, 'Delete').hover();
  await page.touchscreen.tap(195, 100);
  await expect(menu).toBeHidden();
  await longPressElement(page.getByRole('checkbox', { name: 'Sunscreen' }));

  await getButton(menu, 'Delete').hover();
  await expect(menu.getByRole('button')).toHaveText(expectedLabels);
  await expect(getBlockCards(page)).toContainText('1 of 3');
});

test('acceptance 4: a duplicate keeps its checks, sits below and is not pinned', async ({
  page,
}) => {
  await launchDay(page, [buildDayBagChecklist({ pinned: true }), ...buildTextBlocks('Last')]);

  await selectBlockAction(page, 'Day bag', 'Duplicate');

  const cards = getBlockCards(page);
  await expect(cards).toHaveText([/Day bag/, /Day bag/, /Last/]);
  await expect(cards.nth(1).getByRole('checkbox', { checked: true })).toHaveText(['Tickets']);
  await expect(cards.nth(1).getByRole('checkbox', { checked: false })).toHaveText([
    'Sunscreen',
    'Water',
  ]);
  await expect(cards.nth(0).getByLabel('Pinned to trip')).toBeVisible();
  await expect(cards.nth(1).getByLabel('Pinned to trip')).toBeHidden();
  await pressButton(page, 'Back');
  await expect(cards).toHaveText([/Day 1.*Day bag/]);
});

test('Move to… appends a block to another day', async ({ page }) => {
  await launchDay(page, buildTextBlocks('Castle', 'Pastries'));

  await selectBlockAction(page, 'Pastries', 'Move to…');
  await pressButton(page, /^Belém/);

  await expect(getBlockCards(page)).toHaveText([/Castle/]);
  await openTab(page, 'Day 2');
  await expect(getBlockCards(page)).toHaveText([/Pastries/]);
});

test('Undo returns a moved block to its index', async ({ page }) => {
  await launchDay(page, buildTextBlocks('Castle', 'Pastries'));
  await selectBlockAction(page, 'Castle', 'Move to…');
  await pressButton(page, /^Trip Info/);
  await expect(getBlockCards(page)).toHaveText([/Pastries/]);

  await pressButton(page, 'Undo');

  await expect(getBlockCards(page)).toHaveText([/Castle/, /Pastries/]);
});

test('Undo restores a deleted block at its index', async ({ page }) => {
  await launchDay(page, buildTextBlocks('Castle', 'Pastries'));
  await selectBlockAction(page, 'Castle', 'Delete');
  await pressButton(page, 'Delete block');
  await expect(getBlockCards(page)).toHaveText([/Pastries/]);

  await pressButton(page, 'Undo');

  await expect(getBlockCards(page)).toHaveText([/Castle/, /Pastries/]);
});
