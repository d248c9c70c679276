import { getIngredient } from '@sparegryde/domain/quantity';
import { LANGUAGES, type Language } from '@sparegryde/domain/schemas/common';
import type { Ingredient, IngredientMap } from '@sparegryde/domain/schemas/ingredient';
import type { Recipe, Step } from '@sparegryde/domain/schemas/recipe';
import difference from 'lodash/difference.js';
import sumBy from 'lodash/sumBy.js';
import { findDuplicates } from './find-duplicates';

const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 9;
const MAX_STEP_TEXT_LENGTH = 240;
const MAX_ASSEMBLE_MIN = 10;
const SHARE_SUM_TOLERANCE = 0.011;

/** A number followed by a unit of weight, volume or count. Times, °C and cm are allowed. */
const AMOUNT_PATTERN =
  /[\d½¼¾]\s*(g|gram|grams|kg|ml|cl|dl|l|liter|litres?|spsk|tsk|tbsp|tsp|stk|fed|cloves?|dåser?|tins?|æg|eggs?)(?!\p{L})/iu;

const DONENESS_PATTERNS: Record<Language, RegExp> = {
  da: /7[05] °C|rosa|lyserød|rødt|gennemstegt|gennemkogt|flager|uigennemsigtig/i,
  en: /7[05] °C|pink|cooked through|flakes|opaque/i,
};

export function checkStepCount({ steps }: Recipe): string[] {
  return steps.length >= MIN_STEP_COUNT && steps.length <= MAX_STEP_COUNT
    ? []
    : [`step count must be ${MIN_STEP_COUNT}–${MAX_STEP_COUNT}, received ${steps.length}`];
}

/** A step may depend only on earlier steps, which makes the graph acyclic and readable in order. */
export function checkStepOrder({ steps }: Recipe): string[] {
  const stepIds = steps.map(({ id }) => id);
  return [
    ...findDuplicates(stepIds).map((id) => `stepId=${id} is not unique`),
    ...steps.flatMap((step, index) =>
      difference(step.dependsOn, stepIds.slice(0, index)).map(
        (id) => `stepId=${step.id} depends on ${id}, which is not an earlier step`,
      ),
    ),
  ];
}

/** In an acyclic graph, the last step depends on all others if each of them has a dependent. */
export function checkFinalStep({ steps }: Recipe): string[] {
  const dependencyIds = steps.flatMap(({ dependsOn }) => dependsOn);
  const earlierIds = steps.slice(0, -1).map(({ id }) => id);
  return difference(earlierIds, dependencyIds).map((id) => `no step depends on stepId=${id}`);
}

export function checkStepIngredients({ ingredients, steps }: Recipe): string[] {
  const listedIds = ingredients.map(({ ingredientId }) => ingredientId);
  const usedIds = steps.flatMap(({ ingredientIds }) => ingredientIds);
  return [
    ...difference(listedIds, usedIds).map((id) => `ingredientId=${id} is used in no step`),
    ...difference(usedIds, listedIds).map((id) => `ingredientId=${id} is not in ingredients`),
  ];
}

export function checkIngredientShares({ ingredients, steps }: Recipe): string[] {
  const unusedShares = steps.flatMap((step) =>
    difference(Object.keys(step.ingredientShares), step.ingredientIds).map(
      (id) => `stepId=${step.id} has a share of ${id}, which is not in its ingredientIds`,
    ),
  );
  const wrongSums = ingredients.flatMap(({ ingredientId }) => {
    const usingSteps = steps.filter(({ ingredientIds }) => ingredientIds.includes(ingredientId));
    const shareSum = sumBy(usingSteps, (step) => step.ingredientShares[ingredientId] ?? 1);
    return usingSteps.length === 0 || Math.abs(shareSum - 1) <= SHARE_SUM_TOLERANCE
      ? []
      : [`shares of ingredientId=${ingredientId} must sum to 1, received ${shareSum}`];
  });
  return [...unusedShares, ...wrongSums];
}

export function checkOvenTemperatures({ steps }: Recipe): string[] {
  return steps
    .filter((step) => (step.equipment === 'oven') !== (step.ovenTemperatureC !== undefined))
    .map(({ id }) => `stepId=${id} must have both equipment=oven and ovenTemperatureC, or neither`);
}

function findLanguages(step: Step, predicate: (text: string) => boolean): Language[] {
  return LANGUAGES.filter((language) => predicate(step.text[language]));
}

export function checkStepAmounts({ steps }: Recipe): string[] {
  return steps.flatMap((step) =>
    findLanguages(step, (text) => AMOUNT_PATTERN.test(text)).map(
      (language) => `text.${language} of stepId=${step.id} contains an amount`,
    ),
  );
}

export function checkStepLengths({ steps }: Recipe): string[] {
  return steps.flatMap((step) =>
    findLanguages(step, (text) => text.length > MAX_STEP_TEXT_LENGTH).map(
      (language) =>
        `text.${language} of stepId=${step.id} exceeds ${MAX_STEP_TEXT_LENGTH} characters`,
    ),
  );
}

function needsDonenessCheck({ rawCategory, proteinGroup }: Ingredient): boolean {
  return rawCategory === 'mince' || proteinGroup === 'poultry';
}

export function checkDoneness(recipe: Recipe, ingredientMap: IngredientMap): string[] {
  const isRequired = recipe.ingredients.some(({ ingredientId }) =>
    needsDonenessCheck(getIngredient(ingredientMap, ingredientId)),
  );
  if (!isRequired) {
    return [];
  }
  return LANGUAGES.filter(
    (language) =>
      !recipe.steps.some(({ text }) => DONENESS_PATTERNS[language].test(text[language])),
  ).map((language) => `no text.${language} has a doneness check (${DONENESS_PATTERNS[language]})`);
}

export function checkPreparation({ preparation, mealType, steps }: Recipe): string[] {
  if (preparation === 'batch') {
    return [];
  }
  const violations: string[] = [];
  const totalMin = sumBy(steps, ({ activeMin, passiveMin }) => activeMin + passiveMin);
  if (mealType === 'dinner') {
    violations.push('mealType=dinner requires preparation=batch');
  }
  if (totalMin > MAX_ASSEMBLE_MIN) {
    violations.push(`preparation=assemble allows ${MAX_ASSEMBLE_MIN} min, received ${totalMin}`);
  }
  if (steps.some(({ equipment }) => equipment !== 'none')) {
    violations.push('preparation=assemble requires equipment=none in every step');
  }
  return violations;
}
