import { CalorieText } from '../../../components/meals/CalorieText';
import { ListRow } from '../../../components/ui';
import { formatNumber } from '../../../domain/numbers';
import { useRowLayout } from '../hooks/useRowLayout';
import { formatMacros, formatSpokenMacros, MEAL_TYPE_STYLES } from '../mealText';

/** `caption` says when the meal was eaten. */
export function MealRow({ meal, caption, onPress }) {
  const { label, icon } = MEAL_TYPE_STYLES[meal.type];
  const { hasIcon, hasTrailing } = useRowLayout();
  const details = `${caption} · ${formatMacros(meal)}`;
  return (
    <ListRow
      aria-label={`${meal.name}, ${label}, ${caption}, ${meal.calories} kcal, ${formatSpokenMacros(meal)}`}
      icon={hasIcon && icon}
      title={meal.name}
      subtitle={hasTrailing ? details : `${formatNumber(meal.calories)} kcal · ${details}`}
      trailing={hasTrailing && <CalorieText calories={meal.calories} />}
      onPress={onPress}
    />
  );
}
