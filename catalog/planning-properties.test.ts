import { findCheapestWeek } from '@sparegryde/domain/planner/cheapest-week';
import { findPrepNight, PREP_NIGHT_DAYS } from '@sparegryde/domain/planner/food-safety';
import { generatePlan } from '@sparegryde/domain/planner/generate-plan';
import { createPlannerCatalog } from '@sparegryde/domain/planner/planner-catalog';
import { NO_PREFERENCES } from '@sparegryde/domain/planner/search/preferences';
import { getRecipe, listCookingSessions } from '@sparegryde/domain/pricing/needs';
import { convertToGrams, getIngredient } from '@sparegryde/domain/quantity';
import { weekPlanSchema, type WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { createScenarioArbitrary } from '@sparegryde/domain/testing/plan-arbitraries';
import { getDish, listDinnerIds } from '@sparegryde/domain/testing/plan-queries';
import { createSampleContext } from '@sparegryde/domain/testing/sample-plan';
import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { expect, test } from 'vitest';
import { ingredientMap, ingredients } from './ingredients';
import { recipes } from './recipes';

const SCENARIO_COUNT = 50;
const catalog = createPlannerCatalog(recipes, ingredients);
const scenarios = await fc.sample(createScenarioArbitrary(ingredients), {
  seed: 1,
  numRuns: SCENARIO_COUNT,
});

// Planning is the slow part, so every property checks the same default and cheapest plans.
const plans = scenarios.flatMap((options) => {
  const context = createSampleContext({ ...options, catalog });
  const plan = generatePlan(context, NO_PREFERENCES);
  if (!plan) return [];
  const cheapestPlan = findCheapestWeek(context, { plan, cookedRecipeIds: [] }, NO_PREFERENCES);
  return cheapestPlan ? [plan, cheapestPlan] : [plan];
});

/** Sums the slots directly, independently of the planner's own need calculation. */
function sumNeedGrams(plan: WeekPlan, ingredientId: string): number {
  const ingredient = getIngredient(ingredientMap, ingredientId);
  return sumBy(plan.slots, ({ recipeId, portions }) => {
    const recipe = getRecipe(plan.recipes, recipeId);
    const entry = recipe.ingredients.find((other) => other.ingredientId === ingredientId);
    return entry
      ? (convertToGrams(ingredient, entry.qty, entry.unit) * portions) / recipe.servingsBase
      : 0;
  });
}

test('generatePlan finds a plan for at least 90% of random households', () => {
  const planCount = plans.filter(({ mode }) => mode === 'balanced').length;
  expect(planCount).toBeGreaterThanOrEqual(SCENARIO_COUNT * 0.9);
});

test('every plan matches weekPlanSchema', () => {
  for (const plan of plans) expect(weekPlanSchema.parse(plan)).toEqual(plan);
});

test('no plan has an ingredient that a person excludes', () => {
  for (const plan of plans) {
    const forbiddenIngredients = plan.ingredients.filter((ingredient) =>
      plan.persons.some(
        ({ goals, allergens, excludedIngredientIds }) =>
          excludedIngredientIds.includes(ingredient.id) ||
          allergens.some((allergen) => ingredient.allergens.includes(allergen)) ||
          (goals.includes('vegetarian') && !['plant', 'animal'].includes(ingredient.origin)) ||
          (goals.includes('noAddedSugar') && ingredient.isSweetener),
      ),
    );
    expect(forbiddenIngredients).toEqual([]);
  }
});

test('every whole week for fishTwice has two fish dinners unless fish is ruled out', () => {
  const fishPlans = plans.filter(
    ({ persons, notices, dishes }) =>
      persons.some(({ goals }) => goals.includes('fishTwice')) &&
      notices.every(({ kind }) => kind !== 'fish-twice-ruled-out') &&
      dishes.every(({ portions }) => portions > 0),
  );
  expect(fishPlans).not.toHaveLength(0);
  for (const plan of fishPlans) {
    expect(
      listDinnerIds(plan).filter((id) => getRecipe(plan.recipes, id).fish).length,
    ).toBeGreaterThanOrEqual(2);
  }
});

test('every plan’s packs cover each need', () => {
  for (const plan of plans) {
    for (const ingredient of plan.ingredients.filter(({ isStaple }) => !isStaple)) {
      const lines = plan.items.filter(({ ingredientId }) => ingredientId === ingredient.id);
      const purchasedGrams = sumBy(lines, ({ purchasedQty, unit }) =>
        convertToGrams(ingredient, purchasedQty, unit),
      );
      expect(purchasedGrams + 0.001).toBeGreaterThanOrEqual(sumNeedGrams(plan, ingredient.id));
    }
  }
});

test('every plan’s lines sum to its total', () => {
  for (const plan of plans) expect(sumBy(plan.items, 'lineOre')).toBe(plan.totalOre);
});

test('every plan’s total is at most its baseline', () => {
  for (const plan of plans) expect(plan.totalOre).toBeLessThanOrEqual(plan.baselineOre);
});

test('every plan buys in at most maxStoreCount stores', () => {
  for (const { items, settings } of plans) {
    expect(new Set(items.map(({ storeId }) => storeId)).size).toBeLessThanOrEqual(
      settings.maxStoreCount,
    );
  }
});

test('every offer in a plan is valid, and needs only an app that the tier and household have', () => {
  for (const { items, scope, settings, shoppingDate } of plans) {
    const appStoreIds = scope === 'full' ? settings.loyaltyStoreIds : [];
    const invalidLines = items.filter(
      ({ offer, storeId }) =>
        offer &&
        (offer.validTo < shoppingDate || (offer.loyaltyOnly && !appStoreIds.includes(storeId))),
    );
    expect(invalidLines).toEqual([]);
  }
});

test('every portion is within its fridge life or freezable, with and without prep nights', () => {
  for (const plan of plans.filter(({ scope }) => scope === 'full')) {
    const unsafeSlots = listCookingSessions(plan.slots).flatMap((session) =>
      session.slots.filter((slot) => {
        const recipe = getRecipe(plan.recipes, slot.recipeId);
        const night = findPrepNight(slot, recipe);
        const cookDay = Math.min(session.day, night ? PREP_NIGHT_DAYS[night] : slot.day);
        return (
          !recipe.freezable && slot.day - cookDay > getDish(plan, slot.position).fridgeLifeDays
        );
      }),
    );
    expect(unsafeSlots).toEqual([]);
  }
});
