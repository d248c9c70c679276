import { expect, test } from 'vitest';
import { readFlyerBytes } from './read-flyer-file';
import { createRemaPage, createRemaProduct } from './testing/feed-builders';

test("readFlyerBytes reads a saved response of REMA 1000's feed", async () => {
  const { rows } = await readFlyerBytes(Buffer.from(createRemaPage([createRemaProduct()])), 'json');
  expect(rows).toMatchObject([{ storeId: 'rema-1000', heading: 'PASTINAK' }]);
});

test("readFlyerBytes refuses one page of several from REMA 1000's feed", async () => {
  const bytes = Buffer.from(createRemaPage([createRemaProduct()], 2));
  await expect(readFlyerBytes(bytes, 'json')).rejects.toThrow('only one of several pages');
});

test('readFlyerBytes takes the year of saved Lidl campaigns from fetchedAt', async () => {
  const products = [{ id: '1_500', title: 'Skyr', mainPrice: { price: 15 } }];
  const savedFeed = {
    fetchedAt: '2026-12-31T06:00:00+00:00',
    campaigns: { 1: { subtitle: 'Fra søndag 3.1.', products } },
  };
  const { rows } = await readFlyerBytes(Buffer.from(JSON.stringify(savedFeed)), 'json');
  expect(rows).toMatchObject([{ storeId: 'lidl', validFrom: '2027-01-03' }]);
});
