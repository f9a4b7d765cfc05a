import type { Locator, Page } from '@playwright/test';

import type { TripDocument } from '../../src/domain/tripDocument';
import { getTripKey } from '../../src/store/tripStorage';

/** Opens the app with `documents` stored on the device. A reload keeps later edits. */
export async function launchApp(page: Page, documents: TripDocument[] = []) {
  const entries = documents.map((document): [string, string] => [
    getTripKey(document.trip.id),
    JSON.stringify(document),
  ]);
  await page.addInitScript(storedEntries => {
    if (!sessionStorage.getItem('isSeeded')) {
      sessionStorage.setItem('isSeeded', 'true');
      storedEntries.forEach(([key, value]) => localStorage.setItem(key, value));
    }
  }, entries);
  await page.goto('/');
}

/** A string `name` must match whole. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

export function fillField(page: Page, label: string | RegExp, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
