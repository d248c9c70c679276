import { SPECIES_TRAITS, type Trait } from '@sparegryde/catalog/vocabulary/types';
import compact from 'lodash/compact.js';
import { PREPOSITIONS, type Alternative } from './alternatives';
import { isFlavouredCategory } from './categories';
import { MIN_FREE_TERM_LENGTH, type Lexeme } from './lexicon';
import { analyzeWord, type Word } from './words';

/** The grammar of one product name. */
export interface Phrase {
  text: string;
  /** The noun that says what the product is: the last one before any preposition. */
  head?: Lexeme;
  brand?: Lexeme;
  /** The other nouns, which name flavours and accompaniments. */
  modifierNouns: Lexeme[];
  /** The modifier nouns that are separate words before the head: "hindbær marmelade". */
  precedingNouns: Lexeme[];
  traits: Set<Trait>;
  /** The traits of separate words before the head, which can also apply to the next product. */
  adjectiveTraits: Trait[];
  /** The species after "af", which can also apply to earlier products. */
  originTraits: Trait[];
  /** The number of words before any preposition. */
  wordCount: number;
}

/** Only mince is sold with a fat content such as "8-12 %". */
const FAT_RANGE_PATTERN = /\d-\d+ ?%/;

export function selectTraits(traits: Iterable<Trait>, group: readonly Trait[]): Trait[] {
  return [...traits].filter((trait) => group.includes(trait));
}

export function addTraits(phrase: Phrase, traits: readonly Trait[]): void {
  for (const trait of traits) {
    phrase.traits.add(trait);
  }
}

/** A noun with traits, such as "skinke" in "skinkeschnitzel", acts through its traits. */
function isModifierNoun(lexeme: Lexeme): boolean {
  return lexeme.category !== undefined && !lexeme.isBrand && lexeme.traits.length === 0;
}

/** Adds what `word` says about the product when it follows `preposition`. */
function addComplement(phrase: Phrase, preposition: string, word: string): void {
  const { lexemes } = analyzeWord(word);
  const traits = lexemes
    .flatMap((lexeme) => lexeme.traits)
    .filter((trait) => trait !== 'unknownPrefix');
  const species = selectTraits(traits, SPECIES_TRAITS);
  const nouns = lexemes.filter(isModifierNoun);
  switch (preposition) {
    case 'af':
      addTraits(phrase, traits);
      phrase.originTraits.push(...species);
      break;
    case 'med':
    case 'm': {
      const isUnknownFood = lexemes.length === 0 && word.length >= MIN_FREE_TERM_LENGTH;
      addTraits(phrase, isUnknownFood ? ['mixed'] : traits);
      phrase.modifierNouns.push(...nouns);
      if (isUnknownFood || nouns.length > 0 || species.length > 0) {
        phrase.traits.add('accompanied');
      }
      break;
    }
    case 'i':
    case 'på':
      addTraits(phrase, traits);
      // A noun other than food is the container: "hvidløg i kurv".
      phrase.modifierNouns.push(...nouns.filter(({ category }) => category !== 'other'));
      break;
    case 'til':
      addTraits(phrase, selectTraits(traits, ['forPets']));
      if (species.length > 0) {
        phrase.traits.add('accompanied');
      }
      break;
    case 'fra':
      phrase.brand ??= lexemes.find((lexeme) => lexeme.isBrand);
  }
}

/**
 * Keeps the parts of a word before the head that can be trusted. The ending of an unknown word is
 * mostly an accident of a name: "Alexander" holds no duck.
 */
function selectReliableLexemes(
  { lexemes, hasUnknownPrefix }: Word,
  head?: Lexeme,
): readonly Lexeme[] {
  if (!head || !hasUnknownPrefix || lexemes.includes(head)) {
    return lexemes;
  }
  return lexemes.filter(
    ({ traits }) =>
      traits.length > 0 &&
      !traits.includes('unknownPrefix') &&
      (head.category === 'meat-fish' || selectTraits(traits, SPECIES_TRAITS).length === 0),
  );
}

/** Returns the last noun, unless it is a flavour after the product's name: "Skyr jordbær". */
function findHead(words: Word[]): Lexeme | undefined {
  const nouns = compact(words.map(({ head }) => head));
  const [firstNoun] = nouns;
  const lastNoun = nouns.at(-1);
  const isFlavoured =
    lastNoun?.category === 'produce' &&
    firstNoun !== undefined &&
    firstNoun.rules.length > 0 &&
    (firstNoun.category === 'bread' || isFlavouredCategory(firstNoun.category));
  return isFlavoured ? firstNoun : lastNoun;
}

/** Adds what `word` says about the product when it precedes any preposition. */
function addNameWord(phrase: Phrase, word: Word, isLastWord: boolean): void {
  const lexemes = selectReliableLexemes(word, phrase.head);
  for (const lexeme of lexemes) {
    const endsEarlierWord = !isLastWord && lexeme === lexemes.at(-1);
    addTraits(phrase, lexeme.traits);
    if (endsEarlierWord) {
      phrase.adjectiveTraits.push(...lexeme.traits);
    }
    if (lexeme.isBrand) {
      phrase.brand = lexeme;
    } else if (lexeme !== phrase.head && isModifierNoun(lexeme)) {
      phrase.modifierNouns.push(lexeme);
      if (endsEarlierWord) {
        phrase.precedingNouns.push(lexeme);
      }
    }
  }
  if (isLastWord && word.isUnknownName) {
    phrase.traits.add('unknownEnding');
  }
}

export function parsePhrase({ text, words }: Alternative): Phrase {
  const prepositionIndex = words.findIndex((word) => PREPOSITIONS.has(word));
  const wordCount = prepositionIndex < 0 ? words.length : prepositionIndex;
  const nameWords = words.slice(0, wordCount).map(analyzeWord);
  const phrase: Phrase = {
    text,
    head: findHead(nameWords),
    brand: undefined,
    modifierNouns: [],
    precedingNouns: [],
    traits: new Set(),
    adjectiveTraits: [],
    originTraits: [],
    wordCount,
  };
  nameWords.forEach((word, index) => addNameWord(phrase, word, index === wordCount - 1));
  if (FAT_RANGE_PATTERN.test(text)) {
    phrase.traits.add('chopped');
  }

  let preposition = '';
  for (const word of words.slice(wordCount)) {
    if (PREPOSITIONS.has(word)) {
      preposition = word;
    } else {
      addComplement(phrase, preposition, word);
    }
  }
  return phrase;
}
