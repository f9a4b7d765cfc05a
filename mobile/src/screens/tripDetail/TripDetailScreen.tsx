import { StyleSheet, View } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { BlockList } from '../../components/blocks';
import { MissingTrip } from '../../components/MissingTrip';
import { useLiveSync } from '../../hooks/useLiveSync';
import { useTripDocument } from '../../hooks/useTripDocument';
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

/** Only Trip Info's own blocks follow the whole document; the other parts are memoized. */
function TripDetail({ tripId, blockId }: MainRoutes['TripDetail']) {
  const document = useTripDocument(tripId);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  useLiveSync(tripId);

  if (!document || document.trip.deletedAt) {
    return <MissingTrip />;
  }
  return (
    <View style={styles.screen}>
      <TripTopBar trip={document.trip} scrollOffset={scrollOffset} />
      <BlockList
        document={document}
        dayId={null}
        scrollToBlockId={blockId}
        onScroll={handleScroll}
        header={
          <>
            <TripCoverHeader trip={document.trip} dayCount={document.days.length} />
            <TripInfoHeader tripId={tripId} />
          </>
        }
        footer={
          <>
            <PinnedBlockList tripId={tripId} days={document.days} />
            <DayList tripId={tripId} days={document.days} />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
