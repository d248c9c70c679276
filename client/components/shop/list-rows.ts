import type { Aisle, StoreId } from '@sparegryde/domain/schemas/store';
import type { ListView } from '@sparegryde/domain/shopping/list-view';
import type { RowPosition } from '../ui/card-row';

/** A row names its content by id only, so that a tick does not change the list's data. */
export type ListRow = { key: string } & (
  | { type: 'own-header' }
  | { type: 'store-header'; storeId: StoreId }
  | { type: 'aisle-header'; aisle: Aisle }
  | { type: 'own-item' | 'line'; id: string; position: RowPosition }
);

function createCardRows(type: 'own-item' | 'line', items: readonly { id: string }[]): ListRow[] {
  return items.map(({ id }, index) => ({
    key: `${type}/${id}`,
    type,
    id,
    position: { isFirst: index === 0, isLast: index === items.length - 1 },
  }));
}

export function createListRows({ ownItems, storeGroups }: ListView): ListRow[] {
  const rows: ListRow[] = [];
  if (ownItems.length > 0) {
    rows.push({ key: 'own-header', type: 'own-header' }, ...createCardRows('own-item', ownItems));
  }
  for (const { store, aisles } of storeGroups) {
    rows.push({ key: store.id, type: 'store-header', storeId: store.id });
    for (const { aisle, lines } of aisles) {
      rows.push({ key: `${store.id}/${aisle}`, type: 'aisle-header', aisle });
      rows.push(...createCardRows('line', lines));
    }
  }
  return rows;
}
