import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, SectionTitle, StatisticRow } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useAppStore } from '../../../context/StoreContext';
import { summarizeRecentCycles } from '../../../domain/cycle/history';

export function CycleListHeading() {
  const navigation = useNavigation();
  const cycles = useAppStore((state) => state.cycles);
  const summary = summarizeRecentCycles(cycles);

  const addButton = (
    <Button
      label="Add past period"
      variant="text"
      isCompact
      onPress={() => navigation.navigate('CycleEditor')}
    />
  );

  return (
    <View style={styles.heading}>
      <SectionTitle title="Your cycles" trailing={cycles.length > 0 && addButton} />
      {summary && (
        <Card>
          <AppText variant="overline" color="muted">
            {summary.cycleCount === 1 ? 'Last cycle' : `Last ${summary.cycleCount} cycles`}
          </AppText>
          <StatisticRow
            statistics={[
              { label: 'Average', value: summary.averageLength, unit: 'days' },
              { label: 'Shortest', value: summary.shortestLength, unit: 'days' },
              { label: 'Longest', value: summary.longestLength, unit: 'days' },
            ]}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingBottom: spacing.md },
});
