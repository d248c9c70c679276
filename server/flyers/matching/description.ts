import { SPECIES_TRAITS, TREATMENT_TRAITS, type Trait } from '@sparegryde/catalog/vocabulary/types';
import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import { hasConjunction, splitAlternatives } from './alternatives';
import { isFlavouredCategory } from './categories';
import { parseProducts } from './coordination';
import type { Lexeme } from './lexicon';
import { parsePhrase, selectTraits, type Phrase } from './phrase';
import type { ProductContext } from './product-context';
import { resolveProduct, type Product } from './resolve-product';

/** A longer name is advertising prose, which mentions foods that are not on offer. */
const MAX_NAME_WORD_COUNT = 5;
const MAX_VARIETY_LIST_WORD_COUNT = 10;
const FLAVOUR_CATEGORIES = new Set<OfferCategory | undefined>([
  'produce',
  'pantry',
  'sweets-snacks',
]);
const MAX_ADJECTIVE_COUNT = 4;
/** The traits that a description can add, by the category of the product. */
const VARIETY_TRAITS: Partial<Record<OfferCategory, readonly Trait[]>> = {
  'meat-fish': [...SPECIES_TRAITS, 'seasoned', 'smoked', 'cooked', 'breaded', 'processed'],
  produce: ['pickled', 'dried', 'canned', 'cooked'],
  dairy: ['grated', 'processed'],
  bread: ['processed'],
  pantry: ['salted', 'smoked', 'cooked', 'processed'],
};
/** Under the name of a cut, such a noun shows that the product is a cold cut or pet food. */
const PROCESSED_MEAT_CATEGORIES = new Set<OfferCategory | undefined>(['cold-cuts', 'household']);
const SENTENCE_SEPARATOR_PATTERN = /(?<!\b(?:f|eks|el|ca|alm|bl|a))\.(?!\d)|[\n:!•]/i;

const BOILERPLATE_PATTERN =
  /^ ?(?:flere varianter|udvalgte varianter|fast lav pris|frit valg|partivare|ma(?:x|ks)|ved køb af.*)$/i;

function splitSentences(description: string): string[] {
  return description
    .split(SENTENCE_SEPARATOR_PATTERN)
    .filter(
      (sentence) => /[a-zæøå]{3}|æg|\d\+/i.test(sentence) && !BOILERPLATE_PATTERN.test(sentence),
    );
}

/** True when `variety` names another food, as "Jordbær" does under "Skyr". */
function isFlavourName(variety: Phrase, product: Product): boolean {
  const isOtherFood = (noun: Lexeme | undefined): boolean =>
    noun !== undefined &&
    !noun.isGeneric &&
    FLAVOUR_CATEGORIES.has(noun.category) &&
    noun.rules.every(({ ingredientId }) => ingredientId !== product.ingredientId);
  if (product.category === 'pantry') {
    const nouns =
      variety.head?.category === 'pantry'
        ? variety.modifierNouns
        : [variety.head, ...variety.modifierNouns];
    return nouns.some(isOtherFood);
  }
  return (
    product.category === 'dairy' &&
    ([variety.head, ...variety.modifierNouns].some(isOtherFood) ||
      (variety.wordCount > 0 && variety.traits.has('mixed')))
  );
}

/** True when `variety` names what a fruit flavours, as "Yoghurt" does under "Jordbær". */
function isFlavouredFoodName(
  { head, brand }: Phrase,
  product: Product,
  context: ProductContext,
): boolean {
  const category = (head ?? brand)?.category;
  return (
    product.category === 'produce' &&
    !context.isGreengrocery &&
    (category === 'pantry' || isFlavouredCategory(category))
  );
}

function isProcessedMeatName({ head, traits }: Phrase): boolean {
  const isKnownNoun = PROCESSED_MEAT_CATEGORIES.has(head?.category) && !traits.has('unknownPrefix');
  return isKnownNoun || traits.has('forPets');
}

function readSentenceTraits(
  varieties: Phrase[],
  product: Product,
  context: ProductContext,
): Trait[] {
  if (varieties.some(({ traits }) => traits.has('plain'))) {
    return ['plain'];
  }
  if (
    varieties.every(
      (variety) =>
        isFlavourName(variety, product) || isFlavouredFoodName(variety, product, context),
    )
  ) {
    return ['mixed'];
  }
  if (product.category === 'meat-fish' && varieties.every(isProcessedMeatName)) {
    return ['processed'];
  }
  if (
    varieties.some(
      ({ head, wordCount }) => wordCount > MAX_ADJECTIVE_COUNT || (head && wordCount > 0),
    )
  ) {
    return [];
  }
  const relevantTraits = (product.category && VARIETY_TRAITS[product.category]) ?? [];
  const sharedTraits = relevantTraits.filter((trait) =>
    varieties.every(({ traits }) => traits.has(trait)),
  );
  // "Marineret eller røget" shares no treatment, and still offers no plain variety.
  const treatments = selectTraits(relevantTraits, TREATMENT_TRAITS);
  const isEveryVarietyTreated = varieties.every(
    (variety) =>
      treatments.some((trait) => variety.traits.has(trait)) || isFlavourName(variety, product),
  );
  return sharedTraits.length === 0 && isEveryVarietyTreated ? ['mixed'] : sharedTraits;
}

/** Returns the traits that every variety in `description` has: "Marineret", "Af kalv". */
export function readVarietyTraits(
  description: string,
  product: Product,
  context: ProductContext,
): Trait[] {
  return splitSentences(description)
    .filter((sentence) => sentence.split(' ').length <= MAX_VARIETY_LIST_WORD_COUNT)
    .map((sentence) => (hasConjunction(sentence) ? sentence : sentence.replaceAll(', ', ' ')))
    .map((sentence) => splitAlternatives(sentence).map(parsePhrase))
    .filter((varieties) => varieties.length > 0)
    .flatMap((varieties) => readSentenceTraits(varieties, product, context));
}

/** Returns the products that `description` lists under `heading`. */
export function readListedProducts(
  description: string,
  heading: Phrase,
  context: ProductContext,
): Product[] {
  const species = selectTraits(heading.traits, SPECIES_TRAITS);
  const traits = [
    ...context.traits,
    ...selectTraits(heading.traits, [...TREATMENT_TRAITS, 'chopped', 'grated']),
    // Outside meat and fish a species is a flavour: "rejeost".
    ...(heading.head?.category === 'meat-fish' ? [] : species),
  ];
  return splitSentences(description)
    .map((sentence) => parseProducts(sentence, species))
    .filter((phrases) => phrases.every(({ wordCount }) => wordCount <= MAX_NAME_WORD_COUNT))
    .flatMap((phrases) => phrases.map((phrase) => resolveProduct(phrase, { ...context, traits })));
}
