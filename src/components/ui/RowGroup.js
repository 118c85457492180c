import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../theme';
import { Divider } from './Flex';

/**
 * One row's slice of a grouped card, for lists that render each row separately (FlashList).
 *
 * @param {{
 *   isFirst: boolean,
 *   isLast: boolean,
 *   tone?: import('../../theme/colors').ToneName,
 *   children: import('react').ReactNode,
 * }} props
 */
export function RowGroupItem({ isFirst, isLast, tone = 'surface', children }) {
  const backgroundColor = colors[tones[tone].background];
  return (
    <View style={[{ backgroundColor }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      {children}
    </View>
  );
}

/**
 * A card whose children are separated by dividers.
 *
 * @param {{ tone?: import('../../theme/colors').ToneName, children: import('react').ReactNode }} props
 */
export function RowGroup({ tone, children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem
          key={row.key}
          tone={tone}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { paddingHorizontal: spacing.lg },
});
