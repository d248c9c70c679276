import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import compact from 'lodash/compact.js';
import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import type { RowFacts } from '../parsing/row-facts';
import { isNonFood } from './categories';
import { parseProducts } from './coordination';
import type { ProductContext } from './product-context';
import type { Product } from './resolve-product';

const DRINK_PATTERN = /\b(?:pant|embl|alc|rødvin|hvidvin)\b/i;
const HOUSEHOLD_PATTERN = /pr\. vask/i;
/** Prose follows the first words, and mentions goods of any kind. */
const MAX_DESCRIPTION_LENGTH = 80;

function findNamedCategory(text: string): OfferCategory | undefined {
  return parseProducts(text).find(({ head }) => head)?.head?.category;
}

/** Returns a category for a row whose heading has no known noun or brand. */
function inferCategory({ row, text, productText, fieldSize, unitPrices }: RowFacts): OfferCategory {
  const departmentCategory = findNamedCategory(row.department ?? '');
  if (departmentCategory) {
    return departmentCategory;
  }
  if (HOUSEHOLD_PATTERN.test(text)) {
    return 'household';
  }

  if (/\d ?cl\b/.test(text)) {
    return 'drinks';
  }
  const describedCategory = findNamedCategory(productText.slice(0, MAX_DESCRIPTION_LENGTH));
  if (fieldSize.unit === 'pcs' && unitPrices.every(({ unit }) => unit === 'pcs')) {
    return describedCategory && isNonFood(describedCategory) ? describedCategory : 'other';
  }
  if (fieldSize.unit === 'ml') {
    return row.unit === 'ml' ? 'household' : 'drinks';
  }
  return describedCategory && describedCategory !== 'produce' ? describedCategory : 'pantry';
}

/** Returns the category of a row with no ingredient: the most frequent one among its `products`. */
export function chooseCategory(
  facts: RowFacts,
  products: Product[],
  context: ProductContext,
): OfferCategory {
  const isBottled = facts.fieldSize.unit === 'ml' && DRINK_PATTERN.test(facts.text);
  if (isBottled) {
    return 'drinks';
  }
  // The last product wins a tie, because it carries the noun that the others share.
  const categories = compact(products.map(({ category }) => category)).reverse();
  const counts = countBy(categories);
  return (
    maxBy(categories, (category) => counts[category]) ??
    context.departmentCategory ??
    inferCategory(facts)
  );
}
