import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import type { WeekGoal } from '../../schemas/plan-notice';
import type { StoreId } from '../../schemas/store';
import type { DishChoice, DishPosition, PlanMode } from '../../schemas/week-plan';
import type { PlanContext } from '../plan-context';
import type { PurchasedGrams } from '../plan-progress';
import type { RecipeProfile } from '../planner-catalog';
import { listPlannedMeals, sumPortions } from '../slots';
import { calculatePositionMargin, createGoalRules, NO_DISH } from '../week-goals';
import { isDinnerPosition, WEEK_TEMPLATES } from '../week-structure';
import {
  getInitialGoalWeight,
  listGroupRules,
  listPositionProfiles,
  PENALTY_ORE,
} from './constraints';
import type { GoalTally, GroupRule, GroupTally } from './constraints';
import { createCostModel, registerRecipe, selectStores } from './cost-model';
import type { CostModel, PortionNeeds } from './cost-model';
import {
  calculatePricePreferenceCost,
  calculateTasteCost,
  listMixRules,
  type Preferences,
} from './preferences';

/** A dish that stays unless it is hidden or breaks a hard goal. */
export interface KeptDish extends DishChoice {
  isCooked: boolean;
}

export interface SearchRequest {
  /** `cheapest` ignores all preferences except hidden dishes. */
  mode: PlanMode;
  preferences: Preferences;
  keptDishes: readonly KeptDish[];
  ignoredGoals: readonly WeekGoal[];
  /** These cost nothing, so the search favours dishes that use them. */
  purchasedGrams?: PurchasedGrams;
}

/** One recipe in one position. */
export interface Candidate {
  choice: DishChoice;
  profile: RecipeProfile;
  /** The portions to buy for. */
  portions: number;
  needs: PortionNeeds;
  margins: { tally: GoalTally; margin: number }[];
  groups: GroupTally[];
  /** The penalties and preference costs that depend on neither the stores nor the other dishes. */
  fixedCostOre: number;
  /** `fixedCostOre` plus the preference cost at the selected stores. */
  ownCostOre: number;
}

export interface SearchVariable {
  position: DishPosition;
  candidates: Candidate[];
  current: Candidate | undefined;
}

/** The mutable state of a search. It starts with no dish chosen. */
export interface SearchProblem {
  mode: PlanMode;
  /** A position that no recipe can fill has no variable. */
  variables: SearchVariable[];
  costModel: CostModel;
  goalTallies: GoalTally[];
  /** The sum of the chosen dishes' variety penalties. */
  groupPenaltyOre: number;
}

function calculatePreferenceCost(
  context: PlanContext,
  { mode, preferences }: SearchRequest,
  profile: RecipeProfile,
  portions: number,
): number {
  if (mode === 'cheapest') return 0;
  const { id, mealType } = profile.recipe;
  const isLiked = (preferences.weightByRecipeId.get(id) ?? 0) > 0;
  const isRepeated = mealType === 'dinner' && preferences.lastWeekRecipeIds.has(id) && !isLiked;
  const tasteCostOre = calculateTasteCost(context, profile, preferences) * portions;
  return tasteCostOre + (isRepeated ? PENALTY_ORE.repeatedDinner : 0);
}

function getReplacementPenalty(keptDish: KeptDish | undefined): number {
  if (!keptDish) return 0;
  return keptDish.isCooked ? PENALTY_ORE.replacedCookedDish : PENALTY_ORE.replacedKeptDish;
}

export function createSearchProblem(context: PlanContext, request: SearchRequest): SearchProblem {
  const profiles = context.allowedProfiles.filter(
    ({ recipe }) => !request.preferences.hiddenRecipeIds.has(recipe.id),
  );
  const findProfile = (recipeId: string): RecipeProfile | undefined =>
    profiles.find(({ recipe }) => recipe.id === recipeId);
  const keptDishes = request.keptDishes.filter(({ recipeId }) => findProfile(recipeId));
  const positions = uniq(
    [...WEEK_TEMPLATES[context.scope], ...keptDishes].map(({ position }) => position),
  );
  const meals = listPlannedMeals(context, positions);

  const hasMixRules = request.mode === 'balanced' && !context.settings.isStudent;
  const costModel = createCostModel(context, request.purchasedGrams);
  const getNeeds = memoize((profile: RecipeProfile) => registerRecipe(costModel, profile));
  const getGroupTally = memoize(
    ({ limit, penaltyOre }: GroupRule): GroupTally => ({ count: 0, limit, penaltyOre }),
    ({ key }) => key,
  );
  const goalTallies = createGoalRules(context, meals)
    .filter(({ goal }) => !request.ignoredGoals.includes(goal))
    .map((rule) => ({ rule, margin: rule.baseMargin, weightOre: getInitialGoalWeight(rule) }));

  function createCandidate(
    choice: DishChoice,
    profile: RecipeProfile,
    penaltyOre: number,
  ): Candidate {
    const { position } = choice;
    const portions = choice.isFromFreezer ? 0 : sumPortions(meals, position);
    const fixedCostOre = penaltyOre + calculatePreferenceCost(context, request, profile, portions);
    return {
      choice,
      profile,
      portions,
      needs: getNeeds(profile),
      margins: goalTallies.map((tally) => ({
        tally,
        margin: calculatePositionMargin(tally.rule, position, profile),
      })),
      groups: [
        ...listGroupRules(profile, isDinnerPosition(position)),
        ...(hasMixRules ? listMixRules(context, profile) : []),
      ].map(getGroupTally),
      fixedCostOre,
      ownCostOre: fixedCostOre,
    };
  }

  function listCandidates(position: DishPosition): Candidate[] {
    const keptDish = keptDishes.find((dish) => dish.position === position);
    const keptProfile = keptDish && findProfile(keptDish.recipeId);
    const candidates = listPositionProfiles(profiles, position, meals, context.scope === 'full')
      .filter((profile) => profile !== keptProfile)
      .map((profile) => {
        const choice = {
          position,
          recipeId: profile.recipe.id,
          swapped: false,
          isFromFreezer: false,
        };
        return createCandidate(choice, profile, getReplacementPenalty(keptDish));
      });
    if (!keptDish || !keptProfile) return candidates;
    const { recipeId, swapped, isFromFreezer } = keptDish;
    const keptChoice = { position, recipeId, swapped, isFromFreezer };
    return [createCandidate(keptChoice, keptProfile, 0), ...candidates];
  }

  const variables = positions
    .map((position) => ({ position, candidates: listCandidates(position), current: undefined }))
    .filter(({ candidates }) => candidates.length > 0);
  const omittedPositions = positions.filter(
    (position) => !variables.some((variable) => variable.position === position),
  );
  for (const tally of goalTallies) {
    for (const position of omittedPositions) {
      tally.margin += calculatePositionMargin(tally.rule, position, NO_DISH);
    }
  }
  return { mode: request.mode, variables, costModel, goalTallies, groupPenaltyOre: 0 };
}

/** Reprices the problem, with its chosen dishes, at `storeIds`. */
export function priceProblem(problem: SearchProblem, storeIds: readonly StoreId[]): void {
  selectStores(problem.costModel, storeIds);
  if (problem.mode === 'cheapest') return;
  const { isStudent } = problem.costModel.context.settings;
  for (const { candidates } of problem.variables) {
    for (const candidate of candidates) {
      const portionCostOre = calculatePricePreferenceCost(candidate.needs, isStudent);
      candidate.ownCostOre = candidate.fixedCostOre + portionCostOre * candidate.portions;
    }
  }
}
