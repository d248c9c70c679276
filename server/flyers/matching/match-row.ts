import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import uniqBy from 'lodash/uniqBy.js';
import type { RowFacts } from '../parsing/row-facts';
import { createSize, findSizes, type Size } from '../parsing/sizes';

import { chooseCategory } from './choose-category';
import { readListedProducts } from './description';
import { readHeadingProducts } from './heading';
import { isIncidentalName } from './incidental-names';
import { readProductContext, type ProductContext } from './product-context';
import type { Product } from './resolve-product';

export interface ProductMatch {
  ingredientId: string | null;
  category: OfferCategory;
  /** The size that the row states for this product alone. */
  statedSize?: Size;
}

/** Returns the products that the description lists under a heading such as "Frugtmarked". */
function readGenericProducts(
  { productText, fieldSize }: RowFacts,
  heading: Product,
  context: ProductContext,
): Product[] {
  const { head, traits, modifierNouns } = heading.phrase;
  const isAssorted = traits.has('assorted');
  const isGeneric = head
    ? [head, ...modifierNouns].every((noun) => noun.isGeneric) && !traits.has('unknownPrefix')
    : fieldSize.unit === 'g';
  if (!isAssorted && (heading.ingredientId || !isGeneric)) {
    return [];
  }
  return readListedProducts(productText, heading.phrase, context).filter(
    ({ ingredientId, category, phrase }) => {
      if (heading.category) {
        const headingCategories = [heading.category, head?.category];
        return (
          ingredientId &&
          [category, phrase.head?.category].some((value) => headingCategories.includes(value))
        );
      }
      // Under an unknown name a food word is mostly a flavour; a cheese's brand or maturity is not.
      return ingredientId && (isAssorted || (phrase.brand && category === 'dairy'));
    },
  );
}

/** Returns the size beside the product's name in the heading or the description. */
function findStatedSize(
  product: Product,
  facts: RowFacts,
  context: ProductContext,
): Size | undefined {
  const { row, fieldSize, textSizes } = facts;
  if (textSizes.length < 2 || (row.sizeFrom === row.sizeTo && fieldSize.unit !== 'pcs')) {
    return undefined;
  }
  const upperBound = createSize(row.pieceCount * row.sizeTo, row.unit);
  const fitsFields = ({ amount, unit }: Size): boolean =>
    fieldSize.unit === 'pcs'
      ? unit !== 'pcs'
      : unit === fieldSize.unit && amount >= fieldSize.amount && amount <= upperBound.amount;
  return [product, ...readListedProducts(facts.productText, product.phrase, context)]
    .filter(({ ingredientId }) => ingredientId === product.ingredientId)
    .flatMap(({ phrase }) => findSizes(phrase.text).slice(0, 1))
    .find(fitsFields);
}

/** Returns the row's ingredients, or one match without an ingredient when it has none. */
export function matchRow(facts: RowFacts): [ProductMatch, ...ProductMatch[]] {
  const context = readProductContext(facts);
  const headingProducts = readHeadingProducts(facts, context);
  // Among goods sold by weight, a word such as "krans" or "figur" describes a food.
  const hasNonFood = headingProducts.some(
    ({ category }) =>
      category === 'household' || (category === 'other' && facts.fieldSize.unit !== 'g'),
  );
  const products = headingProducts
    .flatMap((product) => [product, ...readGenericProducts(facts, product, context)])
    .filter((product) => !isIncidentalName(product, headingProducts, facts, context));

  const [firstMatch, ...otherMatches] = uniqBy(products, 'ingredientId').flatMap((product) => {
    const { ingredientId, category } = product;
    return ingredientId && category && !hasNonFood
      ? [{ ingredientId, category, statedSize: findStatedSize(product, facts, context) }]
      : [];
  });
  if (firstMatch) {
    return [firstMatch, ...otherMatches];
  }
  return [{ ingredientId: null, category: chooseCategory(facts, products, context) }];
}
