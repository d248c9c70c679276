import type { RowFacts } from '../parsing/row-facts';
import { hasConjunction } from './alternatives';
import { parseProducts } from './coordination';
import { readVarietyTraits } from './description';
import { addTraits, type Phrase } from './phrase';
import type { ProductContext } from './product-context';
import { resolveProduct, type Product } from './resolve-product';

const SINGLE_COMMA_PATTERN = /^(?:[^,]|,\d)*[^,-], [^,-]*$/;
const LIST_CONJUNCTION_PATTERN = / og | ?[&/] ?/gi;

const MIN_COLD_CUT_LIST_LENGTH = 2;
const MAX_COLD_CUT_PACK_G = 250;

function parseHeading(heading: string, context: ProductContext): Phrase[] {
  // One comma and no conjunction adds a variety to one product: "Naanbrød, hvidløg".
  const isOneName = SINGLE_COMMA_PATTERN.test(heading) && !hasConjunction(heading);
  const phrases = parseProducts(isOneName ? heading.replace(', ', ' ') : heading);
  // "Ærter og gulerødder" is a mixture when frozen or canned; fresh produce is sold unmixed.
  const isProduceList =
    context.isGreengrocery &&
    context.traits.includes('fresh') &&
    phrases.some(({ modifierNouns }) => modifierNouns.length > 0) &&
    phrases.every(({ head }) => head?.category === 'produce');
  return isProduceList ? parseProducts(heading.replace(LIST_CONJUNCTION_PATTERN, ', ')) : phrases;
}

function listsColdCuts(phrases: Phrase[], context: ProductContext): boolean {
  return (
    phrases.length > MIN_COLD_CUT_LIST_LENGTH &&
    phrases.filter((phrase) => resolveProduct(phrase, context).category === 'cold-cuts').length >=
      MIN_COLD_CUT_LIST_LENGTH
  );
}

/** Returns the products that the heading names, narrowed by the varieties in the description. */
export function readHeadingProducts(
  { row, productText }: RowFacts,
  context: ProductContext,
): Product[] {
  const phrases = parseHeading(row.heading, context);
  const isColdCutList = listsColdCuts(phrases, context);
  const isSmallPack = (context.maxPackG ?? Infinity) <= MAX_COLD_CUT_PACK_G;
  return phrases.map((phrase) => {
    if (isColdCutList && (phrase.wordCount === 1 || isSmallPack)) {
      addTraits(phrase, ['amongColdCuts']);
    }
    const product = resolveProduct(phrase, context);
    if (!phrase.head?.rules.length) {
      return product;
    }
    // Among several products, a list of flavours can belong to any one of them.
    const varietyTraits = readVarietyTraits(productText, product, context).filter(
      (trait) => trait !== 'mixed' || phrases.length === 1,
    );
    return varietyTraits.length === 0
      ? product
      : resolveProduct(phrase, { ...context, traits: [...context.traits, ...varietyTraits] });
  });
}
