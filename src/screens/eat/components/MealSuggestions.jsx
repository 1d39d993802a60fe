import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, OverlineHeading, ScrollableRow } from '../../../components/ui';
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
      <OverlineHeading>Recent and frequent</OverlineHeading>
      <ScrollableRow key={type}>
        {suggestions.map((meal) => (
          <Chip
            key={meal.id}
            label={meal.name}
            isSelected={meal.name === name}
            onPress={() => onSelect(meal)}
          />
        ))}
      </ScrollableRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
