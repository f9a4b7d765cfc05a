import { act, screen } from '@testing-library/react-native';

import type { GeoPoint } from '../src/domain/geo';
import type { MapViewProps } from '../src/services/mapView';

/** Returns the props of the frontmost map. */
export function getMapProps(): MapViewProps {
  return screen.getAllByTestId('map').at(-1)?.props.mapProps;
}

export function tapMap(point: GeoPoint) {
  return act(async () => getMapProps().onPress?.(point));
}

export function failMapTiles() {
  return act(async () => getMapProps().onLoadError());
}
