import { compact, uniq } from 'lodash';

import { splitSearchWords } from '../src/geocoding/searchWords';
import type { SourcePlace } from './sourcePlace';

const MIN_IMPORTANCE_FOR_JOINED_NAMES = 50;

export function getSearchName(name: string): string {
  return splitSearchWords(name).join(' ');
}

/** Returns the distinct searchable forms of a place's name and aliases, that of `name` first. */
export function getSearchNames({ name, aliases, importance }: SourcePlace): string[] {
  const searchName = getSearchName(name);
  // "La Guardia", "O'Hare" and "Senso-ji" are also typed as one word.
  const joinedNames = [searchName.replace(' ', ''), getSearchName(name.replace(/['’]/g, ''))];
  return uniq(
    compact([
      searchName,
      ...aliases.map(getSearchName),
      ...(importance >= MIN_IMPORTANCE_FOR_JOINED_NAMES ? joinedNames : []),
    ]),
  );
}

export function hasName(place: Pick<SourcePlace, 'name' | 'aliases'>, name: string): boolean {
  return [place.name, ...place.aliases].map(getSearchName).includes(getSearchName(name));
}
