import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Two to four exclusive options in one pill. `label` names the group for screen readers.
 *
 * @template Value
 * @param {{
 *   label: string,
 *   options: { value: Value, label: string }[],
 *   value: Value,
 *   onChange: (value: Value) => void,
 * }} props
 */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            repeatable
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="control"
                weight="semibold"
                color={isSelected ? 'textInverse' : 'textPrimary'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
  selectedPill: { backgroundColor: colors.surfaceInverse },
});
