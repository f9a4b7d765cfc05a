import escapeHtml from 'escape-html';

import type { Formatter } from '../../domain/formatting';
import { formatCoordinates } from '../../domain/geo';
import type { ChecklistItem, Payload } from '../../domain/payloads';
import { buildCallUrl } from '../../domain/phoneNumbers';
import type { Block } from '../../domain/records';
import type { PageLayout } from '../../services/pdfRenderer';
import type { OutlineEntry } from '../outline';
import { formatBlock, getCheckboxGlyph } from '../plainText';

/** Leaves room on the image's page for the title area, a heading and a caption. */
const MAX_IMAGE_HEIGHT_RATIO = 0.66;
const MAX_UNBREAKABLE_LINE_COUNT = 10;
const ESTIMATED_LINE_LENGTH = 75;

export interface BlockHtmlOptions {
  formatter: Formatter;
  page: PageLayout;
  /** A `data:` URI by `localUri`. An image without one prints as a placeholder. */
  imageUris: ReadonlyMap<string, string>;
}

export function buildBlockHtml(entry: OutlineEntry, options: BlockHtmlOptions): string {
  const { block, sourceDay } = entry;
  const className = isBlockBreakable(block, options.formatter) ? 'block' : 'block unbreakable';
  return `<div class="${className}">
    <div class="gutter">${buildGutter(block, options.formatter)}</div>
    <div class="content">${buildParagraph('source-day', sourceDay)}${buildContent(block)}</div>
    ${block.kind === 'image' ? buildImage(block.payload, options) : ''}
  </div>`;
}

/** A long block may continue on the next page. A short one moves there whole. */
export function isBlockBreakable(block: Block, formatter: Formatter): boolean {
  if (block.kind === 'image') {
    return false;
  }
  const text = block.kind === 'time' ? block.payload.text : formatBlock(block, formatter);
  const lineCount = text
    .split('\n')
    .reduce((sum, line) => sum + 1 + Math.floor(line.length / ESTIMATED_LINE_LENGTH), 0);
  return lineCount > MAX_UNBREAKABLE_LINE_COUNT;
}

/** Escapes `text`. Returns no element if it is empty. */
export function buildParagraph(className: string, text: string | null | undefined): string {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : '';
}

function buildGutter({ kind, payload }: Block, formatter: Formatter): string {
  if (kind !== 'time') {
    return buildParagraph('kind', kind);
  }
  return (
    buildParagraph('start-time', formatter.formatTime(payload.start)) +
    buildParagraph('end-time', payload.end && `– ${formatter.formatTime(payload.end)}`)
  );
}

function buildContent({ kind, payload }: Block): string {
  switch (kind) {
    case 'text':
      return buildParagraph('body', payload.body);
    case 'checklist':
      return `${buildParagraph('name', payload.title)}
        <ul>${payload.items.map(buildChecklistItem).join('')}</ul>`;
    case 'location':
      return (
        buildParagraph('name', payload.name) +
        buildParagraph('body', payload.address) +
        buildParagraph('metadata', formatCoordinates(payload)) +
        buildParagraph('note', payload.note)
      );
    case 'link':
      return buildParagraph('name', payload.title) + buildLink('url', payload.url, payload.url);
    case 'time':
      return buildParagraph('body', payload.text);
    case 'phone':
      return (
        buildParagraph('name', payload.label) +
        buildLink('phone-number', buildCallUrl(payload.number), payload.number)
      );
    case 'image':
      return buildParagraph('body', payload.caption);
  }
}

function buildChecklistItem(item: ChecklistItem): string {
  return `<li class="${item.done ? 'checked' : 'unchecked'}">
    <span class="checkbox">${getCheckboxGlyph(item)}</span>${buildParagraph('body', item.text)}
  </li>`;
}

function buildLink(className: string, url: string, text: string): string {
  return `<p class="${className}"><a href="${escapeHtml(url)}">${escapeHtml(text)}</a></p>`;
}

function buildImage(image: Payload<'image'>, { imageUris, page }: BlockHtmlOptions): string {
  const uri = image.localUri && imageUris.get(image.localUri);
  if (!uri) {
    return buildParagraph('image-placeholder', 'Image not available');
  }
  const style = `width: ${getImageWidthPercentage(image, page).toFixed(2)}%`;
  return `<img src="${uri}" alt="${escapeHtml(image.caption ?? '')}" style="${style}">`;
}

/**
 * Fills the page's width unless that makes `image` too tall. The result is relative because WebKit
 * and Chromium print a CSS pixel at different sizes.
 */
function getImageWidthPercentage(image: Payload<'image'>, page: PageLayout): number {
  const contentWidth = page.width - 2 * page.margin;
  const maxHeight = (page.height - 2 * page.margin) * MAX_IMAGE_HEIGHT_RATIO;
  const maxWidth = (maxHeight * image.width) / image.height;
  return 100 * Math.min(1, maxWidth / contentWidth);
}
