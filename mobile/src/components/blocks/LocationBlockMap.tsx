import { useNavigationState, useRoute } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { PointMap } from '../PointMap';
import type { BlockViewProps } from './blockViewProps';

interface LocationBlockMapProps extends Omit<BlockViewProps<'location'>, 'onEdit'> {
  isNearViewport: boolean;
  onLoadError: () => void;
}

/** Each map is a whole renderer, so the frame holds one only while it can be seen. */
export function LocationBlockMap({ isNearViewport, ...props }: LocationBlockMapProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { key: routeKey } = useRoute();
  // Unlike `useIsFocused`, this stays true under a sheet, which leaves the screen visible.
  const isScreenShowing = useNavigationState(state => state.routes[state.index]?.key === routeKey);
  const { id: blockId, tripId, payload } = props.block;

  return (
    <View style={styles.frame}>
      {isNearViewport && isScreenShowing && <LockableMap {...props} />}
      <IconButton
        icon={Maximize2}
        label={`Show ${payload.name} full screen`}
        onPress={() => navigation.navigate('MapViewer', { tripId, blockId })}
        style={styles.fullScreenButton}
      />
    </View>
  );
}

/** Leaves swipes and long presses to the list until a tap unlocks panning and zooming. */
function LockableMap({
  block,
  onLongPress,
  onLoadError,
}: Omit<LocationBlockMapProps, 'isNearViewport'>) {
  const styles = useStyles();
  const [isUnlocked, setIsUnlocked] = useState(false);
  return (
    <>
      {!isUnlocked && (
        <Pressable
          role="button"
          aria-label={`Move the map of ${block.payload.name}`}
          onPress={() => setIsUnlocked(true)}
          onLongPress={onLongPress}
          style={StyleSheet.absoluteFill}
        />
      )}
      {/* As the responder, this keeps a slow pan or pinch from being the card's long press. */}
      <View onStartShouldSetResponder={() => isUnlocked} style={styles.map}>
        <PointMap point={block.payload} isInteractive={isUnlocked} onLoadError={onLoadError} />
      </View>
      {isUnlocked && (
        <>
          <View style={[StyleSheet.absoluteFill, styles.unlockedBorder]} />
          <Button label="Done" onPress={() => setIsUnlocked(false)} style={styles.doneButton} />
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    height: 140,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  map: { flex: 1, pointerEvents: 'box-none' },
  unlockedBorder: {
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.input,
    pointerEvents: 'none',
  },
  fullScreenButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  doneButton: { position: 'absolute', top: spacing.sm, left: spacing.sm },
}));
