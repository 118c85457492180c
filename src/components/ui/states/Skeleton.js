import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, sizes } from '../../../theme';
import { Card } from '../Card';
import { Column, Row } from '../Flex';

const PULSE_DURATION_MS = 900;

/**
 * A grey shape that stands for content: a line of text by default.
 *
 * @param {{ width?: number | string, height?: number, radius?: keyof typeof radii }} props
 */
export function Skeleton({ width = '100%', height = 14, radius = height > 60 ? 'card' : 'round' }) {
  return (
    <View
      style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.surfaceMuted }}
    />
  );
}

/** Announces its skeletons as loading and pulses them, unless reduced motion is on. */
export function LoadingRegion({ children }) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulse}>
      <Column gap="md">{children}</Column>
    </Animated.View>
  );
}

function repeatElement(count, renderElement) {
  return Array.from({ length: count }, (_, index) => renderElement(index));
}

/** The shape of a RowGroup with `count` rows. */
export function RowsSkeleton({ count = 3 }) {
  return (
    <Card gap="xl">
      {repeatElement(count, (index) => (
        <Row key={index} gap="md">
          <Skeleton width={44} height={44} />
          <Column fill gap="sm">
            <Skeleton width="70%" />
            <Skeleton width="45%" height={12} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

/** The shape of `count` cards with a thumbnail. */
export function CardSkeleton({ count = 1 }) {
  return (
    <Column gap="md">
      {repeatElement(count, (index) => (
        <Card key={index} padding="sm">
          <Row gap="md">
            <Skeleton width={104} height={104} radius="photo" />
            <Column fill gap="md">
              <Skeleton width="80%" />
              <Skeleton width="55%" />
              <Skeleton width="35%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

/** The shape of a form with four labelled fields. `firstHeight` is for a photo or a calendar. */
export function FormSkeleton({ firstHeight = sizes.input }) {
  return (
    <Column gap="lg">
      {repeatElement(4, (index) => (
        <Column key={index} gap="sm">
          <Skeleton width={96} height={12} />
          <Skeleton height={index === 0 ? firstHeight : sizes.input} radius="input" />
        </Column>
      ))}
    </Column>
  );
}
