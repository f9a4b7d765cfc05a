import { fromByteArray } from 'base64-js';

import { loadPdfFonts } from '../../src/services/native/pdfFonts';
import type { PdfRenderer } from '../../src/services/pdfRenderer';
import { readPreviewSetting } from '../previewSettings';

async function fetchBase64(uri: string): Promise<string> {
  const response = await fetch(uri);
  return fromByteArray(new Uint8Array(await response.arrayBuffer()));
}

/** Prints through dev/pdfServer, since a web page cannot write a PDF of HTML by itself. */
export const pdfRenderer: PdfRenderer = {
  loadFonts: () => loadPdfFonts(fetchBase64),

  async renderPdf({ html, page }) {
    const pdfUrl = readPreviewSetting('pdfUrl', 'http://127.0.0.1:8092');
    const response = await fetch(pdfUrl, { method: 'POST', body: JSON.stringify({ html, page }) });
    if (!response.ok) {
      throw new Error(`POST ${pdfUrl} returned status ${response.status}`);
    }
    return URL.createObjectURL(await response.blob());
  },
};
