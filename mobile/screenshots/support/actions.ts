import type { Page } from '@playwright/test';

import { pressButton } from '../../e2e/support/app';

/** Opens the sample trips on the morning of Bangkok's second day. */
export async function launchSamples(page: Page) {
  await page.clock.setSystemTime('2027-06-04T08:05:00+01:00');
  await page.goto('/?sample');
  await waitForText(page, 'Bangkok');
}

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Scrolls the view at the centre of the window by `distance` points. */
export async function scrollScreen(page: Page, distance: number) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}

export async function pasteText(page: Page, text: string) {
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await pressButton(page, 'Paste');
}

export async function discardForm(page: Page) {
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
}

export async function selectDayAction(page: Page, label: string) {
  await pressButton(page, 'Day options');
  await pressButton(page, label);
}

/** Suspends the requests that match `url`, and returns a function that resumes them. */
export async function suspendRequests(page: Page, url: string | RegExp) {
  let resumeRequests: () => void;
  const resumption = new Promise<void>(resolve => (resumeRequests = resolve));
  await page.route(url, route => resumption.then(() => route.continue()));
  return resumeRequests;
}
