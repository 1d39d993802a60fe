import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../../components/ui';
import { radii } from '../../../constants/layout';
import { getTint } from '../../../constants/palettes';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { formatLongDate, formatWeekdayInitial } from '../../../domain/dateFormats';
import { toMoment } from '../../../domain/dates';
import { formatCount } from '../../../domain/numbers';
import { usePalette } from '../../../hooks/usePalette';

/** One day of the week strip, with a dot if it has meals. */
export function WeekDayButton({ date, mealCount, isToday, isSelected, ...props }) {
  const palette = usePalette();
  const dotColor = isSelected ? palette.onPrimary : palette.primary;

  return (
    <Touchable
      aria-label={`${formatLongDate(date)}, ${formatCount(mealCount, 'meal')}`}
      aria-selected={isSelected}
      style={[
        styles.day,
        isToday && { backgroundColor: getTint(palette.primary) },
        isSelected && { backgroundColor: palette.primary },
      ]}
      {...props}
    >
      <AppText
        variant="small"
        color={isSelected ? 'onPrimary' : 'muted'}
        maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
      >
        {formatWeekdayInitial(date)}
      </AppText>
      <AppText
        variant="row"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
      >
        {toMoment(date).date()}
      </AppText>
      <View style={[styles.dot, mealCount > 0 && { backgroundColor: dotColor }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radii.button },
  dot: { width: 4, height: 4, marginTop: 2, borderRadius: radii.pill },
});
