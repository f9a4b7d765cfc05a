import type { GeoPoint } from './geo';
import { groupBlocksByDay, listBlocks } from './ordering';
import type { BlockOfKind } from './records';
import type { TripDocument } from './tripDocument';

/** The name of a location that neither the user nor the geocoder has named. */
export const FALLBACK_LOCATION_NAME = 'Pinned point';

/** Lists a day's location blocks in order or, without `dayId`, those of Trip Info and of every day. */
export function listLocationBlocks(
  document: TripDocument,
  dayId?: string | null,
): BlockOfKind<'location'>[] {
  const blocks = dayId
    ? listBlocks(document, dayId)
    : [...groupBlocksByDay(document).values()].flat();
  return blocks.filter(block => block.kind === 'location');
}

/** Builds the URL of a labelled pin: for Apple Maps, or for any app that handles `geo:` URIs. */
export function buildMapsAppUrl(
  { lat, lng, name }: GeoPoint & { name: string },
  format: 'apple' | 'geo',
): string {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // Parentheses delimit the label of a `geo:` URI, and `encodeURIComponent` leaves them as they are.
  const label = encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return format === 'geo'
    ? `geo:${coordinates}?q=${coordinates}(${label})`
    : `https://maps.apple.com/?ll=${coordinates}&q=${label}`;
}
