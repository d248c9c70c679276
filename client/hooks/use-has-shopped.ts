import { getListId } from '@sparegryde/domain/schemas/shopping-list';
import { listTickedIngredientIds } from '@sparegryde/domain/shopping/entries';
import { useIsPaid } from '../stores/profile-store';
import { useListCacheStore } from '../stores/shopping-stores';
import { useListAddress } from './use-list-sync';

/** Returns true when a line of the week's shopping list is ticked. */
export function useHasShopped(weekId: string): boolean {
  const isPaid = useIsPaid();
  const listId = getListId(useListAddress(weekId));
  const list = useListCacheStore(({ lists }) => lists[listId]);
  return isPaid && list !== undefined && listTickedIngredientIds(list).length > 0;
}
