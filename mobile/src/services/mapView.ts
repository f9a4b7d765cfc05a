import { formatCoordinates, type GeoBounds, type GeoPoint } from '../domain/geo';

export type MapCamera = ({ center: GeoPoint; zoom: number } | { bounds: GeoBounds }) & {
  /** The margins, in points, that `center` or `bounds` stay clear of. */
  padding?: { top: number; right: number; bottom: number; left: number };
};

export interface MapMarker {
  id: string;
  point: GeoPoint;
  /** Read by screen readers. */
  label: string;
  /** Drawn on the pin in place of its dot. */
  number?: number;
  isSelected?: boolean;
}

/** A map that fills its parent, in the current colour scheme. */
export interface MapViewProps {
  /** The map moves whenever this is a new object, even an equal one. */
  camera: MapCamera;
  markers: readonly MapMarker[];
  /** Joined by a dotted line. */
  route?: readonly GeoPoint[];
  /** If `false`, touches pass through to the views behind the map. */
  isInteractive: boolean;
  /** The height of the controls over the map's bottom edge, which the attribution stays above. */
  bottomInset?: number;
  onPress?: (point: GeoPoint) => void;
  onMarkerPress?: (markerId: string) => void;
  /** The style or a tile failed to load. */
  onLoadError: () => void;
}

/** The zoom level at which a single place is shown. */
export const PLACE_ZOOM = 14;

/** Builds the marker of a map that has a single pin. */
export function buildPointMarker(point: GeoPoint): MapMarker {
  return { id: 'point', point, label: `Pin at ${formatCoordinates(point)}` };
}
