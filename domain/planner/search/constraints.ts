import type { WeekGoal } from '../../schemas/plan-notice';
import type { DishPosition } from '../../schemas/week-plan';
import { findPrepNight, isSafeToStore } from '../food-safety';
import type { RecipeProfile } from '../planner-catalog';
import { MARGIN_TOLERANCE, type GoalRule } from '../week-goals';
import { MEAL_TYPE_BY_POSITION, type TemplateMeal } from '../week-structure';

/**
 * What breaking each rule adds to a week's score. Each level outweighs all below it and any price,
 * so a rule is violated only when nothing else fits.
 */
export const PENALTY_ORE = {
  duplicateDinner: 1e12,
  missingFishDinner: 1e11,
  replacedCookedDish: 1e10,
  replacedKeptDish: 1e9,
  lackOfVariety: 1e8,
  missedEnergy: 1e7,
  missedNutrientGoal: 2e6,
  repeatedDinner: 3e5,
  repeatedDishFamily: 1e5,
};

export const MAX_DINNERS_PER_MAIN_INGREDIENT = 2;

/** Counts the dishes in a group of which the week may have only `limit`. */
export interface GroupTally {
  count: number;
  limit: number;
  penaltyOre: number;
}

/** The running margin of a goal rule. */
export interface GoalTally {
  rule: GoalRule;
  margin: number;
  /** The search cost, per unit of negative margin. */
  weightOre: number;
}

/** A group is identified by `key`. */
export interface GroupRule extends Omit<GroupTally, 'count'> {
  key: string;
}

/** Returns the variety rules that a dish counts toward. */
export function listGroupRules(profile: RecipeProfile, isDinner: boolean): GroupRule[] {
  const penaltyOre = isDinner ? PENALTY_ORE.duplicateDinner : PENALTY_ORE.lackOfVariety;
  const rules = [{ key: `recipe:${profile.recipe.id}`, limit: 1, penaltyOre }];
  for (const mainIngredient of isDinner ? [profile.mainProtein, profile.mainStarch] : []) {
    if (mainIngredient === undefined) continue;
    rules.push({
      key: `main:${mainIngredient}`,
      limit: MAX_DINNERS_PER_MAIN_INGREDIENT,
      penaltyOre: PENALTY_ORE.lackOfVariety,
    });
  }
  const { dishFamily } = profile.recipe;
  if (isDinner && dishFamily !== undefined) {
    rules.push({
      key: `family:${dishFamily}`,
      limit: 1,
      penaltyOre: PENALTY_ORE.repeatedDishFamily,
    });
  }
  return rules;
}

/**
 * Returns the recipes that can fill `position`: those that are safe to store for its meals. A meal
 * before the first prep night takes an `assemble` recipe, unless there is none.
 */
export function listPositionProfiles(
  profiles: readonly RecipeProfile[],
  position: DishPosition,
  meals: readonly TemplateMeal[],
  hasPrepNights: boolean,
): RecipeProfile[] {
  const mealType = MEAL_TYPE_BY_POSITION[position];
  const mealProfiles = profiles.filter(({ recipe }) => recipe.mealType === mealType);
  if (!hasPrepNights) return mealProfiles;
  const dishMeals = meals.filter((meal) => meal.position === position);
  const safeProfiles = mealProfiles.filter(({ recipe, fridgeLifeDays }) =>
    isSafeToStore(dishMeals, recipe, fridgeLifeDays),
  );
  const timelyProfiles = safeProfiles.filter(
    ({ recipe }) =>
      recipe.preparation === 'assemble' ||
      dishMeals.every((meal) => findPrepNight(meal, recipe) !== null),
  );
  return timelyProfiles.length > 0 ? timelyProfiles : safeProfiles;
}

function isGoalMissed({ margin }: GoalTally): boolean {
  return margin < -MARGIN_TOLERANCE;
}

function getGoalPenalty(goal: WeekGoal): number {
  if (goal === 'fishTwice') return PENALTY_ORE.missingFishDinner;
  return goal === 'energy' ? PENALTY_ORE.missedEnergy : PENALTY_ORE.missedNutrientGoal;
}

/** Returns the penalty of the missed goals, which grows with the size of each miss. */
export function calculateGoalPenalty(goalTallies: readonly GoalTally[]): number {
  let penaltyOre = 0;
  for (const tally of goalTallies) {
    if (isGoalMissed(tally)) penaltyOre += getGoalPenalty(tally.rule.goal) * (1 - tally.margin);
  }
  return penaltyOre;
}

const MIN_GOAL_WEIGHT_ORE = 1e4;
const INITIAL_GOAL_WEIGHT_ORE = 2e5;
const WEIGHT_GROWTH = 1.5;
const WEIGHT_DECAY = 1.15;

export function getInitialGoalWeight({ goal }: GoalRule): number {
  return goal === 'fishTwice' ? PENALTY_ORE.missingFishDinner : INITIAL_GOAL_WEIGHT_ORE;
}

/**
 * Raises the weight of each missed goal and lowers that of each met one. The cheapest weeks lie
 * close to a goal's limit, and this lets the search cross the limit on its way between them.
 */
export function adaptGoalWeights(goalTallies: readonly GoalTally[]): void {
  for (const tally of goalTallies) {
    if (tally.rule.goal === 'fishTwice') continue;
    tally.weightOre = isGoalMissed(tally)
      ? Math.min(tally.weightOre * WEIGHT_GROWTH, PENALTY_ORE.lackOfVariety)
      : Math.max(tally.weightOre / WEIGHT_DECAY, MIN_GOAL_WEIGHT_ORE);
  }
}
