import { formatMonth } from '../../../domain/dateFormats';
import { getMonth } from '../../../domain/dates';
import { SectionedListItem } from './SectionedListItem';

/** Groups a list by month. `previousWorkout` and `nextWorkout` are those of the adjacent rows. */
export function MonthListItem({ workout, previousWorkout, nextWorkout, children }) {
  const month = getMonth(workout.date);
  return (
    <SectionedListItem
      title={formatMonth(month)}
      isFirst={!previousWorkout?.date.startsWith(month)}
      isLast={!nextWorkout?.date.startsWith(month)}
    >
      {children}
    </SectionedListItem>
  );
}
