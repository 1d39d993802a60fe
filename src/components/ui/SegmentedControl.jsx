import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** One choice among `options` of `{ value, label }`. */
export function SegmentedControl({ label, options, value, isDisabled = false, onChange }) {
  const palette = usePalette();
  const selectedColor = isDisabled ? palette.muted : palette.primary;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.inset, borderColor: palette.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, isSelected && styles.selectedTarget]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}>
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'muted'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
  },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  selectedTarget: { opacity: 1 },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
