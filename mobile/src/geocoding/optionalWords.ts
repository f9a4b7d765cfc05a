import type { PlaceKind } from './geocoder';

const STOP_WORDS = new Set(
  'the of in at on near and de del della di da do du des la le el il los las'.split(' '),
);

/** Words that describe a kind of place, and that a query may add to a name that lacks them. */
const KIND_WORDS: Record<PlaceKind, string> = {
  country: '',
  region: 'region state province island islands',
  city: 'city town village old downtown centre center island',
  neighborhood: 'neighborhood neighbourhood district quarter area barrio bairro quartier',
  airport:
    'airport international intl terminal 1 2 3 4 5 t1 t2 t3 t4 t5 aeroport aeroporto aeropuerto flughafen',
  station:
    'station train railway amtrak eurostar shinkansen main central terminal gare stazione estacion estacao bahnhof',
  landmark:
    'temple shrine church cathedral basilica mosque monastery palace castle fortress tower building square street statue monument memorial museum ruins',
  museum: 'museum gallery art museo musee museu',
  market: 'market food night street mercado mercato marche',
  park: 'national park gardens mountain waterfall',
  beach: 'beach playa praia plage',
};

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Whether a place of `kind` can match a query even though its names lack the query's `word`. */
export function isOptionalWord(word: string, kind: PlaceKind): boolean {
  return isStopWord(word) || ` ${KIND_WORDS[kind]}`.includes(` ${word}`);
}
