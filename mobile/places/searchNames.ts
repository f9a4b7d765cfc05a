import { splitSearchWords } from '../src/geocoding/searchWords';

interface NamedPlace {
  name: string;
  aliases: string[];
}

export function getSearchName(name: string): string {
  return splitSearchWords(name).join(' ');
}

/** Returns the distinct searchable forms of a place's name and aliases, that of `name` first. */
export function getSearchNames({ name, aliases }: NamedPlace): string[] {
  // "O'Hare" and "Senso-ji" are also typed as one word.
  const joinedName = name.replace(/['’]|-(?=\p{Ll}+(?: |$))/gu, '');
  return [...new Set([name, joinedName, ...aliases].map(getSearchName))].filter(Boolean);
}

export function hasName(place: NamedPlace, name: string): boolean {
  return getSearchNames(place).includes(getSearchName(name));
}
