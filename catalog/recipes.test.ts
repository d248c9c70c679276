import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '@sparegryde/domain/schemas/common';
import { loadRecipes } from './build/load-data';
import { countCoverage, countRecipesUsing, COVERAGE_PROFILES } from './checks/coverage';
import { findDuplicates } from './checks/find-duplicates';
import { RECIPE_RULES } from './checks/recipe-rules';
import { ingredientMap, ingredients } from './ingredients';
import { recipes } from './recipes';

test('recipes equals the YAML files (if not, run npm run catalog:build)', () => {
  expect(recipes).toEqual(loadRecipes());
});

test('recipe ids are unique across meal types', () => {
  expect(findDuplicates(recipes.map(({ id }) => id))).toEqual([]);
});

test.each(LANGUAGES)('recipe names are unique in language %s', (language) => {
  expect(findDuplicates(recipes.map(({ name }) => name[language]))).toEqual([]);
});

test.each([
  ['white-fish', /torsk|rødspætte|\bsej\b|\bcod\b|plaice|saithe/i],
  ['beef-roast', /culotte|cuvette|\brump\b/i],
  ['pork-roast', /svær|nakkefilet|crackling|\bneck\b/i],
])('no name of a recipe with %s promises one variety of it', (ingredientId, varietyPattern) => {
  const names = recipes
    .filter((recipe) => recipe.ingredients.some((item) => item.ingredientId === ingredientId))
    .flatMap(({ name }) => Object.values(name));
  expect(names.filter((name) => varietyPattern.test(name))).toEqual([]);
});

test.each(Object.entries(RECIPE_RULES))('every recipe %s', (_requirement, checkRule) => {
  const violations = recipes.flatMap((recipe) =>
    checkRule(recipe, ingredientMap).map((message) => `${recipe.id}: ${message}`),
  );
  expect(violations).toEqual([]);
});

describe('recipe counts', () => {
  test.each([
    ['dinner', 110],
    ['breakfast', 25],
    ['lunch', 30],
    ['snack', 20],
    ['dessert', 15],
  ])('mealType %s has at least %i recipes', (mealType, minCount) => {
    const matches = recipes.filter((recipe) => recipe.mealType === mealType);
    expect(matches.length).toBeGreaterThanOrEqual(minCount);
  });

  test.each([
    ['vegetarian', 35],
    ['fish', 22],
  ] as const)('the %s flag is set on at least %i dinners', (flag, minCount) => {
    const matches = recipes.filter((recipe) => recipe.mealType === 'dinner' && recipe[flag]);
    expect(matches.length).toBeGreaterThanOrEqual(minCount);
  });

  test('every unprocessed meat and fish ingredient is used in a recipe', () => {
    const unusedIds = ingredients
      .filter(({ origin, processed }) => !processed && (origin === 'meat' || origin === 'fish'))
      .map(({ id }) => id)
      .filter((id) => countRecipesUsing(id, recipes) === 0);
    expect(unusedIds).toEqual([]);
  });
});

test.each(COVERAGE_PROFILES.map((profile) => [profile.join(' + '), profile] as const))(
  'every meal type has the minimum number of recipes for %s',
  (_name, profile) => {
    const counts = countCoverage(profile, recipes, ingredientMap);
    expect(counts.filter(({ count, minCount }) => count < minCount)).toEqual([]);
  },
);
