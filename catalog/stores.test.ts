import { AISLES, STORE_IDS, storeSchema } from '@sparegryde/domain/schemas/store';
import { expect, test } from 'vitest';
import { getStore, stores } from './stores';

test.each(STORE_IDS)('getStore returns a valid store with id %s', (storeId) => {
  expect(storeSchema.parse(getStore(storeId)).id).toBe(storeId);
});

test.each(stores)('aisleOrder of $id contains every aisle', ({ aisleOrder }) => {
  expect(new Set(aisleOrder)).toEqual(new Set(AISLES));
});
