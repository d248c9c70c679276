import { TREATMENT_TRAITS } from '@sparegryde/catalog/vocabulary/types';
import { findInnerHeadIndex, MAX_WORD_LENGTH, splitCompound } from './compounds';
import { lexicon, normalizeText } from './lexicon';

/** One of the products that a text offers a choice between. */
export interface Alternative {
  text: string;
  /** Normalized words, with elided compounds written out. */
  words: string[];
}

export const PREPOSITIONS = new Set(['med', 'm', 'i', 'på', 'af', 'fra', 'til', 'uden', 'u']);

const SEPARATOR_PATTERN = /,(?!\d)|;|\s(?:eller|el\.|ell\.|samt)\s|\.\s(?=-\p{L})|\s[-–]\s/u;
/** Keeps a hyphen that marks an elision: "okse-" and "-inderfilet". "45+" marks a cheese. */
const WORD_PATTERN =
  /(?:(?<![\p{L}\d])-)?[\p{L}\d]*\p{L}[\p{L}\d]*(?:-(?![\p{L}\d]|\s*(?:og\s|&|\/)))?|1664|\d\d\+/gu;

/** Joins adjacent words that the vocabulary lists as one term, such as "creme fraiche". */
function joinTerms(words: string[]): string[] {
  const joinedWords: string[] = [];
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index] ?? '';
    const followingCount = words.length - index - 1;
    const twoWords = word + (words[index + 1] ?? '');
    const threeWords = twoWords + (words[index + 2] ?? '');
    if (followingCount >= 2 && lexicon.has(threeWords)) {
      joinedWords.push(threeWords);
      index += 2;
    } else if (followingCount >= 1 && lexicon.has(twoWords)) {
      joinedWords.push(twoWords);
      index += 1;
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}

/** Returns the last word before any preposition. */
function findMainWord(words: string[] = []): string {
  const prepositionIndex = words.findIndex((word) => PREPOSITIONS.has(word));
  return words.at(prepositionIndex > 0 ? prepositionIndex - 1 : -1) ?? '';
}

/** Returns the words from the first preposition on, when it introduces a form: "i tern". */
function listComplementWords(words: string[] = []): string[] {
  const prepositionIndex = words.findIndex((word) => PREPOSITIONS.has(word));
  return words[prepositionIndex] === 'i' ? words.slice(prepositionIndex) : [];
}

/** True for a word such as "varmrøget", which completes the "kold-" before it. */
function isCompoundTreatment(word: string): boolean {
  const morphemes = splitCompound(word);
  const traits = morphemes.at(-1)?.lexeme.traits ?? [];
  return morphemes.length > 1 && TREATMENT_TRAITS.some((trait) => traits.includes(trait));
}

/** Completes "rød-" from "spidskål", and "okse-" from "hønsekødssuppe". */
function completeEnding(fragment: string, nextWord: string): string {
  if (nextWord.length > MAX_WORD_LENGTH) {
    return nextWord;
  }
  for (let index = 1; index < nextWord.length - 1; index += 1) {
    const ending = nextWord.slice(index);
    if (lexicon.has(ending) && lexicon.has(fragment + ending)) {
      return fragment + ending;
    }
  }
  const morphemes = splitCompound(nextWord);
  if (morphemes.length < 2) {
    return fragment + nextWord.slice(findInnerHeadIndex(nextWord));
  }
  const headIndex = morphemes.findLastIndex(({ lexeme }) => lexeme.category);
  const ending = morphemes.slice(headIndex < 0 ? -1 : Math.max(1, headIndex));
  return fragment + ending.map(({ text }) => text).join('');
}

/** Completes "-inderfilet" from "kyllingebrystfilet". */
function completeBeginning(fragment: string, previousWord: string): string {
  const morphemes = splitCompound(previousWord);
  const innerHeadIndex = morphemes.length === 1 ? findInnerHeadIndex(previousWord) : 0;
  if (innerHeadIndex > 0) {
    return previousWord.slice(0, innerHeadIndex) + fragment;
  }
  const firstKnownMorpheme = morphemes.find(
    ({ lexeme }) => lexeme.category ?? lexeme.traits.some((trait) => trait !== 'unknownPrefix'),
  );
  return (firstKnownMorpheme?.text ?? '') + fragment;
}

function completeElisions(alternatives: Alternative[]): void {
  for (const [index, alternative] of [...alternatives.entries()].reverse()) {
    const nextWords = alternatives[index + 1]?.words;
    if (!alternative.words.some((word) => word.endsWith('-'))) {
      continue;
    }
    const nextWord = (nextWords?.find(isCompoundTreatment) ?? findMainWord(nextWords)).replace(
      /^-/,
      '',
    );
    // An elided ending takes the rest of the next name with it: "okse- eller grisekød i tern".
    const sharedWords = alternative.words.at(-1)?.endsWith('-')
      ? listComplementWords(nextWords)
      : [];
    alternative.words = alternative.words
      .map((word) => (word.endsWith('-') ? completeEnding(word.slice(0, -1), nextWord) : word))
      .concat(sharedWords);
  }
  for (const [index, alternative] of alternatives.entries()) {
    const previousWord = findMainWord(alternatives[index - 1]?.words);
    alternative.words = alternative.words.map((word) =>
      word.startsWith('-') ? completeBeginning(word.slice(1), previousWord) : word,
    );
  }
}

export function hasConjunction(text: string): boolean {
  return /\s(?:eller|ell?\.|samt|og)\s/i.test(text);
}

export function splitAlternatives(text: string): Alternative[] {
  const alternatives = normalizeText(text)
    .replace(/\bmed(?: eller |\/)uden\b|\bm\/u\b/g, 'uden')
    .replace(/ -(?=,| eller | og )/g, '-')
    .split(SEPARATOR_PATTERN)
    .map((part) => ({ text: part, words: joinTerms(part.match(WORD_PATTERN) ?? []) }))
    .filter(({ words }) => words.length > 0);

  if (text.includes('-')) {
    completeElisions(alternatives);
  }
  return alternatives;
}
