import { SPECIES_TRAITS } from '@sparegryde/catalog/vocabulary/types';
import { splitCompound } from './compounds';
import type { Lexeme } from './lexicon';

/** What the vocabulary says about one word, in any context. */
export interface Word {
  lexemes: readonly Lexeme[];
  /** The last noun of the compound, unless a species follows it: "citronkylling". */
  head: Lexeme | undefined;
  hasUnknownPrefix: boolean;
  /** True for an unknown word that is neither a size nor an abbreviation. */
  isUnknownName: boolean;
}

/** Flyers repeat few words many times. The bound holds memory steady for any input. */
const MAX_CACHED_WORD_COUNT = 50_000;
const NAME_PATTERN = /^\p{L}{4,}$/u;
/** Marks a compound such as "appelsinskal", whose last part is no food by itself. */
const BY_PRODUCT: Lexeme = { traits: ['processed'], rules: [] };

const wordCache = new Map<string, Word>();

function isNounOrSpecies({ category, traits }: Lexeme): boolean {
  return category !== undefined || SPECIES_TRAITS.some((species) => traits.includes(species));
}

function createWord(text: string): Word {
  const lexemes = splitCompound(text).map(({ lexeme }) => lexeme);
  const [previous, last] = lexemes.slice(-2);
  const isByProduct =
    previous && last && isNounOrSpecies(previous) && !last.category && last.traits.length === 0;
  const lastNoun = lexemes.findLast(isNounOrSpecies);
  return {
    lexemes: isByProduct ? [...lexemes, BY_PRODUCT] : lexemes,
    head: lastNoun?.category && !lastNoun.isBrand ? lastNoun : undefined,
    hasUnknownPrefix: lexemes[0]?.traits.includes('unknownPrefix') ?? false,
    isUnknownName: lexemes.length === 0 && NAME_PATTERN.test(text),
  };
}

export function analyzeWord(text: string): Word {
  const cachedWord = wordCache.get(text);
  if (cachedWord) {
    return cachedWord;
  }
  if (wordCache.size >= MAX_CACHED_WORD_COUNT) {
    wordCache.clear();
  }
  const word = createWord(text);
  wordCache.set(text, word);
  return word;
}
