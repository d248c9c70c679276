import { expect, test } from 'vitest';
import { calculatePlanNeeds } from '../pricing/needs';
import type { Ingredient } from '../schemas/ingredient';
import type { RecipeIngredient } from '../schemas/recipe';
import { NO_ADJUSTMENTS, type WeekPlan } from '../schemas/week-plan';
import {
  createTestIngredient,
  createTestOffer,
  createTestPerson,
  createTestRecipe,
  createTestSettings,
} from '../testing/builders';
import { getDish } from '../testing/plan-queries';
import { createSampleContext, createSamplePlan } from '../testing/sample-plan';
import { buildPlan } from './build-plan';
import { createPlannerCatalog } from './planner-catalog';

const family = [
  createTestPerson(),
  createTestPerson({ id: 'bo' }),
  createTestPerson({ id: 'carl', age: 5 }),
  createTestPerson({ id: 'dina', age: 9 }),
];

/** Plans up to two dinners of one ingredient for one adult. Each `qty` is for one portion. */
function buildDinners(
  scope: WeekPlan['scope'],
  fields: Partial<Ingredient>,
  amounts: Omit<RecipeIngredient, 'ingredientId'>[],
): WeekPlan {
  const recipes = amounts.map((amount, index) =>
    createTestRecipe({
      id: `dish-${index}`,
      servingsBase: 1,
      ingredients: [{ ingredientId: 'carrot', ...amount }],
    }),
  );
  const catalog = createPlannerCatalog(recipes, [createTestIngredient(fields)]);
  const context = createSampleContext({
    scope,
    catalog,
    persons: [createTestPerson()],
    offers: [],
  });
  const choices = recipes.map(({ id }, index) => ({
    position: index === 0 ? ('dinnerA' as const) : ('dinnerB' as const),
    recipeId: id,
    swapped: false,
    isFromFreezer: false,
  }));
  return buildPlan(context, { mode: 'balanced', storeIds: ['netto'], choices });
}

test('buildPlan gives 3.25 portions a meal to two adults and children aged 5 and 9', () => {
  const meals = createSamplePlan({ persons: family }).slots.filter(
    ({ role }) => role !== 'freezer',
  );
  expect(new Set(meals.map(({ portions }) => portions))).toEqual(new Set([3.25]));
});

test('buildPlan gives a child aged 5 half of an adult’s energy', () => {
  const [adult, , child] = createSamplePlan({ persons: family }).personNutrition;
  expect(Math.abs(2 * (child?.kcal ?? 0) - (adult?.kcal ?? Infinity))).toBeLessThanOrEqual(1);
});

test('buildPlan states a dish’s energy per standard portion for any household', () => {
  const { nutrition } = getDish(createSamplePlan(), 'dinnerA');
  expect(getDish(createSamplePlan({ persons: family }), 'dinnerA').nutrition).toEqual(nutrition);
});

test('buildPlan suggests the portion factor that reaches a child’s energy target', () => {
  expect(createSamplePlan({ persons: family }).notices).toContainEqual({
    kind: 'child-energy-shortfall',
    personId: 'carl',
    portionKcal: 1000,
    kcalTarget: 1500,
    suggestedPortionFactor: 0.75,
  });
});

test('buildPlan sums 200 g and 100 ml at 0.6 g/ml into one need of 260 g for both dishes', () => {
  const plan = buildDinners('free', { gramsPerMilliliter: 0.6 }, [
    { qty: 200, unit: 'g' },
    { qty: 100, unit: 'ml' },
  ]);
  expect(calculatePlanNeeds(plan)).toMatchObject([{ grams: 260, recipeIds: ['dish-0', 'dish-1'] }]);
});

test('buildPlan buys 2 packs of 500 g for 7 pieces of 100 g', () => {
  expect(
    buildDinners('free', { gramsPerPiece: 100 }, [{ qty: 7, unit: 'pcs' }]).items,
  ).toMatchObject([{ needQty: 700, packs: 2 }]);
});

