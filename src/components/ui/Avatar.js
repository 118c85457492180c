import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../../lib/text';
import { colors, radii, tones } from '../../theme';
import { Text } from './Text';

/**
 * A person's or company's picture over their initials, which show until the picture has loaded.
 * Decorative: the name is expected beside it.
 *
 * @param {{
 *   name: string,
 *   url?: string | null,
 *   size?: number,
 *   tone?: import('../../theme/colors').ToneName,
 * }} props
 */
export function Avatar({ name, url, size = 44, tone = 'muted' }) {
  const { background, foreground } = tones[tone];
  const circle = { width: size, height: size, backgroundColor: colors[background] };
  const initials = { fontSize: size * 0.34, lineHeight: size * 0.46 };
  return (
    <View aria-hidden style={[styles.circle, circle]}>
      <Text variant="rowTitle" color={foreground} allowFontScaling={false} style={initials}>
        {getInitials(name)}
      </Text>
      {url ? (
        <Image
          accessibilityLabel=""
          source={url}
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
});
