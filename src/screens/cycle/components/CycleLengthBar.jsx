import { StyleSheet, View } from 'react-native';
import { radii } from '../../../constants/layout';
import { PHASE_STYLES } from '../../../constants/phases';
import { MAX_CYCLE_LENGTH } from '../../../domain/cycle/cycleLength';
import { usePalette } from '../../../hooks/usePalette';

/** The first `dayCount` days of a cycle by phase, on a track as long as the longest valid cycle. */
export function CycleLengthBar({ phaseRanges, dayCount }) {
  const palette = usePalette();
  const visibleDayCount = Math.min(dayCount, MAX_CYCLE_LENGTH);
  const lateRange = { phase: 'late', firstDay: phaseRanges.at(-1).lastDay + 1, lastDay: dayCount };
  const visibleRanges = [...phaseRanges, lateRange].filter(
    ({ firstDay }) => firstDay <= visibleDayCount,
  );

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.inset }]}>
      {visibleRanges.map(({ phase, firstDay, lastDay }) => {
        const fraction = (Math.min(lastDay, visibleDayCount) - firstDay + 1) / MAX_CYCLE_LENGTH;
        return (
          <View key={phase} style={{ width: `${fraction * 100}%` }}>
            <View
              style={[styles.segment, { backgroundColor: palette[PHASE_STYLES[phase].color] }]}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill },
  segment: { height: 8, marginRight: 2, borderRadius: radii.pill },
});
