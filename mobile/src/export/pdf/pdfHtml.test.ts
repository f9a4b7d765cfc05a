import { buildBlock, buildChecklistItem, buildDay, buildDocument } from '../../../test/builders';
import { formatter } from '../../../test/formatter';
import { buildOneDayOutline } from '../../../test/outlineBuilders';
import { buildOutline } from '../outline';
import { PAGE_LAYOUTS } from './pageLayout';
import { buildPdfHtml } from './pdfHtml';

const MARKUP = '"><script>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;script&gt;';

const options = {
  formatter,
  page: PAGE_LAYOUTS.A4,
  imageUris: new Map([['photo.jpg', 'data:image/jpeg;base64,/9j/2Q==']]),
  fonts: [{ family: 'BricolageGrotesque-Bold', base64: 'AAEAAA==' }],
};

function buildHtmlWithBlock(kind, payload) {
  return buildPdfHtml(buildOneDayOutline([buildBlock(kind, { payload })]), options);
}

function extractText(html) {
  return html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

describe('buildPdfHtml', () => {
  it.each([
    ['location', { address: 'Av. Brasília' }, 'Belém Tower Av. Brasília 38.69160, -9.21600'],
    ['link', { title: 'Tickets' }, 'Tickets https://example.com'],
    ['phone', { label: 'Taxi' }, 'Taxi +351 210 000 000'],
    ['time', { end: '10:30' }, '09:00 – 10:30 Tram to the castle'],
    ['image', { localUri: null, caption: 'The river' }, 'The river Image not available'],
  ])('prints the fields of a %s block', (kind, payload, expected) => {
    expect(extractText(buildHtmlWithBlock(kind, payload))).toContain(expected);
  });

  it('prints "Nothing planned" for an empty day', () => {
    const html = buildPdfHtml(buildOneDayOutline([]), options);

    expect(extractText(html)).toContain('Belém Day 1 · Fri 4 Jun Nothing planned');
  });

  it.each([
    ['text', { body: MARKUP }],
    ['checklist', { title: MARKUP, items: [buildChecklistItem({ text: MARKUP })] }],
    ['location', { name: MARKUP, address: MARKUP, note: MARKUP }],
    ['link', { title: MARKUP, url: `https://example.com/${MARKUP}` }],
    ['time', { text: MARKUP }],
    ['phone', { label: MARKUP }],
    ['image', { caption: MARKUP }],
  ])('escapes every field of a %s block', (kind, payload) => {
    const html = buildHtmlWithBlock(kind, payload);

    expect(html).toContain(ESCAPED_MARKUP);
    expect(html).not.toContain('<script>');
  });

  it('escapes the title, the cover and day labels', () => {
    const document = buildDocument({
      trip: { title: MARKUP, coverEmoji: MARKUP },
      days: [buildDay({ label: MARKUP })],
    });

    const html = buildPdfHtml(buildOutline(document, null, formatter), options);

    expect(html).toContain(ESCAPED_MARKUP);
    expect(html).not.toContain('<script>');
  });

  it('forbids scripts and network requests', () => {
    expect(buildHtmlWithBlock('text')).toContain(
      `<meta http-equiv="Content-Security-Policy" content="default-src 'none';`,
    );
  });

  it('embeds the fonts', () => {
    expect(buildHtmlWithBlock('text')).toContain('url(data:font/ttf;base64,AAEAAA==)');
  });

  it.each([
    [600, 400, '100.00%'],
    [946, 2048, '45.58%'],
  ])('prints a %d×%d image at %s of the page width', (width, height, expected) => {
    expect(buildHtmlWithBlock('image', { width, height })).toContain(`style="width: ${expected}"`);
  });
});
