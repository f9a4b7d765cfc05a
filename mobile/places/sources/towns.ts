import { groupBy, minBy, orderBy } from 'lodash';

import { type GeoPoint, getDistanceMeters } from '../../src/domain/geo';
import type { SourcePlace } from '../sourcePlace';
import { selectLocalAliases } from './aliases';
import type { Town } from './geonames';
import { getCityRegion, getDivisionRegion } from './regions';

const MIN_PARENT_POPULATION = 50_000;
const MIN_BOROUGH_POPULATION = 200_000;
const DEFAULT_POPULATION = 1000;
const CAPITAL_BONUS = 4;
const DESTINATION_BONUS = 5;
/** A village with landmarks, such as Hallstatt, ranks like a large city. */
const MIN_DESTINATION_IMPORTANCE = 56;

/** Radii in meters per square root of population: 4 km and 10 km for a city of a million. */
const CORE_RADIUS_FACTOR = 4;
const URBAN_RADIUS_FACTOR = 10;

/** Sets `parentCity` and `boroughNames` where a town lies within a larger city of its division. */
export function linkParentCities(towns: Town[]): Town[] {
  const townsByDivision = groupBy(orderBy(towns, 'population', 'desc'), 'divisionCode');
  return Object.values(townsByDivision).flatMap(divisionTowns => {
    const cities: Town[] = [];
    return divisionTowns.map(town => {
      const mayBeDistrict = town.featureCode === 'PPLX' || town.featureCode === '';
      const radiusFactor = mayBeDistrict ? URBAN_RADIUS_FACTOR : CORE_RADIUS_FACTOR;
      const parentCity = findEnclosingCity(town, cities, radiusFactor);
      if (parentCity && !isCapital(town)) {
        if (town.population >= MIN_BOROUGH_POPULATION) {
          parentCity.boroughNames.push(town.name);
        }
        return { ...town, parentCity };
      }
      if (town.population >= MIN_PARENT_POPULATION) {
        cities.push(town);
      }
      return town;
    });
  });
}

/** Returns the large city among `towns` whose estimated area contains `point`. */
export function findEnclosingCity(
  point: GeoPoint,
  towns: Town[],
  radiusFactor = URBAN_RADIUS_FACTOR,
): Town | undefined {
  const getRelativeDistance = (town: Town) =>
    getDistanceMeters(point, town) / Math.sqrt(town.population);
  const cities = towns.filter(town => !town.parentCity && town.population >= MIN_PARENT_POPULATION);
  const city = minBy(cities, getRelativeDistance);
  return city && getRelativeDistance(city) <= radiusFactor ? city : undefined;
}

/** @param isDestination - Whether the landmark list has an entry in `town`. */
export function convertTown(town: Town, isDestination: boolean): SourcePlace {
  const importance = getImportance(town.population) + (isCapital(town) ? CAPITAL_BONUS : 0);
  const foreignAliases = isDestination || isCapital(town) ? town.aliases : [];
  return {
    name: town.name,
    aliases: [...selectLocalAliases(town), ...foreignAliases],
    lat: town.lat,
    lng: town.lng,
    kind: town.parentCity ? 'neighborhood' : 'city',
    importance: isDestination
      ? Math.max(importance + DESTINATION_BONUS, MIN_DESTINATION_IMPORTANCE)
      : importance,
    region: town.parentCity ? getCityRegion(town.parentCity) : getDivisionRegion(town),
  };
}

export function getImportance(population: number): number {
  return 10 * Math.log10(population || DEFAULT_POPULATION);
}

export function isCapital(town: Town): boolean {
  return town.featureCode === 'PPLC';
}
