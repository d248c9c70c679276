import type { PlanWeek } from '../api/plan';
import { buildPlan } from '../planner/build-plan';
import { createPlanContext, type PlanBasis, type PlanContext } from '../planner/plan-context';
import { createPlannerCatalog, type PlannerCatalog } from '../planner/planner-catalog';
import { WEEK_TEMPLATES } from '../planner/week-structure';
import type { Offer } from '../schemas/offer';
import { DISH_POSITIONS, NO_ADJUSTMENTS } from '../schemas/week-plan';
import type { DishPosition, WeekPlan } from '../schemas/week-plan';
import { getDateInWeek, getTimestamp } from '../week';
import { createTestOffer, createTestPerson, createTestSettings, TEST_WEEK_ID } from './builders';
import { SAMPLE_INGREDIENTS } from './sample-ingredients';
import { SAMPLE_RECIPES } from './sample-recipes';

type RecipeIdByPosition = Partial<Record<DishPosition, string>>;

export interface SampleOptions extends Partial<PlanBasis> {
  offers?: Offer[];
  catalog?: PlannerCatalog;
  /** Replaces the sample's dishes at these positions. */
  recipeIds?: RecipeIdByPosition;
}

const SAMPLE_CATALOG = createPlannerCatalog(SAMPLE_RECIPES, SAMPLE_INGREDIENTS);

const SAMPLE_RECIPE_IDS: RecipeIdByPosition = {
  dinnerA: 'beef-bolognese',
  dinnerB: 'chicken-curry',
  dinnerC: 'baked-salmon',
  dinnerD: 'lentil-stew',
  breakfastA: 'oats-with-milk',
  breakfastB: 'banana-pancakes',
  lunchA: 'cheese-sandwich',
  lunchB: 'lentil-soup',
  snackA: 'apple-and-almonds',
  snackB: 'oat-bars',
  dessert: 'apple-crumble',
};

/** Returns offers at Netto and Lidl that are valid throughout `weekId`; the salmon needs Lidl's app. */
function createSampleOffers(weekId: string = TEST_WEEK_ID): Offer[] {
  const validity = {
    weekId,
    validFrom: getDateInWeek(weekId, -2),
    validTo: getDateInWeek(weekId, 6),
  };
  // prettier-ignore
  const offers: Partial<Offer>[] = [
    { ingredientId: 'minced-beef', productName: 'Hakket oksekød 8-12%', priceOre: 3500, packSize: 400 },
    { ingredientId: 'carrot', productName: 'Danske gulerødder', priceOre: 700, packSize: 1000 },
    { ingredientId: 'chicken-breast', productName: 'Kyllingebrystfilet', priceOre: 6500, packSize: 900, storeId: 'lidl' },
    { ingredientId: 'salmon', productName: 'Laksefilet', priceOre: 3200, packSize: 225, storeId: 'lidl', loyaltyOnly: true },
  ];
  return offers.map((offer) => createTestOffer({ ...validity, ...offer }));
}

/** Returns the inputs of a full week for two adults, made on the Sunday before. */
export function createSampleContext(options: SampleOptions = {}): PlanContext {
  const weekId = options.weekId ?? TEST_WEEK_ID;
  const shoppingDate = getDateInWeek(weekId, -1);
  const basis: PlanBasis = {
    userId: 'user-1',
    weekId,
    scope: 'full',
    createdAt: getTimestamp(shoppingDate, 10),
    shoppingDate,
    settings: createTestSettings(),
    persons: [createTestPerson(), createTestPerson({ id: 'bo', name: 'Bo' })],
    adjustments: NO_ADJUSTMENTS,
    ...options,
  };
  const offers = options.offers ?? createSampleOffers(weekId);
  return createPlanContext(basis, options.catalog ?? SAMPLE_CATALOG, offers);
}

/** Returns a plan with fixed dishes, whose amounts and prices come from the production code. */
export function createSamplePlan(options: SampleOptions = {}): WeekPlan {
  const context = createSampleContext(options);
  const choices = DISH_POSITIONS.flatMap((position) => {
    const isInScope = WEEK_TEMPLATES[context.scope].some((meal) => meal.position === position);
    const sampleRecipeId = isInScope ? SAMPLE_RECIPE_IDS[position] : undefined;
    const recipeId = options.recipeIds?.[position] ?? sampleRecipeId;
    return recipeId ? [{ position, recipeId, swapped: false, isFromFreezer: false }] : [];
  });
  return buildPlan(context, { mode: 'balanced', storeIds: context.settings.storeIds, choices });
}

/** Returns the API's view of an active week with `plan`. */
export function createSamplePlanWeek(plan: WeekPlan, overrides: Partial<PlanWeek> = {}): PlanWeek {
  return {
    weekId: plan.weekId,
    status: 'active',
    state: 'planned',
    plan: plan.scope === 'free' ? { ...plan, items: [] } : plan,
    blockingRestrictions: [],
    cookedRecipeIds: [],
    isOutdated: false,
    shouldAskStartDay: false,
    ...overrides,
  };
}
