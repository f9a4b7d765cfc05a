/** In points, of which 72 make an inch. `margin` applies to all four sides. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfFont {
  family: string;
  /** The TrueType file. */
  base64: string;
}

export interface PdfRequest {
  /** A complete document that embeds its images and fonts as `data:` URIs. */
  html: string;
  /** Includes the extension. */
  fileName: string;
  page: PageLayout;
}

/** The renderer did not finish within its timeout. */
export class PdfTimeoutError extends Error {}

/** The renderer finished without writing a file, as it does when storage is full. */
export class PdfWriteError extends Error {}

export interface PdfRenderer {
  /** Reads the app's fonts, for `PdfRequest.html` to embed. */
  loadFonts(): Promise<PdfFont[]>;
  /** Returns the URI of a temporary file, which lasts until the next call. */
  renderPdf(request: PdfRequest): Promise<string>;
}
