import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../src/components/Text';
import { type LngLat, toGeoPoint } from '../../../src/domain/mapGeometry';
import { buildRouteGeometry } from '../../../src/services/mapRoute';
import type { MapViewProps } from '../../../src/services/mapView';
import { radii, spacing, useTheme } from '../../../src/theme';
import { Basemap } from './basemap';
import { BasemapMarker } from './BasemapMarker';
import { MAP_COLORS } from './basemapStyle';

export function BasemapView({
  camera,
  markers,
  route,
  isInteractive,
  bottomInset = 0,
  onPress,
  onMarkerPress,
  onLoadError,
}: MapViewProps) {
  const { scheme } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [basemap, setBasemap] = useState<Basemap | null>(null);
  const reportError = useEffectEvent(() => onLoadError());
  const reportPress = useEffectEvent((lngLat: LngLat) => onPress?.(toGeoPoint(lngLat)));
  const showBasemap = useEffectEvent(async (loadedBasemap: Basemap) => {
    await loadedBasemap.moveCamera(camera, false);
    setBasemap(loadedBasemap);
  });

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const newBasemap = new Basemap(containerRef.current, scheme);
    const { map } = newBasemap;
    let isRemoved = false;
    // Loading that is under way when the map is removed fails, which is no map failure.
    const handleError = () => isRemoved || reportError();
    map.on('error', handleError);
    map.on('click', event => reportPress(event.lngLat.toArray()));
    map.on('style.load', () => {
      map.on('moveend', () => newBasemap.loadDetail().catch(handleError));
      showBasemap(newBasemap).catch(handleError);
    });
    return () => {
      isRemoved = true;
      setBasemap(null);
      map.remove();
    };
  }, [scheme]);

  useEffect(() => {
    basemap?.moveCamera(camera, true).catch(() => reportError());
  }, [basemap, camera]);

  useEffect(
    () => basemap?.setSourceData('route', buildRouteGeometry(route ?? [])),
    [basemap, route],
  );

  return (
    <>
      <div
        ref={containerRef}
        className="basemap"
        data-interactive={isInteractive}
        style={{ visibility: basemap ? 'inherit' : 'hidden' }}
      />
      {basemap &&
        markers.map(marker => (
          <BasemapMarker
            key={marker.id}
            map={basemap.map}
            marker={marker}
            onPress={onMarkerPress}
          />
        ))}
      <Text
        aria-hidden
        allowFontScaling={false}
        color="textSecondary"
        style={[
          styles.attribution,
          { bottom: bottomInset + spacing.xs, backgroundColor: MAP_COLORS[scheme].land },
        ]}>
        © Mapbox © OpenStreetMap
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    right: spacing.sm,
    fontSize: 9,
    lineHeight: 14,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
