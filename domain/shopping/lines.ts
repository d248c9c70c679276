import sumBy from 'lodash/sumBy.js';
import { calculatePurchase } from '../pricing/purchase';
import { convertToGrams } from '../quantity';
import type { LocalizedText } from '../schemas/common';
import type { PriceOption } from '../schemas/price';
import type { LineProduct } from '../schemas/shopping-change';
import type { ShoppingList } from '../schemas/shopping-list';
import { listActiveEntries } from './entries';
import type { ListNeed } from './needs';

export interface ShoppingLine {
  id: string;
  product: LineProduct;
  isTicked: boolean;
  tickedBy: string | null;
  /** Empty when no dish needs the product any longer. */
  dishNames: LocalizedText[];
  shouldFreeze: boolean;
}

/** Packs that are ticked already count toward an offer's purchase limit. */
function reducePurchaseLimit(option: PriceOption, tickedProducts: LineProduct[]): PriceOption {
  if (option.purchaseLimit === null) return option;
  const tickedPackCount = sumBy(tickedProducts, ({ offer, isAboveLimit, packs }) =>
    offer?.id === option.offer?.id && !isAboveLimit ? packs : 0,
  );
  const maxPackCount = Math.max(0, option.purchaseLimit.maxPackCount - tickedPackCount);
  return { ...option, purchaseLimit: { ...option.purchaseLimit, maxPackCount } };
}

/** Returns the cheapest packs for what is neither at home nor ticked. */
function listRemainingProducts(need: ListNeed, tickedProducts: LineProduct[]): LineProduct[] {
  const { ingredient } = need;
  // An added staple stays on the list when its dish leaves the plan: the household has run out.
  const needGrams = ingredient.isStaple ? Math.max(need.grams, 1) : need.grams;
  const remainingGrams = needGrams - need.atHomeGrams - need.tickedGrams;
  const options = need.options.map((option) => reducePurchaseLimit(option, tickedProducts));
  return calculatePurchase(ingredient, Math.max(0, remainingGrams), options).lines.map((line) => ({
    ingredientId: ingredient.id,
    name: ingredient.name,
    aisle: ingredient.aisle,
    storeId: line.storeId,
    packs: line.packs,
    packSize: line.packSize,
    unit: line.unit,
    purchasedQty: line.purchasedQty,
    purchasedGrams: convertToGrams(ingredient, line.purchasedQty, line.unit),
    lineOre: line.lineOre,
    soldByWeight: line.soldByWeight,
    isAboveLimit: line.isAboveLimit,
    offer: line.offer,
  }));
}

/**
 * Every device derives the same id for a product, so two ticks of one line count once. Further
 * packs of a ticked product get the next index.
 */
function createLineId(product: LineProduct, tickedLineIds: ReadonlySet<string>): string {
  const { ingredientId, offer, isAboveLimit } = product;
  const prefix = `${ingredientId}/${offer?.id ?? 'regular'}${isAboveLimit ? '/above-limit' : ''}`;
  let index = 0;
  while (tickedLineIds.has(`${prefix}/${index}`)) index++;
  return `${prefix}/${index}`;
}

/** Returns each ticked line as it was when ticked, and unticked lines for the rest of `needs`. */
export function buildLines(list: ShoppingList, needs: readonly ListNeed[]): ShoppingLine[] {
  const ticks = listActiveEntries(list.entries, 'tick');
  const tickedLineIds = new Set(ticks.map(({ key }) => key));

  function createLine(id: string, product: LineProduct): ShoppingLine {
    const need = needs.find(({ ingredient }) => ingredient.id === product.ingredientId);
    return {
      id,
      product,
      isTicked: tickedLineIds.has(id),
      tickedBy: ticks.find(({ key }) => key === id)?.updatedBy ?? null,
      dishNames: need?.dishNames ?? [],
      shouldFreeze: (need?.freezeGrams ?? 0) > 0,
    };
  }

  const untickedLines = needs
    .filter(({ isListed }) => isListed)
    .flatMap((need) => {
      const tickedProducts = ticks
        .map(({ value }) => value)
        .filter(({ ingredientId }) => ingredientId === need.ingredient.id);
      return listRemainingProducts(need, tickedProducts);
    })
    .map((product) => createLine(createLineId(product, tickedLineIds), product));
  return [...ticks.map(({ key, value }) => createLine(key, value)), ...untickedLines];
}
