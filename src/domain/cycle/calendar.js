import { countDaysBetween } from '../dates';
import { createPhaseLookup, getPhaseOfDay, listPhaseRanges } from './phase';
import { predictNextPeriod } from './prediction';

const PREDICTED_CYCLE_COUNT = 3;

function getPredictedMarking(prediction, profile, date) {
  const { startDate, cycleLength } = prediction;
  const dayOffset = countDaysBetween(startDate, date);
  if (dayOffset >= PREDICTED_CYCLE_COUNT * cycleLength) {
    return null;
  }
  const phaseRanges = listPhaseRanges({ cycleLength, periodLength: profile.avgPeriodLength });
  const phase = getPhaseOfDay(phaseRanges, (dayOffset % cycleLength) + 1);
  return phase === 'menstrual' ? 'predicted' : phase;
}

/**
 * Returns `getMarking(date)` for the calendar: a phase, `late`, `predicted` for a period day that
 * has not happened yet, or null outside the logged and predicted cycles.
 */
export function createMarkingLookup({ cycles, profile, today }) {
  const prediction = predictNextPeriod({ cycles, profile, today });
  const getPhase = createPhaseLookup({ cycles, profile });
  return (date) => {
    if (prediction && date >= prediction.startDate) {
      return getPredictedMarking(prediction, profile, date);
    }
    const phase = getPhase(date);
    return phase === 'menstrual' && date > today ? 'predicted' : phase;
  };
}
