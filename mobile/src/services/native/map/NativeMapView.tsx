import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  type InitialViewState,
  Layer,
  Map as MapLibreMap,
  Marker,
} from '@maplibre/maplibre-react-native';
import { type ComponentType, useEffect, useId, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MapPin } from '../../../components/MapPin';
import { toGeoPoint, toLngLat } from '../../../domain/mapGeometry';
import { spacing, useTheme } from '../../../theme';
import { buildRouteGeometry, buildRouteLayer } from '../../mapRoute';
import type { MapCamera, MapViewProps } from '../../mapView';
import type { BuildSettings } from '../buildSettings';
import { MapboxAttribution } from './MapboxAttribution';
import { buildMapboxStyle } from './mapboxStyle';
import { subscribeToTileFailures } from './tileFailures';

const CAMERA_DURATION_MS = 500;

type TileProvider = { type: 'mapbox'; accessToken: string } | { type: 'custom'; styleUrl: string };

/** Returns `null` for a build that has neither a style URL nor a Mapbox token. */
export function createNativeMapView({
  mapStyleUrl,
  mapboxAccessToken,
}: Pick<BuildSettings, 'mapStyleUrl' | 'mapboxAccessToken'>): ComponentType<MapViewProps> | null {
  if (mapStyleUrl) {
    return props => (
      <NativeMapView {...props} provider={{ type: 'custom', styleUrl: mapStyleUrl }} />
    );
  }
  if (mapboxAccessToken) {
    return props => (
      <NativeMapView {...props} provider={{ type: 'mapbox', accessToken: mapboxAccessToken }} />
    );
  }
  return null;
}

function NativeMapView({
  provider,
  camera,
  markers,
  route,
  isInteractive,
  bottomInset = 0,
  onPress,
  onMarkerPress,
  onLoadError,
}: MapViewProps & { provider: TileProvider }) {
  const { colors, scheme } = useTheme();
  const duration = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  const cameraRef = useRef<CameraRef>(null);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const isMapbox = provider.type === 'mapbox';
  // A source ID of its own tells this map's failures in the shared log from those of other maps.
  const sourceId = `mapbox${useId()}`;

  useEffect(
    () => subscribeToTileFailures(isMapbox ? sourceId : null, onLoadError),
    [isMapbox, sourceId, onLoadError],
  );

  useEffect(() => {
    // `setStop` throws until the native view exists.
    if (isStyleLoaded) {
      void cameraRef.current?.setStop({ ...toViewState(camera), duration, easing: 'ease' });
    }
  }, [camera, duration, isStyleLoaded]);

  return (
    <>
      <View pointerEvents={isInteractive ? 'auto' : 'none'} style={StyleSheet.absoluteFill}>
        <MapLibreMap
          mapStyle={
            isMapbox ? buildMapboxStyle(provider.accessToken, scheme, sourceId) : provider.styleUrl
          }
          // A surface view would ignore rounded corners and sheet transitions.
          androidView="texture"
          attribution={!isMapbox}
          attributionPosition={{ right: spacing.sm, bottom: bottomInset + spacing.sm }}
          logo={false}
          compass={false}
          touchRotate={false}
          touchPitch={false}
          onPress={event => onPress?.(toGeoPoint(event.nativeEvent.lngLat))}
          onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
          onDidFailLoadingMap={() => onLoadError()}>
          <Camera ref={cameraRef} initialViewState={toViewState(camera)} />
          {route && (
            <GeoJSONSource id="route" data={buildRouteGeometry(route)}>
              <Layer {...buildRouteLayer(colors.accent)} />
            </GeoJSONSource>
          )}
          {markers.map(marker => (
            <Marker
              key={marker.id}
              lngLat={toLngLat(marker.point)}
              anchor="bottom"
              style={{ zIndex: marker.isSelected ? 2 : 1 }}
              onPress={event => {
                // The event would bubble to the map's `onPress`.
                event.stopPropagation();
                onMarkerPress?.(marker.id);
              }}>
              <MapPin marker={marker} />
            </Marker>
          ))}
        </MapLibreMap>
      </View>
      {isMapbox && <MapboxAttribution bottomInset={bottomInset} />}
    </>
  );
}

function toViewState(camera: MapCamera): InitialViewState {
  return 'bounds' in camera ? camera : { ...camera, center: toLngLat(camera.center) };
}
