import path from 'node:path';

import { z } from 'zod';

import { type GeoPoint, getDistanceMeters } from '../../src/domain/geo';
import type { PlaceKind } from '../../src/geocoding/geocoder';
import { createOfflineGeocoder } from '../../src/geocoding/offlineGeocoder';
import { readTsvFile } from '../dataFiles';

const CITY_TOLERANCES = { city: 15_000, neighborhood: 5000, region: 50_000 };
const SITE_TOLERANCES = { landmark: 600, museum: 600, market: 600, park: 2000, beach: 2000 };

/** Per query category, the kinds of result that count, and their maximum distance from the label. */
const TOLERANCES_METERS: Record<string, Partial<Record<PlaceKind, number>>> = {
  city: CITY_TOLERANCES,
  'local spelling': CITY_TOLERANCES,
  airport: { airport: 5000 },
  station: { station: 600 },
  neighborhood: { neighborhood: 2500, city: 2500 },
  landmark: SITE_TOLERANCES,
  'landmark and city': SITE_TOLERANCES,
};

const labelledQuerySchema = z.object({
  category: z.enum(Object.keys(TOLERANCES_METERS)),
  query: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
});

type LabelledQuery = z.infer<typeof labelledQuerySchema>;

export function readLabelledQueries(setName: string): LabelledQuery[] {
  return readTsvFile(path.join(__dirname, `${setName}.tsv`), labelledQuerySchema);
}

/** Returns the 1-based rank of the labelled place in the results, or Infinity if it is absent. */
export async function findExpectedRank(
  label: LabelledQuery,
  referencePoint?: GeoPoint,
): Promise<number> {
  const places = await createOfflineGeocoder().searchPlaces(label.query, referencePoint);
  const tolerances = TOLERANCES_METERS[label.category];
  const index = places.findIndex(
    place => getDistanceMeters(place, label) < (tolerances?.[place.kind] ?? 0),
  );
  return index === -1 ? Infinity : index + 1;
}
