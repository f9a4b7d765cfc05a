import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodePlaceIndex } from './encodePlaceIndex';
import { mergeLandmarks } from './mergeLandmarks';
import { readAirports } from './sources/airports';
import { listCountries, listDivisions } from './sources/areas';
import { readTowns } from './sources/geonames';
import { convertLandmark, findLandmarkTown, readLandmarks } from './sources/landmarks';
import { readStations } from './sources/stations';
import { convertTown, linkParentCities } from './sources/towns';
import { createSpatialLookup } from './spatialLookup';

const OUTPUT_PATH = path.join(__dirname, '../src/geocoding/generated/placeIndex.json');

async function buildPlaceIndex(): Promise<void> {
  const towns = linkParentCities(readTowns());
  const findTowns = createSpatialLookup(towns);
  const landmarks = readLandmarks().map(row => ({ row, town: findLandmarkTown(row, findTowns) }));
  const destinations = new Set(landmarks.map(landmark => landmark.town));

  const places = mergeLandmarks(
    landmarks.map(({ row, town }) => convertLandmark(row, town, findTowns)),
    [
      ...listCountries(towns),
      ...listDivisions(towns),
      ...towns.map(town => convertTown(town, destinations.has(town))),
      ...readAirports(findTowns),
      ...(await readStations(findTowns)),
    ],
  );

  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, JSON.stringify(encodePlaceIndex(places)));
  console.log(`Wrote ${places.length} places to ${path.relative(process.cwd(), OUTPUT_PATH)}`);
}

void buildPlaceIndex();
