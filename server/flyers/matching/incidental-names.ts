import type { RowFacts } from '../parsing/row-facts';
import { isFlavouredCategory } from './categories';
import { parseProducts } from './coordination';
import type { ProductContext } from './product-context';
import type { Product } from './resolve-product';

/** Food at a higher price always has a stated size. */
const MAX_UNSIZED_FOOD_PRICE_ORE = 15_000;

/** A fruit among sweets, or before an unknown word as in "Mango lassi", is a flavour. */
function isFlavour(product: Product, headingProducts: Product[], context: ProductContext): boolean {
  const isPartOfName =
    product.phrase.traits.has('unknownEnding') && !context.traits.includes('frozen');
  return (
    product.category === 'produce' &&
    !context.isGreengrocery &&
    (isPartOfName || headingProducts.some(({ category }) => isFlavouredCategory(category)))
  );
}

/** Meat with side dishes and no weight is a meal from the delicatessen. */
function isServedMeal(product: Product, { productText }: RowFacts): boolean {
  return (
    product.category === 'meat-fish' &&
    parseProducts(productText).some(
      ({ modifierNouns, hasAccompaniment }) => hasAccompaniment && modifierNouns.length > 0,
    )
  );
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
    (facts.row.priceOre > MAX_UNSIZED_FOOD_PRICE_ORE || isServedMeal(product, facts))
  ) {
    return true;
  }
  return isFlavour(product, headingProducts, context);
}
