import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_TRAILING = 280;
const MIN_WIDTH_FOR_ICON = 350;

/** Returns what fits beside a list row's text, on a small phone or with large text. */
export function useRowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    hasTrailing: width / fontScale >= MIN_WIDTH_FOR_TRAILING,
    hasIcon: width / fontScale >= MIN_WIDTH_FOR_ICON,
  };
}
