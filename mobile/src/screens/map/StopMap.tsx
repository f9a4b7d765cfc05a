import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { MapsAppButton } from '../../components/MapsAppButton';
import { getViewBounds } from '../../domain/mapGeometry';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { type MapCamera, type MapMarker, PLACE_ZOOM } from '../../services/mapView';
import { spacing } from '../../theme';
import { MapScreenLayout } from './MapScreenLayout';
import type { Stop } from './stops';
import { StopSummary } from './StopSummary';

/** Keeps whole pins clear of the header, the card and the screen's sides. */
const CLEARANCE = { top: 130, bottom: 230, side: 44 };
/** How much taller the card is with large text. */
const LARGE_TEXT_CLEARANCE = 120;

interface StopMapProps {
  title: string;
  stops: [Stop, ...Stop[]];
}

export function StopMap({ title, stops }: StopMapProps) {
  const safeArea = useSafeAreaInsets();
  const extraClearance = useIsTextLarge() ? LARGE_TEXT_CLEARANCE : 0;
  const insets = { ...safeArea, bottom: safeArea.bottom + extraClearance };
  const [camera, setCamera] = useState(() => fitStops(stops, insets));
  const [selectedBlockId, setSelectedBlockId] = useState<string>();
  const selectedStop = stops.find(stop => stop.blockId === selectedBlockId) ?? stops[0];
  const { number, dayReference, location, detail } = selectedStop;
  const hasSeveralStops = stops.length > 1;

  function selectAdjacentStop(offset: 1 | -1) {
    const stop = stops.at((stops.indexOf(selectedStop) + offset) % stops.length) ?? selectedStop;
    setSelectedBlockId(stop.blockId);
    setCamera(fitStops([stop], insets));
    AccessibilityInfo.announceForAccessibility(`${formatStopLabel(stop)}, ${stop.detail}`);
  }

  const markers = stops.map((stop): MapMarker => ({
    id: stop.blockId,
    point: stop.location,
    label: formatStopLabel(stop),
    number: stop.number,
    isSelected: hasSeveralStops && stop === selectedStop,
  }));

  return (
    <MapScreenLayout
      title={title}
      map={{
        camera,
        markers,
        route: hasSeveralStops ? stops.map(stop => stop.location) : undefined,
        onMarkerPress: setSelectedBlockId,
      }}
      trailing={
        <IconButton
          icon={Maximize}
          label={hasSeveralStops ? 'Show all places' : 'Centre on the place'}
          onPress={() => setCamera(fitStops(stops, insets))}
        />
      }
      action={
        <View style={styles.actions}>
          {hasSeveralStops && (
            <IconButton
              icon={ChevronLeft}
              label="Previous place"
              tone="muted"
              onPress={() => selectAdjacentStop(-1)}
            />
          )}
          <MapsAppButton
            location={location}
            size={hasSeveralStops ? 'medium' : 'large'}

            style={styles.openButton}
          />
          {hasSeveralStops && (
            <IconButton
              icon={ChevronRight}
              label="Next place"
              tone="muted"
              onPress={() => selectAdjacentStop(1)}
            />
          )}
        </View>
      }>
      <StopSummary
        number={number}
        caption={dayReference}
        name={location.name}
        address={location.address}
        detail={detail}
      />
    </MapScreenLayout>
  );
}

function formatStopLabel({ number, location }: Stop): string {
  return number === undefined ? location.name : `${number}. ${location.name}`;
}

function fitStops(stops: [Stop, ...Stop[]], insets: EdgeInsets): MapCamera {
  const padding = {
    top: insets.top + CLEARANCE.top,
    right: CLEARANCE.side,
    bottom: insets.bottom + CLEARANCE.bottom,
    left: CLEARANCE.side,
  };
  return stops.length === 1
    ? { center: stops[0].location, zoom: PLACE_ZOOM, padding }
    : { bounds: getViewBounds(stops.map(stop => stop.location)), padding };
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  openButton: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
});
