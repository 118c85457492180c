export const colors = {
  background: '#F5F4EE',
  surface: '#FFFFFF',
  surfaceMuted: '#E9E8DF',
  surfaceInverse: '#17241C',
  surfaceInverseMuted: '#3C4C41',
  textPrimary: '#17241C',
  textBody: '#3D4840',
  textSecondary: '#59635B',
  textDisabled: '#A3AAA2',
  textInverse: '#F5F4EE',
  textInverseSecondary: '#B9C4BA',
  accent: '#C8EB5B',
  accentMuted: '#EDF7CC',
  accentFaint: '#F8FCE8',
  accentText: '#44600B',
  inputBorder: '#868E86',
  handle: '#C9C9BE',
  success: '#1C6B45',
  successMuted: '#E1F2E7',
  warning: '#8A4B08',
  warningMuted: '#FCEBD2',
  danger: '#B3261E',
  dangerMuted: '#FCE8E5',
  ridgeFar: '#B7CDB0',
  ridgeMiddle: '#7FA284',
  ridgeNear: '#446B52',
  water: '#CFE3D8',
  scrim: 'rgba(23, 36, 28, 0.6)',
  transparent: 'transparent',
};

/** Background and foreground token names shared by badges, notices, avatars and icon circles. */
export const tones = {
  surface: { background: 'surface', foreground: 'textPrimary' },
  page: { background: 'background', foreground: 'textPrimary' },
  muted: { background: 'surfaceMuted', foreground: 'textPrimary' },
  dark: { background: 'surfaceInverse', foreground: 'textInverse' },
  accent: { background: 'accent', foreground: 'textPrimary' },
  accentMuted: { background: 'accentMuted', foreground: 'textPrimary' },
  accentFaint: { background: 'accentFaint', foreground: 'textPrimary' },
  success: { background: 'successMuted', foreground: 'success' },
  warning: { background: 'warningMuted', foreground: 'warning' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
  plain: { background: 'transparent', foreground: 'textPrimary' },
};

/** @typedef {keyof typeof colors} ColorName */
/** @typedef {keyof typeof tones} ToneName */
