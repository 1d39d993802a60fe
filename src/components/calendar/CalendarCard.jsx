import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../constants/layout';
import { Card } from '../ui';

// Seven 44 pt cells, the card's padding and border, and the screen's gutters.
const MIN_WIDTH_WITH_GUTTERS = 358;

/** The card around a `MonthGrid`. It spans a narrow screen, so that each day stays 44 pt wide. */
export function CalendarCard({ children }) {
  const isFullWidth = useWindowDimensions().width < MIN_WIDTH_WITH_GUTTERS;
  return (
    <Card isHero style={[styles.card, isFullWidth && styles.fullWidth]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm, gap: spacing.sm },
  fullWidth: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: 6,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
