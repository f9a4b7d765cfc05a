import { type GeoJSONSource, LngLat, Map as MapLibreMap } from 'maplibre-gl';

import { type GeoPoint, getDistanceMeters } from '../../../src/domain/geo';
import { toLngLat } from '../../../src/domain/mapGeometry';
import type { MapCamera } from '../../../src/services/mapView';
import type { ColorScheme } from '../../../src/theme';
import { buildBasemapStyle, MAP_COLORS } from './basemapStyle';
import { STREET_BOUNDS, STREET_TILE_ZOOM } from './streetTiles';

const MAX_ZOOM = { streets: 16, city: 11.5, countryside: 8.5 };
/** An area counts as a city if it has `placeCount` places within `radiusMeters`. */
const CITY_DENSITY = { placeCount: 6, radiusMeters: 3000 };
const MAX_LABEL_COUNT = 300;

/** An offline map that zooms in only as far as it has something to show. */
export class Basemap {
  readonly map: MapLibreMap;

  private camera?: MapCamera;
  private hasDetail = false;

  constructor(
    container: HTMLElement,
    private readonly scheme: ColorScheme,
  ) {
    this.map = new MapLibreMap({
      container,
      style: buildBasemapStyle(scheme),
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
    });
    this.map.touchZoomRotate.disableRotation();
    // Several maps on one screen would be landmarks with the same name.
    this.map.getCanvas().setAttribute('role', 'group');
    // Screenshots wait for this attribute.
    container.dataset.idle = 'false';
    this.map.on('render', () => (container.dataset.idle = 'false'));
    this.map.on('idle', () => (container.dataset.idle = String(this.hasDetail)));
    // Without another frame, no `idle` event follows a failed tile.
    this.map.on('error', () => this.map.triggerRepaint());
  }

  async moveCamera(camera: MapCamera, isAnimated: boolean): Promise<void> {
    if (camera === this.camera) {
      return;
    }
    this.camera = camera;
    const { center, zoom = 0 } =
      'bounds' in camera
        ? (this.map.cameraForBounds(camera.bounds, {
            padding: camera.padding ?? 0,
            maxZoom: MAX_ZOOM.streets,
          }) ?? {})
        : camera;
    if (center) {
      const maxZoom = await findMaxZoom(LngLat.convert(center).wrap());
      this.map.setMaxZoom(maxZoom);
      this.map.easeTo({ center, zoom: Math.min(zoom, maxZoom), animate: isAnimated });
    }
  }

  /** Loads the labels and geometry of the current view, and limits the zoom to their detail. */
  async loadDetail(): Promise<void> {
    const center = this.map.getCenter().wrap();
    const bounds = this.map.getBounds();
    const corners = [bounds.getNorthEast(), bounds.getSouthWest()];
    const hasStreets =
      this.map.getZoom() >= STREET_TILE_ZOOM &&
      corners.every(corner => STREET_BOUNDS.contains(corner));
    const radiusMeters = Math.max(...corners.map(corner => getDistanceMeters(center, corner)));
    this.setSourceData('places', await buildLabels(center, radiusMeters));
    this.map.setMaxZoom(await findMaxZoom(center));
    if (!hasStreets) {
      const { buildWorldGeometry } = await import('./worldGeometry');
      const [southWest, northEast] = bounds.toArray();
      this.setSourceData('world', buildWorldGeometry([...southWest, ...northEast]));
      await this.map.once('idle');
    }
    // The background stands for land, unless the countries are drawn over it.
    const { land, water } = MAP_COLORS[this.scheme];
    this.map.setPaintProperty('background', 'background-color', hasStreets ? land : water);
    this.hasDetail = true;
    this.map.triggerRepaint();
  }

  setSourceData(sourceId: string, data: GeoJSON.GeoJSON | string): void {
    this.map.getSource<GeoJSONSource>(sourceId)?.setData(data);
  }
}

async function findMaxZoom(center: GeoPoint): Promise<number> {
  if (STREET_BOUNDS.contains(center)) {
    return MAX_ZOOM.streets;
  }
  const { listPlacesAround } = await import('./placeList');
  const isCity =
    listPlacesAround(center, CITY_DENSITY.radiusMeters).length >= CITY_DENSITY.placeCount;
  return isCity ? MAX_ZOOM.city : MAX_ZOOM.countryside;
}

async function buildLabels(center: GeoPoint, radiusMeters: number): Promise<GeoJSON.GeoJSON> {
  const { listPlacesAround } = await import('./placeList');
  const places = listPlacesAround(center, radiusMeters).slice(0, MAX_LABEL_COUNT);
  return {
    type: 'FeatureCollection',
    features: places.map((place, rank) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toLngLat(place) },
      properties: { name: place.name, class: place.kind, rank },
    })),
  };
}
