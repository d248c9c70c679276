import {
  RESTRICTING_TRAITS,
  SPECIES_TRAITS,
  TREATMENT_TRAITS,
  type Trait,
} from '@sparegryde/catalog/vocabulary/types';
import { splitAlternatives } from './alternatives';
import { parseProducts } from './coordination';
import { parsePhrase, selectTraits, type Phrase } from './phrase';
import { resolveProduct, type Product, type ProductContext } from './resolve-product';

/** A longer name is advertising prose, which mentions foods that are not on offer. */
const MAX_NAME_WORD_COUNT = 5;
const SENTENCE_SEPARATOR_PATTERN = /(?<!\b(?:f|eks|el|ca|alm|bl|a))\.(?!\d)|[\n:!•]/i;

function splitSentences(description: string): string[] {
  return description
    .split(SENTENCE_SEPARATOR_PATTERN)
    .filter((sentence) => /\p{L}{2}/u.test(sentence));
}

function isFlavour({ head }: Phrase): boolean {
  return head !== undefined && ['produce', 'pantry', 'sweets-snacks'].includes(head.category ?? '');
}

/** Returns the traits that a list of varieties gives to `product`: "Marineret", "Af kalv". */
export function readVarietyTraits(description: string, product: Product): Trait[] {
  return splitSentences(description).flatMap((sentence): Trait[] => {
    const varieties = splitAlternatives(sentence).map(parsePhrase);
    const [first] = varieties;
    if (!first || sentence.split(' ').length > 2 * MAX_NAME_WORD_COUNT) {
      return [];
    }
    if (varieties.some(({ traits }) => traits.has('plain'))) {
      return ['plain'];
    }
    if (product.category === 'dairy' && varieties.every(isFlavour)) {
      return ['mixed'];
    }
    const isAdjectiveList = varieties.every(({ head, wordCount }) => !head && wordCount <= 2);
    const relevantTraits =
      product.category === 'meat-fish'
        ? RESTRICTING_TRAITS
        : (['pickled', 'dried', 'canned'] as const);
    return selectTraits(first.traits, relevantTraits).filter(
      (trait) =>
        isAdjectiveList && trait !== 'mixed' && varieties.every(({ traits }) => traits.has(trait)),
    );
  });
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
  ];
  return splitSentences(description)
    .map((sentence) => parseProducts(sentence, species))
    .filter((phrases) => phrases.every(({ wordCount }) => wordCount <= MAX_NAME_WORD_COUNT))
    .flatMap((phrases) => phrases.map((phrase) => resolveProduct(phrase, { ...context, traits })));
}
