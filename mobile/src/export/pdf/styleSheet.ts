import type { PdfFont } from '../../services/pdfRenderer';
import { palettes } from '../../theme/palettes';
import { fonts, radii } from '../../theme/tokens';

const colors = palettes.light;
/** Fits the widest clock format, "10:00 a. m.". */
const GUTTER_WIDTH = '96px';

// The system's fonts supply the scripts that the app's fonts lack.
const SANS_FALLBACK = '-apple-system, sans-serif';
const MONO_FALLBACK = 'ui-monospace, monospace';

const BASE_RULES = `
  * { margin: 0; padding: 0; box-sizing: border-box; }
  html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body {
    color: ${colors.textPrimary};
    font: 400 13.5px/20px '${fonts.regular}', ${SANS_FALLBACK};
    overflow-wrap: anywhere;
  }
  /* A ligature would redraw typed sequences such as "://" and "->". */
  body * { font-variant-ligatures: none !important; }
  h1, h2, p { white-space: pre-wrap; unicode-bidi: plaintext; text-align: left; }
  a { color: inherit; text-decoration: none; }
  .metadata {
    color: ${colors.textSecondary};
    font: 400 11px/18px '${fonts.mono}', ${MONO_FALLBACK};
  }
  .unbreakable, li { break-inside: avoid; }
  .reserves-lines { padding-bottom: 120px; margin-bottom: -120px; }
`;

// Space is added above elements only: space below the last one can start a blank page.
const HEADING_RULES = `
  .cover, .heading { display: flex; align-items: center; }
  .titles { flex: 1; min-width: 0; }
  .cover { gap: 24px; padding: 26px 30px; border-radius: ${radii.card}px; }
  h1 { font: 700 36px/40px '${fonts.bold}', ${SANS_FALLBACK}; letter-spacing: -1px; }
  .dates { margin-top: 8px; font: 400 12.5px/18px '${fonts.mono}', ${MONO_FALLBACK}; }
  .emoji { max-width: 30%; font-size: 64px; line-height: 76px; }

  section { margin-top: 32px; }
  .heading { padding-bottom: 10px; border-bottom: 1px solid ${colors.textPrimary}; }
  h2 { font: 700 21px/25px '${fonts.bold}', ${SANS_FALLBACK}; letter-spacing: -0.4px; }
  .date-tile {
    min-width: 46px;
    margin-right: calc(${GUTTER_WIDTH} - 46px);
    padding: 6px;
    border-radius: ${radii.tile}px;
    background: ${colors.accentSubtle};
    color: ${colors.accentText};
    font: 700 19px/21px '${fonts.bold}', ${SANS_FALLBACK};
    text-align: center;
  }
  .weekday { font: 500 10px/13px '${fonts.monoMedium}', ${MONO_FALLBACK}; text-align: center; }
  .empty { padding: 10px 0 0 ${GUTTER_WIDTH}; color: ${colors.textSecondary}; }
  .cover + .empty { padding: 28px 30px 0; }
`;

const BLOCK_RULES = `
  .block { margin-top: 8px; padding-top: 8px; border-top: 1px solid ${colors.border}; }
  .heading + .block, .reserves-lines + .block { margin-top: 0; border-top-color: transparent; }
  /* A gutter without height keeps the content in block flow, which WebKit paginates by line. */
  .gutter { width: ${GUTTER_WIDTH}; height: 0; }
  .content { min-height: 20px; margin-left: ${GUTTER_WIDTH}; }
  .kind { color: ${colors.textSecondary}; font: 400 10.5px/21px '${fonts.mono}', ${MONO_FALLBACK}; }
  .start-time, .end-time { color: ${colors.accentText}; letter-spacing: -0.3px; white-space: nowrap; }
  .start-time { font: 500 14px/20px '${fonts.monoMedium}', ${MONO_FALLBACK}; }
  .end-time { font: 400 11px/14px '${fonts.mono}', ${MONO_FALLBACK}; }
  .gutter:has(.end-time) + .content { min-height: 34px; }

  .name { font: 600 13.5px/20px '${fonts.semiBold}', ${SANS_FALLBACK}; }
  .note { margin-top: 3px; color: ${colors.textSecondary}; }
  .source-day {
    color: ${colors.accentText};
    font: 500 11px/20px '${fonts.monoMedium}', ${MONO_FALLBACK};
  }
  .url { font: 400 11.5px/20px '${fonts.mono}', ${MONO_FALLBACK}; word-break: break-all; }
  .phone-number { font: 400 13px/20px '${fonts.mono}', ${MONO_FALLBACK}; }

  li { display: flex; padding-top: 2px; }
  /* Without a font that has both glyphs, iOS draws the checked box as an emoji. */
  .checkbox { flex: 0 0 22px; font: 16px/19px Menlo, 'Apple Symbols', 'DejaVu Sans', sans-serif; }
  .checked { color: ${colors.textSecondary}; }
  .checked .checkbox { color: ${colors.accent}; }

  img, .image-placeholder { display: block; margin: 9px auto 0; border-radius: ${radii.tile}px; }
  img { border: 1px solid ${colors.border}; }
  .image-placeholder {
    padding: 32px;
    border: 1px dashed ${colors.iconMuted};
    color: ${colors.textSecondary};
    text-align: center;
  }
`;

/**
 * Each family has one face, which serves every weight. Printing does not wait for fonts, so
 * `font-display` keeps the text visible if one has not loaded.
 */
function buildFontFace({ family, base64 }: PdfFont): string {
  return `@font-face {
    font-family: '${family}';
    font-weight: 100 900;
    font-display: swap;
    src: url(data:font/ttf;base64,${base64});
  }`;
}

export function buildStyleSheet(embeddedFonts: readonly PdfFont[]): string {
  return embeddedFonts.map(buildFontFace).join('') + BASE_RULES + HEADING_RULES + BLOCK_RULES;
}
