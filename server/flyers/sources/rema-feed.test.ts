import { expect, test } from 'vitest';
import type { FlyerContent } from '../flyer-row';
import { createRemaPage, createRemaProduct } from '../testing/feed-builders';
import { fetchRemaFeed } from './rema-feed';

function readProducts(products: object[], lastPage = 1): Promise<FlyerContent> {
  return fetchRemaFeed('http://feed.test', async () =>
    Buffer.from(createRemaPage(products, lastPage)),
  );
}

test('fetchRemaFeed reads the size from underline and the dates as calendar days', async () => {
  const { rows } = await readProducts([createRemaProduct()]);
  expect(rows[0]).toMatchObject({
    priceOre: 1200,
    sizeFrom: 1.5,
    unit: 'kg',
    validFrom: '2026-11-15',
    validTo: '2026-11-21',
  });
});

test('fetchRemaFeed reads a purchase limit with its excess price', async () => {
  const product = createRemaProduct({}, { max_quantity: 6, price_over_max_quantity: 17.95 });
  const { rows } = await readProducts([product]);
  expect(rows[0]?.purchaseLimit).toEqual({ maxPackCount: 6, excessPriceOre: 1795 });
});

test('fetchRemaFeed marks a weight item as soldByWeight', async () => {
  const { rows } = await readProducts([createRemaProduct({ is_weight_item: true })]);
  expect(rows[0]?.soldByWeight).toBe(true);
});

test('fetchRemaFeed adds the unit price to the description', async () => {
  const product = createRemaProduct({}, { compare_unit: 'kg', compare_unit_price: 8 });
  const { rows } = await readProducts([product]);
  expect(rows[0]?.description).toBe('1.5 KG. / DANMARK\nPr. kg 8,00');
});

test('fetchRemaFeed reports a malformed product and keeps the others', async () => {
  const content = await readProducts([
    createRemaProduct({ id: 7 }, { price: null }),
    createRemaProduct(),
  ]);
  expect(content.rows).toHaveLength(1);
  expect(content.rowErrors).toMatchObject([{ location: 'product 7' }]);
});

test('fetchRemaFeed reports a product that has no advertised price', async () => {
  const { rowErrors } = await readProducts([createRemaProduct({}, { is_advertised: false })]);
  expect(rowErrors).toMatchObject([{ message: 'has no advertised price' }]);
});

test('fetchRemaFeed refuses a feed with more than 100 pages', async () => {
  await expect(readProducts([], 101)).rejects.toThrow('the limit is 100');
});
