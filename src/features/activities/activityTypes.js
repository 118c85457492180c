export const ACTIVITY_TYPES = {
  hiking: { label: 'Hiking', icon: 'material:hiking' },
  kayaking: { label: 'Kayaking', icon: 'material:kayaking' },
  climbing: { label: 'Climbing', icon: 'material:carabiner' },
  cycling: { label: 'Cycling', icon: 'material:bike' },
  camping: { label: 'Camping', icon: 'material:tent' },
  skiing: { label: 'Skiing', icon: 'material:ski' },
  wildlife: { label: 'Wildlife', icon: 'material:paw' },
  other: { label: 'Other', icon: 'material:pine-tree' },
};

export const DIFFICULTY_LABELS = { easy: 'Easy', moderate: 'Moderate', hard: 'Hard' };

export const ACTIVITY_TYPE_OPTIONS = Object.entries(ACTIVITY_TYPES).map(([value, type]) => ({
  value,
  ...type,
}));

export const DIFFICULTY_OPTIONS = Object.entries(DIFFICULTY_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** The icon of `type` as a map pin expects it: a MaterialCommunityIcons name without the prefix. */
export function getPinIcon(type) {
  return ACTIVITY_TYPES[type].icon.replace('material:', '');
}
