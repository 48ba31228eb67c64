import { useWindowDimensions } from 'react-native';

// The height that the PIX and confirmation screens need to show their full layout unscrolled.
const FULL_LAYOUT_HEIGHT = 780;

export function useIsShortWindow() {
  return useWindowDimensions().height < FULL_LAYOUT_HEIGHT;
}
