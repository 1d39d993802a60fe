import { StyleSheet, View } from 'react-native';
import { IconButton, ListRow, Row } from '../../../components/ui';
import { calculateCalories } from '../../../domain/meals/macros';
import { calculateServingMacros } from '../../../domain/meals/servings';
import { formatNumber } from '../../../domain/numbers';
import { formatServing } from '../mealText';

/** An amount of a food. `action` holds the props of the IconButton beside it. */
export function ServingRow({ serving, action, onPress }) {
  const calories = calculateCalories(calculateServingMacros(serving));
  const subtitle = `${formatServing(serving)} · ${formatNumber(calories)}\u00a0kcal`;
  return (
    <Row>
      <View style={styles.summary}>
        <ListRow
          aria-label={`${serving.food.name}: ${subtitle}`}
          accessibilityHint="Changes the amount"
          title={serving.food.name}
          subtitle={subtitle}
          hasChevron
          onPress={onPress}
        />
      </View>
      <IconButton {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
