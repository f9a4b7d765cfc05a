import Locate from 'lucide-react-native/icons/locate';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { buildPointMarker, PLACE_ZOOM } from '../../services/mapView';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { LocationFailureNotice } from './LocationFailureNotice';
import { MapScreenLayout } from './MapScreenLayout';
import { PointSummary } from './PointSummary';
import { StopSummary } from './StopSummary';
import { useLocationRequest } from './useLocationRequest';

export function MapPickerScreen({ route: { params } }: ScreenProps<'MapPicker'>) {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const [camera, setCamera] = useState(params.camera);
  const [point, setPoint] = useState(params.point);
  const { isLocating, failure, requestLocation } = useLocationRequest(devicePoint => {
    setPoint(devicePoint);
    setCamera({ center: devicePoint, zoom: PLACE_ZOOM });
  });

  return (
    <MapScreenLayout
      title="Pick a point"
      map={{ camera, markers: point ? [buildPointMarker(point)] : [], onPress: setPoint }}
      trailing={
        isLocating ? (
          <Card style={styles.spinner}>
            <ActivityIndicator aria-label="Finding your location" color={colors.accent} />
          </Card>
        ) : (
          <IconButton icon={Locate} label="Use my location" onPress={requestLocation} />
        )
      }
      notice={failure && <LocationFailureNotice failure={failure} onRetry={requestLocation} />}
      action={
        <Button
          label="Confirm"
          size="large"
          isDisabled={!point}
          onPress={() =>
            navigation.popTo('BlockEditor', { ...params.editorParams, pickedPoint: point })
          }
        />
      }>
      {point ? (
        <PointSummary point={point} />
      ) : (
        <StopSummary name="Tap the map to drop a pin" detail="Pinch to zoom, drag to move" />
      )}
    </MapScreenLayout>
  );
}

const styles = StyleSheet.create({
  spinner: { justifyContent: 'center', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
