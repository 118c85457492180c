import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;
const NARROW_SCREEN_WIDTH = 375;
const MIN_UNSCALED_WIDTH = 280;

/** On a short screen, artwork and headlines give way to the content. */
export function useIsShortScreen() {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

/** On a narrow screen, a title or a button that shares its line gets smaller. */
export function useIsNarrowScreen() {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}

/** Whether the phone's text size leaves too little width for text and a control side by side. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNSCALED_WIDTH;
}
