import { getButton, openTab, pressButton } from './support/app';
import { addTextBlock, getBlockCards, openFirstDay } from './support/blocks';
import { expect, test } from './support/fixtures';
import { getVisibleText, shareBetween } from './support/sharing';
import { openDay, selectTripAction } from './support/trips';

let owner;
let editor;

test.beforeEach(async ({ page, openDevice }) => {
  owner = page;
  editor = await openDevice();
  await shareBetween(owner, editor);
});

async function removeEditor() {
  await pressButton(owner, 'Share');
  await pressButton(owner, 'Options for Editor');
  await pressButton(owner, 'Remove from trip');
  await pressButton(owner, 'Remove member');
  await expect(getVisibleText(owner, '1 of 10')).toBeVisible();
}

async function expectEditorToLoseTrip() {
  await pressButton(editor, 'Back to trips');
  await expect(
    getVisibleText(editor, /“Lisbon” was deleted, or is no longer shared/),
  ).toBeVisible();
  await expect(getButton(editor, /Lisbon/)).toBeHidden();
}

test('a removed member loses the trip, with a message', async () => {
  await removeEditor();

  await expectEditorToLoseTrip();
});

test('a member who was removed while offline keeps the unsent blocks', async () => {
  await editor.context().setOffline(true);
  await openDay(editor, 'Day 1');
  await addTextBlock(editor, 'Written on the plane');
  await removeEditor();
  await editor.context().setOffline(false);

  await pressButton(editor, 'Back to trips');
  await pressButton(editor, 'Keep as a private trip');

  await openFirstDay(editor);
  await expect(getBlockCards(editor)).toContainText(['Written on the plane']);
});

test('an editor leaves the trip', async () => {
  await pressButton(owner, 'Share');
  await expect(getVisibleText(owner, '2 of 10')).toBeVisible();

  await selectTripAction(editor, 'Leave trip');
  await pressButton(editor.getByRole('alertdialog'), 'Leave trip');

  await expect(getVisibleText(editor, 'No trips yet')).toBeVisible();
  await expect(getVisibleText(owner, '1 of 10')).toBeVisible();
});

test("the owner's deletion takes the trip from a member, and restoring returns it", async () => {
  await selectTripAction(owner, 'Delete trip');
  await pressButton(owner.getByRole('alertdialog'), 'Delete trip');
  await expectEditorToLoseTrip();

  await openTab(owner, 'Settings');
  await pressButton(owner, /Recently deleted/);
  const pushResponse = owner.waitForResponse(/\/changes$/);
  await pressButton(owner, 'Restore Lisbon');
  await pushResponse;
  await editor.reload();

  await expect(getButton(editor, /Lisbon/)).toBeVisible();
  await expect(editor.getByText(/no longer shared/)).toBeHidden();
});

test('account deletion takes the trip from a member, and the owner keeps a copy', async () => {
  await pressButton(owner, 'Back');
  await openTab(owner, 'Settings');

  await pressButton(owner, 'Delete my account and shared data');
  await pressButton(owner, 'Keep copies and delete');

  await expect(getVisibleText(owner, 'Not signed in')).toBeVisible();
  await openTab(owner, 'Trips');
  await expect(getButton(owner, /Lisbon/)).not.toContainText('Shared');
  await expectEditorToLoseTrip();
});
