import { IMPLIED_HEAD_TERM } from '@sparegryde/catalog/vocabulary/qualifiers';
import {
  FORM_TRAITS,
  SPECIES_TRAITS,
  TREATMENT_TRAITS,
  type Trait,
} from '@sparegryde/catalog/vocabulary/types';
import isEqual from 'lodash/isEqual.js';
import { splitAlternatives } from './alternatives';
import { lexicon } from './lexicon';
import { addTraits, parsePhrase, selectTraits, type Phrase } from './phrase';

const IMPLIED_HEAD = lexicon.get(IMPLIED_HEAD_TERM);

function getSpecies(phrase: Phrase | undefined): Trait[] {
  return selectTraits(phrase?.traits ?? [], SPECIES_TRAITS);
}

/** "Hel kylling eller brystfilet" and "nakkefilet eller mørbrad af gris" name the species once. */
function inheritSpecies(phrase: Phrase, previous: Phrase | undefined, following: Phrase[]): void {
  const isBareForm =
    !phrase.head &&
    phrase.wordCount === 1 &&
    (phrase.traits.has('fillet') || phrase.traits.has('diced'));
  if (getSpecies(phrase).length > 0 || !(isBareForm || phrase.head?.category === 'meat-fish')) {
    return;
  }
  const originTraits = following.find((next) => next.originTraits.length > 0)?.originTraits;
  const isSpeciesNeutral = isBareForm || phrase.head?.isSpeciesNeutral;
  const previousSpecies = isSpeciesNeutral ? getSpecies(previous) : [];
  addTraits(phrase, previousSpecies.length > 0 ? previousSpecies : (originTraits ?? []));
}

/** "Hakket okse eller kylling" and "syltede rødbeder eller rødkål" name the treatment once. */
function inheritAdjectives(phrase: Phrase, previous: Phrase): void {
  const sharesSpecies = getSpecies(phrase).some((species) => previous.traits.has(species));
  if (phrase.head?.category !== previous.head?.category && !sharesSpecies) {
    return;
  }
  const isNamedCut = phrase.head?.category === 'meat-fish' && phrase.head !== IMPLIED_HEAD;
  const hasOwnForm = isNamedCut || selectTraits(phrase.traits, FORM_TRAITS).length > 0;
  if (!hasOwnForm && !phrase.traits.has('fresh')) {
    addTraits(phrase, selectTraits(previous.traits, ['chopped', 'grated']));
  }
  if (phrase.wordCount > 1) {
    return;
  }
  // These hold across species: "dansk kalv culotte eller tyndsteg", "indbagt laks eller rejer".
  const sharedTraits = selectTraits(previous.adjectiveTraits, ['veal', 'breaded', 'cooked']);
  phrase.brand ??= previous.brand;
  if (phrase.head?.category === 'produce') {
    // "Marmelade jordbær eller hindbær" lists flavours.
    phrase.precedingNouns = previous.precedingNouns.filter(
      ({ category }) => category !== 'produce',
    );
    phrase.modifierNouns.push(...phrase.precedingNouns);
  }
  if (isEqual(getSpecies(phrase), getSpecies(previous))) {
    sharedTraits.push(...selectTraits(previous.adjectiveTraits, TREATMENT_TRAITS));
  }
  phrase.adjectiveTraits = sharedTraits;
  addTraits(phrase, sharedTraits);
}

/** "Mørbrad af okse eller gris" names the cut once. */
function inheritCut(phrase: Phrase, previous: Phrase): void {
  const isBareSpecies =
    phrase.head === IMPLIED_HEAD &&
    phrase.wordCount === 1 &&
    phrase.traits.size === getSpecies(phrase).length;
  if (isBareSpecies && previous.originTraits.length > 0) {
    phrase.head = previous.head;
    addTraits(phrase, selectTraits(previous.traits, FORM_TRAITS));
  }
}

/** In "Marabou mælk eller hasselnød" both words are flavours of the brand. */
function inheritFlavouredBrand(phrase: Phrase, { brand, head }: Phrase): void {
  const isFlavourOfBrand =
    brand && head && brand.category !== head.category && brand.category !== 'other';
  if (isFlavourOfBrand && phrase.wordCount === 1) {
    phrase.brand ??= brand;
  }
}

/** "Hvide eller sorte bønner" and "tomat eller asparges suppe" name the noun once. */
function inheritHead(phrase: Phrase, next: Phrase | undefined): void {
  if (!next || next.wordCount < 2) {
    return;
  }
  const { head } = phrase;
  if (!head && !phrase.brand && phrase.traits.size > 0) {
    phrase.head = next.head;
    phrase.modifierNouns.push(...next.modifierNouns);
    addTraits(phrase, getSpecies(next));
  } else if (
    head &&
    phrase.wordCount === 1 &&
    next.head?.category !== head.category &&
    next.precedingNouns.some(({ category }) => category === head.category)
  ) {
    phrase.head = next.head;
    phrase.modifierNouns.push(head);
  }
}

/** In "pizza med skinke eller champignon" the last word is an accompaniment, not a product. */
function continuesAccompaniment(phrase: Phrase, previous: Phrase | undefined): boolean {
  const isRawMeat =
    previous?.head?.category === 'meat-fish' &&
    selectTraits(previous.traits, ['breaded', 'cooked', 'processed']).length === 0;
  const isMeatAfterMeat = isRawMeat && phrase.head?.category === 'meat-fish';
  return previous?.traits.has('accompanied') === true && phrase.wordCount === 1 && !isMeatAfterMeat;
}

/**
 * Returns the products that `text` names, each completed with the words that it shares with the
 * others. `contextSpecies` applies to cuts that name no species.
 */
export function parseProducts(text: string, contextSpecies: readonly Trait[] = []): Phrase[] {
  const phrases = splitAlternatives(text).map(parsePhrase);
  const products: Phrase[] = [];
  for (const [index, phrase] of phrases.entries()) {
    const previous = products.at(-1);
    const isPlainVariety =
      previous && !phrase.head && phrase.wordCount === 1 && phrase.traits.has('plain');
    if (isPlainVariety) {
      // "Skyr vanilje eller naturel" offers the plain variety of the same product.
      products.push({
        ...phrase,
        head: previous.head,
        traits: new Set([...getSpecies(previous), 'plain']),
      });
      continue;
    }
    inheritSpecies(phrase, previous, phrases.slice(index + 1));
    const isCut = phrase.head
      ? phrase.head.category === 'meat-fish'
      : selectTraits(phrase.traits, FORM_TRAITS).length > 0;
    if (isCut && getSpecies(phrase).length === 0) {
      addTraits(phrase, contextSpecies);
    }
    if (getSpecies(phrase).length > 0) {
      phrase.head ??= IMPLIED_HEAD;
    }
    if (!continuesAccompaniment(phrase, previous)) {
      if (previous) {
        inheritCut(phrase, previous);
        inheritAdjectives(phrase, previous);
        inheritFlavouredBrand(phrase, previous);
      }
      products.push(phrase);
    }
  }
  for (const [index, phrase] of [...products.entries()].reverse()) {
    inheritHead(phrase, products[index + 1]);
  }
  return products;
}
