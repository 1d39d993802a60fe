import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Button, Icon, Row, Touchable } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useAppStore } from '../../../context/StoreContext';
import {
  getCompletedLength,
  isValidCycleLength,
  MAX_CYCLE_LENGTH,
} from '../../../domain/cycle/cycleLength';
import { proposeMissedStartDate } from '../../../domain/cycle/history';
import { canBeOngoing, countPeriodDays } from '../../../domain/cycle/period';
import { getCurrentCycleStatus, listCyclePhaseRanges } from '../../../domain/cycle/phase';
import { formatFullDate } from '../../../domain/dateFormats';
import { formatCount } from '../../../domain/numbers';
import { useToday } from '../../../hooks/useToday';
import { CycleLengthBar } from './CycleLengthBar';

function describePeriod({ startDate, endDate }, today) {
  if (endDate) {
    return `${countPeriodDays(startDate, endDate)}-day period`;
  }
  return canBeOngoing(startDate, today) ? 'Period ongoing' : 'No end logged';
}

function describeCycle(cycle, completedLength, today) {
  const periodText = describePeriod(cycle, today);
  if (completedLength === null) {
    return `${periodText} · Current cycle`;
  }
  return isValidCycleLength(completedLength)
    ? periodText
    : `${periodText} · Left out of your average`;
}

export function CycleRow({ cycles, index }) {
  const navigation = useNavigation();
  const profile = useAppStore((state) => state.profile);
  const today = useToday();
  const cycle = cycles[index];
  const completedLength = getCompletedLength(cycles, index);
  const dayCount = completedLength ?? getCurrentCycleStatus({ cycles, profile, today }).cycleDay;

  function addMissedPeriod() {
    navigation.navigate('CycleEditor', {
      startDate: proposeMissedStartDate(cycles, index, profile),
    });
  }

  return (
    <>
      <Touchable
        onPress={() => navigation.navigate('CycleEditor', { cycleId: cycle.id })}
        style={styles.row}
      >
        <Row>
          <AppText variant="row" style={styles.title}>
            {formatFullDate(cycle.startDate)}
          </AppText>
          <AppText variant="row">
            {completedLength ? formatCount(dayCount, 'day') : `Day ${dayCount}`}
          </AppText>
          <Icon name="chevron-forward" size={16} color="muted" />
        </Row>
        <CycleLengthBar
          phaseRanges={listCyclePhaseRanges(cycles, index, profile)}
          dayCount={dayCount}
        />
        <AppText variant="caption" color="muted">
          {describeCycle(cycle, completedLength, today)}
        </AppText>
        {cycle.note && (
          <AppText variant="caption" numberOfLines={2}>
            {cycle.note}
          </AppText>
        )}
      </Touchable>
      {completedLength > MAX_CYCLE_LENGTH && (
        <Button
          label="Add a missed period"
          icon="add"
          variant="secondary"
          isCompact
          onPress={addMissedPeriod}
          style={styles.missedPeriodButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, gap: 6 },
  title: { flex: 1 },
  missedPeriodButton: { marginBottom: spacing.md },
});
