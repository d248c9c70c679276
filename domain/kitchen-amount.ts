import type { Language, LocalizedText, PackUnit } from './schemas/common';
import type { Recipe, RecipeIngredient, RecipeUnit } from './schemas/recipe';

type CountUnit = Exclude<RecipeUnit, 'g' | 'ml'>;

const COUNT_UNIT_LABELS: Record<CountUnit, { one: LocalizedText; other: LocalizedText }> = {
  pcs: { one: { da: 'stk.', en: 'pc' }, other: { da: 'stk.', en: 'pcs' } },
  tbsp: { one: { da: 'spsk.', en: 'tbsp' }, other: { da: 'spsk.', en: 'tbsp' } },
  tsp: { one: { da: 'tsk.', en: 'tsp' }, other: { da: 'tsk.', en: 'tsp' } },
  clove: { one: { da: 'fed', en: 'clove' }, other: { da: 'fed', en: 'cloves' } },
  slice: { one: { da: 'skive', en: 'slice' }, other: { da: 'skiver', en: 'slices' } },
};
const FRACTION_GLYPHS = ['', '¼', '½', '¾'];
const TEASPOONS_PER_TABLESPOON = 3;
const MIN_LITER_AMOUNT_ML = 500;
const MIN_DECILITER_AMOUNT_ML = 50;

/** Rounds to a multiple of `step`, but never to 0. */
function roundToStep(qty: number, step: number): number {
  return Math.max(1, Math.round(qty / step)) * step;
}

/** Formats with at most `maxDecimalCount` decimals and the language's decimal separator. */
export function formatDecimal(value: number, language: Language, maxDecimalCount = 2): string {
  const text = String(Number(value.toFixed(maxDecimalCount)));
  return language === 'da' ? text.replace('.', ',') : text;
}

/** Formats a multiple of 0.25, such as 1.5, as `1½`. */
function formatFraction(value: number): string {
  const wholePart = Math.floor(value);
  return `${wholePart || ''}${FRACTION_GLYPHS[(value - wholePart) * 4]}`;
}

/** Returns the precision with which a cook measures `qty` grams or milliliters. */
function getMetricStep(qty: number): number {
  if (qty < 1) return 0.1;
  if (qty < 20) return 1;
  if (qty < 250) return 5;
  return qty < 1000 ? 10 : 50;
}

function getCountStep(qty: number): number {
  if (qty < 1) return 0.25;
  return qty < 5 ? 0.5 : 1;
}

function formatCount(qty: number, unit: CountUnit, language: Language): string {
  if (unit === 'tbsp' && qty < 0.75) {
    return formatCount(qty * TEASPOONS_PER_TABLESPOON, 'tsp', language);
  }
  const count = roundToStep(qty, getCountStep(qty));
  const label = COUNT_UNIT_LABELS[unit][count > 1 ? 'other' : 'one'][language];
  return `${formatFraction(count)} ${label}`;
}

/** Formats an exact size: `500 g`, `1,2 kg`, `330 ml`, `0,6 l` or `10 stk.`. */
export function formatPackSize(packSize: number, unit: PackUnit, language: Language): string {
  if (unit === 'pcs') {
    const label = COUNT_UNIT_LABELS.pcs[packSize > 1 ? 'other' : 'one'][language];
    return `${formatDecimal(packSize, language)} ${label}`;
  }
  if (packSize >= (unit === 'g' ? 1000 : MIN_LITER_AMOUNT_ML)) {
    return `${formatDecimal(packSize / 1000, language, 3)} ${unit === 'g' ? 'kg' : 'l'}`;
  }
  return `${formatDecimal(packSize, language, 1)} ${unit}`;
}

/** Formats an amount as a cook measures it: `2 stk.`, `1½ spsk.`, `2½ dl` or `0,6 l`. Never 0. */
export function formatKitchenAmount(qty: number, unit: RecipeUnit, language: Language): string {
  if (unit !== 'g' && unit !== 'ml') return formatCount(qty, unit, language);
  const roundedQty = roundToStep(qty, getMetricStep(qty));
  const isDeciliterAmount =
    roundedQty >= MIN_DECILITER_AMOUNT_ML && roundedQty < MIN_LITER_AMOUNT_ML;
  if (unit === 'ml' && language === 'da' && isDeciliterAmount) {
    return `${formatFraction(roundToStep(qty / 100, 0.25))} dl`;
  }
  return formatPackSize(roundedQty, unit, language);
}

/** Returns the recipe's ingredients for `portions` standard portions, unrounded. */
export function scaleRecipeIngredients(recipe: Recipe, portions: number): RecipeIngredient[] {
  return recipe.ingredients.map((recipeIngredient) => ({
    ...recipeIngredient,
    qty: (recipeIngredient.qty * portions) / recipe.servingsBase,
  }));
}
