import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../constants/typography';
import { formatLongDate } from '../../domain/dateFormats';
import { toMoment } from '../../domain/dates';
import { usePalette } from '../../hooks/usePalette';
import { AppText, Icon, Touchable } from '../ui';

/**
 * One cell of a `MonthGrid`, empty if `date` is null. `description` is read after the date, and
 * the optional `badge` is `{ icon, color }`.
 */
export function CalendarDay({
  date,
  color = 'text',
  description,
  badge,
  isToday,
  isSelected,
  isDisabled,
  onSelect,
}) {
  const palette = usePalette();
  if (!date) {
    return <View style={styles.cell} />;
  }

  return (
    <Touchable
      aria-label={[formatLongDate(date), isToday && 'today', description]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          { borderColor: isToday ? palette.text : 'transparent' },
          isSelected && { backgroundColor: palette.text, borderColor: palette.card },
        ]}
      >
        <AppText
          variant="row"
          color={isSelected ? 'page' : color}
          maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
        >
          {toMoment(date).date()}
        </AppText>
      </View>
      {badge && (
        <View style={[styles.badge, { backgroundColor: palette.card }]}>
          <Icon name={badge.icon} size={12} color={badge.color} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
