import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { pressButton } from '../e2e/support/app';
import { getPins } from '../e2e/support/maps';
import { openDay, openTrip } from '../e2e/support/trips';
import { launchSamples } from './support/actions';
import { OUTPUT_DIRECTORY, test, waitUntilSettled } from './support/fixtures';

const STYLE = `
  body { margin: 0 }
  main { display: inline-flex; gap: 36px; padding: 12px }
  div { position: relative; display: flex; overflow: hidden; border: 6px solid #30373a; border-radius: 54px }
  div::after { content: ''; position: absolute; inset: 11px 135px auto; height: 34px; border-radius: 17px; background: #000 }
`;

/** The README shows a copy of the output, docs/images/overview.png. */
test('overview', async ({ page, context }) => {
  const frames: string[] = [];
  async function addFrame() {
    await waitUntilSettled(page);
    const image = await page.screenshot();
    frames.push(
      `<div><img width="390" src="data:image/png;base64,${image.toString('base64')}"></div>`,
    );
  }

  await launchSamples(page);
  await addFrame();
  await openTrip(page, 'Bangkok');
  await addFrame();
  await openDay(page, 'Old City');
  await getPins(page).first().waitFor();
  await addFrame();
  await page.emulateMedia({ colorScheme: 'dark' });
  await pressButton(page, 'Map');
  await addFrame();

  const overviewPage = await context.newPage();
  await overviewPage.setContent(`<style>${STYLE}</style><main>${frames.join('')}</main>`);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(await overviewPage.getByRole('main').screenshot({ omitBackground: true }))
    .png({ palette: true, dither: 0 })
    .toFile(path.join(OUTPUT_DIRECTORY, 'overview.png'));
});
