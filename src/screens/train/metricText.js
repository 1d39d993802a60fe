import { formatNumber } from '../../domain/numbers';
import { measureSet } from '../../domain/workouts/personalRecords';
import { formatSet } from '../../domain/workouts/workoutFormats';

export const METRIC_LABELS = {
  oneRepMax: 'Estimated one-rep max',
  weight: 'Heaviest set',
  reps: 'Most reps',
  assistance: 'Least assistance',
};

/** Returns `{ figure, unit }`, such as "62.5" and "kg". */
export function formatMeasurement(set, metric, weightUnit) {
  const repsUnit = set.reps === 1 ? 'rep' : 'reps';
  return {
    figure: formatNumber(measureSet(set, metric, weightUnit), 1),
    unit: metric === 'reps' ? repsUnit : weightUnit,
  };
}

/** An estimate is shown in `weightUnit`, and any other record as the set that was logged. */
export function formatRecord({ metric, set }, weightUnit) {
  if (metric === 'reps' && set.weight === 0) {
    return String(set.reps);
  }
  if (metric !== 'oneRepMax') {
    return formatSet(set);
  }
  const { figure, unit } = formatMeasurement(set, metric, weightUnit);
  return `${figure} ${unit}`;
}

/** "Heaviest set: 50 kg × 8" */
export function describeRecord(record, weightUnit) {
  return `${METRIC_LABELS[record.metric]}: ${formatRecord(record, weightUnit)}`;
}
