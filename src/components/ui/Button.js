import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  accent: tones.accent,
  dark: tones.dark,
  muted: tones.muted,
  surface: tones.surface,
  danger: { background: 'danger', foreground: 'surface' },
  dangerMuted: tones.danger,
  text: tones.plain,
  dangerText: { background: 'transparent', foreground: 'danger' },
};

function getButtonTone(variant, disabled) {
  const tone = VARIANTS[variant];
  if (!disabled) return tone;
  const background = tone.background === 'transparent' ? 'transparent' : 'surfaceMuted';
  return { background, foreground: 'inputBorder' };
}

/**
 * @typedef {Omit<import('react-native').PressableProps, 'children'> & {
 *   label: string,
 *   variant?: keyof typeof VARIANTS,
 *   size?: 'large' | 'small',
 *   icon?: string,
 *   trailingIcon?: string,
 *   loading?: boolean,
 *   fill?: boolean,
 *   repeatable?: boolean,
 * }} ButtonProps `fill` shares the width of a Row with its siblings.
 */

/**
 * A pill button. While `loading` it shows a spinner and ignores presses.
 *
 * @param {ButtonProps} props
 */
export function Button({
  label,
  variant = 'accent',
  size = 'large',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  fill = false,
  style,
  ...touchableProps
}) {
  const { background, foreground } = getButtonTone(variant, disabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        fill && styles.fill,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {icon && !loading && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'large' ? 'rowTitle' : 'control'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  large: { minHeight: sizes.button, paddingHorizontal: 20 },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
});
