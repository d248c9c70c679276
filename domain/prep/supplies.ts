import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { scaleRecipeIngredients } from '../kitchen-amount';
import type { LocalizedText } from '../schemas/common';
import type { PrepDish, TimelineEntry } from '../schemas/prep-session';
import type { RecipeIngredient, Step } from '../schemas/recipe';
import { getPrepStep, listPrepSteps } from './prep-steps';

export interface NamedAmount extends RecipeIngredient {
  name: LocalizedText;
  isStaple: boolean;
}

export interface EquipmentNeeds {
  potCount: number;
  panCount: number;
  /** In order of use. */
  ovenTemperaturesC: number[];
}

function listDishAmounts({ recipe, portions, ingredients }: PrepDish): NamedAmount[] {
  return scaleRecipeIngredients(recipe, portions).map((amount) => {
    const ingredient = ingredients.find(({ id }) => id === amount.ingredientId);
    if (!ingredient) throw new Error(`dish has no entry for ingredientId=${amount.ingredientId}`);
    return { ...amount, name: ingredient.name, isStaple: ingredient.isStaple };
  });
}

/** Returns what `step` takes into use, scaled to the dish's portions. */
export function listStepAmounts(dish: PrepDish, step: Step): NamedAmount[] {
  return listDishAmounts(dish)
    .filter(({ ingredientId }) => step.ingredientIds.includes(ingredientId))
    .map((amount) => ({
      ...amount,
      qty: amount.qty * (step.ingredientShares[amount.ingredientId] ?? 1),
    }));
}

export function getAmountKey({ ingredientId, unit, note }: RecipeIngredient): string {
  return [ingredientId, unit, note?.en].join('/');
}

/** Sums the dishes' ingredients. One that is measured in two units gets an entry for each. */
export function listNightAmounts(dishes: readonly PrepDish[]): NamedAmount[] {
  return Object.values(groupBy(dishes.flatMap(listDishAmounts), getAmountKey)).flatMap((amounts) =>
    amounts.slice(0, 1).map((amount) => ({ ...amount, qty: sumBy(amounts, 'qty') })),
  );
}

/** Counts the pots and pans that hold food at the same time: from their step until the next. */
export function calculateEquipmentNeeds(
  dishes: readonly PrepDish[],
  timeline: readonly TimelineEntry[],
): EquipmentNeeds {
  const steps = listPrepSteps(dishes);
  const orderedSteps = timeline.map(({ stepId }) => getPrepStep(steps, stepId));
  const countPeakUse = (equipment: Step['equipment']): number => {
    const filledStepIds = new Set<string>();
    const counts = orderedSteps.map((step) => {
      step.dependsOn.forEach((stepId) => filledStepIds.delete(stepId));
      if (step.equipment === equipment) filledStepIds.add(step.id);
      const count = filledStepIds.size;
      const isEmptiedAtOnce =
        step.passiveMin === 0 && !steps.some(({ dependsOn }) => dependsOn.includes(step.id));
      if (isEmptiedAtOnce) filledStepIds.delete(step.id);
      return count;
    });
    return max(counts) ?? 0;
  };
  return {
    potCount: countPeakUse('pot'),
    panCount: countPeakUse('pan'),
    ovenTemperaturesC: uniq(orderedSteps.flatMap(({ ovenTemperatureC }) => ovenTemperatureC ?? [])),
  };
}
