import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CalendarDate } from '../../domain/dates';
import type { Trip } from '../../domain/records';
import { groupTrips } from '../../domain/today';
import { useRuntime } from '../../hooks/useRuntime';

interface TripSection {
  key: 'featured' | 'upcoming' | 'past';
  title?: string;
  data: Trip[];
}

/** Lists the non-empty sections of the Trips tab. An edit of a day or block changes none. */
export function useTripSections(today: CalendarDate): TripSection[] {
  const trips = useStore(
    useRuntime().tripStore.state,
    useShallow(({ documents }) => Object.values(documents).map(document => document.trip)),
  );

  return useMemo(() => {
    const { featured, upcoming, past } = groupTrips(trips, today);
    const sections: TripSection[] = [
      { key: 'featured', data: featured },
      { key: 'upcoming', title: 'Upcoming', data: upcoming },
      { key: 'past', title: 'Past', data: past },
    ];
    return sections.filter(section => section.data.length > 0);
  }, [trips, today]);
}
