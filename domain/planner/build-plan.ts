import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { calculatePlanNeeds } from '../pricing/needs';
import { DISH_POSITIONS, getPlanId } from '../schemas/week-plan';
import type { DishChoice, PlanDish, Slot, UndoState, WeekPlan } from '../schemas/week-plan';
import { addPortions, listIngredientCosts, type Basket } from './basket';
import { countFreezerPortions } from './freezer-portions';
import { listNotices } from './notices';
import { calculatePersonNutrition } from './person-nutrition';
import type { PlanContext } from './plan-context';
import { getRecipeProfile, type RecipeProfile } from './planner-catalog';
import { createSlots, listPlannedMeals, sumPortions } from './slots';
import { isDinnerPosition } from './week-structure';

/** The decisions that a plan follows from; everything else in it is derived. */
export type PlanSelection = UndoState;

/** The freezer portions of dishes that are already cooked and cannot change, by recipe id. */
export type FixedFreezerPortions = ReadonlyMap<string, number>;

interface DishDraft {
  choice: DishChoice;
  profile: RecipeProfile;
  mealPortions: number;
  freezerPortions: number;
}

function createDish(
  { choice, profile, mealPortions, freezerPortions }: DishDraft,
  basket: Basket,
): PlanDish {
  const portions = mealPortions + freezerPortions;
  const ingredientCosts = choice.isFromFreezer
    ? []
    : listIngredientCosts(basket, profile, portions);
  return {
    ...choice,
    portions,
    freezerPortions,
    pricePerPortionOre: sumBy(ingredientCosts, 'portionCostOre'),
    nutrition: profile.nutrition,
    allergens: profile.allergens,
    fridgeLifeDays: profile.fridgeLifeDays,
    ingredientCosts,
  };
}

/** Puts each dinner's `freezer` slot directly after its `cook` slot. */
function insertFreezerSlots(slots: readonly Slot[], drafts: readonly DishDraft[]): Slot[] {
  return slots.flatMap((slot): Slot[] => {
    const portions = drafts.find(
      ({ choice }) => choice.position === slot.position,
    )?.freezerPortions;
    if (slot.role !== 'cook' || !portions) return [slot];
    return [slot, { ...slot, role: 'freezer', portions, personIds: [], guestCount: 0 }];
  });
}

function assemblePlan(
  context: PlanContext,
  { mode, storeIds, choices }: PlanSelection,
  fixedFreezerPortions: FixedFreezerPortions,
  isFreezerFreeOnly: boolean,
): WeekPlan {
  const { userId, weekId, scope, createdAt, shoppingDate, settings, persons, adjustments } =
    context;
  const meals = listPlannedMeals(
    context,
    choices.map(({ position }) => position),
  );
  const drafts = sortBy(choices, ({ position }) => DISH_POSITIONS.indexOf(position)).map(
    (choice): DishDraft => ({
      choice,
      profile: getRecipeProfile(context.catalog, choice.recipeId),
      mealPortions: sumPortions(meals, choice.position),
      freezerPortions: 0,
    }),
  );

  const prices = context.getPriceBook(storeIds);
  const basket: Basket = { gramsByIngredientId: new Map(), prices };
  const cookedDrafts = drafts.filter(
    ({ choice, mealPortions }) => !choice.isFromFreezer && mealPortions > 0,
  );
  for (const { profile, mealPortions } of cookedDrafts) addPortions(basket, profile, mealPortions);
  for (const draft of cookedDrafts) {
    if (scope === 'free' || !isDinnerPosition(draft.choice.position)) continue;
    draft.freezerPortions =
      fixedFreezerPortions.get(draft.choice.recipeId) ??
      countFreezerPortions(basket, draft.profile, isFreezerFreeOnly);
    addPortions(basket, draft.profile, draft.freezerPortions);
  }

  const mealSlots = createSlots(
    meals,
    drafts.map(({ choice, profile }) => ({ choice, recipe: profile.recipe })),
  );
  const slots = insertFreezerSlots(mealSlots, drafts);
  const recipes = uniq(drafts.map(({ profile }) => profile.recipe));
  const ingredients = uniq(
    drafts.flatMap(({ profile }) => profile.portionIngredients.map(({ ingredient }) => ingredient)),
  );
  const needs = calculatePlanNeeds({ slots, recipes, ingredients });
  const purchases = needs
    .filter(({ ingredient }) => !ingredient.isStaple)
    .map(({ ingredient, grams }) => prices.getPurchase(ingredient, grams));
  const totalOre = sumBy(purchases, 'totalOre');
  const dishByPosition = new Map(drafts.map(({ choice, profile }) => [choice.position, profile]));

  return {
    schemaVersion: 1,
    id: getPlanId(userId, weekId),
    userId,
    weekId,
    scope,
    mode,
    revision: 1,
    createdAt,
    shoppingDate,
    storeIds,
    adjustments,
    slots,
    dishes: drafts.map((draft) => createDish(draft, basket)),
    items: purchases.flatMap(({ lines }) => lines),
    stapleIds: needs.flatMap(({ ingredient }) => (ingredient.isStaple ? [ingredient.id] : [])),
    totalOre,
    baselineOre: sumBy(purchases, 'baselineOre'),
    overBudgetOre: Math.max(0, totalOre - settings.weeklyBudgetOre),
    personNutrition: persons.map((person) =>
      calculatePersonNutrition(person, meals, dishByPosition),
    ),
    notices: listNotices(context, meals, dishByPosition),
    undoState: null,
    settings,
    persons,
    recipes,
    ingredients,
    priceOptions: Object.fromEntries(
      ingredients.map((ingredient) => [ingredient.id, prices.getOptions(ingredient)]),
    ),
  };
}

/**
 * Derives the slots, amounts, prices and notices of `selection`. Freezer portions never raise the
 * total of a cheapest week, nor that of a student's week that would exceed its budget.
 */
export function buildPlan(
  context: PlanContext,
  selection: PlanSelection,
  fixedFreezerPortions: FixedFreezerPortions = new Map(),
): WeekPlan {
  const plan = assemblePlan(
    context,
    selection,
    fixedFreezerPortions,
    selection.mode === 'cheapest',
  );
  const isOverCap = context.settings.isStudent && plan.overBudgetOre > 0;
  return isOverCap ? assemblePlan(context, selection, fixedFreezerPortions, true) : plan;
}

export function getPlanSelection({ mode, storeIds, dishes }: WeekPlan): PlanSelection {
  const choices = dishes.map(({ position, recipeId, swapped, isFromFreezer }) => ({
    position,
    recipeId,
    swapped,
    isFromFreezer,
  }));
  return { mode, storeIds, choices };
}
