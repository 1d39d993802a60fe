import { useWindowDimensions } from 'react-native';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';

export function useIsLargeText() {
  return useWindowDimensions().fontScale > GRAPHIC_MAX_FONT_SCALE;
}
