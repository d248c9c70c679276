import type { OfferCategory } from '@sparegryde/domain/schemas/offer';

export const SPECIES_TRAITS = [
  'beef',
  'veal',
  'pork',
  'chicken',
  'turkey',
  'duck',
  'otherMeat',
  'salmon',
  'whiteFish',
  'otherFish',
  'shellfish',
] as const;

/** `mixed` also arises from a second food in the name, as in "flødekartofler". */
export const TREATMENT_TRAITS = [
  'mixed',
  'seasoned',
  'salted',
  'smoked',
  'cooked',
  'breaded',
  'pickled',
  'dried',
  'canned',
  'processed',
] as const;

export const FORM_TRAITS = ['chopped', 'grated', 'diced', 'sliced', 'fillet', 'whole'] as const;

/** A product with one of these traits matches only a rule that requires or allows it. */
export const RESTRICTING_TRAITS = [...SPECIES_TRAITS, ...TREATMENT_TRAITS] as const;

/**
 * Beside the traits of words, a row gives these:
 * - `canSized`, `ballSized`: the pack weighs what a can or a ball of mozzarella does;
 * - `unclassified`: packed by weight, with no class or origin;
 * - `expensive`: the price per kilogram is above that of pork;
 * - `accompanied`: "med" introduces another food, or "til" a meat to serve it with.
 */
export type Trait =
  | (typeof RESTRICTING_TRAITS | typeof FORM_TRAITS)[number]
  | 'white'
  | 'black'
  | 'green'
  | 'sweet'
  | 'plain'
  | 'fresh'
  | 'frozen'
  | 'canSized'
  | 'ballSized'
  | 'unclassified'
  | 'expensive'
  | 'leg'
  | 'brined'
  | 'accompanied'
  | 'amongColdCuts'
  | 'forPets'
  | 'assorted'
  | 'unknownPrefix'
  | 'unknownEnding';

/**
 * Lower-case terms separated by white space. A term of several words is written as one word.
 * Regular endings (-e, -r, -er) are added to terms of four letters or more.
 */
export type TermList = string;

/** Maps a head noun to an ingredient. The first rule of a noun that fits the product wins. */
export interface ProductRule {
  terms: TermList;
  /** Null gives the product the rule's category and no ingredient. */
  ingredientId: string | null;
  requires?: readonly Trait[];
  allows?: readonly Trait[];
  excludes?: readonly Trait[];
  /** A smaller pack is another product under the same name, typically a cold cut. */
  minPackG?: number;
}

export type TermsByCategory = Partial<Record<OfferCategory, TermList>>;
