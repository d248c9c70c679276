import type { CategorizedRule } from '@sparegryde/catalog/vocabulary/product-rules';
import { RESTRICTING_TRAITS, type Trait } from '@sparegryde/catalog/vocabulary/types';
import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import { categorizeTreatedFood, isNonFood } from './categories';
import { selectTraits, type Phrase } from './phrase';

/** What the rest of the row says about a product. */
export interface ProductContext {
  traits: readonly Trait[];
  /** The largest pack of the row, when it is stated by weight. */
  maxPackG?: number;
}

export interface Product {
  phrase: Phrase;
  ingredientId: string | null;
  /** Undefined when the name has no known noun or brand. */
  category?: OfferCategory;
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
  if (!head?.category) {
    return { phrase, ingredientId: null };
  }
  const rule = head.rules.find((candidate) => fitsRule(candidate, phrase, context));
  const category = rule?.category ?? categorizeTreatedFood(head.category, phrase.traits);
  if (
    brand &&
    brand.category !== category &&
    (rule || head.rules.length > 0 || isNonFood(brand.category))
  ) {
    return { phrase, ingredientId: null, category: brand.category };
  }
  return { phrase, ingredientId: rule?.ingredientId ?? null, category };
}
