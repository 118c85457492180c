import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../../theme';
import { Row } from '../Flex';
import { Text } from '../Text';

/**
 * The app's mark beside the wordmark. `size` is the side of the mark.
 *
 * @param {{ size?: number }} props
 */
export function Logo({ size = 30 }) {
  const wordmark = { fontSize: size * 0.7, lineHeight: size };
  return (
    <Row accessible role="img" aria-label="Wildweek">
      <View style={[styles.mark, { borderRadius: size * 0.28 }]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={66} cy={36} r={18} fill={colors.accent} />
          <Path d="M0 66 32 28 58 60 72 50 100 72V100H0Z" fill={colors.ridgeFar} />
          <Path d="M32 28 42.6 41 36.5 38.5 32.5 45 28.5 38.5 21.5 40.5Z" fill={colors.surface} />
          <Path d="M0 66 26 88 50 64 74 88 100 66V100H0Z" fill={colors.ridgeNear} />
        </Svg>
      </View>
      <Text variant="section" allowFontScaling={false} style={wordmark}>
        wildweek
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { overflow: 'hidden', backgroundColor: colors.surfaceInverse },
});
