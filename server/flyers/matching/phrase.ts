import { SPECIES_TRAITS, type Trait } from '@sparegryde/catalog/vocabulary/types';
import { PREPOSITIONS, type Alternative } from './alternatives';
import { splitCompound } from './compounds';
import type { Lexeme } from './lexicon';

/** The grammar of one product name. */
export interface Phrase {
  text: string;
  /** The noun that says what the product is: the last one before any preposition. */
  head?: Lexeme;
  brand?: Lexeme;
  /** The other nouns, which name flavours and accompaniments. */
  modifierNouns: Lexeme[];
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

export function selectTraits(traits: Iterable<Trait>, group: readonly Trait[]): Trait[] {
  return [...traits].filter((trait) => group.includes(trait));
}

function listLexemes(word: string): Lexeme[] {
  return splitCompound(word).map(({ lexeme }) => lexeme);
}

/** A noun with traits, such as "skinke" in "skinkeschnitzel", acts through its traits. */
function isModifierNoun(lexeme: Lexeme): boolean {
  return lexeme.category !== undefined && !lexeme.isBrand && lexeme.traits.length === 0;
}

function addComplement(phrase: Phrase, preposition: string, word: string): void {
  const lexemes = listLexemes(word);
  const traits = lexemes
    .flatMap((lexeme) => lexeme.traits)
    .filter((trait) => trait !== 'unknownPrefix');
  const nouns = lexemes.filter(isModifierNoun);
  if (preposition === 'af') {
    traits.forEach((trait) => phrase.traits.add(trait));
    phrase.originTraits.push(...selectTraits(traits, SPECIES_TRAITS));
  } else if (['med', 'm', 'i', 'på'].includes(preposition)) {
    traits.forEach((trait) => phrase.traits.add(trait));
    phrase.modifierNouns.push(...nouns);
    if (
      preposition.startsWith('m') &&
      (lexemes.length === 0 || nouns.length > 0 || selectTraits(traits, SPECIES_TRAITS).length > 0)
    ) {
      phrase.hasAccompaniment = true;
    }
    if (preposition.startsWith('m') && lexemes.length === 0 && word.length > 3) {
      phrase.traits.add('mixed');
    }
  } else if (preposition !== 'uden' && preposition !== 'u') {
    // "til hunde" names a kind of product, and "fra Schulstad" a brand.
    phrase.brand ??= lexemes.find((lexeme) =>
      preposition === 'til' ? lexeme.category === 'household' : lexeme.isBrand,
    );
  }
}

export function parsePhrase({ text, words }: Alternative): Phrase {
  const prepositionIndex = words.findIndex((word) => PREPOSITIONS.has(word));
  const wordCount = prepositionIndex < 0 ? words.length : prepositionIndex;
  const wordLexemes = words.slice(0, wordCount).map(listLexemes);
  const lexemes = wordLexemes.flat();
  const head = lexemes.findLast((lexeme) => lexeme.category && !lexeme.isBrand);
  const headWordLexemes = wordLexemes.findLast((candidates) => head && candidates.includes(head));

  const phrase: Phrase = {
    text,
    head,
    brand: lexemes.findLast((lexeme) => lexeme.isBrand),
    modifierNouns: lexemes.filter((lexeme) => lexeme !== head && isModifierNoun(lexeme)),
    traits: new Set(lexemes.flatMap((lexeme) => lexeme.traits)),
    adjectiveTraits: wordLexemes
      .slice(0, -1)
      .flatMap((candidates) => candidates.at(-1)?.traits ?? []),
    originTraits: [],
    wordCount,
    hasAccompaniment: false,
  };
  if (!headWordLexemes?.[0]?.traits.includes('unknownPrefix')) {
    phrase.traits.delete('unknownPrefix');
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
