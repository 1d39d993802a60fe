import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useBottomPadding } from '../../../components/ui';
import { useToday } from '../../../hooks/useToday';
import { CycleCalendar } from './CycleCalendar';
import { SelectedDayCard } from './SelectedDayCard';

/** The calendar and its selected day. Picking a day scrolls `listRef` until that card is visible. */
export function CalendarSection({ listRef }) {
  const today = useToday();
  const [pickedDate, setPickedDate] = useState(null);
  const cardRef = useRef(null);
  const visibleBottom = useWindowDimensions().height - useBottomPadding();
  const selectedDate = pickedDate ?? today;

  const scrollToCard = useEffectEvent(() => {
    cardRef.current.measureInWindow((_left, top, _width, height) => {
      const hiddenHeight = top + height - visibleBottom;
      if (hiddenHeight > 0) {
        const offset = listRef.current.getAbsoluteLastScrollOffset() + hiddenHeight;
        listRef.current.scrollToOffset({ offset, animated: true });
      }
    });
  });

  useEffect(() => {
    if (pickedDate) {
      scrollToCard();
    }
  }, [pickedDate]);

  return (
    <>
      <CycleCalendar selectedDate={selectedDate} onSelect={setPickedDate} />
      <View ref={cardRef} collapsable={false}>
        <SelectedDayCard key={selectedDate} date={selectedDate} />
      </View>
    </>
  );
}
