import { useMemo, useState } from 'react';
import { ChartCard } from '../../../components/charts/ChartCard';
import { Legend } from '../../../components/charts/Legend';
import { TrendChart } from '../../../components/charts/TrendChart';
import { SegmentedControl } from '../../../components/ui';
import { getPhaseTagStyle, getSpokenPhaseName, PHASE_STYLES } from '../../../constants/phases';
import { formatFullDate } from '../../../domain/dateFormats';
import { addDays } from '../../../domain/dates';
import { measureSet } from '../../../domain/workouts/personalRecords';
import { listTrendResults } from '../../../domain/workouts/progress';
import { formatSet } from '../../../domain/workouts/workoutFormats';
import { useWeightUnit } from '../hooks/useWeightUnit';
import { formatMeasurement, METRIC_LABELS } from '../metricText';

// A value is a number of days before the latest entry, so no range is empty.
const RANGE_OPTIONS = [
  { value: 91, label: '3 months' },
  { value: 365, label: '1 year' },
  { value: null, label: 'All time' },
];

function describeResult({ workout, set }) {
  const phaseText = workout.phase ? ` · ${getSpokenPhaseName(workout.phase)}` : '';
  return `${formatSet(set)} on ${formatFullDate(workout.date)}${phaseText}`;
}

/** Charts `metric` over one or more `entries`, given newest first. */
export function ExerciseTrendCard({ entries, metric }) {
  const weightUnit = useWeightUnit();
  const [dayCount, setDayCount] = useState(RANGE_OPTIONS[0].value);
  const [selectedSetId, setSelectedSetId] = useState(null);
  const results = useMemo(() => {
    const firstDate = dayCount === null ? '' : addDays(entries[0].workout.date, -dayCount);
    return listTrendResults(
      entries.filter(({ workout }) => workout.date >= firstDate),
      metric,
    );
  }, [entries, metric, dayCount]);

  const selectedResult = results.find(({ set }) => set.id === selectedSetId) ?? results.at(-1);
  const phases = Object.keys(PHASE_STYLES).filter((phase) =>
    results.some(({ workout }) => workout.phase === phase),
  );
  const points = results.map((result) => ({
    date: result.workout.date,
    value: measureSet(result.set, metric, weightUnit),
    color: PHASE_STYLES[result.workout.phase]?.color ?? 'primary',
    description: describeResult(result),
  }));

  return (
    <>
      <SegmentedControl
        label="Chart range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <ChartCard
        label={METRIC_LABELS[metric]}
        caption={describeResult(selectedResult)}
        {...formatMeasurement(selectedResult.set, metric, weightUnit)}
      >
        <TrendChart
          points={points}
          selectedIndex={results.indexOf(selectedResult)}
          onSelect={(index) => setSelectedSetId(results[index].set.id)}
        />
        <Legend entries={phases.map(getPhaseTagStyle)} />
      </ChartCard>
    </>
  );
}
