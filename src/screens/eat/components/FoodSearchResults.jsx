import { useDeferredValue, useMemo, useState } from 'react';
import { AppText, Button, EmptyState, ListGroup, OverlineHeading } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { formatShortDate } from '../../../domain/dateFormats';
import { searchServings } from '../../../domain/meals/foodSearch';
import { searchMealHistory } from '../../../domain/meals/mealHistory';
import { useBackButton } from '../../../hooks/useBackButton';
import { MealRow } from './MealRow';
import { ServingRow } from './ServingRow';
import { ServingSheet } from './ServingSheet';

const MAX_FOOD_COUNT = 20;
const MAX_MEAL_COUNT = 5;
const FOOD_COUNT_ABOVE_MEALS = 4;

function ResultGroup({ title, children }) {
  if (children.length === 0) {
    return null;
  }
  return (
    <>
      <OverlineHeading>{title}</OverlineHeading>
      <ListGroup>{children}</ListGroup>
    </>
  );
}

/** The foods that match `query` and, if `onSelectMeal` is given, the user's own meals. */
export function FoodSearchResults({ query, onAddServing, onSelectMeal, onEnterManually, onClose }) {
  const meals = useAppStore((state) => state.meals);
  const [openServing, setOpenServing] = useState(null);
  const deferredQuery = useDeferredValue(query);
  const includesMeals = Boolean(onSelectMeal);
  const servings = useMemo(
    () => searchServings(deferredQuery).slice(0, MAX_FOOD_COUNT),
    [deferredQuery],
  );
  const loggedMeals = useMemo(
    () => (includesMeals ? searchMealHistory(meals, deferredQuery).slice(0, MAX_MEAL_COUNT) : []),
    [includesMeals, meals, deferredQuery],
  );

  useBackButton(onClose);

  const manualAction = { label: 'Enter it myself', variant: 'secondary', onPress: onEnterManually };

  if (servings.length === 0 && loggedMeals.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No foods found"
        message="Try one food at a time, or enter the figures from the packet."
        action={manualAction}
      />
    );
  }

  function renderServing(serving) {
    return (
      <ServingRow
        key={serving.food.usdaId}
        serving={serving}
        onPress={() => setOpenServing(serving)}
        action={{
          icon: 'add',
          label: `Add ${serving.food.name}`,
          onPress: () => onAddServing(serving),
        }}
      />
    );
  }

  const leadingFoodCount = loggedMeals.length > 0 ? FOOD_COUNT_ABOVE_MEALS : MAX_FOOD_COUNT;

  return (
    <>
      <ResultGroup title="Foods · USDA data">
        {servings.slice(0, leadingFoodCount).map(renderServing)}
      </ResultGroup>
      <ResultGroup title="Your meals">
        {loggedMeals.map((meal) => (
          <MealRow
            key={meal.id}
            meal={meal}
            caption={formatShortDate(meal.date)}
            onPress={() => onSelectMeal(meal)}
          />
        ))}
      </ResultGroup>
      <ResultGroup title="More foods">
        {servings.slice(leadingFoodCount).map(renderServing)}
      </ResultGroup>
      <Button {...manualAction} />
      <AppText variant="small" color="muted" align="center">
        Food figures are typical values from the U.S. Department of Agriculture (USDA), FoodData
        Central.
      </AppText>
      {openServing && (
        <ServingSheet
          serving={openServing}
          submitLabel="Add to meal"
          onSubmit={onAddServing}
          onClose={() => setOpenServing(null)}
        />
      )}
    </>
  );
}
