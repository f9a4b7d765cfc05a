import { buildTextBlocks } from '../test/dayBuilders';
import { fillField, pressButton } from './support/app';
import {
  addImageBlock,
  addTextBlock,
  getBlockCards,
  saveBlock,
  selectBlockAction,
} from './support/blocks';
import { expect, test } from './support/fixtures';
import { createJpeg } from './support/images';
import { getVisibleText, shareBetween } from './support/sharing';
import { openDay } from './support/trips';

let owner;
let editor;

test.beforeEach(async ({ page, openDevice }) => {
  owner = page;
  editor = await openDevice();
});

async function openSharedDay(...bodies) {
  await shareBetween(owner, editor, buildTextBlocks(...bodies));
  await openDay(owner, 'Day 1');
  await openDay(editor, 'Day 1');
}

async function startEdit(page, title, body) {
  await selectBlockAction(page, title, 'Edit');
  await fillField(page, 'Note', body);
}

test('acceptance 8: an offline block is "Not synced", then reaches a member within 10 s', async () => {
  await openSharedDay();
  await editor.context().setOffline(true);

  await addTextBlock(editor, 'Written on the plane');

  await expect(getBlockCards(editor)).toContainText([/Not synced.*Written on the plane/]);
  await editor.context().setOffline(false);
  await expect(getBlockCards(owner)).toContainText(['Written on the plane'], { timeout: 10_000 });
  await expect(getVisibleText(editor, 'Not synced')).toHaveCount(0);
});

test('polling delivers a change while the WebSocket is silent', async () => {
  await owner.routeWebSocket(/\/events$/, () => {});
  await openSharedDay();

  await addTextBlock(editor, 'Meet at the tram stop');

  await expect(getBlockCards(owner)).toContainText(['Meet at the tram stop']);
});

test('an image reaches the other member', async () => {
  await openSharedDay();

  await addImageBlock(editor, await createJpeg(600, 400), 'The river');

  await expect(getBlockCards(owner)).toContainText(['The river']);
  await expect(getBlockCards(owner).locator('img')).toHaveJSProperty('naturalWidth', 600);
});

test('the earlier of two concurrent edits is restored as a copy', async () => {
  await openSharedDay('Dinner at 7');
  await editor.context().setOffline(true);
  await startEdit(editor, 'Dinner at 7', 'Dinner at 8');
  await saveBlock(editor);
  await startEdit(owner, 'Dinner at 7', 'Dinner at 9');
  await saveBlock(owner);
  await editor.context().setOffline(false);
  await expect(editor.getByRole('alert')).toContainText(/changed by another member.*Dinner at 8/);

  await pressButton(editor, 'Restore as a copy');

  await expect(getBlockCards(editor)).toContainText(['Dinner at 9', 'Dinner at 8']);
  await expect(getBlockCards(owner)).toContainText(['Dinner at 9', 'Dinner at 8']);
});

test('a remote edit leaves an open editor alone, and is offered back to its author', async () => {
  await openSharedDay('Dinner at 7');
  await startEdit(editor, 'Dinner at 7', 'Dinner at 8');
  await startEdit(owner, 'Dinner at 7', 'Dinner at 9');
  await saveBlock(owner);
  await expect(getBlockCards(editor)).toContainText(['Dinner at 9']);

  await saveBlock(editor);

  await expect(getBlockCards(owner)).toContainText(['Dinner at 8']);
  await expect(owner.getByRole('alert')).toContainText(/changed by another member.*Dinner at 9/);
});

test('a block deleted under an open editor is restored with what was typed', async () => {
  await openSharedDay('Dinner at 7');
  await startEdit(editor, 'Dinner at 7', 'Dinner at 8');
  await selectBlockAction(owner, 'Dinner at 7', 'Delete');
  await pressButton(owner, 'Delete block');
  await expect(getVisibleText(editor, 'This block was deleted by another member')).toBeVisible();

  await pressButton(editor, 'Restore as a copy');

  await expect(getBlockCards(owner)).toContainText(['Dinner at 8']);
});

test("a block's menu names who last edited it", async () => {
  await openSharedDay();
  await addTextBlock(editor, 'Meet at the tram stop');

  await pressButton(owner, 'Options for Meet at the tram stop');

  await expect(owner.getByText(/edited by Editor/i)).toBeVisible();
});
