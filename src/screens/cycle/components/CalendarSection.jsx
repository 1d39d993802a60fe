import { useState } from 'react';
import { useToday } from '../../../hooks/useToday';
import { CycleCalendar } from './CycleCalendar';
import { SelectedDayCard } from './SelectedDayCard';

function SelectableCalendar({ today }) {
  const [selectedDate, setSelectedDate] = useState(today);
  return (
    <>
      <CycleCalendar selectedDate={selectedDate} onSelect={setSelectedDate} />
      <SelectedDayCard key={selectedDate} date={selectedDate} />
    </>
  );
}

/** The calendar and the buttons that act on its selected date. A new day resets the selection. */
export function CalendarSection() {
  const today = useToday();
  return <SelectableCalendar key={today} today={today} />;
}
