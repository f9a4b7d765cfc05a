import { chromium } from '@playwright/test';

import type { PageLayout } from '../../src/services/pdfRenderer';
import { CHROMIUM_LAUNCH_OPTIONS } from '../chromium';

const POINTS_PER_INCH = 72;

function toCssLength(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** Prints `html` in a Chromium that has no scripts and no network. */
export async function printPdf(html: string, layout: PageLayout): Promise<Buffer> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    const margin = toCssLength(layout.margin);
    return await page.pdf({
      width: toCssLength(layout.width),
      height: toCssLength(layout.height),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}
