import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { generatePDF, type PDFOptions, type PDFResult } from 'react-native-html-to-pdf';

import { type PdfRenderer, type PdfRequest, PdfTimeoutError, PdfWriteError } from '../pdfRenderer';
import { loadPdfFonts } from './pdfFonts';

const RENDER_TIMEOUT_MS = 90_000;

// Android shares files from the cache directory only.
const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/pdf`;

// The library stores one promise, which a concurrent call would overwrite.
const renderMutex = new Mutex();

/** Omits `fileName`, which the library does not sanitize; it then generates a unique one. */
function buildOptions({ html, page }: PdfRequest): PDFOptions {
  // Android ignores `padding`, and iOS ignores `@page` margins.
  const marginStyle = `<style>@page { margin: ${page.margin}pt }</style>`;
  return {
    html: Platform.OS === 'android' ? html + marginStyle : html,
    width: page.width,
    height: page.height,
    padding: page.margin,
    // The default is beige, and a three-digit colour is ignored.
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  };
}

/** `generatePDF` never settles if its web view fails to load `options.html`. */
function generatePdfWithTimeout(options: PDFOptions): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new PdfTimeoutError(`generatePDF did not settle within ${RENDER_TIMEOUT_MS} ms`));
    }, RENDER_TIMEOUT_MS);
    generatePDF(options)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** Deletes the previous export, so that PDFs do not accumulate. */
async function resetOutputDirectory(): Promise<void> {
  if (await exists(OUTPUT_DIRECTORY)) {
    await unlink(OUTPUT_DIRECTORY);
  }
  await mkdir(OUTPUT_DIRECTORY);
}

async function renderPdf(request: PdfRequest): Promise<string> {
  await resetOutputDirectory();
  const { filePath, numberOfPages } = await generatePdfWithTimeout(buildOptions(request));
  // The library ignores write errors.
  if (!(await exists(filePath))) {
    throw new PdfWriteError(`generatePDF wrote no file at filePath ${filePath}`);
  }
  await moveFile(filePath, `${OUTPUT_DIRECTORY}/${request.fileName}`);
  // `numberOfPages` is a string, despite its declared type.
  if (Number(numberOfPages) === 0) {
    throw new Error('generatePDF returned numberOfPages 0');
  }
  return `file://${encodeURI(OUTPUT_DIRECTORY)}/${encodeURIComponent(request.fileName)}`;
}

export const pdfRenderer: PdfRenderer = {
  loadFonts: () => loadPdfFonts(uri => readFile(decodeURIComponent(uri), 'base64')),
  renderPdf: request => renderMutex.runExclusive(() => renderPdf(request)),
};
