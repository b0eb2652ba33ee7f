import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True when text is so large that decoration should give up its width. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
