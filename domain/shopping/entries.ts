import type { ListEdit } from '../schemas/shopping-change';
import type { ListEntry, ShoppingList } from '../schemas/shopping-list';

type EditKind = ListEdit['kind'];

export interface ActiveEntry<Kind extends EditKind> {
  key: string;
  value: NonNullable<Extract<ListEdit, { kind: Kind }>['value']>;
  updatedBy: string | null;
}

export interface OwnItem {
  id: string;
  name: string;
  isTicked: boolean;
  tickedBy: string | null;
  /** True for an item that was left unticked on the previous list. */
  isCarriedOver: boolean;
}

export function findEntry(
  entries: readonly ListEntry[],
  { kind, key }: Pick<ListEdit, 'kind' | 'key'>,
): ListEntry | undefined {
  return entries.find(({ edit }) => edit.kind === kind && edit.key === key);
}

/** Returns the entries of `kind` whose value is not null. */
export function listActiveEntries<Kind extends EditKind>(
  entries: readonly ListEntry[],
  kind: Kind,
): ActiveEntry<Kind>[] {
  return entries
    .filter(({ edit }) => edit.kind === kind && edit.value !== null)
    .map(({ edit: { key, value }, updatedBy }) => ({ key, value, updatedBy }) as ActiveEntry<Kind>);
}

/** Returns the carried-over items, then the week's own, each in the order of creation. */
export function listOwnItems({ carryOver, entries }: ShoppingList): OwnItem[] {
  const nameById = new Map(carryOver.untickedItems.map(({ id, name }) => [id, name]));
  const carriedOverIds = new Set(nameById.keys());
  for (const { edit } of entries) {
    if (edit.kind !== 'own-item') continue;
    if (edit.value === null) nameById.delete(edit.key);
    else nameById.set(edit.key, edit.value);
  }
  const ticks = listActiveEntries(entries, 'own-item-tick');
  return [...nameById].map(([id, name]) => {
    const tick = ticks.find(({ key }) => key === id);
    return {
      id,
      name,
      isTicked: tick !== undefined,
      tickedBy: tick?.updatedBy ?? null,
      isCarriedOver: carriedOverIds.has(id),
    };
  });
}

export function listTickedIngredientIds({ entries }: ShoppingList): string[] {
  return [...new Set(listActiveEntries(entries, 'tick').map(({ value }) => value.ingredientId))];
}

export function isTick({ kind, value }: ListEdit): boolean {
  return (kind === 'tick' || kind === 'own-item-tick') && value !== null;
}
