import type { Page } from '@playwright/test';

import { fillField, getButton, pressButton } from './app';

/** Opens the trip whose card on the Trips tab contains `title`. */
export function openTrip(page: Page, title: string) {
  return page.getByRole('button', { name: title }).click();
}

/** Finds the rows of Trip Detail's day list, or the one titled `title` ("Day 2", or a label). */
export function getDayRows(page: Page, title = '.*') {
  return getButton(page, new RegExp(`^${title} · .* blocks?$`));
}

export function openDay(page: Page, title: string) {
  return getDayRows(page, title).click();
}

export async function selectTripAction(page: Page, label: string) {
  await pressButton(page, 'Trip options');
  await pressButton(page, label);
}

export async function pickDates(page: Page, startDate: string, endDate: string) {
  await pressButton(page, /^Start date/);
  await page.getByLabel('Choose start date').fill(startDate);
  await pressButton(page, /^End date/);
  await page.getByLabel('Choose end date').fill(endDate);
}

/** Creates a dated trip from the Trips tab, which leaves Trip Detail open. */
export async function createTrip(page: Page, title: string, startDate: string, endDate: string) {
  await pressButton(page, 'Add trip');
  await fillField(page, 'Title', title);
  await pickDates(page, startDate, endDate);
  await pressButton(page, 'Save');
}
