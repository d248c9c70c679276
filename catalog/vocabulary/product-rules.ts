import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import { DAIRY_RULES } from './dairy-rules';
import { MEAT_FISH_RULES } from './meat-fish-rules';
import { BREAD_RULES, PANTRY_RULES } from './pantry-rules';
import { COLD_CUT_RULES, READY_MEAL_RULES, SWEET_RULES } from './processed-rules';
import { PRODUCE_RULES } from './produce-rules';
import type { ProductRule } from './types';

export interface CategorizedRule extends ProductRule {
  category: OfferCategory;
}

function categorizeRules(
  category: OfferCategory,
  rules: readonly ProductRule[],
): CategorizedRule[] {
  return rules.map((rule) => ({ ...rule, category }));
}

/** Any pantry good can come in a can or a jar. */
function allowCans(rule: ProductRule): ProductRule {
  return { ...rule, allows: [...(rule.allows ?? []), 'canned'] };
}

/** Produce in brine is a preserve, unless its rule allows cans. */
function excludeBrine(rule: ProductRule): ProductRule {
  return rule.allows?.includes('canned')
    ? rule
    : { ...rule, excludes: [...(rule.excludes ?? []), 'brined'] };
}

/** In order of precedence. */
export const PRODUCT_RULES: readonly CategorizedRule[] = [
  ...categorizeRules('meat-fish', MEAT_FISH_RULES),
  ...categorizeRules('produce', PRODUCE_RULES.map(excludeBrine)),
  ...categorizeRules('dairy', DAIRY_RULES),
  ...categorizeRules('bread', BREAD_RULES),
  ...categorizeRules('pantry', PANTRY_RULES.map(allowCans)),
  ...categorizeRules('cold-cuts', COLD_CUT_RULES),
  ...categorizeRules('ready-meals', READY_MEAL_RULES),
  ...categorizeRules('sweets-snacks', SWEET_RULES),
];
