import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { calculateGoalMargin, MODERATE_DINNER_MAX_KCAL, RATIO_GOALS } from '../goal-thresholds';
import { ZERO_NUTRITION } from '../nutrition';
import { getPortionFactor, STANDARD_DAILY_KCAL } from '../portions';
import type { RecipeTraits } from '../recipe-traits';
import type { Nutrition } from '../schemas/ingredient';
import type { Goal, Person } from '../schemas/person';
import type { WeekGoal } from '../schemas/plan-notice';
import type { DishPosition } from '../schemas/week-plan';
import { areCarbGoalsCancelled, type PlanContext } from './plan-context';
import type { PlannedMeal } from './slots';
import { NOMINAL_MEAL_KCAL } from './week-structure';

const ENERGY_TOLERANCE = 0.1;
const FISH_DINNER_COUNT = 2;
/** Keeps a dinner that is 1 kcal too large from looking almost free to the search. */
const OVERSIZED_DINNER_MIN_SHORTFALL = 0.05;
/** A margin this far below zero is floating-point noise. */
export const MARGIN_TOLERANCE = 1e-9;

export type DishTraits = Pick<RecipeTraits, 'nutrition' | 'isFish'>;

/** The traits of a position that has no dish. */
export const NO_DISH: DishTraits = { nutrition: ZERO_NUTRITION, isFish: false };

/**
 * A linear condition on the week. It holds when `baseMargin` plus the margins of all positions is
 * at least 0. Margins are shares of the target, so -0.02 is a week that is 2% short.
 */
export interface GoalRule {
  goal: WeekGoal;
  personIds: string[];
  baseMargin: number;
  /** The meals that the rule counts, by position. */
  mealsByPosition: Partial<Record<DishPosition, PlannedMeal[]>>;
  calculateMargin(dish: DishTraits, dishMeals: readonly PlannedMeal[]): number;
}

export function sumNominalKcal(meals: readonly PlannedMeal[]): number {
  return meals.reduce((total, { meal }) => total + NOMINAL_MEAL_KCAL[meal], 0);
}

function listIdsWithGoal(persons: readonly Person[], goal: Goal): string[] {
  return persons.filter(({ goals }) => goals.includes(goal)).map(({ id }) => id);
}

/** Returns the nutrient rules of `persons`, who all eat exactly `meals`. */
function createNutrientRules(
  context: PlanContext,
  persons: readonly Person[],
  meals: readonly PlannedMeal[],
): GoalRule[] {
  const weekKcal = sumNominalKcal(meals);
  const rules: GoalRule[] = [];
  /** `getMargin` takes one portion and the nominal energy of the meal that it is served at. */
  function addRule(
    goal: WeekGoal,
    personIds: string[],
    getMargin: (nutrition: Nutrition, nominalKcal: number) => number,
  ): void {
    if (personIds.length === 0) return;
    rules.push({
      goal,
      personIds,
      baseMargin: 0,
      mealsByPosition: groupBy(meals, 'position'),
      calculateMargin: ({ nutrition }, dishMeals) =>
        dishMeals.reduce(
          (total, { meal }) => total + getMargin(nutrition, NOMINAL_MEAL_KCAL[meal]),
          0,
        ),
    });
  }

  if (context.scope === 'full') {
    const ids = persons.map(({ id }) => id);
    addRule(
      'energy',
      ids,
      ({ kcal }, nominal) => (kcal - nominal * (1 - ENERGY_TOLERANCE)) / weekKcal,
    );
    addRule(
      'energy',
      ids,
      ({ kcal }, nominal) => (nominal * (1 + ENERGY_TOLERANCE) - kcal) / weekKcal,
    );
  }
  for (const goal of RATIO_GOALS) {
    if ((goal === 'lowCarb' || goal === 'highCarb') && areCarbGoalsCancelled(context)) continue;
    const targetGrams = Math.abs(calculateGoalMargin(goal, { ...ZERO_NUTRITION, kcal: weekKcal }));
    const ids = listIdsWithGoal(persons, goal);
    addRule(goal, ids, (nutrition) => calculateGoalMargin(goal, nutrition) / targetGrams);
  }
  for (const person of persons) {
    if (person.proteinTargetG === null || !person.goals.includes('highProtein')) continue;
    const gramsPerKcal = person.proteinTargetG / STANDARD_DAILY_KCAL / getPortionFactor(person);
    addRule(
      'highProtein',
      [person.id],
      ({ protein }, nominal) => (protein / gramsPerKcal - nominal) / weekKcal,
    );
  }
  return rules;
}

