import { expect, type Page } from '@playwright/test';

import type { Block } from '../../src/domain/records';
import { buildDayDocument } from '../../test/dayBuilders';
import { fillField, getButton, launchApp, pressButton } from './app';
import { dragElement, getCenter } from './gestures';
import { openDay, openTrip } from './trips';

export function getBlockCards(page: Page) {
  return page.getByTestId('block-card').filter({ visible: true });
}

export async function openFirstDay(page: Page) {
  await openTrip(page, 'Lisbon');
  await openDay(page, 'Day 1');
}

/** Opens the first day of the trip that `buildDayDocument` builds from `blocks`. */
export async function launchDay(page: Page, blocks: Block[] = []) {
  await launchApp(page, [buildDayDocument(blocks)]);
  await openFirstDay(page);
}

export async function selectBlockAction(page: Page, blockTitle: string, label: string) {
  await pressButton(page, `Options for ${blockTitle}`);
  await pressButton(page, label);
}

/** Presses Save and waits for the editor to close. */
export async function saveBlock(page: Page) {
  await pressButton(page, 'Save');
  await expect(page.getByText('Save', { exact: true })).toBeHidden();
}

export async function addTextBlock(page: Page, body: string) {
  await pressButton(page, 'Add text');
  await fillField(page, 'Note', body);
  await saveBlock(page);
}

/** Picks `buffer` as the file "a.jpg" in an open image editor. */
export async function choosePhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (await fileChooser).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer });
}

export async function addImageBlock(page: Page, buffer: Buffer, caption = '') {
  await pressButton(page, 'Add image');
  await choosePhoto(page, buffer);
  await fillField(page, 'Caption (optional)', caption);
  await saveBlock(page);
}

/** Drags a block by its handle to just above the handle of the block titled `targetTitle`. */
export async function dragBlockAbove(page: Page, blockTitle: string, targetTitle: string) {
  const { y } = await getCenter(getButton(page, `Reorder ${targetTitle}`));
  await dragElement(getButton(page, `Reorder ${blockTitle}`), y - 15);
}
