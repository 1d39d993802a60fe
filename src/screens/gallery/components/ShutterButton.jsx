import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/ui';
import { radii } from '../../../constants/layout';
import { usePalette } from '../../../hooks/usePalette';

export function ShutterButton({ isCountingDown, ...props }) {
  const { onMedia } = usePalette();
  return (
    <Touchable
      aria-label={isCountingDown ? 'Cancel timer' : 'Take photo'}
      style={[styles.ring, { borderColor: onMedia }]}
      {...props}
    >
      <View style={[isCountingDown ? styles.square : styles.disc, { backgroundColor: onMedia }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    borderRadius: radii.pill,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { width: 64, height: 64, borderRadius: radii.pill },
  square: { width: 30, height: 30, borderRadius: 6 },
});
