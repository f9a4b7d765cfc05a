import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useMemo } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MissingTrip } from '../../components/MissingTrip';
import { Screen } from '../../components/Screen';
import { listNumberedDays } from '../../domain/dayDescriptions';
import { useLiveSync } from '../../hooks/useLiveSync';
import { useTripSelector } from '../../hooks/useTripSelector';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { DayPlan } from './DayPlan';

export function DayDetailScreen({ route }: ScreenProps<'DayDetail'>) {
  const { tripId, dayId, blockId } = route.params;
  const navigation = useAppNavigation();
  const trip = useTripSelector(tripId, document => document.trip);
  const storedDays = useTripSelector(tripId, document => document.days);
  const days = useMemo(() => listNumberedDays(storedDays ?? []), [storedDays]);
  const day = days.find(({ id }) => id === dayId);
  useLiveSync(tripId);

  if (!trip || trip.deletedAt) {
    return <MissingTrip />;
  }
  if (!day) {
    return (
      <Screen>
        <EmptyState
          icon={CalendarX}
          title="This day was deleted"
          message="The rest of the trip is still here.">
          <Button
            label="Back to the trip"
            size="large"
            onPress={() => navigation.popTo('TripDetail', { tripId })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return <DayPlan days={days} day={day} scrollToBlockId={blockId} />;
}
