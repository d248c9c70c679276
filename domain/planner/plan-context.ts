import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import { filterUsableOffers } from '../pricing/price-options';
import type { Offer } from '../schemas/offer';
import type { Person } from '../schemas/person';
import type { PlanningSettings } from '../schemas/planning-settings';
import type { StoreId } from '../schemas/store';
import type { WeekPlan } from '../schemas/week-plan';
import { hasGoal, isRecipeAllowed, listExclusions } from './exclusions';
import type { PlannerCatalog, RecipeProfile } from './planner-catalog';
import { createPriceBook, type PriceBook } from './price-book';

/** The inputs that a plan is made for. */
export type PlanBasis = Pick<
  WeekPlan,
  | 'userId'
  | 'weekId'
  | 'scope'
  | 'createdAt'
  | 'shoppingDate'
  | 'settings'
  | 'persons'
  | 'adjustments'
>;

/** A plan's inputs, with what every planner step derives from them. */
export interface PlanContext extends PlanBasis {
  catalog: PlannerCatalog;
  /** The recipes that pass the household's exclusions. */
  allowedProfiles: RecipeProfile[];
  /** The offers that the plan may use. */
  offersByIngredientId: ReadonlyMap<string, Offer[]>;
  getPriceBook(storeIds: readonly StoreId[]): PriceBook;
  /** The selected stores that have a flyer for the week. */
  availableStoreIds: StoreId[];
  isFishRuledOut: boolean;
}

/** Student mode plans for the first person only. */
export function selectPlannedPersons(settings: PlanningSettings, persons: Person[]): Person[] {
  return settings.isStudent ? persons.slice(0, 1) : persons;
}

/** `offers` holds the week's offers, matched or not. A store with none counts as missing. */
export function createPlanContext(
  basis: PlanBasis,
  catalog: PlannerCatalog,
  offers: readonly Offer[],
): PlanContext {
  const { userId, weekId, scope, createdAt, shoppingDate, settings, adjustments } = basis;
  const persons = selectPlannedPersons(settings, basis.persons);
  const exclusions = listExclusions(persons);
  const allowedProfiles = [...catalog.profileMap.values()].filter((profile) =>
    isRecipeAllowed(profile, exclusions),
  );
  const loyaltyStoreIds = scope === 'full' ? settings.loyaltyStoreIds : [];
  const usableOffers = filterUsableOffers(offers, shoppingDate, loyaltyStoreIds);
  const offersByIngredientId = new Map(Object.entries(groupBy(usableOffers, 'ingredientId')));
  const flyerStoreIds = new Set(offers.map(({ storeId }) => storeId));
  return {
    userId,
    weekId,
    scope,
    createdAt,
    shoppingDate,
    settings,
    persons,
    adjustments,
    catalog,
    allowedProfiles,
    offersByIngredientId,
    getPriceBook: memoize(
      (storeIds: readonly StoreId[]) => createPriceBook(offersByIngredientId, storeIds),
      (storeIds) => storeIds.join(),
    ),
    availableStoreIds: settings.storeIds.filter((storeId) => flyerStoreIds.has(storeId)),
    isFishRuledOut:
      persons.some(({ allergens }) => allergens.includes('fish')) ||
      !allowedProfiles.some(({ isFish, recipe }) => isFish && recipe.mealType === 'dinner'),
  };
}

export function areCarbGoalsCancelled({ persons }: PlanContext): boolean {
  return hasGoal(persons, 'lowCarb') && hasGoal(persons, 'highCarb');
}
