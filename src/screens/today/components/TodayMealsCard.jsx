import { useNavigation } from '@react-navigation/native';
import { CalorieText } from '../../../components/meals/CalorieText';
import { MacroProgress } from '../../../components/meals/MacroProgress';
import { AppText, Card, Icon, Row } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { calculateMealTotals, listMealsOn } from '../../../domain/meals/dailyMeals';
import { useToday } from '../../../hooks/useToday';

export function TodayMealsCard() {
  const navigation = useNavigation();
  const meals = useAppStore((state) => state.meals);
  const totals = calculateMealTotals(listMealsOn(meals, useToday()));

  return (
    <Card onPress={() => navigation.navigate('Eat', { date: null })}>
      <Row isSpread>
        <AppText variant="row">Today’s meals</AppText>
        <Row gap="xs">
          <CalorieText calories={totals.calories} />
          <Icon name="chevron-forward" size={16} color="muted" />
        </Row>
      </Row>
      <MacroProgress totals={totals} />
    </Card>
  );
}
