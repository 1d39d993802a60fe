import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ChartCard } from '../../../components/charts/ChartCard';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { SegmentedControl, Tag } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { formatDateRange, formatShortDate } from '../../../domain/dateFormats';
import { formatCount, formatNumber } from '../../../domain/numbers';
import {
  calculateVolumeChange,
  calculateWeeklyAverages,
  listWeeklyTotals,
} from '../../../domain/workouts/progress';
import { useToday } from '../../../hooks/useToday';
import { useWeightUnit } from '../hooks/useWeightUnit';

const RANGES = [
  { value: 8, label: '8 weeks', labeledIndexes: [1, 3, 5, 7] },
  { value: 26, label: '6 months', labeledIndexes: [2, 9, 16, 23] },
  { value: 52, label: '1 year', labeledIndexes: [4, 18, 33, 47] },
];

function ChangeTag({ percentage }) {
  const isIncrease = percentage > 0;
  const label = `${formatNumber(Math.abs(percentage))}%`;
  return (
    <View accessible aria-label={`${isIncrease ? 'Up' : 'Down'} ${label} on the week before`}>
      <Tag
        label={label}
        icon={isIncrease ? 'arrow-up' : 'arrow-down'}
        color={isIncrease ? 'success' : 'muted'}
      />
    </View>
  );
}

function describeAverage(amountText, weekCount) {
  return `You average ${amountText} a week over ${formatCount(weekCount, 'full week')}.`;
}

function describeVolume({ weeks, selectedWeek, averages, unit }) {
  if (weeks.every(({ workoutCount }) => workoutCount === 0)) {
    return 'No workouts in these weeks. Your next one will show here.';
  }
  if (selectedWeek.workoutCount > 0 && selectedWeek.volume === 0) {
    return 'Volume is reps × weight, so sets without a weight add nothing here.';
  }
  return (
    averages && describeAverage(`${formatNumber(averages.volume)} ${unit}`, averages.weekCount)
  );
}

/** The weekly volume and workout count. Both charts share the range and the selected week. */
export function WeeklyCharts() {
  const workouts = useAppStore((state) => state.workouts);
  const today = useToday();
  const unit = useWeightUnit();
  const [weekCount, setWeekCount] = useState(RANGES[0].value);
  const [selectedStartDate, setSelectedStartDate] = useState(null);
  const weeks = useMemo(
    () => listWeeklyTotals({ workouts, today, weekCount, unit }),
    [workouts, today, weekCount, unit],
  );

  const range = RANGES.find(({ value }) => value === weekCount);
  const hasCountLabels = range === RANGES[0];
  const selectedWeek =
    weeks.find(({ startDate }) => startDate === selectedStartDate) ?? weeks.at(-1);
  const changePercentage = calculateVolumeChange(weeks, weeks.indexOf(selectedWeek));
  const averages = calculateWeeklyAverages(weeks);

  const selectWeek = (index) => setSelectedStartDate(weeks[index].startDate);
  const formatWeek = (week) =>
    week === weeks.at(-1) ? 'this week' : formatDateRange(week.startDate, week.endDate);

  function buildBars(getBarProps) {
    return weeks.map((week, index) => ({
      isFaded: week !== selectedWeek,
      label: range.labeledIndexes.includes(index) ? formatShortDate(week.startDate) : null,
      ...getBarProps(week),
    }));
  }

  const volumeBars = buildBars((week) => ({
    value: week.volume,
    description: `${formatNumber(week.volume)} ${unit}, ${formatWeek(week)}`,
  }));
  const countBars = buildBars((week) => ({
    value: week.workoutCount,
    color: 'carbs',
    valueLabel: hasCountLabels ? String(week.workoutCount) : null,
    description: `${formatCount(week.workoutCount, 'session')}, ${formatWeek(week)}`,
  }));

  return (
    <>
      <SegmentedControl
        label="Chart range"
        options={RANGES}
        value={weekCount}
        onChange={setWeekCount}
      />
      <ChartCard
        label="Weekly volume"
        figure={formatNumber(selectedWeek.volume)}
        unit={`${unit} ${formatWeek(selectedWeek)}`}
        trailing={changePercentage !== 0 && <ChangeTag percentage={changePercentage} />}
        caption={describeVolume({ weeks, selectedWeek, averages, unit })}
      >
        <ColumnChart bars={volumeBars} onSelect={selectWeek} />
      </ChartCard>
      <ChartCard
        label="Sessions per week"
        figure={hasCountLabels ? null : String(selectedWeek.workoutCount)}
        unit={formatWeek(selectedWeek)}
        caption={
          averages && describeAverage(formatNumber(averages.workoutCount, 1), averages.weekCount)
        }
      >
        <ColumnChart bars={countBars} height={44} onSelect={selectWeek} />
      </ChartCard>
    </>
  );
}
