import { getDocument, type PDFPageProxy } from 'unpdf/pdfjs';

export async function loadPdfPages(uri: string): Promise<PDFPageProxy[]> {
  const response = await fetch(uri);
  const pdf = await getDocument({ data: await response.arrayBuffer() }).promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}
