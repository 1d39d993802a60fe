import MEAL_IDEAS from '../../data/mealIdeas.json';
import { getContentPhase } from '../cycle/phase';
import { MEAL_TYPES } from './meal';

/** Returns the matching ideas, ordered by type. A null `phase` or `type` matches every idea. */
export function listMealIdeas({ phase, type = null, isVegetarian = false }) {
  return MEAL_IDEAS.filter(
    (idea) =>
      (phase === null || idea.phase === getContentPhase(phase)) &&
      (type === null || idea.type === type) &&
      (!isVegetarian || idea.diet === 'vegetarian'),
  ).sort((first, second) => MEAL_TYPES.indexOf(first.type) - MEAL_TYPES.indexOf(second.type));
}
