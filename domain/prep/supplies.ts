import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import omit from 'lodash/omit.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { scaleRecipeIngredients } from '../kitchen-amount';
import type { LocalizedText } from '../schemas/common';
import type { PrepDish, TimelineEntry } from '../schemas/prep-session';
import type { RecipeIngredient, Step } from '../schemas/recipe';
import { getPrepStep, listPrepSteps } from './prep-steps';

export interface NamedIngredient extends Pick<RecipeIngredient, 'ingredientId' | 'note'> {
  name: LocalizedText;
  isStaple: boolean;
}

type Amount = Pick<RecipeIngredient, 'qty' | 'unit'>;
export type NamedAmount = NamedIngredient & Amount;
export type NightIngredient = NamedIngredient & { amounts: Amount[] };

export interface EquipmentNeeds {
  potCount: number;
  panCount: number;
  /** In order of use. */
  ovenTemperaturesC: number[];
}

type ScaledDish = Pick<PrepDish, 'recipe' | 'portions' | 'ingredients'>;

function listDishAmounts({ recipe, portions, ingredients }: ScaledDish): NamedAmount[] {
  return scaleRecipeIngredients(recipe, portions).map((amount) => {
    const ingredient = ingredients.find(({ id }) => id === amount.ingredientId);
    if (!ingredient) throw new Error(`dish has no entry for ingredientId=${amount.ingredientId}`);
    return { ...amount, name: ingredient.name, isStaple: ingredient.isStaple };
  });
}

/** Returns what `step` takes into use, scaled to the dish's portions. */
export function listStepAmounts(dish: ScaledDish, step: Step): NamedAmount[] {
  return listDishAmounts(dish)
    .filter(({ ingredientId }) => step.ingredientIds.includes(ingredientId))
    .map((amount) => ({
      ...amount,
      qty: amount.qty * (step.ingredientShares[amount.ingredientId] ?? 1),
    }));
}

/** Two varieties of an ingredient, such as red and green lentils, get different keys. */
export function getIngredientKey({ ingredientId, note }: NamedIngredient): string {
  return [ingredientId, note?.en].join('/');
}

/** Sums the dishes' ingredients. An entry has one amount for each unit that its recipes use. */
export function listNightIngredients(dishes: readonly PrepDish[]): NightIngredient[] {
  const groups = groupBy(dishes.flatMap(listDishAmounts), getIngredientKey);
  return Object.values(groups).flatMap((uses) => {
    const amounts = uniq(uses.map(({ unit }) => unit)).map((unit) => ({
      unit,
      qty: sumBy(uses, (use) => (use.unit === unit ? use.qty : 0)),
    }));
    return uses[0] ? [{ ...omit(uses[0], 'qty', 'unit'), amounts }] : [];
  });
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
