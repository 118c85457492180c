import {
  CIRCLE_STYLE,
  CLUSTER_OPTIONS,
  PIN_DOT_STYLE,
} from '../../../src/platform/map/layerStyles';
import { colors, fonts } from '../../../src/theme';
import westernNorway from '../map-data/western-norway.json';

const LAND_COLOR = '#D5E3C4';
const SHORE_COLOR = '#EDF0DD';
const WATER_COLOR = '#B4D4E4';
const COASTLINE_COLOR = '#9DC2D4';

export const EMPTY_COLLECTION = { type: 'FeatureCollection', features: [] };

const water = { source: 'base', filter: ['==', ['get', 'kind'], 'water'] };

const layers = [
  { id: 'land', type: 'background', paint: { 'background-color': LAND_COLOR } },
  {
    ...water,
    id: 'shore',
    type: 'line',
    layout: { 'line-join': 'bevel' },
    paint: { 'line-color': SHORE_COLOR, 'line-width': 14, 'line-blur': 10 },
  },
  {
    ...water,
    id: 'water',
    type: 'fill',
    paint: { 'fill-color': WATER_COLOR, 'fill-outline-color': COASTLINE_COLOR },
  },
  {
    id: 'circle-fill',
    type: 'fill',
    source: 'circle',
    paint: { 'fill-color': CIRCLE_STYLE.color, 'fill-opacity': CIRCLE_STYLE.fillOpacity },
  },
  {
    id: 'circle-line',
    type: 'line',
    source: 'circle',
    paint: { 'line-color': CIRCLE_STYLE.color, 'line-width': CIRCLE_STYLE.lineWidth },
  },
  {
    id: 'towns',
    type: 'symbol',
    source: 'base',
    filter: ['==', ['get', 'kind'], 'town'],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.medium],
      'text-size': ['step', ['get', 'population'], 11, 20_000, 14],
      'text-padding': 14,
      'symbol-sort-key': ['-', ['get', 'population']],
    },
    paint: { 'text-color': colors.textBody, 'text-halo-color': SHORE_COLOR, 'text-halo-width': 1 },
  },
  {
    id: 'pins',
    type: 'circle',
    source: 'pins',
    paint: { 'circle-radius': PIN_DOT_STYLE.radius, 'circle-color': PIN_DOT_STYLE.color },
  },
];

export function buildMapStyle({ isClustered }) {
  const sources = {
    base: { type: 'geojson', data: westernNorway },
    circle: { type: 'geojson', data: EMPTY_COLLECTION, tolerance: 0 },
    pins: {
      type: 'geojson',
      data: EMPTY_COLLECTION,
      cluster: isClustered,
      clusterProperties: CLUSTER_OPTIONS.properties,
      clusterRadius: CLUSTER_OPTIONS.radius,
      clusterMaxZoom: CLUSTER_OPTIONS.maxZoom,
    },
  };
  return { version: 8, sources, layers };
}
