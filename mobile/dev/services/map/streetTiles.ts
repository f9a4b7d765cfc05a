/// <reference types="expo/types/metro-require" />
import { addProtocol, LngLatBounds, type VectorSourceSpecification } from 'maplibre-gl';

import type { GeoBounds } from '../../../src/domain/geo';

const BOUNDS: GeoBounds = [100.196, 13.497, 100.898, 13.923];
const TILE_URL_PREFIX = 'streets://';

const tileAssets = require.context(
  '../../../../node_modules/@mapbox/mvt-fixtures/real-world/bangkok',
  false,
  /\.mvt$/,
);

/** The fixtures cover Bangkok at this zoom level alone. */
export const STREET_TILE_ZOOM = 12;
export const STREET_BOUNDS = new LngLatBounds(BOUNDS);

export const STREET_SOURCE: VectorSourceSpecification = {
  type: 'vector',
  tiles: [`${TILE_URL_PREFIX}{z}-{x}-{y}.mvt`],
  bounds: BOUNDS,
  minzoom: STREET_TILE_ZOOM,
  maxzoom: STREET_TILE_ZOOM,
};

addProtocol('streets', async ({ url }, { signal }) => {
  const response = await fetch(tileAssets<string>(url.replace(TILE_URL_PREFIX, './')), { signal });
  return { data: await response.arrayBuffer() };
});
