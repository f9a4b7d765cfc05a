/** A scrolling view of a PDF's pages, which fills its parent. */
export interface PdfViewProps {
  uri: string;
  onLoad: (pageCount: number) => void;
  onError: (error: unknown) => void;
}
