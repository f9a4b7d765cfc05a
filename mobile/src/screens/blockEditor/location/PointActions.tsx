import Locate from 'lucide-react-native/icons/locate';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import type { GeoPoint } from '../../../domain/geo';
import { useServices } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import { LocationFailureNotice } from '../../map/LocationFailureNotice';
import { useLocationRequest } from '../../map/useLocationRequest';

interface PointActionsProps {
  onPickPoint: () => void;
  onLocated: (point: GeoPoint) => void;
}

export function PointActions({ onPickPoint, onLocated }: PointActionsProps) {
  const { MapView } = useServices();
  const { isLocating, failure, requestLocation } = useLocationRequest(onLocated);
  return (
    <>
      <View style={styles.row}>
        {MapView && (
          <Button
            label="Pick point from map"
            icon={MapPin}
            tone="accent"
            onPress={onPickPoint}
            style={styles.button}
          />
        )}
        <Button
          label="Use my location"
          icon={Locate}
          tone="accent"
          isBusy={isLocating}
          onPress={requestLocation}
          style={styles.button}
        />
      </View>
      {failure && <LocationFailureNotice failure={failure} onRetry={requestLocation} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
