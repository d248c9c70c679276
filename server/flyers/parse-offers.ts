import { ingredientMap } from '@sparegryde/catalog/ingredients';
import { getIngredient } from '@sparegryde/domain/quantity';
import type { Offer } from '@sparegryde/domain/schemas/offer';
import type { FlyerRow } from './flyer-row';
import { categorizeIngredient } from './matching/categories';
import { matchRow, type ProductMatch } from './matching/match-row';
import { parseRowPrices, removePriceText, type RowPrices } from './parsing/loyalty-prices';
import { resolvePack } from './parsing/pack';
import { isPlausiblePrice } from './parsing/plausibility';
import {
  hasPriceCondition,
  parsePreviousPriceOre,
  parsePurchaseLimit,
} from './parsing/purchase-terms';
import { readRowFacts, type RowFacts } from './parsing/row-facts';
import { parseValidity } from './parsing/validity';

type PriceTerms = Pick<
  Offer,
  'priceOre' | 'previousPriceOre' | 'loyaltyOnly' | 'description' | 'purchaseLimit'
>;

/** Returns the terms of the row's ordinary price and of its loyalty price, where each exists. */
function listPriceTerms(facts: RowFacts, prices: RowPrices): PriceTerms[] {
  const { ordinaryPriceOre, loyaltyPriceOre } = prices;
  const purchaseLimit = parsePurchaseLimit(facts);
  const terms: PriceTerms = {
    priceOre: facts.row.priceOre,
    previousPriceOre: parsePreviousPriceOre(facts, purchaseLimit),
    loyaltyOnly: ordinaryPriceOre === undefined,
    description: facts.text,
    purchaseLimit,
  };
  if (ordinaryPriceOre === undefined || loyaltyPriceOre === undefined) {
    return [terms];
  }
  const hasFormerPrice = (terms.previousPriceOre ?? 0) > ordinaryPriceOre;
  return [
    // Free users receive this offer, so nothing in it may reveal the loyalty price.
    {
      priceOre: ordinaryPriceOre,
      previousPriceOre: hasFormerPrice ? terms.previousPriceOre : null,
      loyaltyOnly: false,
      description: removePriceText(facts),
      purchaseLimit: purchaseLimit?.excessPriceOre ? purchaseLimit : null,
    },
    {
      priceOre: loyaltyPriceOre,
      previousPriceOre: ordinaryPriceOre,
      loyaltyOnly: true,
      description: facts.text,
      purchaseLimit: purchaseLimit && {
        maxPackCount: purchaseLimit.maxPackCount,
        excessPriceOre: purchaseLimit.excessPriceOre ?? ordinaryPriceOre,
      },
    },
  ];
}

function createProductOffers(facts: RowFacts, weekId: string, products: ProductMatch[]): Offer[] {
  const { row } = facts;
  const prices = parseRowPrices(facts);
  const priceTerms = listPriceTerms(facts, prices);
  const validity = parseValidity(facts);
  const isConditional = hasPriceCondition(facts);

  return products.flatMap(({ ingredientId, category, statedSize }) => {
    const ingredient = ingredientId ? getIngredient(ingredientMap, ingredientId) : undefined;
    const { size, soldByWeight, isDoubtful } = resolvePack(facts, prices, {
      ingredient,
      statedSize,
    });
    return priceTerms.map((terms) => ({
      id: `${row.storeId}:${row.sourceId}:${ingredientId ?? 'unmatched'}${terms.loyaltyOnly ? ':loyalty' : ''}`,
      sourceId: row.sourceId,
      storeId: row.storeId,
      weekId,
      productName: row.heading.replace(/\s{2,}|[^\S ]/g, ' '),
      ingredientId,
      category,
      description: terms.description,
      priceOre: terms.priceOre,
      previousPriceOre: terms.previousPriceOre,
      loyaltyOnly: terms.loyaltyOnly,
      purchaseLimit: terms.purchaseLimit,
      packSize: size.amount,
      unit: size.unit,
      soldByWeight,
      needsReview:
        isDoubtful ||
        !validity ||
        (ingredient !== undefined &&
          !isPlausiblePrice(ingredient, size, terms.priceOre, facts.unitPrices.length > 0)),
      isConditional,
      validFrom: validity?.validFrom ?? row.validFrom,
      validTo: validity?.validTo ?? row.validTo,
    }));
  });
}

/** Returns the offers of `row` for ingredients that an operator chose in place of the matcher. */
export function createOffers(
  row: FlyerRow,
  weekId: string,
  ingredientIds: readonly string[],
): Offer[] {
  const facts = readRowFacts(row);
  const products = ingredientIds.map((ingredientId) => ({
    ingredientId,
    category: categorizeIngredient(ingredientId),
  }));
  const [{ category }] = matchRow(facts);
  return createProductOffers(
    facts,
    weekId,
    products.length > 0 ? products : [{ ingredientId: null, category }],
  );
}

/** Returns one offer per matched ingredient and price, and at least one for every row. */
export function parseOffers(rows: readonly FlyerRow[], weekId: string): Offer[] {
  return rows.flatMap((row) => {
    const facts = readRowFacts(row);
    return createProductOffers(facts, weekId, matchRow(facts));
  });
}
