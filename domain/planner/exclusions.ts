import uniq from 'lodash/uniq.js';
import { MAX_ADDED_SUGAR_G } from '../goal-thresholds';
import type { Goal, Person } from '../schemas/person';
import type { Restriction } from '../schemas/plan-notice';
import type { RecipeProfile } from './planner-catalog';

/** A restriction that binds every dish and is never relaxed. */
export type Exclusion =
  | Extract<Restriction, { kind: 'allergen' | 'ingredient' }>
  | { kind: 'goal'; goal: 'vegetarian' | 'noAddedSugar' };

const EXCLUSION_GOALS = ['vegetarian', 'noAddedSugar'] as const;

export function hasGoal(persons: readonly Person[], goal: Goal): boolean {
  return persons.some(({ goals }) => goals.includes(goal));
}

export function listExclusions(persons: readonly Person[]): Exclusion[] {
  const goals = EXCLUSION_GOALS.filter((goal) => hasGoal(persons, goal));
  const allergens = uniq(persons.flatMap((person) => person.allergens));
  const ingredientIds = uniq(persons.flatMap((person) => person.excludedIngredientIds));
  return [
    ...goals.map((goal): Exclusion => ({ kind: 'goal', goal })),
    ...allergens.map((allergen): Exclusion => ({ kind: 'allergen', allergen })),
    ...ingredientIds.map((ingredientId): Exclusion => ({ kind: 'ingredient', ingredientId })),
  ];
}

export function breaksExclusion(profile: RecipeProfile, exclusion: Exclusion): boolean {
  switch (exclusion.kind) {
    case 'goal':
      return exclusion.goal === 'vegetarian' ? !profile.isVegetarian : !profile.hasNoAddedSugar;
    case 'allergen':
      return profile.allergens.includes(exclusion.allergen);
    case 'ingredient':
      return profile.portionIngredients.some(
        ({ ingredient }) => ingredient.id === exclusion.ingredientId,
      );
  }
}

/** Applies the household's exclusions, and the filters on processed food and sugar that bind all. */
export function isRecipeAllowed(profile: RecipeProfile, exclusions: readonly Exclusion[]): boolean {
  return (
    !profile.hasProcessedIngredient &&
    profile.nutrition.addedSugar <= MAX_ADDED_SUGAR_G &&
    !exclusions.some((exclusion) => breaksExclusion(profile, exclusion))
  );
}
