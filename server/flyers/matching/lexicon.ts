import { BRANDS, INGREDIENT_BRANDS } from '@sparegryde/catalog/vocabulary/brands';
import { FOOD_NOUNS, GENERIC_NOUNS } from '@sparegryde/catalog/vocabulary/food-nouns';
import { NON_FOOD_NOUNS } from '@sparegryde/catalog/vocabulary/non-food-nouns';
import { PRODUCT_RULES, type CategorizedRule } from '@sparegryde/catalog/vocabulary/product-rules';
import {
  DISTINCTIVE_SHORT_TERMS,
  NEUTRAL_TERMS,
  QUALIFIERS,
  SPECIES_NEUTRAL_CUTS,
} from '@sparegryde/catalog/vocabulary/qualifiers';
import type { TermList, Trait } from '@sparegryde/catalog/vocabulary/types';
import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import deburr from 'lodash/deburr.js';
import { categorizeIngredient } from './categories';

/** Everything that the vocabulary says about one term. */
export interface Lexeme {
  traits: Trait[];
  rules: CategorizedRule[];
  /** Set for nouns and brands. */
  category?: OfferCategory;
  isBrand?: boolean;
  isGeneric?: boolean;
  isSpeciesNeutral?: boolean;
  /** True for a short term that may follow an unknown first part. */
  isDistinctive?: boolean;
}

/** Shorter terms occur inside unrelated words ("pris", "frost"), so they get stricter treatment. */
export const MIN_FREE_TERM_LENGTH = 4;

/** Lower-cases `text` and removes accents and apostrophes, keeping æ, ø and å. */
export function normalizeText(text: string): string {
  return text
    .normalize()
    .toLowerCase()
    .replace(/['’´`]/g, '')
    .replace(/[à-äç-öù-ÿ]/g, (letter) => deburr(letter));
}

function listInflections(term: string): string[] {
  if (term.length < MIN_FREE_TERM_LENGTH) {
    return [];
  }
  return term.endsWith('e') ? [`${term}r`] : [`${term}e`, `${term}er`, `${term}${term.at(-1)}er`];
}

function buildLexicon(): Map<string, Lexeme> {
  const lexemes = new Map<string, Lexeme>();
  const getLexemes = (terms: TermList): Lexeme[] =>
    normalizeText(terms)
      .trim()
      .split(/\s+/)
      .map((term) => {
        const lexeme = lexemes.get(term) ?? { traits: [], rules: [] };
        lexemes.set(term, lexeme);
        return lexeme;
      });
  const addNouns = (termsByCategory: object, flags: Partial<Lexeme>): void => {
    for (const [category, terms] of Object.entries(termsByCategory)) {
      getLexemes(terms).forEach((lexeme) => Object.assign(lexeme, { category }, flags));
    }
  };
  const addRule = (rule: CategorizedRule, flags: Partial<Lexeme>): void => {
    for (const lexeme of getLexemes(rule.terms)) {
      Object.assign(lexeme, { category: lexeme.category ?? rule.category }, flags);
      lexeme.rules.push(rule);
    }
  };

  getLexemes(NEUTRAL_TERMS);
  addNouns(FOOD_NOUNS, {});
  addNouns(NON_FOOD_NOUNS, {});
  addNouns(GENERIC_NOUNS, { isGeneric: true });
  addNouns(BRANDS, { isBrand: true });
  PRODUCT_RULES.forEach((rule) => addRule(rule, {}));
  for (const [ingredientId, terms] of Object.entries(INGREDIENT_BRANDS)) {
    addRule(
      { terms, ingredientId, category: categorizeIngredient(ingredientId) },
      { isBrand: true },
    );
  }
  for (const [trait, terms] of Object.entries(QUALIFIERS)) {
    getLexemes(terms).forEach((lexeme) => lexeme.traits.push(trait as Trait));
  }
  getLexemes(SPECIES_NEUTRAL_CUTS).forEach((lexeme) => (lexeme.isSpeciesNeutral = true));

  getLexemes(DISTINCTIVE_SHORT_TERMS).forEach((lexeme) => (lexeme.isDistinctive = true));

  const inflectedEntries = [...lexemes]
    .filter(([, lexeme]) => !lexeme.isBrand)
    .flatMap(([term, lexeme]) => listInflections(term).map((form) => [form, lexeme] as const));
  // A listed term wins over an inflection with the same spelling.
  return new Map([...inflectedEntries, ...lexemes]);
}

export const lexicon: ReadonlyMap<string, Lexeme> = buildLexicon();
