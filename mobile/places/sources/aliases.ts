import { memoize } from 'lodash';

import type { Town } from './geonames';

const MIN_POPULATION_FOR_LATIN_ALIASES = 20_000;
const MIN_POPULATION_FOR_INITIALS = 800_000;

const LATIN_PATTERN = /^[\p{Script=Latin}\P{L}]+$/u;

/** The Unicode scripts of the ISO 15924 codes that are not Unicode scripts themselves. */
const UNICODE_SCRIPTS: Record<string, string[]> = {
  Hans: ['Hani'],
  Hant: ['Hani'],
  Jpan: ['Hani', 'Hira', 'Kana'],
  Kore: ['Hang'],
};

const getLocalScriptPattern = memoize((countryCode: string): RegExp => {
  const { script = 'Latn' } = new Intl.Locale('und', { region: countryCode }).maximize();
  const unicodeScripts = UNICODE_SCRIPTS[script] ?? [script];
  return new RegExp(unicodeScripts.map(name => `\\p{Script=${name}}`).join('|'), 'u');
});

/** Selects a name in the local script for any town, and more names the larger the town is. */
export function selectLocalAliases(town: Town): string[] {
  const aliases = town.aliases.filter(alias =>
    LATIN_PATTERN.test(alias)
      ? town.population >= MIN_POPULATION_FOR_LATIN_ALIASES
      : getLocalScriptPattern(town.countryCode).test(alias),
  );
  const initials = town.name.match(/(?<=^| )[A-Z]/g) ?? [];
  const isKnownByInitials = town.population >= MIN_POPULATION_FOR_INITIALS && initials.length > 1;
  return isKnownByInitials ? [...aliases, initials.join('')] : aliases;
}
