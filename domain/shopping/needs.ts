import sumBy from 'lodash/sumBy.js';
import type { LocalizedText } from '../schemas/common';
import type { Ingredient } from '../schemas/ingredient';
import type { PriceOption } from '../schemas/price';
import type { BasisDish, ShoppingList } from '../schemas/shopping-list';
import { listActiveEntries } from './entries';

export interface DinnerClub extends BasisDish {
  personCount: number;
}

/** One ingredient's amounts on a list, with the plan and the dinner clubs summed. */
export interface ListNeed {
  ingredient: Ingredient;
  options: PriceOption[];
  grams: number;
  /** The part of `grams` that the dinner clubs need. */
  clubGrams: number;
  freezeGrams: number;
  atHomeGrams: number;
  tickedGrams: number;
  /** False for a staple, until the user adds it to the list. */
  isListed: boolean;
  dishNames: LocalizedText[];
}

export function listDinnerClubs({ basis, entries }: ShoppingList): DinnerClub[] {
  return listActiveEntries(entries, 'dinner-club').flatMap(({ key, value }) => {
    const dish = basis?.dishes.find(({ recipeId }) => recipeId === key);
    return dish ? [{ ...dish, personCount: value }] : [];
  });
}

function getClubGrams({ portionAmounts, personCount }: DinnerClub, ingredientId: string): number {
  const amount = portionAmounts.find((candidate) => candidate.ingredientId === ingredientId);
  return (amount?.grams ?? 0) * personCount;
}

export function listNeeds(list: ShoppingList): ListNeed[] {
  const { basis, entries } = list;
  if (basis === null) return [];
  const clubs = listDinnerClubs(list);
  const atHomeEntries = listActiveEntries(entries, 'at-home');
  const ticks = listActiveEntries(entries, 'tick');
  const listedStapleIds = listActiveEntries(entries, 'staple').map(({ key }) => key);

  return basis.ingredients.map(({ ingredient, options, grams, freezeGrams, recipeIds }) => {
    const ownClubs = clubs.filter((club) => getClubGrams(club, ingredient.id) > 0);
    const dishIds = [...recipeIds, ...ownClubs.map(({ recipeId }) => recipeId)];
    const clubGrams = sumBy(ownClubs, (club) => getClubGrams(club, ingredient.id));
    return {
      ingredient,
      options,
      grams: grams + clubGrams,
      clubGrams,
      freezeGrams,
      atHomeGrams: atHomeEntries.find(({ key }) => key === ingredient.id)?.value ?? 0,
      tickedGrams: sumBy(ticks, ({ value }) =>
        value.ingredientId === ingredient.id ? value.purchasedGrams : 0,
      ),
      isListed: !ingredient.isStaple || listedStapleIds.includes(ingredient.id),
      dishNames: basis.dishes
        .filter(({ recipeId }) => dishIds.includes(recipeId))
        .map(({ name }) => name),
    };
  });
}
