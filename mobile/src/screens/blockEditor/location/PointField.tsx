import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';

import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { MapFailureNotice } from '../../../components/MapFailureNotice';
import { PointMap } from '../../../components/PointMap';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { TextField } from '../../../components/TextField';
import { formatCoordinates } from '../../../domain/geo';
import { useMapLoadState } from '../../../hooks/useMapLoadState';
import { useServices } from '../../../hooks/useRuntime';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { type LocationForm, parsePoint } from './locationForm';

const COORDINATE_FIELDS = [
  { name: 'lat', label: 'Latitude', placeholder: '-90 to 90' },
  { name: 'lng', label: 'Longitude', placeholder: '-180 to 180' },
] as const;

interface PointFieldProps {
  form: LocationForm;
  onPickPoint: () => void;
}

/** The chosen point on a map, with inputs for its coordinates on request or if there is no map. */
export function PointField({ form: { control }, onPickPoint }: PointFieldProps) {
  const styles = useStyles();
  const { MapView } = useServices();
  const { hasFailed, reportFailure, retryLoad } = useMapLoadState();
  const [areInputsRequested, setAreInputsRequested] = useState(false);
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const { errors } = useFormState({ control });
  const point = parsePoint({ lat, lng });
  const hasMap = MapView !== null && !hasFailed;
  const hasInputs = areInputsRequested || !hasMap;

  return (
    <>
      {hasFailed && <MapFailureNotice tone="neutral" onRetry={retryLoad} />}
      {!hasInputs && (errors.lat || errors.lng) && (
        <FieldError message="Choose a search result or pick a point" />
      )}
      {hasMap && (
        <View style={styles.mapFrame}>
          <Pressable
            role="button"
            aria-label={point ? 'Move the pin' : 'Drop a pin'}
            onPress={onPickPoint}
            style={[StyleSheet.absoluteFill, styles.placeholder]}>
            {!point && (
              <>
                <Icon icon={MapPinPlus} color="iconMuted" size={28} />
                <Text variant="secondary" color="textSecondary">
                  No point chosen yet
                </Text>
              </>
            )}
          </Pressable>
          {point && <PointMap point={point} onLoadError={reportFailure} />}
        </View>
      )}
      {hasInputs ? (
        <View style={styles.inputs}>
          {COORDINATE_FIELDS.map(field => (
            <View key={field.name} style={styles.input}>
              {/* The decimal keypad of iOS has no minus sign. */}
              <TextField
                control={control}
                {...field}
                keyboardType="numbers-and-punctuation"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
              />
            </View>
          ))}
        </View>
      ) : (
        <View style={styles.coordinates}>
          <Text variant="metadata" color="textSecondary" style={styles.coordinateText}>
            {point && formatCoordinates(point)}
          </Text>
          <TextButton
            label={point ? 'Edit coordinates' : 'Enter coordinates'}
            onPress={() => setAreInputsRequested(true)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  mapFrame: {
    height: 140,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  coordinates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The button's touch area provides the spacing.
    marginVertical: -spacing.lg,
  },
  coordinateText: { paddingVertical: spacing.sm },
  inputs: { flexDirection: 'row', gap: spacing.md },
  input: { flex: 1 },
}));
