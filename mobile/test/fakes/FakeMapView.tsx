import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../src/services/mapView';

/** A test drives it through test/mapActions.ts. */
export function FakeMapView(props: MapViewProps) {
  return (
    <View testID="map" {...{ mapProps: props }}>
      {props.markers.map(({ id, label }) => (
        <Pressable
          key={id}
          role="img"
          aria-label={label}
          onPress={() => props.onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}
