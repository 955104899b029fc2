import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.3;

/** Reports whether the system's text size needs wider cells in a grid. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
