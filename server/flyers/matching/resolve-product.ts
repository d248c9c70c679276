import type { CategorizedRule } from '@sparegryde/catalog/vocabulary/product-rules';
import { RESTRICTING_TRAITS, type Trait } from '@sparegryde/catalog/vocabulary/types';
import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import { categorizeTreatedFood, isNonFood } from './categories';
import { selectTraits, type Phrase } from './phrase';
import type { ProductContext } from './product-context';

export interface Product {
  phrase: Phrase;
  ingredientId: string | null;
  /** Undefined when the name has no known noun or brand. */
  category?: OfferCategory;
  /** True when the ingredient is also sold dried or canned, as dates and sweetcorn are. */
  isShelfStable?: boolean;
}

function fitsRule(rule: CategorizedRule, phrase: Phrase, context: ProductContext): boolean {
  const { requires = [], allows = [], excludes = [], minPackG = 0 } = rule;
  // A second name for the same ingredient, as in "Danbo skiveost", does not make a mixture.
  const isMixed = phrase.modifierNouns.some((noun) =>
    noun.rules.every(({ ingredientId }) => ingredientId !== rule.ingredientId),
  );
  const traits: Trait[] = [
    ...phrase.traits,
    ...context.traits,
    ...(isMixed ? (['mixed'] as const) : []),
  ];
  return (
    requires.every((trait) => traits.includes(trait)) &&
    !excludes.some((trait) => traits.includes(trait)) &&
    selectTraits(traits, RESTRICTING_TRAITS).every(
      (trait) => requires.includes(trait) || allows.includes(trait),
    ) &&
    (context.maxPackG ?? Infinity) >= minPackG
  );
}

export function resolveProduct(phrase: Phrase, context: ProductContext): Product {
  const { brand, head = brand } = phrase;
  if (phrase.traits.has('forPets')) {
    return { phrase, ingredientId: null, category: 'household' };
  }
  if (!head?.category) {
    return { phrase, ingredientId: null };
  }
  // A brand can say which kind a generic noun means: "Klovborg ost".
  const rules =
    head.isGeneric && !phrase.traits.has('unknownPrefix')
      ? [...head.rules, ...(brand?.rules ?? [])]
      : head.rules;
  const rule = rules.find((candidate) => fitsRule(candidate, phrase, context));
  const category = rule?.category ?? categorizeTreatedFood(head.category, phrase.traits);
  if (
    brand &&
    brand.category !== category &&
    (rule || head.rules.length > 0 || isNonFood(brand.category))
  ) {
    return { phrase, ingredientId: null, category: brand.category };
  }
  const isShelfStable = rule?.allows?.some((trait) => trait === 'dried' || trait === 'canned');
  return { phrase, ingredientId: rule?.ingredientId ?? null, category, isShelfStable };
}
