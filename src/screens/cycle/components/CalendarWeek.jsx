import { StyleSheet, View } from 'react-native';
import { CalendarDay } from '../../../components/calendar/CalendarDay';
import { applyOpacity } from '../../../constants/palettes';
import { usePalette } from '../../../hooks/usePalette';
import { MARKING_STYLES } from '../markings';

/** Groups consecutive equal `markings` into `{ marking, dayCount }`. */
function listRuns(markings) {
  const runs = [];
  for (const marking of markings) {
    if (runs.at(-1)?.marking === marking) {
      runs.at(-1).dayCount += 1;
    } else {
      runs.push({ marking, dayCount: 1 });
    }
  }
  return runs;
}

function getBandStyle(marking, palette) {
  if (marking === 'menstrual') {
    return { backgroundColor: palette.menstrualText };
  }
  if (marking === 'predicted') {
    return { borderColor: palette.menstrual, borderWidth: 1.5, borderStyle: 'dashed' };
  }
  return { backgroundColor: applyOpacity(palette[MARKING_STYLES[marking].color], 0.16) };
}

const DAY_COLORS = { menstrual: 'onPrimary', predicted: 'menstrualText' };

/**
 * Seven days on top of one rounded band for each run of equally marked days. Each of `badgeDates`
 * also shows its marking's icon.
 */
export function CalendarWeek({ dates, markings, badgeDates, today, selectedDate, onSelect }) {
  const palette = usePalette();
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.bands]}>
        {listRuns(markings).map(({ marking, dayCount }, index) => (
          <View key={`${index}-${marking}`} style={{ flex: dayCount }}>
            {marking && <View style={[styles.band, getBandStyle(marking, palette)]} />}
          </View>
        ))}
      </View>
      {dates.map((date, index) => (
        <CalendarDay
          key={date ?? index}
          date={date}
          color={DAY_COLORS[markings[index]]}
          description={MARKING_STYLES[markings[index]]?.label}
          badge={badgeDates.includes(date) && MARKING_STYLES[markings[index]]}
          isToday={date === today}
          isSelected={date === selectedDate}
          onSelect={onSelect}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bands: { flexDirection: 'row' },
  band: { flex: 1, marginVertical: 2, marginHorizontal: 1, borderRadius: 20 },
});
