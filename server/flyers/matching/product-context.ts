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
  /\b(?:klasse|k[li]\.? ?(?:1|i+)\b|udenlandsk|danmark|spanien|holland|italien\b|marokko|egypten|peru\b|sydafrika|brasilien|land\b|skyllet|snittet|vej.selv)/i;
/** Weaker evidence, because pickles are also called Danish. */
const DANISH_PATTERN = /\bdanske?\b/i;
const FROZEN_PATTERN = /frost\b|\bfros(?:sen|set|ne)\b/i;

const MIN_CAN_G = 390;
const MAX_CAN_G = 425;
const MOZZARELLA_BALL_G = 125;
/** 180 kr a kilogram, which pork stays below and beef tenderloin exceeds. */
const MIN_EXPENSIVE_ORE_PER_G = 18;

export function readProductContext({ row, text }: RowFacts): ProductContext {
  const { amount, unit } = createSize(row.sizeTo, row.unit);
  // Jars and cans are stated in grams, loose goods in pieces or kilograms.
  const isLoose = row.unit === 'pcs' || row.unit === 'kg';
  const departmentCategory = EXCLUSIVE_DEPARTMENTS.get(row.department?.toLowerCase() ?? '');
  const isClassified =
    GREENGROCERY_PATTERN.test(`${row.heading} ${text}`) ||
    DANISH_PATTERN.test(text) ||
    departmentCategory === 'produce';
  const isGreengrocery = isClassified || DANISH_PATTERN.test(row.heading);
  const traits: Trait[] = [];
  if (FROZEN_PATTERN.test(`${text} ${row.department ?? ''}`)) {
    traits.push('frozen');
  } else if (isLoose || isGreengrocery) {
    traits.push('fresh');
  } else if (amount >= MIN_CAN_G && amount <= MAX_CAN_G) {
    traits.push('canSized');
  }
  if (row.unit === 'g' && row.sizeFrom === MOZZARELLA_BALL_G) {
    traits.push('ballSized');
  }
  if (unit === 'g' && !isClassified) {
    traits.push('unclassified');
  }
  if (unit === 'g' && row.priceOre >= row.pieceCount * amount * MIN_EXPENSIVE_ORE_PER_G) {
    traits.push('expensive');
  }
  return {
    traits,
    isGreengrocery,
    departmentCategory,
    maxPackG: unit === 'g' ? amount : undefined,
  };
}
