import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { MissingTrip } from '../../components/MissingTrip';
import { useTripDocument } from '../../hooks/useTripDocument';
import type { MainRoutes, ScreenProps } from '../../navigation/routes';
import { DayList } from './DayList';
import { TripCoverHeader } from './TripCoverHeader';
import { TripTopBar } from './TripTopBar';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>) {
  // Duplicating a trip changes `tripId` in place, and the copy must open at its top.
  return <TripDetail key={route.params.tripId} {...route.params} />;
}

/** Only Trip Info's own blocks follow the whole document; the other parts are memoized. */
function TripDetail({ tripId }: MainRoutes['TripDetail']) {
  const document = useTripDocument(tripId);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));

  if (!document || document.trip.deletedAt) {
    return <MissingTrip />;
  }
  return (
    <View style={styles.screen}>
      <TripTopBar trip={document.trip} scrollOffset={scrollOffset} />
      <Animated.FlatList
        data={[]}
        renderItem={null}
        onScroll={handleScroll}
        ListHeaderComponent={
          <>
            <TripCoverHeader trip={document.trip} dayCount={document.days.length} />
          </>
        }
        ListFooterComponent={
          <>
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
