import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { buildRouteLayer } from '../../../src/services/mapRoute';
import { type ColorScheme, fonts, palettes } from '../../../src/theme';
import { STREET_SOURCE } from './streetTiles';

export const MAP_COLORS = {
  light: { land: '#e8efe9', road: '#ffffff', water: '#c6dce6', park: '#cfe6d2' },
  dark: { land: '#1f2a25', road: '#36443d', water: '#132b36', park: '#1d3a2b' },
};

const EMPTY_SOURCE = {
  type: 'geojson' as const,
  data: { type: 'FeatureCollection' as const, features: [] },
};

function matchClass(...classNames: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classNames]];
}

function scaleWithZoom(widthAtZoom12: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.6], ['zoom'], 12, widthAtZoom12, 16, widthAtZoom12 * 6];
}

function buildWorldLayers(scheme: ColorScheme): LayerSpecification[] {
  const { land, road, water } = MAP_COLORS[scheme];
  const selectClass = (className: string) => ({ source: 'world', filter: matchClass(className) });
  return [
    { id: 'land', type: 'fill', ...selectClass('country'), paint: { 'fill-color': land } },
    {
      id: 'towns',
      type: 'circle',
      source: 'places',
      filter: matchClass('city', 'neighborhood'),
      maxzoom: 12,
      paint: {
        'circle-color': palettes[scheme].accent,
        'circle-opacity': 0.05,
        'circle-blur': 1,
        'circle-radius': ['interpolate', ['exponential', 1.7], ['zoom'], 4, 3, 12, 120],
      },
    },
    { id: 'borders', type: 'line', ...selectClass('country'), paint: { 'line-color': road } },
    { id: 'lakes', type: 'fill', ...selectClass('lake'), paint: { 'fill-color': water } },
    {
      id: 'rivers',
      type: 'line',
      ...selectClass('river'),
      paint: {
        'line-color': water,
        'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.5, 11, 5],
      },
    },
  ];
}

function buildStreetLayers(scheme: ColorScheme): LayerSpecification[] {
  const { road, water, park } = MAP_COLORS[scheme];
  const selectLayer = (name: string) => ({ source: 'streets', 'source-layer': name });
  const buildRoadLayer = (id: string, width: number, classNames: string[]): LayerSpecification => ({
    id,
    type: 'line',
    ...selectLayer('road'),
    filter: matchClass(...classNames),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': road, 'line-width': scaleWithZoom(width) },
  });
  return [
    {
      id: 'parks',
      type: 'fill',
      ...selectLayer('landuse'),
      filter: matchClass('park', 'grass', 'pitch', 'wood'),
      paint: { 'fill-color': park },
    },
    {
      id: 'canals',
      type: 'line',
      ...selectLayer('waterway'),
      paint: { 'line-color': water, 'line-width': scaleWithZoom(1) },
    },
    { id: 'water', type: 'fill', ...selectLayer('water'), paint: { 'fill-color': water } },
    buildRoadLayer('streets', 0.8, ['street', 'street_limited', 'pedestrian', 'service', 'link']),
    buildRoadLayer('roads', 2, ['motorway', 'trunk', 'primary', 'secondary', 'tertiary']),
  ];
}

export function buildBasemapStyle(scheme: ColorScheme): StyleSpecification {
  const { land } = MAP_COLORS[scheme];
  const { accent, textSecondary } = palettes[scheme];
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      streets: STREET_SOURCE,
      world: EMPTY_SOURCE,
      places: EMPTY_SOURCE,
      route: EMPTY_SOURCE,
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': land } },
      ...buildWorldLayers(scheme),
      ...buildStreetLayers(scheme),
      { ...buildRouteLayer(accent), source: 'route' },
      {
        id: 'labels',
        type: 'symbol',
        source: 'places',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [fonts.medium],
          'text-size': ['case', matchClass('city'), 12.5, 11],
          'text-max-width': 8,
          'text-padding': 10,
          'text-anchor': 'top',
          'text-offset': [0, 0.2],
          'symbol-sort-key': ['get', 'rank'],
        },
        paint: { 'text-color': textSecondary, 'text-halo-color': land, 'text-halo-width': 1.5 },
      },
    ],
  };
}
