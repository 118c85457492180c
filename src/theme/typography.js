import { Manrope_300Light } from '@expo-google-fonts/manrope/300Light';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';

/** The argument of expo-font's `useFonts`. */
export const fontAssets = {
  Manrope_300Light,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
};

export const fonts = {
  light: 'Manrope_300Light',
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 39, letterSpacing: -1.3 },
  title: { fontFamily: fonts.bold, fontSize: 27, lineHeight: 32, letterSpacing: -0.9 },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.6 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.3 },
  control: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19, letterSpacing: -0.2 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
};
