import { useWindowDimensions } from 'react-native';

/** Returns the width that text needs at the user's text size, given its `width` at the default. */
export function useScaledWidth(width) {
  return width * useWindowDimensions().fontScale;
}
