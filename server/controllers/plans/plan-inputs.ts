import { isPaidTier } from '@sparegryde/domain/access';
import { ApiError } from '@sparegryde/domain/api/errors';
import { createPreferences, summarizeFeedback } from '@sparegryde/domain/planner/feedback';
import type { FreezerEntry } from '@sparegryde/domain/planner/freezer-stock';
import { createPlanContext, selectPlannedPersons } from '@sparegryde/domain/planner/plan-context';
import type { PlanBasis, PlanContext } from '@sparegryde/domain/planner/plan-context';
import type { PurchasedGrams } from '@sparegryde/domain/planner/plan-progress';
import { listOpenWeekIds } from '@sparegryde/domain/planner/plan-status';
import { restoreRemovedEntries } from '@sparegryde/domain/planner/planner-catalog';
import type { Preferences } from '@sparegryde/domain/planner/search/preferences';
import type { DishFeedback } from '@sparegryde/domain/schemas/feedback';
import type { Offer } from '@sparegryde/domain/schemas/offer';
import type { Person } from '@sparegryde/domain/schemas/person';
import {
  findPlanningSettings,
  type PlanningSettings,
} from '@sparegryde/domain/schemas/planning-settings';
import type { PlanScope, WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { getPurchasedGrams } from '@sparegryde/domain/shopping/purchased-grams';
import { addWeeks } from '@sparegryde/domain/week';
import type { Transaction } from '../../models/collection';
import { getCookedRecipeIds } from '../../models/cooked-marks';
import { getFeedbackEntries } from '../../models/feedback';
import { getFreezerEntries } from '../../models/freezer-stock';
import { getHousehold } from '../../models/households';
import { findPlan, type PlanKey } from '../../models/plans';
import { findShoppingList } from '../../models/shopping-lists';
import { getUser } from '../../models/users';
import { loadWeekOffers } from '../../models/week-offers';
import type { UserContext } from '../../request-context';
import { getPlannerCatalog } from './planner-catalog';

export interface PlanningHousehold {
  settings: PlanningSettings;
  /** The persons that a plan is made for. */
  persons: Person[];
  memberUserIds: string[];
}

/** Everything that a change to one week's plan depends on. */
export interface PlanInputs {
  key: PlanKey;
  nowMs: number;
  household: PlanningHousehold;
  offers: readonly Offer[];
  storedPlan: WeekPlan | undefined;
  /** The week's plan for the other tier; loaded only when there is no `storedPlan`. */
  otherScopePlan: WeekPlan | undefined;
  cookedRecipeIdsByUserId: ReadonlyMap<string, string[]>;
  purchasedGrams: PurchasedGrams;
  preferences: Preferences;
  freezerEntries: FreezerEntry[];
}

/** Returns the key of the plan that the caller may see: their household's, for their own tier. */
export function getPlanKey({ user, tier }: UserContext, weekId: string): PlanKey {
  return { userId: user.householdId, weekId, scope: isPaidTier(tier) ? 'full' : 'free' };
}

/** As `getPlanKey`, but refuses a week that is archived or too far ahead. */
export function getOpenPlanKey(context: UserContext, weekId: string): PlanKey {
  if (!listOpenWeekIds(context.nowMs).includes(weekId)) {
    throw new ApiError('not-found', `weekId=${weekId} is not open for planning`);
  }
  return getPlanKey(context, weekId);
}

export function getOtherScope(scope: PlanScope): PlanScope {
  return scope === 'full' ? 'free' : 'full';
}

export async function loadPlanningHousehold(
  { services: { database }, user }: UserContext,
  transaction?: Transaction,
): Promise<PlanningHousehold> {
  const isOwnerLoaded = user.id === user.householdId && !transaction;
  const [owner, household] = await Promise.all([
    isOwnerLoaded ? user : getUser(database, user.householdId, transaction),
    getHousehold(database, user.householdId, transaction),
  ]);
  const settings = findPlanningSettings(owner);
  if (!settings || household.persons.length === 0) {
    throw new ApiError(
      'onboarding-required',
      `household has no settings (householdId=${owner.id})`,
    );
  }
  const persons = selectPlannedPersons(settings, household.persons);
  return { settings, persons, memberUserIds: household.memberUserIds };
}

async function loadMemberInputs(
  { services: { database }, nowMs }: UserContext,
  userId: string,
  weekId: string,
  transaction?: Transaction,
): Promise<{ userId: string; cookedRecipeIds: string[]; feedback: DishFeedback[] }> {
  const [cookedRecipeIds, entries] = await Promise.all([
    getCookedRecipeIds(database, { userId, weekId }, transaction),
    getFeedbackEntries(database, userId, transaction),
  ]);
  return { userId, cookedRecipeIds, feedback: summarizeFeedback(entries, nowMs) };
}

function listEatenRecipeIds(plan: WeekPlan | undefined): string[] {
  return plan?.dishes.flatMap((dish) => (dish.portions > 0 ? [dish.recipeId] : [])) ?? [];
}

export async function loadPlanInputs(
  context: UserContext,
  key: PlanKey,
  transaction?: Transaction,
): Promise<PlanInputs> {
  const { services, nowMs } = context;
  const { database } = services;
  const { weekId } = key;
  const otherScopeKey = { ...key, scope: getOtherScope(key.scope) };
  const lastWeekId = addWeeks(weekId, -1);
  const [household, { offers }, storedPlan, lastWeekPlan, earlierPlan, freezerEntries] =
    await Promise.all([
      loadPlanningHousehold(context, transaction),
      loadWeekOffers(database, weekId),
      findPlan(database, key, transaction),
      findPlan(database, { ...key, weekId: lastWeekId }).then(
        (plan) => plan ?? findPlan(database, { ...otherScopeKey, weekId: lastWeekId }),
      ),
      findPlan(database, { ...key, weekId: addWeeks(weekId, -2) }),
      getFreezerEntries(database, key.userId, transaction),
    ]);
  const [members, otherScopePlan, list] = await Promise.all([
    Promise.all(
      household.memberUserIds.map((userId) =>
        loadMemberInputs(context, userId, weekId, transaction),
      ),
    ),
    storedPlan ? undefined : findPlan(database, otherScopeKey),
    storedPlan?.scope === 'full'
      ? findShoppingList(database, { householdId: key.userId, weekId }, transaction)
      : undefined,
  ]);
  return {
    key,
    nowMs,
    household,
    offers,
    storedPlan,
    otherScopePlan,
    cookedRecipeIdsByUserId: new Map(
      members.map((member) => [member.userId, member.cookedRecipeIds]),
    ),
    purchasedGrams: list ? getPurchasedGrams(list) : new Map(),
    preferences: createPreferences(
      members.flatMap(({ feedback }) => feedback),
      listEatenRecipeIds(lastWeekPlan),
      listEatenRecipeIds(earlierPlan),
    ),
    freezerEntries,
  };
}

/** Returns the planner's context for `basis`, in which the dishes of the stored plan still exist. */
export function createContext({ storedPlan, offers }: PlanInputs, basis: PlanBasis): PlanContext {
  const catalog = getPlannerCatalog();
  return createPlanContext(
    basis,
    storedPlan ? restoreRemovedEntries(catalog, storedPlan) : catalog,
    offers,
  );
}
