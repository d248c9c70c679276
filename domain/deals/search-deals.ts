import deburr from 'lodash/deburr.js';
import sortBy from 'lodash/sortBy.js';
import type { Deal } from '../schemas/deal';
import type { IngredientMap } from '../schemas/ingredient';

/** Lower-case words with a space on both sides of each, in every spelling that a user may type. */
interface SearchTexts {
  nameText: string;
  descriptionText: string;
}

export type DealSearch = (deals: readonly Deal[], query: string) => Deal[];

function splitWords(text: string): string[] {
  return text
    .normalize('NFC')
    .toLowerCase()
    .split(/[^a-z0-9À-ÿ]+/)
    .filter(Boolean);
}

/** Adds `blaabaer` and `blabaer` to `blåbær`, for keyboards without Danish letters. */
function createSearchText(text: string): string {
  const words = splitWords(text).join(' ');
  const digraphWords = deburr(words.replace(/ø/g, 'oe').replace(/å/g, 'aa'));
  return ` ${words} ${digraphWords} ${deburr(words)} `;
}

/** Returns 0 for the best kind of match, and -1 for none. */
function rankMatch({ nameText, descriptionText }: SearchTexts, terms: readonly string[]): number {
  const matchers = [
    (term: string) => nameText.includes(` ${term} `),
    (term: string) => nameText.includes(` ${term}`),
    (term: string) => nameText.includes(term),
    (term: string) => nameText.includes(term) || descriptionText.includes(` ${term}`),
  ];
  return matchers.findIndex((isMatch) => terms.every(isMatch));
}

/**
 * Returns a search over a deal's heading, description and ingredient names in both languages. It
 * keeps the order of `deals` among equally good matches, and prepares each deal's text only once.
 */
export function createDealSearch(ingredientMap: IngredientMap): DealSearch {
  const textsByDeal = new WeakMap<Deal, SearchTexts>();

  function getSearchTexts(deal: Deal): SearchTexts {
    const cachedTexts = textsByDeal.get(deal);
    if (cachedTexts) {
      return cachedTexts;
    }
    const ingredientNames = deal.ingredientIds.flatMap((id) =>
      Object.values(ingredientMap.get(id)?.name ?? {}),
    );
    const texts = {
      nameText: createSearchText([deal.productName, ...ingredientNames].join(' ')),
      descriptionText: createSearchText(deal.description),
    };
    textsByDeal.set(deal, texts);
    return texts;
  }

  return (deals, query) => {
    const terms = splitWords(query);
    if (terms.length === 0) {
      return query.trim() === '' ? [...deals] : [];
    }
    const matches = deals
      .map((deal) => ({ deal, rank: rankMatch(getSearchTexts(deal), terms) }))
      .filter(({ rank }) => rank !== -1);
    return sortBy(matches, 'rank').map(({ deal }) => deal);
  };
}
