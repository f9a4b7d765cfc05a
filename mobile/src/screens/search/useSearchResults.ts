import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { toCalendarDate } from '../../domain/dates';
import { groupTrips } from '../../domain/today';
import {
  buildSearchIndex,
  parseSearchTerms,
  type SearchEntry,
  searchIndex,
} from '../../domain/tripSearch';
import { useRuntime } from '../../hooks/useRuntime';

/** Searches the trips that are not deleted, in the order of the Trips tab. */
export function useSearchResults(query: string): { terms: string[]; results: SearchEntry[] } {
  const { tripStore, services } = useRuntime();
  const [documents, setDocuments] = useState(tripStore.state.getState().documents);

  // An edit in an opened result must not rebuild the index of the screen below it.
  useFocusEffect(
    useCallback(() => {
      setDocuments(tripStore.state.getState().documents);
      return tripStore.state.subscribe(state => setDocuments(state.documents));
    }, [tripStore]),
  );

  const index = useMemo(() => {
    const trips = Object.values(documents).map(document => document.trip);
    const { featured, upcoming, past } = groupTrips(trips, toCalendarDate(services.getNow()));
    const orderedTrips = [...featured, ...upcoming, ...past];
    return buildSearchIndex(orderedTrips.flatMap(trip => documents[trip.id] ?? []));
  }, [documents, services]);

  return useMemo(() => {
    const terms = parseSearchTerms(query);
    return { terms, results: searchIndex(index, terms) };
  }, [index, query]);
}
