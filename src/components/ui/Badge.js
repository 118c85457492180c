import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A short status such as "Full" or "3 places left". Wrap it in a Row to keep it from stretching.
 *
 * @param {{
 *   label: string,
 *   tone?: import('../../theme/colors').ToneName,
 *   icon?: string,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export function Badge({ label, tone = 'muted', icon, style }) {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="small" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.round,
  },
});
