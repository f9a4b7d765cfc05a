import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { PDFPageProxy } from 'unpdf/pdfjs';

import type { PdfViewProps } from '../../src/services/pdfView';
import { shadows, spacing } from '../../src/theme';

/** A canvas of more than twice the displayed resolution is downscaled with aliasing. */
const PIXELS_PER_POINT = devicePixelRatio;

/** Loads PDF.js on first use. Metro serves a dynamic import only if its target is inside dev/. */
async function loadPages(uri: string): Promise<PDFPageProxy[]> {
  const { loadPdfPages } = await import('./pdfPages');
  return loadPdfPages(uri);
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
