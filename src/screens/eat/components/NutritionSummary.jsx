import { MACRO_STYLES } from '../../../components/meals/macroStyles';
import { Card, StatisticRow } from '../../../components/ui';
import { calculateCalories } from '../../../domain/meals/macros';
import { formatNumber } from '../../../domain/numbers';
import { CalorieSplit } from './CalorieSplit';

export function NutritionSummary({ macros }) {
  const statistics = [
    { label: 'Calories', value: formatNumber(calculateCalories(macros)) },
    ...MACRO_STYLES.map(({ field, label }) => ({
      label,
      value: formatNumber(macros[field], 1),
      unit: 'g',
    })),
  ];
  return (
    <Card>
      <StatisticRow statistics={statistics} />
      <CalorieSplit macros={macros} />
    </Card>
  );
}
