import type { Page } from '@playwright/test';

import { openDay, openTrip } from './trips';

/** Finds the pins of the frontmost screen. */
export function getPins(page: Page, name: string | RegExp = /^Pin at/) {
  return page.getByRole('img', { name });
}

/** Taps the full-screen map, once it has loaded, at an offset in pixels from its centre. */
export async function tapMap(page: Page, offset: { x: number; y: number }) {
  const { width, height } = page.viewportSize();
  const position = { x: width / 2 + offset.x, y: height / 2 + offset.y };
  await page.locator('.basemap[data-interactive="true"] canvas').click({ position });
}

export async function openSampleTrip(page: Page, title = 'Bangkok') {
  await page.goto('/?sample');
  await openTrip(page, title);
}

export async function openSampleDay(page: Page) {
  await openSampleTrip(page);
  await openDay(page, 'Old City');
}
