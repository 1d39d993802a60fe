import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, EmptyState, ListGroup } from '../../../components/ui';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { MealRow } from './MealRow';

export function DayMeals({ dayMeals }) {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();

  if (dayMeals.length === 0) {
    const message = isReadOnly
      ? 'Choose a day with a dot to see its meals.'
      : 'Add a meal from everyday foods, and the grams fill in for you.';
    return (
      <Card style={styles.emptyCard}>
        <EmptyState icon="restaurant" title="No meals logged" message={message} />
      </Card>
    );
  }

  return (
    <ListGroup>
      {dayMeals.map((meal) => (
        <MealRow
          key={meal.id}
          meal={meal}
          caption={meal.time}
          onPress={() => navigation.navigate('MealEditor', { meal })}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  emptyCard: { paddingVertical: 0 },
});
