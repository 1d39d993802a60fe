import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, ChipScroller } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useAppStore } from '../../../context/StoreContext';
import { listMealSuggestions } from '../../../domain/meals/mealHistory';

export function MealSuggestions({ form, onSelect }) {
  const meals = useAppStore((state) => state.meals);
  const [type, name] = useWatch({ control: form.control, name: ['type', 'name'] });
  const suggestions = useMemo(() => listMealSuggestions(meals, type), [meals, type]);
  if (suggestions.length === 0) {
    return null;
  }

  return (
    <View style={styles.container}>
      <AppText variant="overline" color="muted" role="heading">
        Recent and frequent
      </AppText>
      <ChipScroller key={type}>
        {suggestions.map((meal) => (
          <Chip
            key={meal.id}
            label={meal.name}
            isSelected={meal.name === name}
            onPress={() => onSelect(meal)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
