import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ChartCard } from '../../../components/charts/ChartCard';
import { Button } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { describePattern } from '../../../domain/patterns/patternText';
import { PhaseChart } from './PhaseChart';

export function MoodOverviewCard({ summary }) {
  const navigation = useNavigation();
  const patternsButton = (
    <Button
      label="All patterns"
      variant="text"
      isCompact
      onPress={() => navigation.navigate('Patterns')}
      style={styles.button}
    />
  );

  return (
    <ChartCard label="Mood by phase" trailing={patternsButton} caption={describePattern(summary)}>
      <PhaseChart summary={summary} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -spacing.md },
});
