import { colors } from '../../theme';

/** The radius is about the width of a pin with a price, so that pins rarely overlap. */
export const CLUSTER_OPTIONS = { radius: 64, maxZoom: 17 };

export const CIRCLE_STYLE = { color: colors.accentText, fillOpacity: 0.07, lineWidth: 1.5 };

/** Marks each pin and cluster during a gesture, until its marker view covers it. */
export const PIN_DOT_STYLE = { color: colors.surfaceInverse, radius: 4 };
