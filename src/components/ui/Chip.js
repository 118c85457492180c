import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../../theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A pill that states a fact or, with `onPress`, toggles a choice. `role` is `radio` for one choice
 * of many, `checkbox` for several, and `button` for a chip that opens something.
 *
 * @param {import('react-native').PressableProps & {
 *   label: string,
 *   icon?: string,
 *   selected?: boolean,
 *   tone?: import('../../theme/colors').ToneName,
 * }} props
 */
export function Chip({
  label,
  icon,
  selected = false,
  tone = 'surface',
  role = 'radio',
  ...props
}) {
  const { background, foreground } = tones[selected ? 'dark' : tone];
  const pill = (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={17} color={foreground} />}
      <Text
        variant="control"
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (!props.onPress) return pill;

  return (
    <Touchable
      repeatable={role !== 'button'}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.touchTarget}
      {...props}
    >
      {pill}
    </Touchable>
  );
}

/**
 * Chips on one line that scrolls to the screen's edges, or on several lines with `wrap`.
 * The parent is expected to have the screen gutter as its horizontal padding.
 *
 * @param {{ wrap?: boolean, children: import('react').ReactNode }} props
 */
export function ChipRow({ wrap = false, children }) {
  if (wrap) {
    return (
      <Row wrap style={styles.wrappedRow}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
  wrappedRow: { rowGap: spacing.xxs },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
