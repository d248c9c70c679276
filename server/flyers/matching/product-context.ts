import { EXCLUSIVE_DEPARTMENTS } from '@sparegryde/catalog/vocabulary/departments';
import type { Trait } from '@sparegryde/catalog/vocabulary/types';
import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import type { RowFacts } from '../parsing/row-facts';
import { createSize } from '../parsing/sizes';

/** What the rest of a row says about the products in its heading. */
export interface ProductContext {
  traits: readonly Trait[];
  isGreengrocery: boolean;
  /** Set when the row's department holds one category only. */
  departmentCategory?: OfferCategory;
  /** The largest piece of the row, when it is stated by weight. */
  maxPackG?: number;
}

/** Greengrocery is described by class and origin. */
const GREENGROCERY_PATTERN =
  /\b(?:klasse|k[li]\.? ?(?:1|i+)\b|udenlandsk|danmark|danske?\b|spanien|holland|italien\b|land\b|skyllet|snittet)/i;
const FROZEN_PATTERN = /frost\b|\bfros(?:sen|set|ne)\b/i;

const MIN_CAN_G = 390;
const MAX_CAN_G = 425;

export function readProductContext({ row, text }: RowFacts): ProductContext {
  const { amount, unit } = createSize(row.sizeTo, row.unit);
  // Jars and cans are stated in grams, loose goods in pieces or kilograms.
  const isLoose = row.unit === 'pcs' || row.unit === 'kg';
  const departmentCategory = EXCLUSIVE_DEPARTMENTS.get(row.department?.toLowerCase() ?? '');
  const isGreengrocery =
    GREENGROCERY_PATTERN.test(`${row.heading} ${text}`) || departmentCategory === 'produce';
  const traits: Trait[] = [];
  if (FROZEN_PATTERN.test(`${text} ${row.department ?? ''}`)) {
    traits.push('frozen');
  } else if (isLoose || isGreengrocery) {
    traits.push('fresh');
  } else if (amount >= MIN_CAN_G && amount <= MAX_CAN_G) {
    traits.push('canSized');
  }
  return {
    traits,
    isGreengrocery,
    departmentCategory,
    maxPackG: unit === 'g' ? amount : undefined,
  };
}
