import { groupBy, maxBy, meanBy, minBy, sumBy } from 'lodash';

import { getDistanceMeters } from '../../src/domain/geo';
import type { SourcePlace } from '../sourcePlace';
import type { Town } from './geonames';
import { getCountryNames, getCountryRegion, getDivisionName } from './regions';
import { getImportance, isCapital } from './towns';

const COUNTRY_IMPORTANCE = 64;
/** A division ranks below a city of the same population. */
const DIVISION_PENALTY = 12;

/** Lists each country at its capital, except for city-states. */
export function listCountries(towns: Town[]): SourcePlace[] {
  return Object.entries(groupBy(towns, 'countryCode')).flatMap(([countryCode, countryTowns]) => {
    const [name, ...aliases] = getCountryNames(countryCode);
    const capital = countryTowns.find(isCapital) ?? maxBy(countryTowns, 'population');
    if (!name || !capital || capital.name === name) {
      return [];
    }
    return {
      name,
      aliases,
      lat: capital.lat,
      lng: capital.lng,
      kind: 'country',
      importance: COUNTRY_IMPORTANCE,
      region: { label: '', names: [] },
    };
  });
}

/** Lists each state or province at its most central town, unless it is named after its main city. */
export function listDivisions(towns: Town[]): SourcePlace[] {
  return Object.values(groupBy(towns, 'divisionCode')).flatMap(divisionTowns => {
    const centroid = { lat: meanBy(divisionTowns, 'lat'), lng: meanBy(divisionTowns, 'lng') };
    const centralTown = minBy(divisionTowns, town => getDistanceMeters(centroid, town));
    const mainCity = maxBy(divisionTowns, 'population');
    const name = mainCity && getDivisionName(mainCity);
    if (!name || !centralTown || name.includes(mainCity.name) || mainCity.name.includes(name)) {
      return [];
    }
    return {
      name,
      aliases: [],
      lat: centralTown.lat,
      lng: centralTown.lng,
      kind: 'region',
      importance: getImportance(sumBy(divisionTowns, 'population')) - DIVISION_PENALTY,
      region: getCountryRegion(mainCity.countryCode),
    };
  });
}
