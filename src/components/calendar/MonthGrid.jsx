import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { GRAPHIC_MAX_FONT_SCALE } from '../../constants/typography';
import { formatMonth } from '../../domain/dateFormats';
import { addMonths, listMonthWeeks } from '../../domain/dates';
import { AppText, IconButton, Row } from '../ui';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const SWIPE_DISTANCE = 24;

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

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => moveMonth(translationX < 0 ? 1 : -1));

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
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          {listMonthWeeks(month).map((dates, index) => (
            <View key={index} style={styles.week}>
              {renderWeek(dates)}
            </View>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  weekdays: { flexDirection: 'row', minHeight: 22 },
  week: { flexDirection: 'row' },
});
