import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { getTint } from '../../constants/palettes';
import { GRAPHIC_MAX_FONT_SCALE } from '../../constants/typography';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted label that is not a control. */
export function Tag({ label, icon, color = 'primary', textColor = color, isLarge = false }) {
  const palette = usePalette();
  return (
    <View
      style={[styles.tag, isLarge && styles.large, { backgroundColor: getTint(palette[color]) }]}
    >
      {icon && <Icon name={icon} size={isLarge ? 15 : 12} color={textColor} />}
      <AppText
        variant={isLarge ? 'label' : 'tag'}
        color={textColor}
        maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { paddingHorizontal: 14, paddingVertical: 7, gap: 6 },
});
