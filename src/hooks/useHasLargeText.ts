import { useWindowDimensions } from 'react-native';

import { LIMITED_FONT_SCALE } from '../theme/typography';

/** Returns whether the font scale is so large that text needs the width of decorative graphics. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LIMITED_FONT_SCALE;
}
