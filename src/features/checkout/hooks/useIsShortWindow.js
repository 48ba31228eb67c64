import { useWindowDimensions } from 'react-native';

// Per unit of font scale, the height in which the PIX and confirmation screens fit unscrolled.
const FULL_LAYOUT_HEIGHT = 780;

export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < FULL_LAYOUT_HEIGHT;
}
