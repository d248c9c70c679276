import { lexicon, MIN_FREE_TERM_LENGTH, type Lexeme } from './lexicon';

/** One part of a compound word. */
export interface Morpheme {
  text: string;
  lexeme: Lexeme;
}

/** No Danish product word is longer. The bound keeps the work per word constant. */
export const MAX_WORD_LENGTH = 40;
const MIN_PREFIX_LENGTH = 2;
const UNKNOWN_PREFIX: Lexeme = { traits: ['unknownPrefix'], rules: [] };

/** Splits the first part of a compound, which may end in a linking -s or -e. */
function splitPrefix(prefix: string): Morpheme[] {
  const morphemes = splitCompound(prefix);
  return morphemes.length === 0 && /[se]$/.test(prefix)
    ? splitCompound(prefix.slice(0, -1))
    : morphemes;
}

/** Returns the index of the noun that ends a compound listed whole, such as "kærnemælk", or 0. */
export function findInnerHeadIndex(word: string): number {
  for (let index = MIN_PREFIX_LENGTH; index <= word.length - MIN_FREE_TERM_LENGTH; index += 1) {
    const lexeme = lexicon.get(word.slice(index));
    if (lexeme?.category && !lexeme.isBrand) {
      return index;
    }
  }
  return 0;
}

/**
 * Splits `word` from the right, longest term first, because a Danish compound is a kind of its
 * last part. Returns no morphemes when the last part is unknown.
 */
export function splitCompound(word: string): Morpheme[] {
  if (word.length > MAX_WORD_LENGTH) {
    return [];
  }
  for (let index = 0; index < word.length - 1; index += 1) {
    const text = word.slice(index);
    const lexeme = lexicon.get(text);
    if (lexeme && index === 0) {
      return [{ text, lexeme }];
    }
    if (!lexeme || lexeme.isBrand) {
      continue;
    }
    const prefix = word.slice(0, index);
    const prefixMorphemes = splitPrefix(prefix);
    if (prefixMorphemes.length > 0) {
      return [...prefixMorphemes, { text, lexeme }];
    }
    if (
      (text.length >= MIN_FREE_TERM_LENGTH || lexeme.isDistinctive) &&
      prefix.length >= MIN_PREFIX_LENGTH
    ) {
      return [
        { text: prefix, lexeme: UNKNOWN_PREFIX },
        { text, lexeme },
      ];
    }
  }
  return [];
}
