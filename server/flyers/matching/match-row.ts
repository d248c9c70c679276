import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import uniqBy from 'lodash/uniqBy.js';
import type { RowFacts } from '../parsing/row-facts';
import { createSize, findSizes, type Size } from '../parsing/sizes';
import { isNonFood } from './categories';
import { parseProducts } from './coordination';
import { readListedProducts, readVarietyTraits } from './description';
import { guessCategory } from './guess-category';
import { resolveProduct, type Product, type ProductContext } from './resolve-product';

export interface ProductMatch {
  ingredientId: string | null;
  category: OfferCategory;
  /** The size that the row states for this product alone. */
  statedSize?: Size;
}

/** Greengrocery is described by class and origin. */
const FRESH_PRODUCE_PATTERN =
  /\b(?:klasse|k[li]\.? ?(?:1|i+)\b|udenlandsk|danmark|danske?\b|spanien|holland|italien\b)/i;
/** No jar or can is this large. */
const MIN_FRESH_PACK_G = 1000;
/** Beside goods of these categories, the name of a fruit or vegetable is a flavour. */
const FLAVOURED_CATEGORIES = new Set<OfferCategory | undefined>([
  'drinks',
  'sweets-snacks',
  'dairy',
  'bread',
]);

function readContext({ row, text }: RowFacts): ProductContext {
  const { amount, unit } = createSize(row.pieceCount * row.sizeTo, row.unit);
  const isFresh =
    FRESH_PRODUCE_PATTERN.test(text) ||
    /frugt/i.test(row.department ?? '') ||
    unit === 'pcs' ||
    (row.unit === 'kg' && amount === MIN_FRESH_PACK_G);
  return { traits: isFresh ? ['fresh'] : [], maxPackG: unit === 'g' ? amount : undefined };
}

function readHeadingProducts({ row }: RowFacts, context: ProductContext): Product[] {
  const products = parseProducts(row.heading).map((phrase) => resolveProduct(phrase, context));
  const [product] = products;
  if (products.length > 1 || !product?.phrase.head?.rules.length) {
    return products;
  }
  const traits = [...context.traits, ...readVarietyTraits(row.description, product)];
  return [resolveProduct(product.phrase, { ...context, traits })];
}

/** Returns the products that the description lists under a heading such as "Frugtmarked". */
function readGenericProducts(
  { row }: RowFacts,
  heading: Product,
  context: ProductContext,
): Product[] {
  const { head, brand, traits, modifierNouns } = heading.phrase;
  const isGeneric = head ? head.isGeneric && modifierNouns.every((noun) => noun.isGeneric) : true;
  if (
    heading.ingredientId ||
    !isGeneric ||
    (!head && !brand && row.unit === 'pcs' && !traits.has('assorted'))
  ) {
    return [];
  }
  // Under an unknown name, most food words are flavours or tasting notes; those of dairy are not.
  const category = heading.category ?? (traits.has('assorted') ? undefined : 'dairy');
  const products = readListedProducts(row.description, heading.phrase, context);
  return products.filter(
    (product) =>
      product.ingredientId &&
      (!category || product.category === category || product.phrase.head?.category === category),
  );
}

function isFlavourName(
  product: Product,
  headingProducts: Product[],
  { fieldSize, text }: RowFacts,
): boolean {
  return (
    product.category === 'produce' &&
    (fieldSize.unit === 'ml' ||
      (!FRESH_PRODUCE_PATTERN.test(text) &&
        headingProducts.some(({ category }) => FLAVOURED_CATEGORIES.has(category))))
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
  const listedProducts = readListedProducts(row.description, product.phrase, context);
  const upperBound = createSize(row.pieceCount * row.sizeTo, row.unit);
  return [product, ...listedProducts]
    .filter(({ ingredientId }) => ingredientId === product.ingredientId)
    .flatMap(({ phrase }) => findSizes(phrase.text).slice(0, 1))
    .find(({ amount, unit }) =>
      fieldSize.unit === 'pcs'
        ? unit !== 'pcs'
        : unit === fieldSize.unit && amount >= fieldSize.amount && amount <= upperBound.amount,
    );
}

/** Returns the row's ingredients, or one match without an ingredient when it has none. */
export function matchRow(facts: RowFacts): [ProductMatch, ...ProductMatch[]] {
  const context = readContext(facts);
  const headingProducts = readHeadingProducts(facts, context);
  const nonFoodCategory = headingProducts.find(({ category }) => isNonFood(category))?.category;
  const products = nonFoodCategory
    ? []
    : headingProducts.flatMap((product) => [
        product,
        ...readGenericProducts(facts, product, context),
      ]);
  const foods = products.filter((product) => !isFlavourName(product, headingProducts, facts));

  const [firstMatch, ...otherMatches] = uniqBy(foods, 'ingredientId').flatMap((product) =>
    product.ingredientId && product.category
      ? [
          {
            ingredientId: product.ingredientId,
            category: product.category,
            statedSize: findStatedSize(product, facts, context),
          },
        ]
      : [],
  );
  if (firstMatch) {
    return [firstMatch, ...otherMatches];
  }
  const namedCategory = (nonFoodCategory ? headingProducts : foods).findLast(
    ({ category }) => category,
  )?.category;
  return [{ ingredientId: null, category: namedCategory ?? guessCategory(facts) }];
}
