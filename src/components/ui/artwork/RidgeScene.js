import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../../theme';
import { IconCircle } from '../IconCircle';
import { Pine, Ridges } from './shapes';

/**
 * The landscape drawn in place of a missing photo, with an optional icon at its centre.
 * `style` gives it its size. `isBanner` suits a wide, low frame: it crops the ground, not the sun.
 *
 * @param {{ icon?: string, iconSize?: number, isBanner?: boolean, style?: import('react-native').ViewStyle }} props
 */
export function RidgeScene({ icon, iconSize = 40, isBanner, style }) {
  return (
    <View aria-hidden style={[styles.sky, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={isBanner ? '0 34 390 246' : '0 0 390 280'}
        preserveAspectRatio={isBanner ? 'xMidYMin slice' : 'xMidYMid slice'}
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={272} cy={92} r={44} fill={colors.accent} />
        <Ridges
          far="M0 150 48 104 76 126 128 56 184 128 216 106 280 156 334 108 390 152V280H0Z"
          snow="M128 56 152 87 138 82 130 96 120 82 104 88Z"
          middle="M0 184 56 154 120 190 196 142 264 188 324 162 390 194V280H0Z"
          near="M0 218C70 192 130 192 200 210 270 228 330 226 390 202V280H0Z"
          ground="M0 250C90 232 170 234 250 248 310 258 350 256 390 246V280H0Z"
        />
        <Pine x={34} y={244} height={66} />
        <Pine x={84} y={240} height={44} />
        <Pine x={304} y={254} height={48} />
        <Pine x={356} y={252} height={62} />
      </Svg>
      {icon && <IconCircle icon={icon} tone="surface" size={iconSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentMuted,
  },
});
