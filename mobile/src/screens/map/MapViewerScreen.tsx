import MapIcon from 'lucide-react-native/icons/map';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { findBlock } from '../../domain/tripDocument';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripDocument } from '../../hooks/useTripDocument';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { StopList } from './StopList';
import { StopMap } from './StopMap';
import { describeStops } from './stops';

export function MapViewerScreen({ route: { params } }: ScreenProps<'MapViewer'>) {
  const navigation = useAppNavigation();
  const { services, formatter } = useRuntime();
  const { tripId, dayId = null, blockId } = params;
  const document = useTripDocument(tripId);
  if (!document || (blockId && !findBlock(document, blockId))) {
    return (
      <Screen>
        <ScreenHeader title="Map" />
        <EmptyState
          icon={MapIcon}
          title={`This ${document ? 'place' : 'trip'} is no longer here`}
          message="It was deleted, or it is no longer shared with you."
        />
      </Screen>
    );
  }

  const { title, stops } = describeStops(document, params, services.locale, formatter);
  const [firstStop, ...otherStops] = stops;
  if (firstStop && services.MapView) {
    return <StopMap title={title} stops={[firstStop, ...otherStops]} />;
  }

  return (
    <Screen>
      <ScreenHeader title="Map" subtitle={title} />
      {firstStop ? (
        <StopList stops={stops} />
      ) : (
        <EmptyState
          icon={MapIcon}
          title="No places yet"
          message={`The location blocks of this ${dayId ? 'day' : 'trip'} appear here, numbered in order.`}>
          <Button
            label="Add a location"
            size="large"
            onPress={() =>
              navigation.navigate('BlockEditor', { mode: 'add', tripId, dayId, kind: 'location' })
            }
          />
        </EmptyState>
      )}
    </Screen>
  );
}
