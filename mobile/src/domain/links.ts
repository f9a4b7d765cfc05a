import { INVISIBLE_CHARACTERS } from './text';

// A colon that is followed by a port number, as in "example.com:8080", does not end a scheme.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const WEB_URL = /^(https?):\/\/([^/?#]+)([/?#].*)?$/i;
const HOST_LABEL = String.raw`[\w\u00A1-\uFFFF-]+`;
const PORT = String.raw`(?::\d{1,5})?`;
const AUTHORITY = new RegExp(
  String.raw`^(?:[^\s@]+@)?(?:${HOST_LABEL}(?:\.${HOST_LABEL})*\.?|\[[\da-f:]+\])${PORT}$`,
  'i',
);
const BARE_DOMAIN = new RegExp(
  String.raw`^(?:${HOST_LABEL}\.)+[a-z\u00A1-\uFFFF]${HOST_LABEL}${PORT}(?:[/?#]|$)`,
  'i',
);

/**
 * Cleans a typed or pasted web address. A bare domain gets "https://".
 *
 * @returns `null` if `text` is not an http or https address.
 */
export function normalizeLinkUrl(text: string): string | null {
  const address = text.replace(INVISIBLE_CHARACTERS, '').trim();
  const isBareDomain = !SCHEME.test(address) && BARE_DOMAIN.test(address);
  const match = WEB_URL.exec(isBareDomain ? `https://${address}` : address);
  if (!match) {
    return null;
  }
  const [, scheme = '', authority = '', path = ''] = match;
  if (!AUTHORITY.test(authority) || /\s/.test(authority)) {
    return null;
  }
  return `${scheme.toLowerCase()}://${authority}${path.replace(/\s/g, encodeURIComponent)}`;
}

/** Returns the host of a normalized `url` in lower case, without credentials or "www.". */
export function getLinkHost(url: string): string {
  const authority = WEB_URL.exec(url)?.[2] ?? url;
  return authority.toLowerCase().replace(/^(?:.*@)?(?:www\.)?/, '');
}
