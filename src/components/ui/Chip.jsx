import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { getTint } from '../../constants/palettes';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A toggle if `isSelected` is given, or else a small button. */
export function Chip({ label, icon, isSelected, ...props }) {
  const palette = usePalette();
  const color = isSelected ? 'primary' : 'muted';
  const colors = isSelected
    ? { backgroundColor: getTint(palette.primary), borderColor: palette.primary }
    : { backgroundColor: palette.card, borderColor: palette.border };

  return (
    <Touchable aria-label={label} aria-selected={isSelected} style={styles.target} {...props}>
      <View style={[styles.chip, colors]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: 256, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
