import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../constants/typography';
import { MOOD_LABELS, MOODS } from '../../domain/journal/entry';
import { usePalette } from '../../hooks/usePalette';
import { AppText, Touchable } from '../ui';
import { MoodFace } from './MoodFace';

function MoodTile({ mood, isSelected, ...props }) {
  const palette = usePalette();
  const color = isSelected ? 'primary' : 'muted';

  return (
    <Touchable
      role="radio"
      aria-label={MOOD_LABELS[mood]}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && { borderColor: palette.primary, opacity: 1 }]}
      {...props}
    >
      <MoodFace mood={mood} color={color} isSolid={isSelected} />
      <AppText
        variant={isSelected ? 'tag' : 'small'}
        color={color}
        maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
      >
        {MOOD_LABELS[mood]}
      </AppText>
    </Touchable>
  );
}

/** `value` is a mood from 1 to 5, or null. */
export function MoodPicker({ value, isDisabled, onChange }) {
  return (
    <View role="radiogroup" aria-label="Mood" style={styles.picker}>
      {MOODS.map((mood) => (
        <MoodTile
          key={mood}
          mood={mood}
          isSelected={mood === value}
          isDisabled={isDisabled}
          onPress={() => onChange(mood)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
