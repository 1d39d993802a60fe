import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../../context/ServicesContext';
import { getEarlierDate, toLocalTime } from '../../../domain/dates';
import { buildMacros } from '../../../domain/meals/macros';
import { mealSchema } from '../../../domain/meals/meal';
import { suggestMealType, TYPICAL_MEAL_TIMES } from '../../../domain/meals/mealTimes';
import { applyServingChange, suggestMealName } from '../../../domain/meals/servings';
import { parseDecimal } from '../../../domain/numbers';
import { useToday } from '../../../hooks/useToday';

const BLANK_VALUES = {
  name: '',
  ...buildMacros(() => ''),
  caloriesOverridden: false,
  calories: '',
};

/** Returns the form values that are copied from `template`, a meal or an idea. */
function toTemplateValues(template) {
  return {
    name: template.name,
    type: template.type,
    ...buildMacros((field) => String(template[field])),
    caloriesOverridden: Boolean(template.caloriesOverridden),
    calories: template.caloriesOverridden ? String(template.calories) : '',
  };
}

function buildDefaultValues({ meal, date, template, today, services }) {
  if (meal) {
    return { id: meal.id, date: meal.date, time: meal.time, ...toTemplateValues(meal) };
  }
  const currentTime = toLocalTime(services.clock.getNow());
  const type = template?.type ?? suggestMealType(currentTime);
  return {
    id: services.crypto.createUuid(),
    date: getEarlierDate(date, today),
    time: date < today ? TYPICAL_MEAL_TIMES[type] : currentTime,
    type,
    ...(template ? toTemplateValues(template) : BLANK_VALUES),
  };
}

/**
 * The state of the meal form, for the route `params` of `MealEditorScreen`. A suggested type, time
 * or name never replaces one that the user chose.
 */
export function useMealForm(params) {
  const services = useServices();
  const today = useToday();
  const [defaultValues] = useState(() => buildDefaultValues({ ...params, today, services }));
  const form = useForm({ defaultValues, resolver: yupResolver(mealSchema), mode: 'onChange' });
  const [servings, setServings] = useState([]);
  // The servings that the grams include. `servings` is stale during the second tap of a double tap.
  const appliedServingsRef = useRef(servings);
  const [isTypeChosen, setIsTypeChosen] = useState(Boolean(params.meal ?? params.template));
  const [isTimeChosen, setIsTimeChosen] = useState(Boolean(params.meal));

  function setFields(values) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: value !== '' });
    }
  }

  function changeType(type) {
    const shouldSuggestTime = !isTimeChosen && form.getValues('date') < today;
    setFields(shouldSuggestTime ? { type, time: TYPICAL_MEAL_TIMES[type] } : { type });
    setIsTypeChosen(true);
  }

  function changeTime(time) {
    setFields(isTypeChosen ? { time } : { time, type: suggestMealType(time) });
    setIsTimeChosen(true);
  }

  function applyTemplate(template) {
    setFields(toTemplateValues(template));
    changeType(template.type);
  }

  function changeServings(nextServings) {
    const previousServings = appliedServingsRef.current;
    const values = form.getValues();
    const typedMacros = buildMacros((field) => parseDecimal(values[field]) || 0);
    const macros = applyServingChange(typedMacros, previousServings, nextServings);
    setFields(buildMacros((field) => String(macros[field])));
    if (values.name.trim() === '' || values.name === suggestMealName(previousServings)) {
      setFields({ name: suggestMealName(nextServings) });
    }
    appliedServingsRef.current = nextServings;
    setServings(nextServings);
  }

  return { form, servings, setFields, changeType, changeTime, applyTemplate, changeServings };
}
