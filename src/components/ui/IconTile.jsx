import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../constants/layout';
import { getTint } from '../../constants/palettes';
import { usePalette } from '../../hooks/usePalette';
import { Icon } from './Icon';

export function IconTile({ icon, color = 'primary', isLarge = false }) {
  const palette = usePalette();
  return (
    <View
      style={[styles.tile, isLarge && styles.large, { backgroundColor: getTint(palette[color]) }]}
    >
      <Icon name={icon} color={color} size={isLarge ? 28 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 56, height: 56, borderRadius: radii.card },
});
