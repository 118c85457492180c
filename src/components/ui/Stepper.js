import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

/**
 * Picks an integer from `min` to `max`. With `label="participants"` its buttons are named
 * "Fewer participants" and "More participants".
 *
 * @param {{
 *   label: string,
 *   value: number,
 *   min?: number,
 *   max: number,
 *   onChange: (value: number) => void,
 * }} props
 */
export function Stepper({ label, value, min = 1, max, onChange }) {
  return (
    <Row gap="xs" style={styles.track}>
      <IconButton
        repeatable
        icon="minus"
        label={`Fewer ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="section" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        repeatable
        icon="plus"
        label={`More ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.background },
  value: { minWidth: 28 },
});
