import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

import type { TripDocument } from '../../src/domain/tripDocument';
import { launchApp, pressButton } from './app';
import { openTrip } from './trips';

// Node 20 lacks this method, without which PDF.js skips a page's images.
Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
  value(this: ArrayBuffer, byteLength: number) {
    return this.slice(0, byteLength);
  },
});

export async function launchExportSheet(page: Page, document: TripDocument) {
  await launchApp(page, [document]);
  await openTrip(page, document.trip.title);
  await pressButton(page, 'Export PDF');
}

/** Opens the Export sheet from Day Detail. */
export async function openDayExportSheet(page: Page) {
  await pressButton(page, 'Day options');
  await pressButton(page, 'Export this day');
}

export function selectExportOption(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

/** Presses Export and returns the shared file, which the preview downloads. */
export async function exportFile(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export'),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Presses Export and reads the shared PDF. Each run of white space in its text is one space. */
export async function exportPdf(page: Page) {
  const { fileName, bytes } = await exportFile(page);
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pageTexts = (await extractText(pdf)).text.map(text => text.replace(/\s+/g, ' '));
  const pageImages = await Promise.all(pageTexts.map((_, index) => extractImages(pdf, index + 1)));
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return {
    fileName,
    pageTexts,
    text: pageTexts.join(' '),
    /** An image that a page break cuts is listed once for each of its pages. */
    imageSizes: pageImages.flat().map(image => `${image.width}×${image.height}`),
    pageSize: { width, height },
    fontNames: bytes.toString('latin1').match(/(?<=\/FontName \/\w{6}\+)[\w-]+/g),
  };
}