function createDinnerRules(context: PlanContext, meals: readonly PlannedMeal[]): GoalRule[] {
  const dinners = meals.filter(({ meal, portions }) => meal === 'dinner' && portions > 0);
  const mealsByPosition = groupBy(dinners, 'position');
  const dinnerCount = Object.keys(mealsByPosition).length;
  const rules: GoalRule[] = [
    {
      goal: 'moderateKcal',
      personIds: listIdsWithGoal(context.persons, 'moderateKcal'),
      baseMargin: 0,
      mealsByPosition,
      calculateMargin: ({ nutrition }) => {
        const excess = nutrition.kcal / MODERATE_DINNER_MAX_KCAL - 1;
        return excess > 0 ? -excess - OVERSIZED_DINNER_MIN_SHORTFALL : 0;
      },
    },
    {
      goal: 'fishTwice',
      personIds: context.isFishRuledOut ? [] : listIdsWithGoal(context.persons, 'fishTwice'),
      // A week that has been cut to one or two dinners needs one fish dinner.
      baseMargin: -Math.min(FISH_DINNER_COUNT, Math.ceil(dinnerCount / 2)),
      mealsByPosition,
      calculateMargin: ({ isFish }) => (isFish ? 1 : 0),
    },
  ];
  return rules.filter(({ personIds }) => personIds.length > 0);
}

export function listEatenMeals<T extends PlannedMeal>(meals: readonly T[], person: Person): T[] {
  return meals.filter(({ personIds }) => personIds.includes(person.id));
}

export function createGoalRules(context: PlanContext, meals: readonly PlannedMeal[]): GoalRule[] {
  // Persons who eat the same meals share their rules, which keeps the search's inner loop short.
  const groups = groupBy(context.persons, (person) =>
    meals.map(({ personIds }) => personIds.includes(person.id)).join(),
  );
  const nutrientRules = Object.values(groups).flatMap((persons) => {
    const eatenMeals = persons[0] ? listEatenMeals(meals, persons[0]) : [];
    return eatenMeals.length > 0 ? createNutrientRules(context, persons, eatenMeals) : [];
  });
  return [...nutrientRules, ...createDinnerRules(context, meals)];
}

export function calculatePositionMargin(
  rule: GoalRule,
  position: DishPosition,
  dish: DishTraits,
): number {
  const dishMeals = rule.mealsByPosition[position];
  return dishMeals ? rule.calculateMargin(dish, dishMeals) : 0;
}

/** Returns the rule's margin for the week, counting a position without a dish as having no nutrients. */
function calculateWeekMargin(
  rule: GoalRule,
  dishByPosition: ReadonlyMap<DishPosition, DishTraits>,
): number {
  const positions = Object.keys(rule.mealsByPosition) as DishPosition[];
  const getMargin = (position: DishPosition): number =>
    calculatePositionMargin(rule, position, dishByPosition.get(position) ?? NO_DISH);
  return rule.baseMargin + sumBy(positions, getMargin);
}

export function listMissedGoals(
  rules: readonly GoalRule[],
  dishByPosition: ReadonlyMap<DishPosition, DishTraits>,
): Pick<GoalRule, 'goal' | 'personIds'>[] {
  const missedRules = rules.filter(
    (rule) => calculateWeekMargin(rule, dishByPosition) < -MARGIN_TOLERANCE,
  );
  return uniq(missedRules.map(({ goal }) => goal)).map((goal) => ({
    goal,
    personIds: uniq(missedRules.flatMap((rule) => (rule.goal === goal ? rule.personIds : []))),
  }));
}
