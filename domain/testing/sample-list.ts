import type { ListChange, ListEdit } from '../schemas/shopping-change';
import type { ShoppingList, StoredShoppingList } from '../schemas/shopping-list';
import type { WeekPlan } from '../schemas/week-plan';
import { applyPlan } from '../shopping/basis';
import { buildLines, type ShoppingLine } from '../shopping/lines';
import { createEmptyList, mergeChanges } from '../shopping/merge';
import { listNeeds } from '../shopping/needs';
import { createSamplePlan } from './sample-plan';

let changeCount = 0;

export function createSampleList(plan: WeekPlan = createSamplePlan()): StoredShoppingList {
  return applyPlan(createEmptyList({ householdId: plan.userId, weekId: plan.weekId }), plan);
}

export function createChange(edit: ListEdit, updatedAt = 0): ListChange {
  changeCount += 1;
  return { id: `change-${changeCount}`, edit, updatedAt };
}

export function createTickEdit({ id, product }: ShoppingLine): ListEdit {
  return { kind: 'tick', key: id, value: product };
}

/** Applies the edits in order, as the household's owner. */
export function applyEdits(list: StoredShoppingList, ...edits: ListEdit[]): StoredShoppingList {
  const changes = edits.map((edit) => createChange(edit));
  return mergeChanges(list, changes, list.householdId, 0).list;
}

/** Returns the ticked lines, then the unticked ones; all of them when `ingredientId` is omitted. */
export function listLines(list: ShoppingList, ingredientId?: string): ShoppingLine[] {
  return buildLines(list, listNeeds(list)).filter(
    ({ product }) => ingredientId === undefined || product.ingredientId === ingredientId,
  );
}

export function getLine(list: ShoppingList, ingredientId: string): ShoppingLine {
  const [line] = listLines(list, ingredientId);
  if (!line) throw new Error(`list has no line for ingredientId=${ingredientId}`);
  return line;
}

export function tickIngredient(list: StoredShoppingList, ingredientId: string): StoredShoppingList {
  return applyEdits(list, createTickEdit(getLine(list, ingredientId)));
}
