import { StyleSheet, View } from 'react-native';
import { AppText, Button, IconButton, Row, SwipeArea } from '../../../components/ui';
import { sizes } from '../../../constants/layout';
import { formatRelativeDate } from '../../../domain/dateFormats';
import {
  addDays,
  DAYS_PER_WEEK,
  getEarlierDate,
  getWeekStart,
  listWeekDates,
} from '../../../domain/dates';
import { listRecordsOn } from '../../../domain/monthlyRecords';
import { useToday } from '../../../hooks/useToday';
import { WeekDayButton } from './WeekDayButton';

/** The week that contains `date`. Its arrows, or a swipe, move the selection by a week. */
export function DaySelector({ meals, date, maximumDate, onSelect }) {
  const today = useToday();
  const weekDates = listWeekDates(getWeekStart(date));

  function moveByWeeks(weekCount) {
    onSelect(getEarlierDate(addDays(date, weekCount * DAYS_PER_WEEK), maximumDate));
  }

  return (
    <View>
      <Row gap="xs">
        <AppText variant="row" aria-live="polite" style={styles.title}>
          {formatRelativeDate(date, today)}
        </AppText>
        {date !== today && (
          <Button
            label="Today"
            aria-label="Back to today"
            variant="text"
            isCompact
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon="chevron-back"
          label="Previous week"
          variant="plain"
          onPress={() => moveByWeeks(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next week"
          variant="plain"
          isDisabled={weekDates.at(-1) >= maximumDate}
          onPress={() => moveByWeeks(1)}
        />
      </Row>
      <SwipeArea onSwipe={moveByWeeks} style={styles.week}>
        {weekDates.map((weekDate) => (
          <WeekDayButton
            key={weekDate}
            date={weekDate}
            mealCount={listRecordsOn(meals, weekDate).length}
            isToday={weekDate === today}
            isSelected={weekDate === date}
            isDisabled={weekDate > maximumDate}
            onPress={() => onSelect(weekDate)}
          />
        ))}
      </SwipeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // On a 320 pt screen, seven touch targets extend into the gutters.
  week: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    minWidth: DAYS_PER_WEEK * sizes.touchTarget,
  },
});
