import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { TEST_SIGN_IN_CODE } from '../../dev/memoryServer/accounts';
import { copyTrip } from '../../src/domain/edits/tripCreation';
import type { Block } from '../../src/domain/records';
import { buildEditContext } from '../../test/builders';
import { buildDayDocument } from '../../test/dayBuilders';
import { fillField, getButton, launchApp, pressButton } from './app';
import { openTrip } from './trips';

/** Screens below the top one stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** The server allows 5 codes an hour per address, so each account gets a new one. */
export function createEmail(role: string) {
  return `${role.toLowerCase()}-${randomUUID().slice(0, 8)}@example.com`;
}

export async function submitEmail(page: Page, email: string) {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  await expect(page.getByLabel('Sign-in code')).toBeFocused();
}

export async function submitCodeAndName(page: Page, displayName: string) {
  await fillField(page, 'Sign-in code', TEST_SIGN_IN_CODE);
  await fillField(page, 'Display name', displayName);
  await pressButton(page, 'Continue');
}

/** Completes an open sign-in sheet with a new account named `role`. */
async function signUp(page: Page, role: string) {
  await submitEmail(page, createEmail(role));
  await submitCodeAndName(page, role);
}

/** Shares "Lisbon" as "Owner" and returns an invite code. The Share screen stays open. */
export async function shareTrip(page: Page, blocks: Block[] = []) {
  await launchApp(page, [buildUniqueDocument(blocks)]);
  await openTrip(page, 'Lisbon');
  await pressButton(page, 'Share');
  await pressButton(page, 'Share this trip');
  await signUp(page, 'Owner');
  await pressButton(page, 'Create invite link');
  return (await page.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText()).replace(' ', '');
}

/** Joins as "Editor" with a typed code. Trip Detail stays open. */
export async function joinTrip(page: Page, code: string) {
  await launchApp(page);
  await pressButton(page, 'Join');
  await fillField(page, 'Invite code', code);
  await pressButton(page, 'Sign in to join');
  await signUp(page, 'Editor');
  await pressButton(page, 'Join');
  await expect(getButton(page, 'Trip options')).toBeVisible();
}

/** Leaves both devices on Trip Detail of one shared trip, with `blocks` on its first day. */
export async function shareBetween(owner: Page, editor: Page, blocks: Block[] = []) {
  await joinTrip(editor, await shareTrip(owner, blocks));
  await pressButton(owner, 'Back');
}

/** Record IDs are unique across the server, so the builders' fixed IDs are replaced. */
function buildUniqueDocument(blocks: Block[]) {
  return copyTrip(
    buildDayDocument(blocks),
    { title: 'Lisbon' },
    buildEditContext({ now: new Date() }),
  );
}
