import 'maplibre-gl/dist/maplibre-gl.css';
import './basemap.css';

import { type ComponentType, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { MapViewProps } from '../../../src/services/mapView';

/** Downloads the map on first use. Offline it reports a failure, as the phone's map does. */
export function PreviewMapView(props: MapViewProps) {
  const { onLoadError } = props;
  const [LoadedView, setLoadedView] = useState<ComponentType<MapViewProps> | null>(null);

  useEffect(() => {
    import('./BasemapView').then(
      ({ BasemapView }) => setLoadedView(() => BasemapView),
      onLoadError,
    );
    if (!navigator.onLine) {
      onLoadError();
    }
  }, [onLoadError]);

  return (
    // maplibre-gl throws in a browser without WebGL.
    <ErrorBoundary fallback={null} onError={onLoadError}>
      {LoadedView && <LoadedView {...props} />}
    </ErrorBoundary>
  );
}
