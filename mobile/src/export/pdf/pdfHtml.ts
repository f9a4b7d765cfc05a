import escapeHtml from 'escape-html';

import { DEFAULT_COVER_EMOJI } from '../../domain/coverEmoji';
import { type Formatter, getDayOfMonth } from '../../domain/formatting';
import type { PdfFont } from '../../services/pdfRenderer';
import { getCoverColorName, palettes } from '../../theme/palettes';
import { EMPTY_PLAN_TEXT, type Outline, type OutlineSection } from '../outline';
import {
  type BlockHtmlOptions,
  buildBlockHtml,
  buildParagraph,
  isBlockBreakable,
} from './blockHtml';
import { buildStyleSheet } from './styleSheet';

// The renderer's web view runs scripts and can reach the network.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

const EMPTY_PLAN_HTML = buildParagraph('empty', EMPTY_PLAN_TEXT);

export interface PdfHtmlOptions extends BlockHtmlOptions {
  fonts: readonly PdfFont[];
}

/** Builds a self-contained HTML document for `PdfRenderer`. */
export function buildPdfHtml(outline: Outline, options: PdfHtmlOptions): string {
  const sections = outline.sections.map(section => buildSection(section, options)).join('');
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <title>${escapeHtml(outline.trip.title)}</title>
    <style>${buildStyleSheet(options.fonts)}</style>
  </head>
  <body>${buildCover(outline)}${sections || EMPTY_PLAN_HTML}</body>
</html>`;
}

function buildCover({ trip, subtitle }: Outline): string {
  return `<header class="cover" style="background: ${palettes.light[getCoverColorName(trip.id)]}">
    <div class="titles">
      <h1>${escapeHtml(trip.title)}</h1>${buildParagraph('dates', subtitle)}
    </div>
    ${buildParagraph('emoji', trip.coverEmoji ?? DEFAULT_COVER_EMOJI)}
  </header>`;
}

/**
 * WebKit ignores `break-after: avoid`. To keep a heading from ending a page, it shares an
 * unbreakable box with the first block, or reserves space for the first lines of a long one.
 */
function buildSection(section: OutlineSection, options: BlockHtmlOptions): string {
  const heading = buildHeading(section, options.formatter);
  const [firstEntry] = section.entries;
  const [firstBlock = EMPTY_PLAN_HTML, ...otherBlocks] = section.entries.map(entry =>
    buildBlockHtml(entry, options),
  );
  const start =
    firstEntry && isBlockBreakable(firstEntry.block, options.formatter)
      ? `<div class="unbreakable reserves-lines">${heading}</div>${firstBlock}`
      : `<div class="unbreakable">${heading}${firstBlock}</div>`;
  return `<section>${start}${otherBlocks.join('')}</section>`;
}

function buildHeading({ day, title, subtitle }: OutlineSection, formatter: Formatter): string {
  const dateTile = day?.date
    ? `<div class="date-tile">
        ${buildParagraph('weekday', formatter.formatWeekday(day.date))}${getDayOfMonth(day.date)}
      </div>`
    : '';
  return `<header class="heading">
    ${dateTile}
    <div class="titles"><h2>${escapeHtml(title)}</h2>${buildParagraph('metadata', subtitle)}</div>
  </header>`;
}
