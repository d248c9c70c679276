import uniqBy from 'lodash/uniqBy.js';
import { calculateGoalMargin } from '../goal-thresholds';
import { addNutrition, KCAL_PER_GRAM_PROTEIN, ZERO_NUTRITION } from '../nutrition';
import { getPortionFactor, STANDARD_DAILY_KCAL } from '../portions';
import type { Person } from '../schemas/person';
import type { DishPosition, PersonNutrition } from '../schemas/week-plan';
import type { PlannedMeal } from './slots';
import { listEatenMeals, NO_DISH, sumNominalKcal, type DishTraits } from './week-goals';

/** The targets of a person without the matching goal: 50 g of protein and 25 g of fibre a day. */
const DEFAULT_PROTEIN_ENERGY_SHARE = 0.1;
const DEFAULT_FIBRE_G_PER_KCAL = 12.5 / 1000;

/** Returns the person's average over the days on which they eat at least one planned meal. */
export function calculatePersonNutrition(
  person: Person,
  meals: readonly PlannedMeal[],
  dishByPosition: ReadonlyMap<DishPosition, DishTraits>,
): PersonNutrition {
  const eatenMeals = listEatenMeals(meals, person);
  const dayCount = Math.max(1, uniqBy(eatenMeals, 'day').length);
  const portionFactor = getPortionFactor(person);
  const day = eatenMeals.reduce((total, { position }) => {
    const { nutrition } = dishByPosition.get(position) ?? NO_DISH;
    return addNutrition(total, nutrition, portionFactor / dayCount);
  }, ZERO_NUTRITION);

  const plannedShare = sumNominalKcal(eatenMeals) / dayCount / STANDARD_DAILY_KCAL;
  const kcalTarget = person.kcalTarget * plannedShare;
  const ownProteinTargetG =
    person.proteinTargetG === null ? null : person.proteinTargetG * plannedShare;
  const proteinTargetG = person.goals.includes('highProtein')
    ? Math.max(ownProteinTargetG ?? 0, day.protein - calculateGoalMargin('highProtein', day))
    : (ownProteinTargetG ?? (kcalTarget * DEFAULT_PROTEIN_ENERGY_SHARE) / KCAL_PER_GRAM_PROTEIN);
  const fibreTargetG = person.goals.includes('highFibre')
    ? day.fibre - calculateGoalMargin('highFibre', day)
    : kcalTarget * DEFAULT_FIBRE_G_PER_KCAL;
  return {
    personId: person.id,
    portionFactor,
    plannedShare,
    kcal: Math.round(day.kcal),
    proteinG: Math.round(day.protein),
    fibreG: Math.round(day.fibre),
    kcalTarget: Math.round(kcalTarget),
    proteinTargetG: Math.round(proteinTargetG),
    fibreTargetG: Math.round(fibreTargetG),
  };
}
