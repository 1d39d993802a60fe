import { useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { ProEditorHeader } from '../../components/pro/ProEditorHeader';
import { ProScreen } from '../../components/pro/ProScreen';
import { SearchField } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useActions } from '../../context/StoreContext';
import { formatLongDate } from '../../domain/dateFormats';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { FoodSearchResults } from './components/FoodSearchResults';
import { MealDetailFields } from './components/MealDetailFields';
import { MealSuggestions } from './components/MealSuggestions';
import { NutritionFields } from './components/NutritionFields';
import { ServingList } from './components/ServingList';
import { StoredMealActions } from './components/StoredMealActions';
import { useMealForm } from './hooks/useMealForm';

const MIN_WIDTH_FOR_SEARCH_EXAMPLE = 300;

/** Edits the param `meal`, or adds one on `date`, optionally from a `template` meal or idea. */
export function MealEditorScreen({ route }) {
  const { meal, template } = route.params;
  const { haptics } = useServices();
  const { saveMeal } = useActions();
  const isReadOnly = useIsReadOnly();
  const runAction = useActionRunner();
  const showSnackbar = useSnackbar();
  const { width, fontScale } = useWindowDimensions();
  const scrollRef = useRef(null);
  const [query, setQuery] = useState('');
  const { form, servings, setFields, changeType, changeTime, applyTemplate, changeServings } =
    useMealForm(route.params);
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  function submitMeal(values) {
    saveMeal(values, meal);
    haptics.playSuccess();
    // In these cases the saved row may be out of view on the Eat tab.
    if (template || values.date !== form.formState.defaultValues.date) {
      showSnackbar({ message: `Saved to ${formatLongDate(values.date)}.` });
    }
    leaveScreen();
  }

  function closeSearch() {
    setQuery('');
  }

  function handleSave() {
    closeSearch();
    form.handleSubmit((values) => runAction(() => submitMeal(values), form.setError))();
  }

  function addServing(serving) {
    changeServings([...servings, serving]);
    closeSearch();
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  function enterManually() {
    setFields({ name: form.getValues('name') || query.trim() });
    closeSearch();
  }

  function repeatMeal(loggedMeal) {
    applyTemplate(loggedMeal);
    closeSearch();
    Keyboard.dismiss();
  }

  const storedMealTitle = isReadOnly ? 'Meal' : 'Edit meal';
  const isSearching = query.trim() !== '' && !isReadOnly;
  // Repeating a meal replaces the form's values, so it is not offered once foods are added.
  const canRepeatMeal = !meal && !isReadOnly && servings.length === 0;
  const header = (
    <ProEditorHeader
      title={meal ? storedMealTitle : 'Add meal'}
      backButton={isSearching ? 'back' : 'close'}
      onBack={isSearching ? closeSearch : undefined}
      onSave={handleSave}
    />
  );

  const searchPrompt =
    width / fontScale >= MIN_WIDTH_FOR_SEARCH_EXAMPLE
      ? 'Search foods, like “2 eggs”'
      : 'Search foods';

  return (
    <ProScreen feature="eat" header={header} scrollRef={scrollRef}>
      {!isReadOnly && (
        <SearchField
          label="Search foods"
          placeholder={servings.length > 0 ? 'Add another food' : searchPrompt}
          value={query}
          onChange={setQuery}
        />
      )}
      {isSearching ? (
        <FoodSearchResults
          query={query}
          onAddServing={addServing}
          onSelectMeal={canRepeatMeal ? repeatMeal : undefined}
          onEnterManually={enterManually}
          onClose={closeSearch}
        />
      ) : (
        <>
          {canRepeatMeal && <MealSuggestions form={form} onSelect={repeatMeal} />}
          {servings.length > 0 && <ServingList servings={servings} onChange={changeServings} />}
          <MealDetailFields form={form} onTypeChange={changeType} onTimeChange={changeTime} />
          <NutritionFields form={form} onFieldsChange={setFields} />
          {meal && <StoredMealActions meal={meal} onDeleted={leaveScreen} />}
        </>
      )}
    </ProScreen>
  );
}
