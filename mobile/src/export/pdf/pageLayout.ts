import type { PageLayout } from '../../services/pdfRenderer';

export const PAGE_LAYOUTS = {
  A4: { width: 595, height: 842, margin: 48 },
  Letter: { width: 612, height: 792, margin: 48 },
} satisfies Record<string, PageLayout>;

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): keyof typeof PAGE_LAYOUTS {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'Letter' : 'A4';
}
