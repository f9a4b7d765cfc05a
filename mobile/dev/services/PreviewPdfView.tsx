import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { PDFPageProxy } from 'unpdf/pdfjs';

import type { PdfViewProps } from '../../src/services/pdfView';
import { shadows, spacing } from '../../src/theme';

/** About twice the displayed resolution. A browser downscales a larger canvas with aliasing. */
const PIXELS_PER_POINT = 1.2 * devicePixelRatio;

async function loadPages(uri: string): Promise<PDFPageProxy[]> {
  const { getDocument } = await import('unpdf/pdfjs');
  const response = await fetch(uri);
  const pdf = await getDocument({ data: await response.arrayBuffer() }).promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

/** Draws the pages with PDF.js, since headless Chromium has no PDF viewer. */
export function PreviewPdfView({ uri, onLoad, onError }: PdfViewProps) {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);

  useEffect(() => {
    loadPages(uri).then(loadedPages => {
      setPages(loadedPages);
      onLoad(loadedPages.length);
    }, onError);
  }, [uri, onLoad, onError]);

  return (
    <FlatList
      tabIndex={0}
      data={pages}
      initialNumToRender={2}
      windowSize={5}
      renderItem={({ item }) => <PageCanvas page={item} />}
      contentContainerStyle={styles.pages}
    />
  );
}

function PageCanvas({ page }: { page: PDFPageProxy }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [viewport] = useState(() => page.getViewport({ scale: PIXELS_PER_POINT }));

  useEffect(() => {
    page.render({ canvas: canvasRef.current, viewport });
  }, [page, viewport]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${page.pageNumber}`}
      width={viewport.width}
      height={viewport.height}
      style={{ width: '100%', background: 'white', boxShadow: shadows.card }}
    />
  );
}

const styles = StyleSheet.create({
  pages: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
