import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { useIsLargeText } from './useScreenSize';

/**
 * @typedef {import('react-native').ViewProps & {
 *   gap?: keyof typeof spacing,
 *   align?: import('react-native').FlexAlignType,
 *   justify?: import('react-native').FlexStyle['justifyContent'],
 *   fill?: boolean,
 * }} FlexProps `fill` takes the remaining space of the parent.
 */

/**
 * Lays children out vertically.
 *
 * @param {FlexProps} props
 */
export function Column({ gap, align, justify, fill, style, ...viewProps }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...viewProps} />;
}

/**
 * Lays children out horizontally, centred on the cross axis.
 *
 * @param {FlexProps & { wrap?: boolean }} props
 */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...flexProps }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...flexProps}
    />
  );
}

/**
 * A Row that gives each child a line of its own at large text sizes.
 *
 * @param {FlexProps} props
 */
export function AdaptiveRow({ children, ...rowProps }) {
  if (!useIsLargeText()) return <Row {...rowProps}>{children}</Row>;
  return (
    <Column gap="sm" {...rowProps} align="stretch">
      {Children.map(children, (child) => (child ? <Row>{child}</Row> : null))}
    </Column>
  );
}

/** A horizontal rule inside a card. */
export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.surfaceMuted },
});
