import { useWindowDimensions } from 'react-native';
import { GRAPHIC_MAX_FONT_SCALE } from '../constants/typography';

/** Returns the factor by which the system's text size scales the labels of a chart. */
export function useGraphicFontScale() {
  return Math.min(useWindowDimensions().fontScale, GRAPHIC_MAX_FONT_SCALE);
}
