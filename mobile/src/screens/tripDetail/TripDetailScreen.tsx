import { StyleSheet, View } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { BlockList } from '../../components/blocks';
import { MissingTrip } from '../../components/MissingTrip';
import { useLiveSync } from '../../hooks/useLiveSync';
import { useTripSelector } from '../../hooks/useTripSelector';
import type { MainRoutes, ScreenProps } from '../../navigation/routes';
import { DayList } from './DayList';
import { PinnedBlockList } from './PinnedBlockList';
import { TripCoverHeader } from './TripCoverHeader';
import { TripInfoHeader } from './TripInfoHeader';
import { TripTopBar } from './TripTopBar';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>) {
  // Duplicating a trip changes `tripId` in place, and the copy must open at its top.
  return <TripDetail key={route.params.tripId} {...route.params} />;
}

/** Each part selects its own blocks, so an edit in an open day renders nothing here. */
function TripDetail({ tripId, blockId }: MainRoutes['TripDetail']) {
  const trip = useTripSelector(tripId, document => document.trip);
  const days = useTripSelector(tripId, document => document.days);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  useLiveSync(tripId);

  if (!trip || !days || trip.deletedAt) {
    return <MissingTrip />;
  }
  return (
    <View style={styles.screen}>
      <TripTopBar trip={trip} scrollOffset={scrollOffset} />
      <BlockList
        tripId={tripId}
        dayId={null}
        scrollToBlockId={blockId}
        onScroll={handleScroll}
        header={
          <>
            <TripCoverHeader trip={trip} dayCount={days.length} />
            <TripInfoHeader tripId={tripId} />
          </>
        }
        footer={
          <>
            <PinnedBlockList tripId={tripId} days={days} />
            <DayList tripId={tripId} days={days} />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
