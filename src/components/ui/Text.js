import { Text as NativeText } from 'react-native';

import { colors, fonts, typography } from '../../theme';

const DEFAULT_COLORS = { body: 'textBody', caption: 'textSecondary', label: 'accentText' };

// Headlines are already large; a lower cap keeps a long word on one line at 200% text size.
const MAX_FONT_SCALES = { display: 1.3, title: 1.4, section: 1.6 };

/**
 * Text in one of the theme's type styles. A nested Text repeats its parent's `variant`.
 *
 * @param {import('react-native').TextProps & {
 *   variant?: keyof typeof typography,
 *   color?: import('../../theme/colors').ColorName,
 *   weight?: keyof typeof fonts,
 *   align?: 'left' | 'center' | 'right',
 * }} props
 */
export function Text({ variant = 'body', color, weight, align, style, ...textProps }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'textPrimary'], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
