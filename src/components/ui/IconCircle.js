import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '../../theme';
import { Icon } from './Icon';

/**
 * A decorative icon on a tinted circle.
 *
 * @param {{
 *   icon: string,
 *   tone?: import('../../theme/colors').ToneName,
 *   color?: import('../../theme/colors').ColorName,
 *   size?: number,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export function IconCircle({ icon, tone = 'accentMuted', color, size = 44, style }) {
  const { background, foreground } = tones[tone];
  const circle = { width: size, height: size, backgroundColor: colors[background] };
  return (
    <View style={[styles.circle, circle, style]}>
      <Icon name={icon} size={Math.round(size * 0.45)} color={color ?? foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
