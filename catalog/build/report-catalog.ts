import path from 'node:path';
import { formatPrice, roundOre } from '@sparegryde/domain/money';
import {
  calculatePortionNutrition,
  KCAL_PER_GRAM_CARB,
  KCAL_PER_GRAM_PROTEIN,
} from '@sparegryde/domain/nutrition';
import { getRegularOrePerGram } from '@sparegryde/domain/pricing/purchase';
import { convertToGrams, createIngredientMap, getIngredient } from '@sparegryde/domain/quantity';
import type { Recipe } from '@sparegryde/domain/schemas/recipe';
import intersection from 'lodash/intersection.js';
import sumBy from 'lodash/sumBy.js';
import {
  countCoverage,
  countRecipesUsing,
  COVERAGE_GOALS,
  COVERAGE_PROFILES,
  listMetRequirements,
} from '../checks/coverage';
import { findViolations, hasValidReferences } from '../checks/recipe-rules';
import { DataFileError, listRecipeFiles, loadIngredients, loadRecipeFile } from './load-data';

const RARE_INGREDIENT_MAX_RECIPE_COUNT = 2;
const DINNER_ONLY_GOALS = ['moderateKcal', 'fishTwice'];

const ingredients = loadIngredients();
const ingredientMap = createIngredientMap(ingredients);

function calculateRegularPortionOre(recipe: Recipe): number {
  const recipeOre = sumBy(recipe.ingredients, ({ ingredientId, qty, unit }) => {
    const ingredient = getIngredient(ingredientMap, ingredientId);
    return convertToGrams(ingredient, qty, unit) * getRegularOrePerGram(ingredient);
  });
  return roundOre(recipeOre / recipe.servingsBase);
}

function formatSummary(recipe: Recipe): string {
  const { kcal, protein, carb, fibre, addedSugar } = calculatePortionNutrition(
    recipe,
    ingredientMap,
  );
  const formatEnergyShare = (nutrientKcal: number): string =>
    `${((100 * nutrientKcal) / kcal).toFixed(1)}%`;
  const requirements = intersection(listMetRequirements(recipe, ingredientMap), [
    ...COVERAGE_GOALS,
    'gluten-free',
    'milk-free',
  ]).filter((name) => recipe.mealType === 'dinner' || !DINNER_ONLY_GOALS.includes(name));
  return [
    `${recipe.mealType}/${recipe.id}: ${Math.round(kcal)} kcal`,
    `protein ${formatEnergyShare(protein * KCAL_PER_GRAM_PROTEIN)}`,
    `carb ${formatEnergyShare(carb * KCAL_PER_GRAM_CARB)}`,
    `fibre ${((1000 * fibre) / kcal).toFixed(1)} g/1000 kcal`,
    `added sugar ${addedSugar.toFixed(1)} g`,
    formatPrice(calculateRegularPortionOre(recipe)),
    requirements.join(' '),
  ].join(' | ');
}

function reportError(message: string): void {
  console.log(`  ERROR ${message}`);
  process.exitCode = 1;
}

/** Returns the recipe if its nutrition can be calculated, and otherwise an empty array. */
function reportRecipeFile(filePath: string): Recipe[] {
  try {
    const recipe = loadRecipeFile(filePath);
    const isResolved = hasValidReferences(recipe, ingredientMap);
    console.log(isResolved ? formatSummary(recipe) : `${recipe.mealType}/${recipe.id}:`);
    findViolations(recipe, ingredientMap).forEach(reportError);
    return isResolved ? [recipe] : [];
  } catch (error) {
    if (!(error instanceof DataFileError)) {
      throw error;
    }
    reportError(error.message);
    return [];
  }
}

function reportCoverage(recipes: Recipe[]): void {
  const rows = COVERAGE_PROFILES.map((profile) => {
    const cells = countCoverage(profile, recipes, ingredientMap).map(
      ({ category, count, minCount }) => [
        category,
        count < minCount ? `${count} < ${minCount}` : count,
      ],
    );
    return [profile.join(' + '), Object.fromEntries(cells)];
  });
  console.table(Object.fromEntries(rows));
}

function reportRareIngredients(recipes: Recipe[]): void {
  const entries = ingredients
    .filter(({ processed, isStaple }) => !processed && !isStaple)
    .map(({ id }) => ({ id, recipeCount: countRecipesUsing(id, recipes) }))
    .filter(({ recipeCount }) => recipeCount <= RARE_INGREDIENT_MAX_RECIPE_COUNT)
    .map(({ id, recipeCount }) => `${id} (${recipeCount})`);
  console.log(`Rarely used ingredients: ${entries.join(', ')}`);
}

/** `argument` is a recipe id or a path; npm sets `INIT_CWD` to the caller's directory. */
function resolveRecipePath(argument: string): string {
  const catalogPath = listRecipeFiles().find((file) => path.basename(file, '.yaml') === argument);
  return catalogPath ?? path.resolve(process.env.INIT_CWD ?? '.', argument);
}

const recipeArguments = process.argv.slice(2);
if (recipeArguments.length > 0) {
  recipeArguments.map(resolveRecipePath).forEach(reportRecipeFile);
} else {
  const recipes = listRecipeFiles().flatMap(reportRecipeFile);
  reportCoverage(recipes);
  reportRareIngredients(recipes);
}
