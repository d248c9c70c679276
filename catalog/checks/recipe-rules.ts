import { MAX_ADDED_SUGAR_G } from '@sparegryde/domain/goal-thresholds';
import { calculatePortionNutrition } from '@sparegryde/domain/nutrition';
import { findGramsPerUnit } from '@sparegryde/domain/quantity';
import { deriveRecipeTraits } from '@sparegryde/domain/recipe-traits';
import type { IngredientMap } from '@sparegryde/domain/schemas/ingredient';
import type { MealType, Recipe } from '@sparegryde/domain/schemas/recipe';
import { findDuplicates } from './find-duplicates';
import {
  checkDoneness,
  checkFinalStep,
  checkIngredientShares,
  checkOvenTemperatures,
  checkPreparation,
  checkStepAmounts,
  checkStepCount,
  checkStepIngredients,
  checkStepLengths,
  checkStepOrder,
} from './step-rules';

/** Returns one message per violation. */
type RecipeRule = (recipe: Recipe, ingredientMap: IngredientMap) => string[];

/** Per standard portion. The ranges let the meals of a day add up to 2,000 kcal. */
const KCAL_RANGES: Record<MealType, { min: number; max: number }> = {
  breakfast: { min: 420, max: 560 },
  lunch: { min: 500, max: 680 },
  dinner: { min: 520, max: 780 },
  snack: { min: 200, max: 330 },
  dessert: { min: 200, max: 400 },
};

function checkReferences({ ingredients }: Recipe, ingredientMap: IngredientMap): string[] {
  return ingredients.flatMap(({ ingredientId, unit }) => {
    const ingredient = ingredientMap.get(ingredientId);
    if (!ingredient) {
      return [`ingredientId=${ingredientId} does not exist`];
    }
    return findGramsPerUnit(ingredient, unit) === undefined
      ? [`ingredientId=${ingredientId} has no conversion for unit=${unit}`]
      : [];
  });
}

function checkUniqueIngredients({ ingredients }: Recipe): string[] {
  return findDuplicates(ingredients.map(({ ingredientId }) => ingredientId)).map(
    (id) => `ingredientId=${id} is listed more than once`,
  );
}

function checkDietFlags(recipe: Recipe, ingredientMap: IngredientMap): string[] {
  const { isVegetarian, isFish } = deriveRecipeTraits(recipe, ingredientMap);
  return recipe.vegetarian === isVegetarian && recipe.fish === isFish
    ? []
    : [`the ingredients require vegetarian=${isVegetarian} and fish=${isFish}`];
}

function checkProcessed({ ingredients }: Recipe, ingredientMap: IngredientMap): string[] {
  return ingredients
    .filter(({ ingredientId }) => ingredientMap.get(ingredientId)?.processed)
    .map(({ ingredientId }) => `ingredientId=${ingredientId} is processed`);
}

function checkEnergy(recipe: Recipe, ingredientMap: IngredientMap): string[] {
  const kcal = Math.round(calculatePortionNutrition(recipe, ingredientMap).kcal);
  const { min, max } = KCAL_RANGES[recipe.mealType];
  return kcal >= min && kcal <= max ? [] : [`kcal must be ${min}–${max}, received ${kcal}`];
}

function checkAddedSugar(recipe: Recipe, ingredientMap: IngredientMap): string[] {
  const { addedSugar } = calculatePortionNutrition(recipe, ingredientMap);
  return addedSugar <= MAX_ADDED_SUGAR_G
    ? []
    : [`addedSugar must be at most ${MAX_ADDED_SUGAR_G} g, received ${addedSugar.toFixed(1)}`];
}

/** The schema requires both languages; this finds text copied from one to the other. */
function checkTranslations({ description, reheating, steps }: Recipe): string[] {
  return [description, reheating, ...steps.map(({ text }) => text)]
    .filter(({ da, en }) => da === en)
    .map(({ da }) => `da and en are identical: "${da}"`);
}

/** Keyed by the requirement, which the catalog tests use as their titles. */
export const RECIPE_RULES: Record<string, RecipeRule> = {
  'refers to existing ingredients and units': checkReferences,
  'lists each ingredient once': checkUniqueIngredients,
  'has vegetarian and fish flags that agree with its ingredients': checkDietFlags,
  'has no processed ingredient': checkProcessed,
  'has energy within the range of its meal type': checkEnergy,
  'has added sugar within the limit': checkAddedSugar,
  'has different Danish and English text': checkTranslations,
  'has a step count within the range': checkStepCount,
  'has steps that form an acyclic graph': checkStepOrder,
  'has a last step that depends on all others': checkFinalStep,
  'uses exactly its listed ingredients in its steps': checkStepIngredients,
  'has ingredient shares that sum to 1': checkIngredientShares,
  'has a temperature for each oven step': checkOvenTemperatures,
  'has no amounts in step text': checkStepAmounts,
  'has step text within the length limit': checkStepLengths,
  'has a doneness check if it contains poultry or mince': checkDoneness,
  'meets the limits of its preparation': checkPreparation,
};

export function hasValidReferences(recipe: Recipe, ingredientMap: IngredientMap): boolean {
  return checkReferences(recipe, ingredientMap).length === 0;
}

/** Invalid references are returned alone, because the other rules look the ingredients up. */
export function findViolations(recipe: Recipe, ingredientMap: IngredientMap): string[] {
  return hasValidReferences(recipe, ingredientMap)
    ? Object.values(RECIPE_RULES).flatMap((checkRule) => checkRule(recipe, ingredientMap))
    : checkReferences(recipe, ingredientMap);
}
