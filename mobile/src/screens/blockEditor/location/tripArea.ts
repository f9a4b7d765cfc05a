import type { GeoPoint } from '../../../domain/geo';
import { listLocationBlocks } from '../../../domain/locations';
import type { TripDocument } from '../../../domain/tripDocument';
import type { Geocoder, PlaceKind } from '../../../geocoding/geocoder';
import { findTitlePlace } from '../../../geocoding/titlePlace';

const DISTRICT_ZOOM = 13;
const AREA_ZOOM: Partial<Record<PlaceKind, number>> = { country: 4.5, region: 7, city: 12 };

export interface TripArea {
  center: GeoPoint;
  zoom: number;
}

/**
 * Finds where a new location is likely to be: at the last one of the day or else of the trip, or
 * at the place that the trip's title names.
 */
export async function findTripArea(
  geocoder: Geocoder,
  document: TripDocument,
  dayId: string | null,
): Promise<TripArea | null> {
  const lastBlock =
    listLocationBlocks(document, dayId).at(-1) ?? listLocationBlocks(document).at(-1);
  if (lastBlock) {
    const { lat, lng } = lastBlock.payload;
    return { center: { lat, lng }, zoom: DISTRICT_ZOOM };
  }
  const place = await findTitlePlace(geocoder, document.trip.title).catch(() => null);
  return (
    place && {
      center: { lat: place.lat, lng: place.lng },
      zoom: AREA_ZOOM[place.kind] ?? DISTRICT_ZOOM,
    }
  );
}
