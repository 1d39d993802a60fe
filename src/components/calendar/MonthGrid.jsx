import { StyleSheet, View } from 'react-native';
import { GRAPHIC_MAX_FONT_SCALE } from '../../constants/typography';
import { formatMonth } from '../../domain/dateFormats';
import { addMonths, listMonthWeeks } from '../../domain/dates';
import { AppText, IconButton, Row, SwipeArea } from '../ui';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/**
 * A month that changes by swipe or arrow, up to `lastMonth`. `renderWeek(dates)` draws one row of
 * seven dates, which are null outside the month.
 */
export function MonthGrid({ month, lastMonth, onMonthChange, renderWeek }) {
  function moveMonth(monthCount) {
    const nextMonth = addMonths(month, monthCount);
    if (nextMonth <= lastMonth) {
      onMonthChange(nextMonth);
    }
  }

  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          onPress={() => moveMonth(-1)}
        />
        <AppText
          variant="section"
          role="heading"
          aria-live="polite"
          align="center"
          maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
          style={styles.fill}
        >
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          isDisabled={month >= lastMonth}
          onPress={() => moveMonth(1)}
        />
      </Row>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText
            key={index}
            variant="tag"
            color="muted"
            align="center"
            maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
            style={styles.fill}
          >
            {initial}
          </AppText>
        ))}
      </View>
      <SwipeArea onSwipe={moveMonth}>
        {listMonthWeeks(month).map((dates, index) => (
          <View key={index} style={styles.week}>
            {renderWeek(dates)}
          </View>
        ))}
      </SwipeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  weekdays: { flexDirection: 'row', minHeight: 22 },
  week: { flexDirection: 'row' },
});