test('buildPlan prices a portion at the share of the pack that it uses', () => {
  const plan = buildDinners('free', {}, [{ qty: 100, unit: 'g' }]);
  expect(plan).toMatchObject({ totalOre: 3000, dishes: [{ pricePerPortionOre: 600 }] });
});

test('buildPlan counts a staple in the price per portion but not in the total', () => {
  const plan = buildDinners('free', { isStaple: true }, [{ qty: 100, unit: 'g' }]);
  expect(plan).toMatchObject({
    totalOre: 0,
    stapleIds: ['carrot'],
    dishes: [{ pricePerPortionOre: 600 }],
  });
});

test('buildPlan adds the freezer portions that the opened pack still holds', () => {
  const { slots } = buildDinners('full', {}, [{ qty: 100, unit: 'g' }]);
  expect(slots.filter(({ role }) => role === 'freezer')).toMatchObject([{ day: 0, portions: 2 }]);
});

test('buildPlan adds no freezer portion that needs a full-price pack', () => {
  expect(buildDinners('full', {}, [{ qty: 500, unit: 'g' }]).dishes).toMatchObject([
    { freezerPortions: 0 },
  ]);
});

test('buildPlan names the deal that an ingredient is bought on', () => {
  const offers = [createTestOffer({ ingredientId: 'minced-beef', productName: 'Oksekød' })];
  const { ingredientCosts } = getDish(createSamplePlan({ offers }), 'dinnerA');
  expect(ingredientCosts.filter(({ deal }) => deal)).toMatchObject([
    { ingredientId: 'minced-beef', deal: { productName: 'Oksekød', storeId: 'netto' } },
  ]);
});

test('buildPlan states how far the total is over the budget', () => {
  const plan = createSamplePlan({ settings: createTestSettings({ weeklyBudgetOre: 10_000 }) });
  expect(plan.overBudgetOre).toBe(plan.totalOre - 10_000);
});

test('buildPlan gives no portions to the days before the start day', () => {
  const { slots } = createSamplePlan({ adjustments: { ...NO_ADJUSTMENTS, startDay: 2 } });
  expect(slots.find(({ portions }) => portions > 0)?.day).toBe(2);
});

test('buildPlan moves the cook day to Tuesday when Monday is away', () => {
  const { slots } = createSamplePlan({ adjustments: { ...NO_ADJUSTMENTS, awayDays: [0] } });
  expect(slots.find(({ position, role }) => position === 'dinnerA' && role === 'cook')?.day).toBe(
    1,
  );
});

test('buildPlan serves a lunch recipe when the packed lunch’s dinner is not cooked', () => {
  const { slots } = createSamplePlan({ adjustments: { ...NO_ADJUSTMENTS, awayDays: [0] } });
  expect(slots.find(({ day, meal }) => day === 1 && meal === 'lunch')?.position).toBe('lunchA');
});

test('buildPlan adds guests to that day’s dinner only', () => {
  const { slots } = createSamplePlan({
    adjustments: { ...NO_ADJUSTMENTS, guests: [{ day: 4, count: 3 }] },
  });
  expect(slots.filter(({ portions }) => portions === 5)).toMatchObject([
    { day: 4, meal: 'dinner', guestCount: 3 },
  ]);
});

test('buildPlan leaves a person out of a meal that they eat elsewhere', () => {
  const persons = [
    createTestPerson(),
    createTestPerson({ id: 'bo', externalMeals: [{ day: 2, meal: 'lunch' }] }),
  ];
  const lunch = createSamplePlan({ persons }).slots.find(
    ({ day, meal }) => day === 2 && meal === 'lunch',
  );
  expect(lunch).toMatchObject({ portions: 1, personIds: ['anna'] });
});

test('buildPlan lowers the targets of a person who eats every lunch elsewhere', () => {
  const externalMeals = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, meal: 'lunch' as const }));
  const plan = createSamplePlan({ persons: [createTestPerson({ externalMeals })] });
  expect(plan).toMatchObject({ personNutrition: [{ kcalTarget: 1420 }], notices: [] });
});
