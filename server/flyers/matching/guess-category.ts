import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import type { RowFacts } from '../parsing/row-facts';
import { isNonFood } from './categories';
import { parseProducts } from './coordination';

const DRINK_PATTERN = /\bpant\b|\bembl\b|\balc\b|\d ?cl\b|vin\b|\bflaske|literpris.*boks/i;
const HOUSEHOLD_PATTERN = /pr\. vask/i;
/** Prose follows the first words, and mentions goods of any kind. */
const MAX_DESCRIPTION_LENGTH = 80;

function findNamedCategory(text: string): OfferCategory | undefined {
  return parseProducts(text).find(({ head }) => head)?.head?.category;
}

/** Returns a category for a row whose heading has no known noun or brand. */
export function guessCategory({ row, text, fieldSize, unitPrices }: RowFacts): OfferCategory {
  const departmentCategory = findNamedCategory(row.department ?? '');
  if (departmentCategory) {
    return departmentCategory;
  }
  if (HOUSEHOLD_PATTERN.test(text)) {
    return 'household';
  }
  if (row.unit === 'cl' || (fieldSize.unit === 'ml' && DRINK_PATTERN.test(text))) {
    return 'drinks';
  }
  const describedCategory = findNamedCategory(text.slice(0, MAX_DESCRIPTION_LENGTH));
  if (fieldSize.unit === 'pcs' && unitPrices.every(({ unit }) => unit === 'pcs')) {
    return describedCategory && isNonFood(describedCategory) ? describedCategory : 'other';
  }
  if (fieldSize.unit === 'ml') {
    return row.unit === 'l' ? 'drinks' : 'household';
  }
  return describedCategory && describedCategory !== 'produce' ? describedCategory : 'pantry';
}
