import { readdirSync } from 'node:fs';
import path from 'node:path';

import { maxBy, union } from 'lodash';
import { z } from 'zod';

import { getDistanceMeters } from '../../src/domain/geo';
import { PLACE_KINDS, type PlaceKind } from '../../src/geocoding/geocoder';
import { readTsvFile } from '../dataFiles';
import { hasName } from '../searchNames';
import type { SourcePlace } from '../sourcePlace';
import type { SpatialLookup } from '../spatialLookup';
import type { Town } from './geonames';
import { getCityRegion, getDivisionRegion } from './regions';
import { getImportance } from './towns';

const LANDMARKS_DIRECTORY = path.join(__dirname, '../landmarks');

const BASE_IMPORTANCE = 44;
/** Of two landmarks with one name, that in the larger city ranks first. */
const CITY_IMPORTANCE_WEIGHT = 0.2;

const DEFAULT_MAX_DISTANCE_METERS = 25_000;
/** Kinds that can lie in open country, where `city` is the nearest well-known town. */
const MAX_DISTANCE_METERS: Partial<Record<PlaceKind, number>> = {
  landmark: 50_000,
  beach: 50_000,
  city: 50_000,
  park: 100_000,
  region: 100_000,
};

const landmarkSchema = z.object({
  country: z.string().length(2),
  city: z.string().min(1),
  kind: z.enum(PLACE_KINDS),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
  name: z.string().min(1),
  aliases: z.string().optional(),
});

type Landmark = z.infer<typeof landmarkSchema>;

export function readLandmarks(): Landmark[] {
  return readdirSync(LANDMARKS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.tsv'))
    .flatMap(fileName => readTsvFile(path.join(LANDMARKS_DIRECTORY, fileName), landmarkSchema));
}

/** @throws Error if `landmark` is implausibly far from the town that its `city` names. */
export function findLandmarkTown(landmark: Landmark, findTowns: SpatialLookup<Town>): Town {
  const { name, kind, city, country } = landmark;
  const maxDistanceMeters = MAX_DISTANCE_METERS[kind] ?? DEFAULT_MAX_DISTANCE_METERS;
  const towns = findTowns(landmark, maxDistanceMeters).filter(
    town => town.countryCode === country && hasName(town, city),
  );
  const town = maxBy(towns, 'population');
  if (!town) {
    throw new Error(
      `Landmark "${name}" is not within ${maxDistanceMeters} m of city "${city}" in ${country}`,
    );
  }
  return town;
}

export function convertLandmark(
  landmark: Landmark,
  town: Town,
  findTowns: SpatialLookup<Town>,
): SourcePlace {
  const { name, lat, lng, kind } = landmark;
  const isInTown =
    kind !== 'region' &&
    kind !== 'city' &&
    getDistanceMeters(landmark, town) <= DEFAULT_MAX_DISTANCE_METERS;
  const region = isInTown ? getCityRegion(town) : getDivisionRegion(town);
  // A query may name the large city nearby, as "Vatican Museums Rome" does.
  const largestCity = maxBy(findTowns(landmark, DEFAULT_MAX_DISTANCE_METERS), 'population') ?? town;
  return {
    name,
    aliases: landmark.aliases?.split(';') ?? [],
    lat,
    lng,
    kind,
    importance: BASE_IMPORTANCE + CITY_IMPORTANCE_WEIGHT * getImportance(town.population),
    region: { ...region, names: union(region.names, [town.name, largestCity.name]) },
  };
}
