import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import { type ColorScheme, palettes } from '../../../theme';

const STYLE_IDS: Record<ColorScheme, string> = { light: 'streets-v12', dark: 'dark-v11' };

/** Uses raster tiles, because MapLibre cannot resolve the `mapbox://` URLs in a vector style. */
export function buildMapboxStyle(
  accessToken: string,
  scheme: ColorScheme,
  sourceId: string,
): StyleSpecification {
  const tileUrl = `https://api.mapbox.com/styles/v1/mapbox/${STYLE_IDS[scheme]}/tiles/512/{z}/{x}/{y}@2x`;
  return {
    version: 8,
    sources: {
      [sourceId]: {
        type: 'raster',
        tileSize: 512,
        tiles: [`${tileUrl}?access_token=${encodeURIComponent(accessToken)}`],
      },
    },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': palettes[scheme].surfaceMuted },
      },
      { id: 'tiles', type: 'raster', source: sourceId },
    ],
  };
}
