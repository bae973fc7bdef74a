import type {
  ExpressionSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import {MAP_FEATURES} from './mapFeatures';

const LIGHT_PALETTE = {
  land: '#EDF0E9',
  park: '#CFE5C3',
  water: '#B7D6EE',
  road: '#FFFFFF',
  outline: '#D3D9D2',
  house: '#DBDEE5',
  label: '#5F6B7A',
  parkLabel: '#3F7046',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  land: '#131A23',
  park: '#162B25',
  water: '#12304A',
  road: '#2B3644',
  outline: '#283341',
  house: '#202A36',
  label: '#93A1B2',
  parkLabel: '#7FB08E',
};

const TRAFFIC_COLOR: ExpressionSpecification = [
  'match',
  ['get', 'name'],
  'jammed',
  '#E5484D',
  'slow',
  '#F5A524',
  '#3DBE6C',
];

/** At this MapLibre zoom, one pixel covers about 0.11 m of the town. */
const STREET_LEVEL = {zoom: 19, pixelsPerMeter: 9};

function selectFeatures(kind: string, id = kind) {
  const filter: ExpressionSpecification = ['==', ['get', 'kind'], kind];
  return {id, source: 'neighborhood', filter};
}

/** Returns a line width that scales with the map, down to a hairline. */
function getLineWidth(meters: number): ExpressionSpecification {
  const {zoom, pixelsPerMeter} = STREET_LEVEL;
  const width = meters * pixelsPerMeter;
  return ['interpolate', ['exponential', 2], ['zoom'], 10, 0.7, zoom, width];
}

/** The zoom levels in this style are MapLibre's. */
export function createMapStyle(
  isDark: boolean,
  showsTraffic: boolean,
): StyleSpecification {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  function createLabelLayer(
    kind: string,
    color: string,
    layout: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification {
    return {
      ...selectFeatures(kind, `${kind}Label`),
      type: 'symbol',
      layout: {
        'text-field': ['get', 'name'],
        'text-font': ['Roboto'],
        'text-size': 12,
        ...layout,
      },
      paint: {'text-color': color},
    };
  }

  return {
    version: 8,
    transition: {duration: 0},
    sources: {neighborhood: {type: 'geojson', data: MAP_FEATURES}},
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: {'background-color': palette.land},
      },
      {
        ...selectFeatures('graticule'),
        type: 'line',
        maxzoom: 9,
        paint: {'line-color': palette.outline},
      },
      {
        ...selectFeatures('park'),
        type: 'fill',
        paint: {'fill-color': palette.park},
      },
      {
        ...selectFeatures('river'),
        type: 'line',
        paint: {'line-color': palette.water, 'line-width': getLineWidth(70)},
      },
      {
        ...selectFeatures('house'),
        type: 'fill',
        minzoom: 13,
        paint: {'fill-color': palette.house},
      },
      {
        ...selectFeatures('road', 'roadOutline'),
        type: 'line',
        layout: {'line-cap': 'round'},
        paint: {
          'line-color': palette.outline,
          'line-gap-width': getLineWidth(12),
        },
      },
      {
        ...selectFeatures('road'),
        type: 'line',
        layout: {'line-cap': 'round'},
        paint: {'line-color': palette.road, 'line-width': getLineWidth(12)},
      },
      {
        ...selectFeatures('traffic'),
        type: 'line',
        layout: {visibility: showsTraffic ? 'visible' : 'none'},
        paint: {
          'line-color': TRAFFIC_COLOR,
          'line-width': getLineWidth(2.2),
          'line-offset': getLineWidth(4.8),
        },
      },
      {
        ...selectFeatures('town'),
        type: 'circle',
        maxzoom: 9,
        paint: {'circle-color': palette.label, 'circle-radius': 4},
      },
      {
        ...createLabelLayer('houseNumber', palette.label, {'text-size': 10}),
        minzoom: 16.9,
      },
      {
        ...createLabelLayer('road', palette.label, {
          'symbol-placement': 'line',
        }),
        minzoom: 14.5,
      },
      {...createLabelLayer('parkName', palette.parkLabel, {}), minzoom: 14.5},
      {
        ...createLabelLayer('town', palette.label, {
          'text-size': 16,
          'text-offset': [0, -2.4],
        }),
        maxzoom: 13,
      },
    ],
  };
}
