import { createValidPoint, parseCoordinateText } from './coordinateText';
import type { GeoPoint } from './geo';

export type ParsedLocationText =
  | { type: 'point'; lat: number; lng: number; name: string | null; address?: string }
  /** A map link that only its provider's server can resolve. */
  | { type: 'shortLink' }
  /** A map link that holds at most a name or an address. */
  | { type: 'linkWithoutPoint'; query: string | null };

/** A part of a link that may hold coordinates, a name, or both. */
type LinkField = string | null | undefined;

const SHORT_LINK_PATTERN =
  /^(?:maps\.app\.goo\.gl|goo\.gl\/maps|maps\.apple(?:\.com)?\/p|(?:osm|openstreetmap)\.org\/go)\//;
const GOOGLE_DOMAIN = String.raw`google\.(?:com|(?:com?\.)?[a-z]{2})`;
const GOOGLE_LINK_PATTERN = new RegExp(
  String.raw`^(?:maps\.${GOOGLE_DOMAIN}|${GOOGLE_DOMAIN}/maps)(?:/|$)`,
);
const APPLE_LINK_PATTERN = /^maps\.apple(?:\.com)?\//;
const OPENSTREETMAP_LINK_PATTERN = /^(?:osm|openstreetmap)\.org\//;
/** Matches "38.7,-9.1", "loc:38.7,-9.1", "Castle@38.7,-9.1" and "38.7,-9.1 (Castle)". */
const LABELLED_POINT_PATTERN =
  /^(?:loc: ?|([^@]*)@)?(-?\d+(?:\.\d+)?), *(-?\d+(?:\.\d+)?)(?: ?\((.*)\))?$/;

/**
 * Parses pasted coordinates, or a Google Maps, Apple Maps, OpenStreetMap or `geo:` link, without
 * network access. Returns `null` unless the whole of `text` is one of these.
 */
export function parseLocationText(text: string): ParsedLocationText | null {
  const trimmedText = text.trim();
  const point = parseCoordinateText(trimmedText);
  if (point) {
    return { type: 'point', ...point, name: null };
  }
  const url = parseUrl(trimmedText);
  return url && parseMapLink(url);
}

function parseUrl(text: string): URL | null {
  // A `geo:` label is often left unencoded; in a web link, whitespace starts other text.
  if (/\s/.test(text) && !/^geo:.*$/i.test(text)) {
    return null;
  }
  const href = /^(?:https?|geo):/i.test(text) ? text : `https://${text}`;
  return URL.canParse(href) ? new URL(href) : null;
}

function parseMapLink(url: URL): ParsedLocationText | null {
  if (url.protocol === 'geo:') {
    return combineFields(getGeoUriFields(url));
  }
  const hostAndPath = url.hostname.replace(/^www\./, '') + url.pathname;
  if (SHORT_LINK_PATTERN.test(hostAndPath)) {
    return { type: 'shortLink' };
  }
  if (GOOGLE_LINK_PATTERN.test(hostAndPath)) {
    return combineFields(getGoogleFields(url));
  }
  if (APPLE_LINK_PATTERN.test(hostAndPath)) {
    return parseAppleLink(url);
  }
  if (OPENSTREETMAP_LINK_PATTERN.test(hostAndPath)) {
    return combineFields(getOpenStreetMapFields(url));
  }
  return null;
}

function getGeoUriFields(url: URL): LinkField[] {
  return [url.searchParams.get('q'), /^[-\d.]+, ?[-\d.]+/.exec(url.pathname)?.[0]];
}

function getGoogleFields(url: URL): LinkField[] {
  const [, , mode = '', ...segments] = url.pathname.split('/').map(decodePathSegment);
  const data = url.searchParams.get('data') ?? decodePathSegment(url.pathname);
  const subjects = segments.filter(segment => segment !== '' && !/^(?:@|\w+=)/.test(segment));
  const queries = getParameters(url, ['q', 'query', 'destination', 'daddr']);
  const viewport = /\/@([-\d.]+,[-\d.]+)/.exec(url.pathname)?.[1];
  // `data` also lists places viewed earlier, and a route's earlier stops; the last one is meant.
  const marker = /^.*!3d([-\d.]+)!4d([-\d.]+)/.exec(data)?.slice(1).join();
  const destination = /^.*!1d([-\d.]+)!2d([-\d.]+)/.exec(data)?.slice(1).reverse().join();

  switch (mode) {
    case 'place':
      return [marker, subjects[0], ...queries, viewport];
    // The viewport of a search or a route is not centred on the place that the link names.
    case 'search':
      return [marker, subjects[0], ...queries];
    case 'dir':
      return [subjects[subjects.length - 1], destination, ...queries];
    default:
      return [marker, ...queries, viewport, ...getParameters(url, ['ll', 'center', 'viewpoint'])];
  }
}

function parseAppleLink(url: URL): ParsedLocationText {
  const location = combineFields(getAppleFields(url));
  const address = url.searchParams.get('address')?.trim();
  return location.type === 'point' && address && address !== location.name
    ? { ...location, address }
    : location;
}

function getAppleFields(url: URL): LinkField[] {
  const markers = getParameters(url, ['coordinate', 'll']);
  const subjects = getParameters(url, ['name', 'q', 'query', 'address', 'destination', 'daddr']);
  const viewport = subjects.some(Boolean) ? null : url.searchParams.get('center');
  return [...markers, ...subjects, viewport];
}

function getOpenStreetMapFields(url: URL): LinkField[] {
  const markers = [getParameters(url, ['mlat', 'mlon']), getParameters(url, ['lat', 'lon'])]
    .filter(coordinates => coordinates.every(Boolean))
    .map(coordinates => coordinates.join());
  const viewport = /map=[\d.]+\/([-\d.]+)\/([-\d.]+)/.exec(url.hash)?.slice(1).join();
  return [...markers, url.searchParams.get('query'), viewport];
}

function getParameters(url: URL, names: string[]): LinkField[] {
  return names.map(name => url.searchParams.get(name));
}

/** Decodes "+" and percent escapes. Unlike `decodeURIComponent`, accepts a truncated escape. */
function decodePathSegment(segment: string): string {
  return new URLSearchParams(`segment=${segment.replace(/&/g, '%26')}`).get('segment') ?? '';
}

/** Takes the first point and the first name in `fields`, which are in order of precedence. */
function combineFields(fields: LinkField[]): ParsedLocationText {
  const parsedFields = fields.map(field => parseField(field?.trim() ?? ''));
  const point = parsedFields.find(field => field.point)?.point;
  const name = parsedFields.find(field => field.name)?.name ?? null;
  return point ? { type: 'point', ...point, name } : { type: 'linkWithoutPoint', query: name };
}

function parseField(field: string): { point: GeoPoint | null; name?: string } {
  const match = LABELLED_POINT_PATTERN.exec(field);
  if (match) {
    const [, leadingLabel, lat, lng, trailingLabel] = match;
    const name = (trailingLabel ?? leadingLabel)?.trim();
    return { point: createValidPoint(Number(lat), Number(lng)), name };
  }
  const point = parseCoordinateText(field);
  return point || field.startsWith('place_id:') ? { point } : { point, name: field };
}
