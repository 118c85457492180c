import { colors } from '../../theme';

export const CLUSTER_OPTIONS = {
  // Clusters are computed at whole zoom levels, so this spans 40 to 80 points, up to a pin's width.
  radius: 40,
  maxZoom: 17,
  // A cluster is highlighted when any of its pins is.
  properties: {
    isHighlighted: [
      ['any', ['accumulated'], ['get', 'isHighlighted']],
      ['get', 'isHighlighted'],
    ],
  },
};

export const CIRCLE_STYLE = { color: colors.accentText, fillOpacity: 0.07, lineWidth: 1.5 };

/** Marks each pin and cluster during a gesture, until its marker view covers it. */
export const PIN_DOT_STYLE = { color: colors.surfaceInverse, radius: 4 };
