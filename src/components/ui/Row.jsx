import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';

/** Lays its children out horizontally. `isSpread` pushes them to both ends and lets them wrap. */
export function Row({ gap = 'sm', isSpread = false, isWrapping = isSpread, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
