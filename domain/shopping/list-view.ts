import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import type { Ingredient } from '../schemas/ingredient';
import type { ShoppingList } from '../schemas/shopping-list';
import type { Aisle, Store, StoreId } from '../schemas/store';
import { findEntry, listOwnItems, type OwnItem } from './entries';
import { buildLines, type ShoppingLine } from './lines';
import { listDinnerClubs, listNeeds, type DinnerClub, type ListNeed } from './needs';

export interface ListTotals {
  itemCount: number;
  tickedCount: number;
  totalOre: number;
  tickedOre: number;
}

interface StoreGroup {
  store: Store;
  totals: ListTotals;
  aisles: { aisle: Aisle; lines: ShoppingLine[] }[];
}

export interface IngredientWeight {
  ingredient: Ingredient;
  grams: number;
}

/** Everything that a list shows. */
export interface ListView {
  /** Null until the week has a plan. */
  shoppingDate: string | null;
  lines: ShoppingLine[];
  storeGroups: StoreGroup[];
  ownItems: OwnItem[];
  /** Own items count as items, and have no price. */
  totals: ListTotals;
  needs: ListNeed[];
  dinnerClubs: DinnerClub[];
  /** "Check that you have". */
  staples: { ingredient: Ingredient; isListed: boolean }[];
  atHome: IngredientWeight[];
  toFreeze: IngredientWeight[];
  /** Last week's leftovers that this week needs, and that the user has not accepted or declined. */
  suggestedLeftovers: IngredientWeight[];
}

function calculateTotals(lines: ShoppingLine[], ownItems: OwnItem[] = []): ListTotals {
  const items = [...lines, ...ownItems];
  return {
    itemCount: items.length,
    tickedCount: items.filter(({ isTicked }) => isTicked).length,
    totalOre: sumBy(lines, ({ product }) => product.lineOre),
    tickedOre: sumBy(lines, ({ product, isTicked }) => (isTicked ? product.lineOre : 0)),
  };
}

/** The order depends on no tick, so that a row stays where it is when it is ticked. */
function groupLines(
  lines: ShoppingLine[],
  planStoreIds: readonly StoreId[],
  stores: readonly Store[],
): StoreGroup[] {
  const linesByStoreId = groupBy(sortBy(lines, 'id'), 'product.storeId');
  // A store that has left the plan still shows its ticked lines, after the plan's stores.
  const sortedStores = sortBy(stores, ({ id }) =>
    planStoreIds.includes(id) ? planStoreIds.indexOf(id) : planStoreIds.length,
  );
  return sortedStores.flatMap((store) => {
    const storeLines = linesByStoreId[store.id];
    if (!storeLines) return [];
    const linesByAisle = groupBy(storeLines, 'product.aisle');
    const aisles = store.aisleOrder
      .map((aisle) => ({ aisle, lines: linesByAisle[aisle] ?? [] }))
      .filter((aisleGroup) => aisleGroup.lines.length > 0);
    return [{ store, totals: calculateTotals(storeLines), aisles }];
  });
}

function selectWeights(
  needs: ListNeed[],
  getGrams: (need: ListNeed) => number,
): IngredientWeight[] {
  return needs
    .map((need) => ({ ingredient: need.ingredient, grams: getGrams(need) }))
    .filter(({ grams }) => grams > 0);
}

function getSuggestedGrams({ carryOver, entries }: ShoppingList, ingredientId: string): number {
  if (findEntry(entries, { kind: 'at-home', key: ingredientId })) return 0;
  return carryOver.leftovers.find((leftover) => leftover.ingredientId === ingredientId)?.grams ?? 0;
}

export function buildListView(list: ShoppingList, stores: readonly Store[]): ListView {
  const needs = listNeeds(list);
  const usedNeeds = needs.filter(({ grams }) => grams > 0);
  const lines = buildLines(list, needs);
  const ownItems = listOwnItems(list);
  return {
    shoppingDate: list.basis?.shoppingDate ?? null,
    lines,
    storeGroups: groupLines(lines, list.basis?.storeIds ?? [], stores),
    ownItems,
    totals: calculateTotals(lines, ownItems),
    needs,
    dinnerClubs: listDinnerClubs(list),
    staples: usedNeeds
      .filter(({ ingredient }) => ingredient.isStaple)
      .map(({ ingredient, isListed }) => ({ ingredient, isListed })),
    atHome: selectWeights(usedNeeds, ({ atHomeGrams }) => atHomeGrams),
    toFreeze: selectWeights(usedNeeds, ({ freezeGrams }) => freezeGrams),
    suggestedLeftovers: selectWeights(usedNeeds, ({ ingredient }) =>
      getSuggestedGrams(list, ingredient.id),
    ),
  };
}

export function isComplete({ itemCount, tickedCount }: ListTotals): boolean {
  return itemCount > 0 && tickedCount === itemCount;
}
