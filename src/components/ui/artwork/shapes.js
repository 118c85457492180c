import { Path } from 'react-native-svg';

import { colors } from '../../../theme';

const PINE_PATH = 'M0-100 19-66H11L28-36H17L36-8H4V6H-4V-8H-36L-17-36H-28L-11-66H-19Z';

/** A pine tree `height` units tall whose trunk stands at (`x`, `y`). */
export function Pine({ x, y, height, fill = colors.surfaceInverse }) {
  return (
    <Path d={PINE_PATH} fill={fill} transform={`translate(${x} ${y}) scale(${height / 100})`} />
  );
}

/** A dotted accent line along the path `d`. */
export function Trail({ d }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={colors.accent}
      strokeWidth={3.5}
      strokeLinecap="round"
      strokeDasharray="1 10"
    />
  );
}

/** A distant bird centred on (`x`, `y`). */
export function Bird({ x, y, scale = 1 }) {
  return (
    <Path
      d="M-10-3Q-4-7 0 0 4-7 10-3"
      fill="none"
      stroke={colors.ridgeNear}
      strokeWidth={2}
      strokeLinecap="round"
      transform={`translate(${x} ${y}) scale(${scale})`}
    />
  );
}

/** A mountain landscape from back to front. Each prop is the path of one layer. */
export function Ridges({ far, snow, middle, near, ground }) {
  return (
    <>
      <Path d={far} fill={colors.ridgeFar} />
      <Path d={snow} fill={colors.surface} />
      <Path d={middle} fill={colors.ridgeMiddle} />
      <Path d={near} fill={colors.ridgeNear} />
      <Path d={ground} fill={colors.surfaceInverse} />
    </>
  );
}
