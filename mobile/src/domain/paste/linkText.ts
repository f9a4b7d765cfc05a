import { isPriceOrTimePair } from '../coordinateText';
import { MAX_LENGTH } from '../limits';
import { normalizeLinkUrl } from '../links';
import { parseLocationText } from '../locationText';
import type { BlockDraft } from '../payloads';
import { countCodePoints } from '../text';
import { splitLines } from './checklistText';

/** Without a scheme, "ticket.pdf" and "St.Pancras" look like domains too. */
const CERTAIN_URL_PATTERNS = [
  /^(?:https?:\/\/|www\.)/i,
  /^[\w.-]+\.(?:com|org|net|info|travel|app|io|co|gov|edu|eu|uk|ie|de|at|ch|fr|be|nl|es|pt|it|gr|dk|se|no|fi|is|cz|pl|ca|mx|br|au|nz|jp|kr|in)(?:[/?#]|$)/,
  /^[a-z\d.-]+\.[a-z]{2,}\/./,
];

/** "Tickets: https://…" or a title line above a link, but not a sentence that ends in one. */
const LABEL_BEFORE_URL = /^(.*\S)\s+(\S*[^\s.,;:!?])$/;
const LABEL_BEFORE_COORDINATES = /^(.*?\S)(?::\s|[^\S\n]*\n)\s*(\S.*)$/;

/** Parses `text` that is, as a whole, a point on the map or a web address. */
export function parseLinkOrLocation(text: string, label: string | null = null): BlockDraft | null {
  if (text.length > MAX_LENGTH.linkUrl) {
    return null;
  }
  const location = parseLocationText(text);
  if (location?.type === 'point' && !isPriceOrTimePair(text)) {
    const { lat, lng, address = null } = location;
    const name = location.name ?? label ?? '';
    const note = label === name ? null : label;
    return { kind: 'location', payload: { name, lat, lng, address, note } };
  }
  const url = isCertainUrl(text) ? normalizeLinkUrl(text) : null;
  return url === null ? null : { kind: 'link', payload: { url, title: label } };
}

/** Parses one short line of text that is followed by a point or a web address. */
export function parseLabelledLinkOrLocation(text: string): BlockDraft | null {
  if (text.length > MAX_LENGTH.linkTitle + MAX_LENGTH.linkUrl) {
    return null;
  }
  for (const pattern of [LABEL_BEFORE_URL, LABEL_BEFORE_COORDINATES]) {
    const [, prefix = '', value = ''] = pattern.exec(text) ?? [];
    const label = prefix.replace(/(?::| [-–—|])$/, '').trim();
    const isLabel =
      countCodePoints(label) <= MAX_LENGTH.linkTitle && !label.split(/\s/).some(isCertainUrl);
    const draft = isLabel && parseLinkOrLocation(value, label || null);
    if (draft) {
      return draft;
    }
  }
  return null;
}

/** Parses the three lines that a maps app shares: a name, an address and a link to the point. */
export function parseSharedPlace(text: string): BlockDraft | null {
  const [name, address, link, ...otherLines] = splitLines(text);
  if (!name || !address?.includes(',') || !link || otherLines.length > 0) {
    return null;
  }
  const draft = parseLinkOrLocation(link, name);
  return draft?.kind === 'location' && isCertainUrl(link) && !/https?:/i.test(name + address)
    ? { ...draft, payload: { ...draft.payload, address } }
    : null;
}

function isCertainUrl(text: string): boolean {
  return !/\s/.test(text) && CERTAIN_URL_PATTERNS.some(pattern => pattern.test(text));
}
