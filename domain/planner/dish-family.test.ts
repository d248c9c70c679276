import intersection from 'lodash/intersection.js';
import { expect, test } from 'vitest';
import { listDinnerIds, requirePlan } from '../testing/plan-queries';
import { SAMPLE_INGREDIENTS } from '../testing/sample-ingredients';
import { createSampleContext, createSamplePlan } from '../testing/sample-plan';
import { SAMPLE_RECIPES } from '../testing/sample-recipes';
import { generatePlan } from './generate-plan';
import { createPlannerCatalog, type PlannerCatalog } from './planner-catalog';
import { NO_PREFERENCES } from './search/preferences';
import { listSwapAlternatives } from './swap-alternatives';

function createCatalog(familyRecipeIds: readonly string[]): PlannerCatalog {
  const recipes = SAMPLE_RECIPES.map((recipe) =>
    familyRecipeIds.includes(recipe.id) ? { ...recipe, dishFamily: 'stew' } : recipe,
  );
  return createPlannerCatalog(recipes, SAMPLE_INGREDIENTS);
}

function planDinners(familyRecipeIds: readonly string[]): string[] {
  const context = createSampleContext({ catalog: createCatalog(familyRecipeIds) });
  return listDinnerIds(requirePlan(generatePlan(context, NO_PREFERENCES)));
}

function listAlternativeIds(familyRecipeIds: readonly string[]): string[] {
  const catalog = createCatalog(familyRecipeIds);
  const swapContext = {
    context: createSampleContext({ catalog }),
    progress: { plan: createSamplePlan({ catalog }), cookedRecipeIds: [] },
    preferences: NO_PREFERENCES,
    freezerStock: new Map(),
  };
  return listSwapAlternatives(swapContext, 'dinnerA').map(({ recipeId }) => recipeId);
}

test('generatePlan picks at most one dinner of a dishFamily', () => {
  const familyRecipeIds = planDinners([]).slice(0, 2);
  expect(intersection(planDinners(familyRecipeIds), familyRecipeIds).length).toBeLessThan(2);
});

test('generatePlan repeats a dishFamily when nothing else fits', () => {
  expect(planDinners(SAMPLE_RECIPES.map(({ id }) => id))).toHaveLength(4);
});

test('listSwapAlternatives ranks a dinner lower when the week already has its dishFamily', () => {
  const [firstRecipeId = ''] = listAlternativeIds([]);
  const alternativeIds = listAlternativeIds([firstRecipeId, 'lentil-stew']);
  expect(alternativeIds.indexOf(firstRecipeId)).toBeGreaterThan(0);
});
