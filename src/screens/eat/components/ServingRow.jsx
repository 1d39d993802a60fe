import { StyleSheet, View } from 'react-native';
import { IconButton, ListRow, Row } from '../../../components/ui';
import { calculateCalories } from '../../../domain/meals/macros';
import { calculateServingMacros } from '../../../domain/meals/servings';
import { formatNumber } from '../../../domain/numbers';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { formatServing } from '../mealText';

/** An amount of a food. `action` holds the props of the IconButton beside it. */
export function ServingRow({ serving, action, onPress }) {
  const isReadOnly = useIsReadOnly();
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
          isDisabled={isReadOnly}
          onPress={onPress}
        />
      </View>
      <IconButton isDisabled={isReadOnly} {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
