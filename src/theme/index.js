export { colors, tones } from './colors';
export { radii, shadows, sizes, spacing } from './layout';
export { fontAssets, fonts, typography } from './typography';
