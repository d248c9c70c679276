import type { RowFacts } from '../parsing/row-facts';
import { isFlavouredCategory } from './categories';
import { parseProducts } from './coordination';
import type { ProductContext } from './product-context';
import type { Product } from './resolve-product';

/** Food at a higher price always has a stated size. */
const MAX_UNSIZED_FOOD_PRICE_ORE = 15_000;
const DIMENSION_PATTERN = /\d ?(?:cm|watt|lumen)\b/i;
const BABY_AGE_PATTERN = /(?<!lagret |modnet )\bfra \d+ ?(?:mdr|måneder)/i;

/** A fruit among sweets, or before an unknown word as in "Mango lassi", is a flavour. */
function isFlavour(product: Product, headingProducts: Product[], context: ProductContext): boolean {
  const isPartOfName =
    product.phrase.traits.has('unknownEnding') && !context.traits.includes('frozen');
  const isAmongFlavouredGoods =
    !product.isShelfStable && headingProducts.some(({ category }) => isFlavouredCategory(category));
  return (
    product.category === 'produce' &&
    !context.isGreengrocery &&
    (isPartOfName || isAmongFlavouredGoods)
  );
}

/** Produce that is listed among pantry goods, with no sign of freshness, is dried or in a jar. */
function isPreserve(
  product: Product,
  headingProducts: Product[],
  { traits }: ProductContext,
): boolean {
  return (
    product.category === 'produce' &&
    !product.isShelfStable &&
    !traits.includes('fresh') &&
    !traits.includes('frozen') &&
    headingProducts.some(({ category, phrase }) => category === 'pantry' && !phrase.head?.isGeneric)
  );
}

/** Meat with side dishes and no weight is a meal from the delicatessen. */
function isServedMeal(product: Product, { productText }: RowFacts): boolean {
  return (
    product.category === 'meat-fish' &&
    parseProducts(productText).some(
      ({ modifierNouns, traits }) => traits.has('accompanied') && modifierNouns.length > 0,
    )
  );
}

/** With no weight and no origin, a dimension or an unknown noun marks goods such as ornaments. */
function isUnknownArticle({ phrase }: Product, facts: RowFacts, context: ProductContext): boolean {
  const endsInUnknownNoun = phrase.traits.has('unknownEnding') && facts.fieldSize.amount === 1;
  return !context.isGreengrocery && (endsInUnknownNoun || DIMENSION_PATTERN.test(facts.text));
}

/** True when the rest of the row shows that the food word is a flavour or part of a name. */
export function isIncidentalName(
  product: Product,
  headingProducts: Product[],
  facts: RowFacts,
  context: ProductContext,
): boolean {
  const { category, ingredientId, phrase } = product;
  if (context.departmentCategory && category !== context.departmentCategory) {
    return ingredientId !== null || category === 'produce';
  }
  if (ingredientId && BABY_AGE_PATTERN.test(facts.productText)) {
    return true;
  }
  const units = new Set(
    [facts.fieldSize, ...facts.textSizes, ...facts.unitPrices].map(({ unit }) => unit),
  );
  if (facts.fieldSize.unit === 'ml' && !units.has('g')) {
    const isBrandOnly = ingredientId !== null && !phrase.head;
    return category === 'produce' || category === 'meat-fish' || isBrandOnly;
  }
  const isUnsized = !units.has('g') && !units.has('ml');
  if (
    isUnsized &&
    ingredientId &&
    (facts.row.priceOre > MAX_UNSIZED_FOOD_PRICE_ORE ||
      isServedMeal(product, facts) ||
      isUnknownArticle(product, facts, context))
  ) {
    return true;
  }
  return (
    isFlavour(product, headingProducts, context) || isPreserve(product, headingProducts, context)
  );
}
