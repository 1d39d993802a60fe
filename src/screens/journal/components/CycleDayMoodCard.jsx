import { useState } from 'react';
import { ChartCard } from '../../../components/charts/ChartCard';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { Legend } from '../../../components/charts/Legend';
import { IconButton } from '../../../components/ui';
import { getPhaseTagStyle, getSpokenPhaseName, PHASE_STYLES } from '../../../constants/phases';
import { DAYS_PER_WEEK } from '../../../domain/dates';
import { MAX_MOOD } from '../../../domain/journal/entry';
import { describeMean, formatMean, formatSampleCount } from '../../../domain/patterns/patternText';
import { useCycleOverview } from '../../../hooks/useCycleOverview';

function describeDay({ cycleDay, phase, count }, currentCycleDay) {
  if (count === 0) {
    return 'No entries on this cycle day yet.';
  }
  const basis = `From ${formatSampleCount('mood', count)}.`;
  return cycleDay === currentCycleDay
    ? `${basis} You’re on day ${cycleDay} today.`
    : `${basis} Usual phase: ${getSpokenPhaseName(phase).toLowerCase()}.`;
}

function buildBar(day, isFaded) {
  const { cycleDay, phase, mean } = day;
  return {
    value: mean,
    color: PHASE_STYLES[phase]?.color,
    isFaded,
    label: cycleDay === 1 || cycleDay % DAYS_PER_WEEK === 0 ? String(cycleDay) : null,
    description: `Day ${cycleDay}: ${describeMean('mood', day)}`,
  };
}

/** Shows `days` of `summarizeMoodByCycleDay`, headed by the current day or a chosen one. */
export function CycleDayMoodCard({ days }) {
  const currentCycleDay = useCycleOverview().status.cycleDay;
  const [chosenIndex, setChosenIndex] = useState(null);
  const selectedIndex = chosenIndex ?? Math.min(currentCycleDay, days.length) - 1;
  const selectedDay = days[selectedIndex];
  const phases = Object.keys(PHASE_STYLES).filter((phase) =>
    days.some((day) => day.phase === phase),
  );

  // A column is narrower than a touch target, so these buttons offer a second way to select it.
  const stepButtons = (
    <>
      <IconButton
        icon="chevron-back"
        label="Previous cycle day"
        isDisabled={selectedIndex === 0}
        onPress={() => setChosenIndex(selectedIndex - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next cycle day"
        isDisabled={selectedIndex === days.length - 1}
        onPress={() => setChosenIndex(selectedIndex + 1)}
      />
    </>
  );

  return (
    <ChartCard
      label="Mood by cycle day"
      figure={formatMean('mood', selectedDay.mean)}
      unit={`on day ${selectedDay.cycleDay}`}
      trailing={stepButtons}
      caption={describeDay(selectedDay, currentCycleDay)}
    >
      <ColumnChart
        bars={days.map((day) => buildBar(day, chosenIndex !== null && day !== selectedDay))}
        maxValue={MAX_MOOD}
        onSelect={setChosenIndex}
      />
      <Legend entries={phases.map(getPhaseTagStyle)} />
    </ChartCard>
  );
}
