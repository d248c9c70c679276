import intersection from 'lodash/intersection.js';
import { expect, test } from 'vitest';
import type { Person } from '../schemas/person';
import type { WeekPlan } from '../schemas/week-plan';
import { createTestOffer, createTestPerson, createTestSettings } from '../testing/builders';
import { getDish, listDinnerIds, listRecipeIds, requirePlan } from '../testing/plan-queries';
import { createSampleContext, createSamplePlan, type SampleOptions } from '../testing/sample-plan';
import { findCheapestWeek } from './cheapest-week';
import { generatePlan } from './generate-plan';
import { listBlockingRestrictions, replaceExcludedDishes } from './hard-goals';
import { getMissedGoals } from './notices';
import { NO_PREFERENCES, type Preferences } from './search/preferences';

function planWeek(options: SampleOptions = {}, preferences: Partial<Preferences> = {}): WeekPlan {
  return requirePlan(
    generatePlan(createSampleContext(options), { ...NO_PREFERENCES, ...preferences }),
  );
}

function createHousehold(...fields: Partial<Person>[]): SampleOptions {
  return {
    persons: fields.map((overrides, index) => createTestPerson({ id: `p${index}`, ...overrides })),
  };
}

function planCheapestWeek(options: SampleOptions, cookedRecipeIds: string[] = []): WeekPlan {
  const progress = { plan: createSamplePlan(options), cookedRecipeIds };
  return requirePlan(findCheapestWeek(createSampleContext(options), progress, NO_PREFERENCES));
}

test('generatePlan returns the same plan for the same inputs', () => {
  expect(planWeek()).toEqual(planWeek());
});

test('generatePlan includes a liked dinner that it would not choose otherwise', () => {
  const weightByRecipeId = new Map([['cod-pie', 1]]);
  expect(listDinnerIds(planWeek())).not.toContain('cod-pie');
  expect(listDinnerIds(planWeek({}, { weightByRecipeId }))).toContain('cod-pie');
});

test('generatePlan avoids last week’s dinners', () => {
  const dinnerIds = listDinnerIds(planWeek());
  const nextPlan = planWeek({}, { lastWeekRecipeIds: new Set(dinnerIds) });
  expect(intersection(listDinnerIds(nextPlan), dinnerIds)).toEqual([]);
});

test('generatePlan repeats last week’s dinners when nothing else fits', () => {
  const options = createHousehold({ goals: ['vegetarian'] });
  const lastWeekRecipeIds = new Set(listDinnerIds(planWeek(options)));
  expect(new Set(listDinnerIds(planWeek(options, { lastWeekRecipeIds }))).size).toBe(4);
});

test('generatePlan picks the store with the best offers when maxStoreCount is 1', () => {
  const offers = [
    createTestOffer({ storeId: 'netto', ingredientId: 'carrot', priceOre: 550 }),
    createTestOffer({ storeId: 'lidl', ingredientId: 'chicken-breast', priceOre: 1000 }),
  ];
  expect(planWeek({ offers, settings: createTestSettings({ maxStoreCount: 1 }) }).storeIds).toEqual(
    ['lidl'],
  );
});

test('generatePlan serves only assembled meals before Monday’s prep night', () => {
  const { slots, recipes } = planWeek();
  const mondayIds = slots
    .filter(({ day, meal }) => day === 0 && meal !== 'dinner')
    .map(({ recipeId }) => recipeId);
  const preparations = recipes
    .filter(({ id }) => mondayIds.includes(id))
    .map(({ preparation }) => preparation);
  expect(preparations).toEqual(['assemble', 'assemble', 'assemble']);
});

test('generatePlan says that lowCarb and highCarb cancel out', () => {
  const plan = planWeek(createHousehold({ goals: ['lowCarb'] }, { goals: ['highCarb'] }));
  expect(plan.notices).toEqual([{ kind: 'carb-goals-cancelled' }]);
});

test('generatePlan says that a vegetarian rules out fishTwice', () => {
  const plan = planWeek(createHousehold({ goals: ['fishTwice'] }, { goals: ['vegetarian'] }));
  expect(plan.notices).toEqual([{ kind: 'fish-twice-ruled-out' }]);
});

test('generatePlan names a goal that the catalog cannot meet', () => {
  const plan = planWeek(createHousehold({}, { goals: ['lowCarb'] }));
  expect(plan.notices).toEqual([{ kind: 'goal-missed', goal: 'lowCarb', personIds: ['p1'] }]);
});

