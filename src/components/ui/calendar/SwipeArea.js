import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 24;

/** Calls `onStep(1)` after a swipe to the left and `onStep(-1)` after one to the right. */
export function SwipeArea({ onStep, children }) {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => onStep(translationX < 0 ? 1 : -1));
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
