import type { AppRuntime } from '../../runtime/appRuntime';
import type { SharedFile } from '../../services/shareSheet';
import { buildFileName } from '../fileNames';
import type { Outline } from '../outline';
import { getPaperSize, PAGE_LAYOUTS } from './pageLayout';
import { buildPdfHtml } from './pdfHtml';
import { findPrintImages, getPrintJpegOptions } from './printImages';

/** The pages are being rendered once `encodedImageCount` equals `imageCount`. */
export interface PdfProgress {
  encodedImageCount: number;
  imageCount: number;
}

interface PdfTaskOptions {
  signal: AbortSignal;
  onProgress: (progress: PdfProgress) => void;
}

type PdfRuntime = Pick<AppRuntime, 'services' | 'formatter' | 'imageStore' | 'crashLog'>;

/** Writes `outline` to a temporary PDF file. Resolves to `null` if `options.signal` is aborted. */
export async function createPdf(
  outline: Outline,
  runtime: PdfRuntime,
  options: PdfTaskOptions,
): Promise<SharedFile | null> {
  const { pdfRenderer, locale } = runtime.services;
  const imageUris = await encodeImages(outline, runtime, options);
  const fonts = await pdfRenderer.loadFonts();
  if (options.signal.aborted) {
    return null;
  }
  const page = PAGE_LAYOUTS[getPaperSize(locale.regionCode)];
  const html = buildPdfHtml(outline, { formatter: runtime.formatter, page, imageUris, fonts });
  const fileName = buildFileName(outline, 'pdf');
  const uri = await pdfRenderer.renderPdf({ html, fileName, page });
  return options.signal.aborted ? null : { uri, fileName, mimeType: 'application/pdf' };
}

/** Returns a `data:` URI by `localUri`. Encodes sequentially, so one bitmap is in memory at a time. */
async function encodeImages(
  outline: Outline,
  { services, imageStore, crashLog }: PdfRuntime,
  { signal, onProgress }: PdfTaskOptions,
): Promise<Map<string, string>> {
  const { sourceUris } = findPrintImages(outline, imageStore.state.getState().uris);
  const imageCount = sourceUris.size;
  const jpegOptions = getPrintJpegOptions(imageCount);
  const dataUris = new Map<string, string>();

  onProgress({ encodedImageCount: 0, imageCount });
  for (const [index, [localUri, sourceUri]] of [...sourceUris].entries()) {
    try {
      const { base64 } = await services.imageEncoder.encodeJpeg(sourceUri, jpegOptions);
      dataUris.set(localUri, `data:image/jpeg;base64,${base64}`);
    } catch (error) {
      // An undecodable file prints as a placeholder; otherwise it would fail every retry.
      await crashLog.recordError(error);
    }
    if (signal.aborted) {
      break;
    }
    onProgress({ encodedImageCount: index + 1, imageCount });
  }
  return dataUris;
}
