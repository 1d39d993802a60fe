import { useState } from 'react';
import { getMonth } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { CalendarDay } from './CalendarDay';
import { MonthGrid } from './MonthGrid';

/** An inline calendar for choosing one date up to `maximumDate`. `value` may be null. */
export function DateCalendar({ value, maximumDate, onChange }) {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(value ?? maximumDate));

  function renderWeek(dates) {
    return dates.map((date, index) => (
      <CalendarDay
        key={date ?? index}
        date={date}
        isToday={date === today}
        isSelected={date === value}
        isDisabled={date > maximumDate}
        onSelect={onChange}
      />
    ));
  }

  return (
    <MonthGrid
      month={month}
      lastMonth={getMonth(maximumDate)}
      onMonthChange={setMonth}
      renderWeek={renderWeek}
    />
  );
}
