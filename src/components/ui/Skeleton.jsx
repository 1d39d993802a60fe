import { View } from 'react-native';
import { radii } from '../../constants/layout';
import { usePalette } from '../../hooks/usePalette';

/** Occupies the space of content that is loading. */
export function Skeleton({ width, height }) {
  const palette = usePalette();
  return (
    <View style={{ width, height, borderRadius: radii.field, backgroundColor: palette.border }} />
  );
}
