import { useNavigation } from '@react-navigation/native';
import { ChartCard } from '../../../components/charts/ChartCard';
import { Button, Tag } from '../../../components/ui';
import {
  describePattern,
  formatMean,
  formatSampleCount,
} from '../../../domain/patterns/patternText';
import { PhaseChart } from './PhaseChart';

const EMPTY_STATE_ACTIONS = {
  mood: { label: 'Write an entry', tabName: 'Journal' },
  volume: { label: 'Log a workout', tabName: 'Train' },
  calories: { label: 'Log a meal', tabName: 'Eat' },
  proteinG: { label: 'Log a meal', tabName: 'Eat' },
};

/** The overall mean of a metric's `summary`, its mean by phase, and what can be said about it. */
export function MetricCard({ label, unit, summary }) {
  const navigation = useNavigation();
  const { metric, mean, count } = summary;
  const emptyStateAction = EMPTY_STATE_ACTIONS[metric];
  const trailing =
    count > 0 ? (
      <Tag label={formatSampleCount(metric, count)} color="muted" />
    ) : (
      <Button
        label={emptyStateAction.label}
        variant="text"
        isCompact
        onPress={() => navigation.popTo('Main', { screen: emptyStateAction.tabName })}
      />
    );

  return (
    <ChartCard
      label={label}
      figure={count > 0 ? formatMean(metric, mean) : null}
      unit={unit}
      trailing={trailing}
      caption={describePattern(summary)}
    >
      <PhaseChart summary={summary} />
    </ChartCard>
  );
}
