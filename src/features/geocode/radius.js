export const DEFAULT_RADIUS_KM = 25;

/** The radii that a search or an availability window can have, as SegmentedControl options. */
export const RADIUS_OPTIONS = [5, 25, 50, 100].map((value) => ({ value, label: `${value} km` }));
