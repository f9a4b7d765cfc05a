import { hasName } from './searchNames';
import type { SourcePlace } from './sourcePlace';
import { createSpatialLookup } from './spatialLookup';

const DUPLICATE_RADIUS_METERS = 3000;
const CITY_DUPLICATE_RADIUS_METERS = 25_000;

/**
 * Combines both lists. A landmark replaces a nearby imported place that has its kind and one of its
 * names, and inherits the aliases and any higher importance of that place.
 */
export function mergeLandmarks(
  landmarks: SourcePlace[],
  importedPlaces: SourcePlace[],
): SourcePlace[] {
  const findImportedPlaces = createSpatialLookup(importedPlaces);
  const places = new Set(importedPlaces);
  for (const landmark of landmarks) {
    const radiusMeters =
      landmark.kind === 'city' ? CITY_DUPLICATE_RADIUS_METERS : DUPLICATE_RADIUS_METERS;
    const duplicates = findImportedPlaces(landmark, radiusMeters).filter(place =>
      isDuplicate(place, landmark),
    );
    duplicates.forEach(duplicate => places.delete(duplicate));
    const versions = [landmark, ...duplicates];
    places.add({
      ...landmark,
      aliases: versions.flatMap(place => place.aliases),
      importance: Math.max(...versions.map(place => place.importance)),
    });
  }
  return [...places];
}

function isDuplicate(place: SourcePlace, landmark: SourcePlace): boolean {
  // GeoNames lists some sights, such as Times Square, as neighborhoods.
  const isComparable = place.kind === landmark.kind || place.kind === 'neighborhood';
  return isComparable && hasName(landmark, place.name);
}
