import sortBy from 'lodash/sortBy.js';
import { createSupply } from '../../pricing/pack-cover';
import { getRegularOrePerGram } from '../../pricing/purchase';
import type { Ingredient } from '../../schemas/ingredient';
import { STORE_IDS, type StoreId } from '../../schemas/store';
import type { PlanContext } from '../plan-context';
import type { PurchasedGrams } from '../plan-progress';
import type { RecipeProfile } from '../planner-catalog';
import { createCostCurve, getCurveCost, type CostCurve } from './cost-curve';

/** The running need and till price of one ingredient. */
interface IngredientTally {
  ingredient: Ingredient;
  regularOrePerGram: number;
  /** The need less what is already bought, so negative while some of that is unused. */
  grams: number;
  costOre: number;
  /** The prices at the selected stores. */
  curve: CostCurve;
  /** The stores that have the ingredient on offer, as a bit mask. */
  offerStoreMask: number;
  /** Store sets that differ only in stores without an offer share a curve. */
  curveByStoreMask: Map<number, CostCurve>;
}

/** The bought ingredients of one standard portion, the most expensive first. */
export type PortionNeeds = readonly { tally: IngredientTally; grams: number }[];

/** The till price of the chosen dishes, updated as dishes are added and removed. */
export interface CostModel {
  context: PlanContext;
  purchasedGrams: PurchasedGrams;
  tallies: Map<Ingredient, IngredientTally>;
  totalOre: number;
}

function getStoreMask(storeIds: readonly StoreId[]): number {
  return storeIds.reduce((mask, storeId) => mask | (1 << STORE_IDS.indexOf(storeId)), 0);
}

function createTally(
  { context, purchasedGrams }: CostModel,
  ingredient: Ingredient,
): IngredientTally {
  const offers = context.offersByIngredientId.get(ingredient.id) ?? [];
  const options = context.getPriceBook(context.availableStoreIds).getOptions(ingredient);
  const regularOptions = options.filter(({ offer }) => offer === null);
  const curve = createCostCurve(createSupply(ingredient, regularOptions));
  return {
    ingredient,
    regularOrePerGram: getRegularOrePerGram(ingredient),
    grams: -(purchasedGrams.get(ingredient.id) ?? 0),
    costOre: 0,
    curve,
    offerStoreMask: getStoreMask(offers.map(({ storeId }) => storeId)),
    curveByStoreMask: new Map([[0, curve]]),
  };
}

export function createCostModel(
  context: PlanContext,
  purchasedGrams: PurchasedGrams = new Map(),
): CostModel {
  return { context, purchasedGrams, tallies: new Map(), totalOre: 0 };
}

/** Adds the recipe's bought ingredients to the model, and returns its needs. */
export function registerRecipe(model: CostModel, profile: RecipeProfile): PortionNeeds {
  const needs = profile.portionIngredients
    .filter(({ ingredient }) => !ingredient.isStaple)
    .map(({ ingredient, grams }) => {
      const tally = model.tallies.get(ingredient) ?? createTally(model, ingredient);
      model.tallies.set(ingredient, tally);
      return { tally, grams };
    });
  return sortBy(needs, ({ tally }) => -tally.ingredient.regularPack.priceOre);
}

/** Reprices the model at `storeIds`. */
export function selectStores(model: CostModel, storeIds: readonly StoreId[]): void {
  const storeMask = getStoreMask(storeIds);
  model.totalOre = 0;
  for (const tally of model.tallies.values()) {
    const curveKey = storeMask & tally.offerStoreMask;
    let curve = tally.curveByStoreMask.get(curveKey);
    if (!curve) {
      const options = model.context.getPriceBook(storeIds).getOptions(tally.ingredient);
      curve = createCostCurve(createSupply(tally.ingredient, options));
      tally.curveByStoreMask.set(curveKey, curve);
    }
    tally.curve = curve;
    tally.costOre = getCurveCost(curve, tally.grams);
    model.totalOre += tally.costOre;
  }
}

/** Adds `portions` of a recipe to the week; a negative number removes them. */
export function addNeeds(model: CostModel, needs: PortionNeeds, portions: number): void {
  for (const { tally, grams } of needs) {
    tally.grams += grams * portions;
    const costOre = getCurveCost(tally.curve, tally.grams);
    model.totalOre += costOre - tally.costOre;
    tally.costOre = costOre;
  }
}

/** Returns what `portions` would add to the total. Returns Infinity as soon as it reaches `limitOre`. */
export function calculateMarginalCost(
  needs: PortionNeeds,
  portions: number,
  limitOre: number,
): number {
  let costOre = 0;
  for (const { tally, grams } of needs) {
    costOre += getCurveCost(tally.curve, tally.grams + grams * portions) - tally.costOre;
    if (costOre >= limitOre) return Infinity;
  }
  return costOre;
}
