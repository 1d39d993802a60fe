import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MonthGrid } from '../../../components/calendar/MonthGrid';
import { Legend } from '../../../components/charts/Legend';
import { Card } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { createMarkingLookup } from '../../../domain/cycle/calendar';
import { addMonths, getMonth, listMonthWeeks } from '../../../domain/dates';
import { useCycleOverview } from '../../../hooks/useCycleOverview';
import { MARKING_STYLES } from '../markings';
import { CalendarWeek } from './CalendarWeek';

// Enough for the third prediction of a 45-day cycle.
const FUTURE_MONTH_COUNT = 5;

export function CycleCalendar({ selectedDate, onSelect }) {
  const { cycles, profile, today } = useCycleOverview();
  const [month, setMonth] = useState(getMonth(today));
  const getMarking = useMemo(
    () => createMarkingLookup({ cycles, profile, today }),
    [cycles, profile, today],
  );
  const hasLateDays = listMonthWeeks(month)
    .flat()
    .some((date) => date && getMarking(date) === 'late');
  const legendEntries = Object.values(MARKING_STYLES).filter(
    (entry) => hasLateDays || entry !== MARKING_STYLES.late,
  );

  return (
    <Card isHero style={styles.card}>
      <MonthGrid
        month={month}
        lastMonth={addMonths(getMonth(today), FUTURE_MONTH_COUNT)}
        onMonthChange={setMonth}
        renderWeek={(dates) => (
          <CalendarWeek
            dates={dates}
            markings={dates.map((date) => date && getMarking(date))}
            today={today}
            selectedDate={selectedDate}
            onSelect={onSelect}
          />
        )}
      />
      <Legend entries={legendEntries} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingHorizontal: spacing.md, gap: spacing.sm },
});
