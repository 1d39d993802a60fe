import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/ui';
import { radii, sizes, spacing } from '../../../constants/layout';
import { applyOpacity } from '../../../constants/palettes';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { usePalette } from '../../../hooks/usePalette';

/** A button or a toggle on a `MediaScreen`. */
export function MediaChip({
  label,
  icon,
  isSelected,
  isFilled = isSelected,
  textVariant = 'label',
  style,
  ...props
}) {
  const backgroundColor = applyOpacity(usePalette().onMedia, isFilled ? 1 : 0.18);
  const color = isFilled ? 'media' : 'onMedia';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.chip, { backgroundColor }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText
        variant={textVariant}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
