import {
  calculateGoalMargin,
  MODERATE_DINNER_MAX_KCAL,
  RATIO_GOALS,
  type RatioGoal,
} from '@sparegryde/domain/goal-thresholds';
import { deriveRecipeTraits } from '@sparegryde/domain/recipe-traits';
import { ALLERGENS, type IngredientMap } from '@sparegryde/domain/schemas/ingredient';
import { MEAL_TYPES, type MealType, type Recipe } from '@sparegryde/domain/schemas/recipe';

export const COVERAGE_GOALS = [
  ...RATIO_GOALS,
  'moderateKcal',
  'noAddedSugar',
  'vegetarian',
  'fishTwice',
] as const;

type Requirement = (typeof COVERAGE_GOALS)[number] | `${(typeof ALLERGENS)[number]}-free`;

/** Each entry is a set of requirements that one recipe must meet together. */
export const COVERAGE_PROFILES: readonly (readonly Requirement[])[] = [
  ...COVERAGE_GOALS.map((goal) => [goal]),
  ...ALLERGENS.map((allergen) => [`${allergen}-free` as const]),
  ['vegetarian', 'highProtein'],
  ['vegetarian', 'lowCarb'],
  ['noAddedSugar', 'highFibre'],
  ['gluten-free', 'milk-free'],
];

const MIN_DINNER_COUNT = 12;
const MIN_FREEZABLE_DINNER_COUNT = 6;
const MIN_OTHER_MEAL_COUNT = 3;

export interface CoverageCount {
  category: MealType | 'freezable dinner';
  count: number;
  minCount: number;
}

/** `moderateKcal` and `fishTwice` constrain dinners only, so every other meal meets them. */
export function listMetRequirements(recipe: Recipe, ingredientMap: IngredientMap): Requirement[] {
  const traits = deriveRecipeTraits(recipe, ingredientMap);
  const isDinner = recipe.mealType === 'dinner';
  const meetsRatio = (goal: RatioGoal): boolean => calculateGoalMargin(goal, traits.nutrition) >= 0;
  const isGoalMet = {
    highProtein: meetsRatio('highProtein'),
    highFibre: meetsRatio('highFibre'),
    lowCarb: meetsRatio('lowCarb'),
    highCarb: meetsRatio('highCarb'),
    moderateKcal: !isDinner || traits.nutrition.kcal <= MODERATE_DINNER_MAX_KCAL,
    noAddedSugar: traits.hasNoAddedSugar,
    vegetarian: traits.isVegetarian,
    fishTwice: !isDinner || traits.isFish,
  };
  const absentAllergens = ALLERGENS.filter((allergen) => !traits.allergens.includes(allergen));
  return [
    ...COVERAGE_GOALS.filter((goal) => isGoalMet[goal]),
    ...absentAllergens.map((allergen) => `${allergen}-free` as const),
  ];
}

export function countCoverage(
  profile: readonly Requirement[],
  recipes: readonly Recipe[],
  ingredientMap: IngredientMap,
): CoverageCount[] {
  const matches = recipes.filter((recipe) => {
    const metRequirements = listMetRequirements(recipe, ingredientMap);
    return profile.every((requirement) => metRequirements.includes(requirement));
  });
  return [
    ...MEAL_TYPES.map((mealType) => ({
      category: mealType,
      count: matches.filter((recipe) => recipe.mealType === mealType).length,
      minCount: mealType === 'dinner' ? MIN_DINNER_COUNT : MIN_OTHER_MEAL_COUNT,
    })),
    {
      category: 'freezable dinner',
      count: matches.filter(({ mealType, freezable }) => mealType === 'dinner' && freezable).length,
      minCount: MIN_FREEZABLE_DINNER_COUNT,
    },
  ];
}

export function countRecipesUsing(ingredientId: string, recipes: readonly Recipe[]): number {
  return recipes.filter(({ ingredients }) =>
    ingredients.some((ingredient) => ingredient.ingredientId === ingredientId),
  ).length;
}
