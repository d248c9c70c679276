import { SPECIES_TRAITS, type Trait } from '@sparegryde/catalog/vocabulary/types';

import compact from 'lodash/compact.js';
import { PREPOSITIONS, type Alternative } from './alternatives';
import { isFlavouredCategory } from './categories';
import { splitCompound } from './compounds';
import { MIN_FREE_TERM_LENGTH, type Lexeme } from './lexicon';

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
  /** True when "med" introduces another food. */
  hasAccompaniment: boolean;
}

/** Only mince is sold with a fat content such as "8-12 %". */
const FAT_RANGE_PATTERN = /\d-\d+ ?%/;

/** Leaves out sizes and abbreviations. */
const NAME_PATTERN = /^\p{L}{4,}$/u;
/** Marks a compound such as "appelsinskal", whose last part is no food by itself. */
const BY_PRODUCT: Lexeme = { traits: ['processed'], rules: [] };

export function selectTraits(traits: Iterable<Trait>, group: readonly Trait[]): Trait[] {
  return [...traits].filter((trait) => group.includes(trait));
}

export function addTraits(phrase: Phrase, traits: readonly Trait[]): void {
  traits.forEach((trait) => phrase.traits.add(trait));
}

function isSpecies({ traits }: Lexeme): boolean {
  return selectTraits(traits, SPECIES_TRAITS).length > 0;
}

function isNeutral({ category, traits }: Lexeme): boolean {
  return category === undefined && traits.length === 0;
}

function listLexemes(word: string): Lexeme[] {
  const lexemes = splitCompound(word).map(({ lexeme }) => lexeme);
  const [previous, last] = lexemes.slice(-2);
  const isByProduct =
    previous && last && isNeutral(last) && (previous.category !== undefined || isSpecies(previous));
  return isByProduct ? [...lexemes, BY_PRODUCT] : lexemes;
}

function hasUnknownPrefix(wordLexemes: Lexeme[]): boolean {
  return wordLexemes[0]?.traits.includes('unknownPrefix') ?? false;
}

/** A noun with traits, such as "skinke" in "skinkeschnitzel", acts through its traits. */
function isModifierNoun(lexeme: Lexeme): boolean {
  return lexeme.category !== undefined && !lexeme.isBrand && lexeme.traits.length === 0;
}

/** Adds what `word` says about the product when it follows `preposition`. */
function addComplement(phrase: Phrase, preposition: string, word: string): void {
  const lexemes = listLexemes(word);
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
      phrase.hasAccompaniment ||= isUnknownFood || nouns.length > 0 || species.length > 0;
      break;
    }
    case 'i':
    case 'på':
      addTraits(phrase, traits);
      phrase.modifierNouns.push(...nouns);
      break;
    case 'til':
      addTraits(phrase, selectTraits(traits, ['forPets']));
      break;
    case 'fra':
      phrase.brand ??= lexemes.find((lexeme) => lexeme.isBrand);
  }
}

/**
 * Keeps the parts of a word before the head that can be trusted. The ending of an unknown word is
 * mostly an accident of a name: "Alexander" holds no duck.
 */
function selectReliableLexemes(wordLexemes: Lexeme[], head: Lexeme): Lexeme[] {
  if (!hasUnknownPrefix(wordLexemes) || wordLexemes.includes(head)) {
    return wordLexemes;
  }
  return wordLexemes.filter(
    ({ traits }) =>
      traits.length > 0 &&
      !traits.includes('unknownPrefix') &&
      (head.category === 'meat-fish' || selectTraits(traits, SPECIES_TRAITS).length === 0),
  );
}

/** Returns the last noun of a compound, unless a species follows it: "citronkylling". */
function findWordHead(wordLexemes: Lexeme[]): Lexeme | undefined {
  const lexeme = wordLexemes.findLast((candidate) => candidate.category ?? isSpecies(candidate));
  return lexeme?.category && !lexeme.isBrand ? lexeme : undefined;
}

/** Returns the last noun, unless it is a flavour after the product's name: "Skyr jordbær". */
function findHead(wordLexemes: Lexeme[][]): Lexeme | undefined {
  const nouns = compact(wordLexemes.map((word) => findWordHead(word)));
  const [firstNoun] = nouns;
  const lastNoun = nouns.at(-1);
  const isFlavoured =
    lastNoun?.category === 'produce' &&
    firstNoun !== undefined &&
    firstNoun.rules.length > 0 &&
    (firstNoun.category === 'bread' || isFlavouredCategory(firstNoun.category));
  return isFlavoured ? firstNoun : lastNoun;
}

export function parsePhrase({ text, words }: Alternative): Phrase {
  const prepositionIndex = words.findIndex((word) => PREPOSITIONS.has(word));
  const wordCount = prepositionIndex < 0 ? words.length : prepositionIndex;
  const wordLexemes = words.slice(0, wordCount).map(listLexemes);
  const head = findHead(wordLexemes);
  const lexemes = wordLexemes.flatMap((word) => (head ? selectReliableLexemes(word, head) : word));

  const phrase: Phrase = {
    text,
    head,
    brand: lexemes.findLast((lexeme) => lexeme.isBrand),
    modifierNouns: lexemes.filter((lexeme) => lexeme !== head && isModifierNoun(lexeme)),
    precedingNouns: compact(wordLexemes.slice(0, -1).map((word) => word.at(-1))).filter(
      (lexeme) => lexeme !== head && lexemes.includes(lexeme) && isModifierNoun(lexeme),
    ),
    traits: new Set(lexemes.flatMap((lexeme) => lexeme.traits)),
    adjectiveTraits: wordLexemes.slice(0, -1).flatMap((word) => word.at(-1)?.traits ?? []),
    originTraits: [],
    wordCount,
    hasAccompaniment: false,
  };
  if (wordLexemes.at(-1)?.length === 0 && NAME_PATTERN.test(words[wordCount - 1] ?? '')) {
    phrase.traits.add('unknownEnding');
  }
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
