import { fillField, launchApp, pressButton } from '../e2e/support/app';
import { saveBlock, selectBlockAction } from '../e2e/support/blocks';
import {
  createEmail,
  joinTrip,
  shareBetween,
  shareTrip,
  submitCodeAndName,
  submitEmail,
} from '../e2e/support/sharing';
import { createTrip, openDay } from '../e2e/support/trips';
import { MAX_MEMBER_COUNT } from '../src/domain/limits';
import { buildDayBagChecklist, buildTextBlocks } from '../test/dayBuilders';
import { selectDayAction, suspendRequests, waitForText } from './support/actions';
import { test } from './support/fixtures';

test('first share', async ({ page, context, captureScreen }) => {
  await launchApp(page);
  await createTrip(page, 'Lisbon', '2027-06-03', '2027-06-05');
  await pressButton(page, 'Share');
  await captureScreen('consent');
  await pressButton(page, 'Share this trip');
  await submitEmail(page, createEmail('Owner'));
  const resumeRequests = await suspendRequests(page, /\/(changes|invites)/);
  await submitCodeAndName(page, 'Owner');
  await waitForText(page, 'Uploading your trip');
  await captureScreen('uploading');
  resumeRequests();
  await waitForText(page, '1 of 10');
  await captureScreen('no-invites');
  await pressButton(page, 'Back');
  await context.setOffline(true);
  await pressButton(page, 'Share');
  await captureScreen('offline');
});

test('join', async ({ page, context, openDevice, captureScreen }) => {
  const code = await shareTrip(await openDevice());
  await launchApp(page);
  await pressButton(page, 'Join');
  await captureScreen('join');
  await fillField(page, 'Invite code', 'K7QM4XP0');
  await captureScreen('join-invalid');
  await fillField(page, 'Invite code', 'K7QM4XPD');
  await captureScreen('join-signed-out');
  await pressButton(page, 'Sign in to join');
  await submitEmail(page, createEmail('Editor'));
  await submitCodeAndName(page, 'Editor');
  await waitForText(page, 'No invite has this code');
  await captureScreen('join-unknown');
  await context.setOffline(true);
  await fillField(page, 'Invite code', code);
  await captureScreen('join-offline');
  await context.setOffline(false);
  await waitForText(page, '1 member');
  await captureScreen('join-preview');

  await page.route('**/invites/EXP2RED2', route =>
    route.fulfill({ status: 410, json: { code: 'invite_expired', detail: 'Expired.' } }),
  );
  await fillField(page, 'Invite code', 'EXP2RED2');
  await waitForText(page, 'This invite has expired');
  await captureScreen('join-expired');
  await page.route(`**/invites/${code}`, async route => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), memberCount: MAX_MEMBER_COUNT } });
  });
  await fillField(page, 'Invite code', code);
  await waitForText(page, 'This trip is full');
  await captureScreen('join-full');
});

test('members', async ({ page, openDevice, captureScreen }) => {
  const editor = await openDevice();
  const code = await shareTrip(page);
  await joinTrip(editor, code);
  await editor.goto(`/#link=daystack://join/${code}`);
  await waitForText(editor, 'already a member');
  await captureScreen('join-already-member', editor);
  await pressButton(editor, 'Open trip');
  await pressButton(editor, 'Share');
  await captureScreen('members-editor', editor);
  await pressButton(editor, 'Leave trip');
  await captureScreen('leave-dialog', editor);
  await pressButton(editor, 'Cancel');

  await waitForText(page, '2 of 10');
  await captureScreen('members-owner');
  await pressButton(page, 'Revoke');
  await captureScreen('revoke-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Options for Editor');
  await captureScreen('member-menu');
  await pressButton(page, 'Remove from trip');
  await captureScreen('member-remove-dialog');
  await pressButton(page, 'Remove member');

  await waitForText(editor, 'This trip is no longer here');
  await captureScreen('removed', editor);
  await pressButton(editor, 'Back to trips');
  await captureScreen('removed-notice', editor);
  await pressButton(editor, 'Join');
  await fillField(editor, 'Invite code', code);
  await waitForText(editor, 'This invite was revoked');
  await captureScreen('join-revoked', editor);
});

test('offline edit and conflict', async ({ page, context, openDevice, captureScreen }) => {
  const editor = await openDevice();
  await shareBetween(page, editor, [...buildTextBlocks('Dinner at 7'), buildDayBagChecklist()]);
  await context.setOffline(true);
  await openDay(page, 'Day 1');
  await pressButton(page, 'Dinner at 7');
  await fillField(page, 'Note', 'Dinner at 8, on the terrace');
  await saveBlock(page);
  await captureScreen('not-synced-day');
  await pressButton(page, 'Back');
  await captureScreen('not-synced-trip');

  await openDay(editor, 'Day 1');
  await selectBlockAction(editor, 'Dinner at 7', 'Delete');
  await pressButton(editor, 'Delete block');
  await selectBlockAction(editor, 'Day bag', 'Edit');
  await openDay(page, 'Day 1');
  await context.setOffline(false);
  await waitForText(page, 'This block was deleted by another member');
  await captureScreen('conflict');

  await selectBlockAction(page, 'Day bag', 'Delete');
  await pressButton(page, 'Delete block');
  await waitForText(editor, 'This block was deleted by another member');
  await captureScreen('conflict-editor', editor);

  await pressButton(editor, 'Discard');
  await pressButton(editor, 'Add text');
  await selectDayAction(page, 'Delete day');
  await pressButton(page.getByRole('alertdialog'), 'Delete day');
  await editor.getByRole('alert').waitFor();
  await captureScreen('day-deleted-editor', editor);
  await pressButton(editor, 'Close');
  await captureScreen('day-deleted', editor);
});
