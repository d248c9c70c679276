import { splitCompound } from './compounds';
import { lexicon, normalizeText } from './lexicon';

/** One of the products that a text offers a choice between. */
export interface Alternative {
  text: string;
  /** Normalized words, with elided compounds written out. */
  words: string[];
}

export const PREPOSITIONS = new Set(['med', 'm', 'i', 'på', 'af', 'fra', 'til', 'uden', 'u']);

const MAX_TERM_WORD_COUNT = 3;
const SEPARATOR_PATTERN = /,(?!\d)|;|\s(?:eller|el\.|ell\.|samt)\s|\.\s(?=-\p{L})/u;
/** Keeps a hyphen that marks an elision: "okse-" and "-inderfilet". */
const WORD_PATTERN =
  /(?:(?<![\p{L}\d])-)?[\p{L}\d]*\p{L}[\p{L}\d]*(?:-(?![\p{L}\d]|\s*(?:og\s|&|\/)))?|1664/gu;

/** Joins adjacent words that the vocabulary lists as one term, such as "creme fraiche". */
function joinTerms(words: string[]): string[] {
  const joinedWords: string[] = [];
  for (let index = 0; index < words.length;) {
    let wordCount = Math.min(MAX_TERM_WORD_COUNT, words.length - index);
    while (wordCount > 1 && !lexicon.has(words.slice(index, index + wordCount).join(''))) {
      wordCount -= 1;
    }
    joinedWords.push(words.slice(index, index + wordCount).join(''));
    index += wordCount;
  }
  return joinedWords;
}

/** Returns the last word before any preposition. */
function findMainWord(words: string[] = []): string {
  const prepositionIndex = words.findIndex((word) => PREPOSITIONS.has(word));
  return words.at(prepositionIndex > 0 ? prepositionIndex - 1 : -1) ?? '';
}

/** Completes "rød-" from "spidskål", and "okse-" from "hønsekødssuppe". */
function completeEnding(fragment: string, nextWord: string): string {
  for (let index = 1; index < nextWord.length - 1; index += 1) {
    if (lexicon.has(fragment + nextWord.slice(index))) {
      return fragment + nextWord.slice(index);
    }
  }
  const morphemes = splitCompound(nextWord);
  if (morphemes.length < 2) {
    return fragment + nextWord;
  }
  const headIndex = morphemes.findLastIndex(({ lexeme }) => lexeme.category);
  const ending = morphemes.slice(headIndex < 0 ? -1 : Math.max(1, headIndex));
  return fragment + ending.map(({ text }) => text).join('');
}

/** Completes "-inderfilet" from "kyllingebrystfilet". */
function completeBeginning(fragment: string, previousWord: string): string {
  const morphemes = splitCompound(previousWord);
  const firstKnownMorpheme = morphemes.find(
    ({ lexeme }) => lexeme.category ?? lexeme.traits.some((trait) => trait !== 'unknownPrefix'),
  );
  return (firstKnownMorpheme?.text ?? '') + fragment;
}

export function splitAlternatives(text: string): Alternative[] {
  const alternatives = normalizeText(text)
    .replace(/\bmed(?: eller |\/)uden\b|\bm\/u\b/g, 'uden')
    .split(SEPARATOR_PATTERN)
    .map((part) => ({ text: part, words: joinTerms(part.match(WORD_PATTERN) ?? []) }))
    .filter(({ words }) => words.length > 0);

  for (const [index, alternative] of [...alternatives.entries()].reverse()) {
    const nextWord = findMainWord(alternatives[index + 1]?.words).replace(/^-/, '');
    alternative.words = alternative.words.map((word) =>
      word.endsWith('-') ? completeEnding(word.slice(0, -1), nextWord) : word,
    );
  }
  for (const [index, alternative] of alternatives.entries()) {
    const previousWord = findMainWord(alternatives[index - 1]?.words);
    alternative.words = alternative.words.map((word) =>
      word.startsWith('-') ? completeBeginning(word.slice(1), previousWord) : word,
    );
  }
  return alternatives;
}
