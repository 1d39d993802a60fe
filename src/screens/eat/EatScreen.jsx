import { ProScreen } from '../../components/pro/ProScreen';
import { TabHeader } from '../../components/TabHeader';
import { Button, IconButton } from '../../components/ui';
import { useDialogs } from '../../context/DialogContext';
import { useAppStore } from '../../context/StoreContext';
import { getLaterDate } from '../../domain/dates';
import {
  calculateMealTotals,
  getLastViewableDate,
  listMealsOn,
} from '../../domain/meals/dailyMeals';
import { useAccessLevel } from '../../hooks/useAccessLevel';
import { useToday } from '../../hooks/useToday';
import { DailyTotalsCard } from './components/DailyTotalsCard';
import { DayMeals } from './components/DayMeals';
import { DaySelector } from './components/DaySelector';
import { InspirationSection } from './components/InspirationSection';

/** Shows the day of the `date` param. Without one it shows today, also after midnight. */
export function EatScreen({ navigation, route }) {
  const meals = useAppStore((state) => state.meals);
  const today = useToday();
  const accessLevel = useAccessLevel();
  const { pickDate } = useDialogs();
  const date = route.params?.date ?? today;
  const maximumDate = getLaterDate(date, getLastViewableDate(meals, today));
  const dayMeals = listMealsOn(meals, date);

  function selectDate(selectedDate) {
    navigation.setParams({ date: selectedDate === today ? null : selectedDate });
  }

  async function openDatePicker() {
    const pickedDate = await pickDate({ title: 'Choose a day', value: date, maximumDate });
    if (pickedDate) {
      selectDate(pickedDate);
    }
  }

  const header = (
    <TabHeader title="Eat">
      <IconButton
        icon="calendar-outline"
        label="Choose a day"
        isDisabled={accessLevel === 'free'}
        onPress={openDatePicker}
      />
    </TabHeader>
  );

  return (
    <ProScreen feature="eat" header={header}>
      <DaySelector meals={meals} date={date} maximumDate={maximumDate} onSelect={selectDate} />
      <DailyTotalsCard totals={calculateMealTotals(dayMeals)} />
      <Button
        label="Add meal"
        icon="add"
        isDisabled={accessLevel !== 'pro'}
        onPress={() => navigation.navigate('MealEditor', { date })}
      />
      {accessLevel !== 'free' && <DayMeals dayMeals={dayMeals} />}
      <InspirationSection
        onLog={(idea) => navigation.navigate('MealEditor', { date, template: idea })}
      />
    </ProScreen>
  );
}
