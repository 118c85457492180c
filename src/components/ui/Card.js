import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../theme';
import { Touchable } from './Touchable';

/**
 * A borderless rounded surface; a button when `onPress` is given. Use `padding="sm"` around a photo.
 *
 * @param {import('react-native').PressableProps & {
 *   tone?: import('../../theme/colors').ToneName,
 *   padding?: keyof typeof spacing | 'none',
 *   gap?: keyof typeof spacing | 'none',
 *   fill?: boolean,
 * }} props
 */
export function Card({ tone = 'surface', padding = 'lg', gap = 'md', fill, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const appearance = {
    backgroundColor: colors[tones[tone].background],
    padding: spacing[padding],
    gap: spacing[gap],
  };
  return <Container style={[styles.card, appearance, fill && styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  fill: { flex: 1 },
});
