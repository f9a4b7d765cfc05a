import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test as baseTest } from '../../e2e/support/fixtures';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
/** Longer than a sheet's transition and a menu's spring. */
const ANIMATION_MS = 600;

export interface VariantOptions {
  hasDarkCapture: boolean;
  fontScale: number;
}

interface Fixtures {
  /** Saves the screen of `device` as `<variant>/<area>-<name>.<scheme>.png`, and runs axe on it. */
  captureScreen: (name: string, device?: Page) => Promise<void>;
}

export async function waitUntilSettled(page: Page) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_MS);
  await expect(page.locator('.basemap[data-idle="false"]')).toHaveCount(0, { timeout: 30_000 });
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

async function setFontScale(page: Page, fontScale: number) {
  await page.addInitScript(
    value => localStorage.setItem('preview:fontScale', value),
    `${fontScale}`,
  );
  return page;
}

export const test = baseTest.extend<VariantOptions & Fixtures>({
  hasDarkCapture: [false, { option: true }],
  fontScale: [1, { option: true }],

  page: async ({ page, fontScale }, use) => use(await setFontScale(page, fontScale)),

  openDevice: ({ openDevice, fontScale }, use) =>
    use(async () => setFontScale(await openDevice(), fontScale)),

  captureScreen: async ({ page, hasDarkCapture }, use, { file, project }) => {
    const area = path.basename(file, '.scenes.ts');
    const colorSchemes = hasDarkCapture ? (['light', 'dark'] as const) : (['light'] as const);

    await use(async (name, device = page) => {
      // Every capture precedes the slower axe runs, which would outlast a toast.
      for (const colorScheme of colorSchemes) {
        await device.emulateMedia({ colorScheme });
        await waitUntilSettled(device);
        const fileName = `${area}-${name}.${colorScheme}.png`;
        await device.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, fileName) });
      }
      for (const colorScheme of [...colorSchemes].reverse()) {
        await device.emulateMedia({ colorScheme });
        await device.evaluate(() => new Promise(requestAnimationFrame));
        expect.soft(await listSeriousViolations(device), `${name}, ${colorScheme}`).toEqual([]);
      }
    });
  },
});
