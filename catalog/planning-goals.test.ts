import { createPreferences } from '@sparegryde/domain/planner/feedback';
import { generatePlan } from '@sparegryde/domain/planner/generate-plan';
import { createPlannerCatalog, getRecipeProfile } from '@sparegryde/domain/planner/planner-catalog';
import { ALLERGENS } from '@sparegryde/domain/schemas/ingredient';
import { GOALS } from '@sparegryde/domain/schemas/person';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import {
  createTestOffer,
  createTestPerson,
  TEST_WEEK_ID,
} from '@sparegryde/domain/testing/builders';
import {
  getDish,
  listDinnerIds,
  listRecipeIds,
  requirePlan,
} from '@sparegryde/domain/testing/plan-queries';
import { createSampleContext } from '@sparegryde/domain/testing/sample-plan';
import { addWeeks } from '@sparegryde/domain/week';
import countBy from 'lodash/countBy.js';
import intersection from 'lodash/intersection.js';
import once from 'lodash/once.js';
import { describe, expect, test } from 'vitest';
import { COVERAGE_PROFILES } from './checks/coverage';
import { ingredients } from './ingredients';
import { recipes } from './recipes';

const WEEK_COUNT = 4;
const catalog = createPlannerCatalog(recipes, ingredients);

function planWeeks(requirements: readonly string[]): WeekPlan[] {
  const goals = GOALS.filter((goal) => requirements.includes(goal));
  const allergens = ALLERGENS.filter((allergen) => requirements.includes(`${allergen}-free`));
  const persons = [createTestPerson({ goals, allergens }), createTestPerson({ id: 'bo' })];
  const plans: WeekPlan[] = [];
  for (let weekIndex = 0; weekIndex < WEEK_COUNT; weekIndex++) {
    const context = createSampleContext({
      catalog,
      persons,
      weekId: addWeeks(TEST_WEEK_ID, weekIndex),
    });
    const preferences = createPreferences([], plans.slice(-1).flatMap(listRecipeIds));
    plans.push(requirePlan(generatePlan(context, preferences)));
  }
  return plans;
}

describe.each(COVERAGE_PROFILES.map((requirements) => ({ requirements })))(
  'generatePlan for four weeks in a row with $requirements',
  ({ requirements }) => {
    const getPlans = once(() => planWeeks(requirements));

    test('misses no goal', () => {
      expect(getPlans().flatMap(({ notices }) => notices)).toEqual([]);
    });

    test('gives 1,800 to 2,200 kcal a day', () => {
      const days = getPlans().flatMap(({ personNutrition }) => personNutrition);
      expect(days.filter(({ kcal }) => kcal < 1800 || kcal > 2200)).toEqual([]);
    });

    test('repeats no dinner from the week before', () => {
      const dinnerIds = getPlans().map(listDinnerIds);
      expect(
        dinnerIds.flatMap((ids, index) => intersection(ids, dinnerIds[index - 1] ?? [])),
      ).toEqual([]);
    });

    test('has at most two dinners a week with the same main protein or starch', () => {
      for (const plan of getPlans()) {
        const mainIngredients = listDinnerIds(plan)
          .map((id) => getRecipeProfile(catalog, id))
          .flatMap(({ mainProtein, mainStarch }) => [mainProtein, mainStarch]);
        expect(
          Math.max(...Object.values(countBy(mainIngredients.filter(Boolean)))),
        ).toBeLessThanOrEqual(2);
      }
    });
  },
);

test('generatePlan uses a fruit on offer in at most three dishes', () => {
  const offers = [createTestOffer({ ingredientId: 'apple', packSize: 1000, priceOre: 1000 })];
  const plan = requirePlan(
    generatePlan(createSampleContext({ catalog, offers }), createPreferences([], [])),
  );
  const appleDishes = plan.recipes.filter((recipe) =>
    recipe.ingredients.some(({ ingredientId }) => ingredientId === 'apple'),
  );
  expect(appleDishes.length).toBeLessThanOrEqual(3);
});

test('generatePlan has at most two meatless dinners when nobody is vegetarian', () => {
  const plan = requirePlan(
    generatePlan(
      createSampleContext({ catalog, offers: [createTestOffer()] }),
      createPreferences([], []),
    ),
  );
  const meatlessIds = listDinnerIds(plan).filter(
    (id) => getRecipeProfile(catalog, id).isVegetarian,
  );
  expect(meatlessIds.length).toBeLessThanOrEqual(2);
});

test('generatePlan does not repeat last week’s dessert', () => {
  const dessertIds = planWeeks([]).map((plan) => getDish(plan, 'dessert').recipeId);
  expect(dessertIds.filter((id, index) => id === dessertIds[index - 1])).toEqual([]);
});

test('generatePlan replaces some of the dinners from the week before last', () => {
  const context = createSampleContext({ catalog });
  const dinnerIds = listDinnerIds(requirePlan(generatePlan(context, createPreferences([], []))));
  const plan = requirePlan(generatePlan(context, createPreferences([], [], dinnerIds)));
  expect(intersection(listDinnerIds(plan), dinnerIds).length).toBeLessThanOrEqual(2);
});
