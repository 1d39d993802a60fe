import { useMemo, useState } from 'react';
import { CalendarCard } from '../../../components/calendar/CalendarCard';
import { MonthGrid } from '../../../components/calendar/MonthGrid';
import { Legend } from '../../../components/charts/Legend';
import { createMarkingLookup } from '../../../domain/cycle/calendar';
import { addMonths, getMonth, listMonthWeeks } from '../../../domain/dates';
import { useCycleOverview } from '../../../hooks/useCycleOverview';
import { MARKING_STYLES } from '../markings';
import { CalendarWeek } from './CalendarWeek';

// Enough for the third prediction of a 45-day cycle.
const FUTURE_MONTH_COUNT = 5;

// The bands of these markings differ only by colour.
const BADGED_MARKINGS = ['follicular', 'ovulatory', 'luteal', 'late'];

/** Returns the first of `dates` in each run of a badged marking. */
function listBadgeDates(dates, markings) {
  return dates.filter(
    (_date, index) =>
      BADGED_MARKINGS.includes(markings[index]) && markings[index] !== markings[index - 1],
  );
}

export function CycleCalendar({ selectedDate, onSelect }) {
  const { cycles, profile, today } = useCycleOverview();
  const [month, setMonth] = useState(getMonth(today));
  const getMarking = useMemo(
    () => createMarkingLookup({ cycles, profile, today }),
    [cycles, profile, today],
  );
  const monthDates = listMonthWeeks(month).flat().filter(Boolean);
  const monthMarkings = monthDates.map((date) => getMarking(date));
  const badgeDates = listBadgeDates(monthDates, monthMarkings);
  const hasLateDays = monthMarkings.includes('late');
  const legendEntries = Object.values(MARKING_STYLES).filter(
    (entry) => hasLateDays || entry !== MARKING_STYLES.late,
  );

  return (
    <CalendarCard>
      <MonthGrid
        month={month}
        lastMonth={addMonths(getMonth(today), FUTURE_MONTH_COUNT)}
        onMonthChange={setMonth}
        renderWeek={(dates) => (
          <CalendarWeek
            dates={dates}
            markings={dates.map((date) => date && getMarking(date))}
            badgeDates={badgeDates}
            today={today}
            selectedDate={selectedDate}
            onSelect={onSelect}
          />
        )}
      />
      <Legend entries={legendEntries} />
    </CalendarCard>
  );
}
