import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

/** On a short screen, artwork and headlines give way to the content. */
export function useIsShortScreen() {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