test('generatePlan reaches a person’s own protein target', () => {
  const plan = planWeek(createHousehold({ goals: ['highProtein'], proteinTargetG: 105 }));
  expect(plan.personNutrition[0]?.proteinG).toBeGreaterThanOrEqual(105);
});

test('generatePlan keeps every dinner at or below 600 kcal for moderateKcal', () => {
  const { dishes } = planWeek({ ...createHousehold({ goals: ['moderateKcal'] }), scope: 'free' });
  expect(Math.max(...dishes.map(({ nutrition }) => nutrition.kcal))).toBeLessThanOrEqual(600);
});

test('generatePlan leaves out a meal that no recipe fits, and says so', () => {
  const plan = planWeek(createHousehold({ excludedIngredientIds: ['apple'] }));
  expect(plan.notices).toContainEqual({ kind: 'meal-omitted', meal: 'dessert' });
});

test('generatePlan returns null when fewer than four dinners fit', () => {
  const context = createSampleContext(
    createHousehold({
      goals: ['vegetarian'],
      excludedIngredientIds: ['onion'],
      allergens: ['gluten'],
    }),
  );
  expect(generatePlan(context, NO_PREFERENCES)).toBeNull();
});

test('listBlockingRestrictions names first the exclusion that alone blocks the most dinners', () => {
  const context = createSampleContext(
    createHousehold({ goals: ['vegetarian'], allergens: ['eggs', 'soy'] }),
  );
  expect(listBlockingRestrictions(context, NO_PREFERENCES)).toEqual([
    { kind: 'goal', goal: 'vegetarian' },
    { kind: 'allergen', allergen: 'eggs' },
  ]);
});

test('generatePlan plans for one person in student mode', () => {
  const { slots } = planWeek({ settings: createTestSettings({ isStudent: true }) });
  expect(slots[0]).toMatchObject({ portions: 1, personIds: ['anna'] });
});

test('generatePlan drops a liked dish when that keeps a student within the budget', () => {
  const weightByRecipeId = new Map([['baked-salmon', 3]]);
  const { totalOre } = planWeek({ settings: createTestSettings({ isStudent: true }) });
  const settings = createTestSettings({ isStudent: true, weeklyBudgetOre: totalOre });
  expect(planWeek({ settings }, { weightByRecipeId }).overBudgetOre).toBe(0);
});

test('generatePlan replaces a cooked dish that has been hidden', () => {
  const previous = { plan: createSamplePlan(), cookedRecipeIds: ['beef-bolognese'] };
  const preferences = { ...NO_PREFERENCES, hiddenRecipeIds: new Set(['beef-bolognese']) };
  const plan = requirePlan(generatePlan(createSampleContext(), preferences, previous));
  expect(listRecipeIds(plan)).not.toContain('beef-bolognese');
});

test('replaceExcludedDishes changes one dinner when fishTwice needs one more fish dinner', () => {
  const progress = { plan: createSamplePlan(), cookedRecipeIds: [] };
  const context = createSampleContext(createHousehold({ goals: ['fishTwice'] }, {}));
  const plan = requirePlan(replaceExcludedDishes(context, progress, NO_PREFERENCES));
  expect(listRecipeIds(plan).filter((id) => !listRecipeIds(progress.plan).includes(id))).toEqual([
    'cod-pie',
  ]);
});

test('findCheapestWeek omits the cheapest dish when it has an allergen', () => {
  const offers = [createTestOffer({ ingredientId: 'pesto', priceOre: 100 })];
  const allergicOptions = { ...createHousehold({ allergens: ['nuts'] }), offers };
  expect(listRecipeIds(planCheapestWeek({ offers }))).toContain('pesto-pasta');
  expect(listRecipeIds(planCheapestWeek(allergicOptions))).not.toContain('pesto-pasta');
});

test('findCheapestWeek keeps a cooked dinner', () => {
  expect(getDish(planCheapestWeek({}, ['baked-salmon']), 'dinnerC').recipeId).toBe('baked-salmon');
});

test('findCheapestWeek keeps a nutrient goal that the plan meets', () => {
  expect(getMissedGoals(planCheapestWeek(createHousehold({ goals: ['highFibre'] })))).toEqual([]);
});

test('findCheapestWeek returns null when the plan is already the cheapest', () => {
  const progress = { plan: planCheapestWeek({}), cookedRecipeIds: [] };
  expect(findCheapestWeek(createSampleContext(), progress, NO_PREFERENCES)).toBeNull();
});
