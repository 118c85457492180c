import { colors } from '../../theme';

/** Clusters are computed at whole zoom levels, so the radius spans 40 to 80 points on screen. */
export const CLUSTER_OPTIONS = { radius: 40, maxZoom: 17 };

export const CIRCLE_STYLE = { color: colors.accentText, fillOpacity: 0.07, lineWidth: 1.5 };

/** Marks each pin and cluster during a gesture, until its marker view covers it. */
export const PIN_DOT_STYLE = { color: colors.surfaceInverse, radius: 4 };
