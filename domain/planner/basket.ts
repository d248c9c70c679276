import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { roundOre } from '../money';
import { getRegularOrePerGram } from '../pricing/purchase';
import type { Ingredient } from '../schemas/ingredient';
import type { IngredientCost } from '../schemas/week-plan';
import type { PortionIngredient, RecipeProfile } from './planner-catalog';
import type { PriceBook } from './price-book';

/** The week's needs so far, with the prices that they are bought at. */
export interface Basket {
  gramsByIngredientId: Map<string, number>;
  prices: PriceBook;
}

function getNeedGrams(basket: Basket, ingredient: Ingredient): number {
  return basket.gramsByIngredientId.get(ingredient.id) ?? 0;
}

export function addPortions(basket: Basket, profile: RecipeProfile, portions: number): void {
  for (const { ingredient, grams } of profile.portionIngredients) {
    const needGrams = getNeedGrams(basket, ingredient) + grams * portions;
    basket.gramsByIngredientId.set(ingredient.id, needGrams);
  }
}

/** Returns how much more is paid at the till when `portions` of the recipe are added. */
export function calculateAddedCost(
  basket: Basket,
  profile: RecipeProfile,
  portions: number,
): number {
  return sumBy(profile.portionIngredients, ({ ingredient, grams }) => {
    if (ingredient.isStaple) return 0;
    const needGrams = getNeedGrams(basket, ingredient);
    const addedPurchase = basket.prices.getPurchase(ingredient, needGrams + grams * portions);
    return addedPurchase.totalOre - basket.prices.getPurchase(ingredient, needGrams).totalOre;
  });
}

function getUnitPrice(
  basket: Basket,
  { ingredient, grams }: PortionIngredient,
): { orePerGram: number; deal: IngredientCost['deal'] } {
  if (ingredient.isStaple) return { orePerGram: getRegularOrePerGram(ingredient), deal: null };
  // A dish that nobody eats needs nothing, and is priced as if one portion were bought.
  const purchase = basket.prices.getPurchase(ingredient, getNeedGrams(basket, ingredient) || grams);
  const offerLines = purchase.lines.filter(({ offer }) => offer !== null);
  const line = maxBy(offerLines, 'lineOre');
  return {
    orePerGram: purchase.totalOre / purchase.purchasedGrams,
    deal: line?.offer ? { ...line.offer, storeId: line.storeId } : null,
  };
}

/** Returns each ingredient's share of the basket's packs for `portions` of the recipe. */
export function listIngredientCosts(
  basket: Basket,
  profile: RecipeProfile,
  portions: number,
): IngredientCost[] {
  return profile.portionIngredients.map((portionIngredient) => {
    const { ingredient, grams } = portionIngredient;
    const { orePerGram, deal } = getUnitPrice(basket, portionIngredient);
    return {
      ingredientId: ingredient.id,
      portionCostOre: roundOre(grams * orePerGram),
      costOre: roundOre(grams * portions * orePerGram),
      regularCostOre: roundOre(grams * portions * getRegularOrePerGram(ingredient)),
      deal,
    };
  });
}
