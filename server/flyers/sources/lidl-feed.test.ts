import { expect, test, vi } from 'vitest';
import type { FlyerContent } from '../flyer-row';
import { fetchLidlFeed } from './lidl-feed';
import { parseLidlValidity } from './lidl-validity';

const REFERENCE_DATE = '2027-01-04';

function createProduct(overrides: object = {}): object {
  return {
    id: '1_500',
    title: 'Skyr',
    brand: 'MEJERIET',
    additionalInfo: '4 x 150 g | Pr. kg 25,00',
    mainPrice: { price: 15, oldPrice: null, priceType: 'Standard' },
    badges: [{ type: 'AvailableInStoreFrom', title: '03.01. - 09.01.' }],
    ...overrides,
  };
}

/** Lists every campaign in two groups, as the real feed can. */
function createDownload(
  productsByCampaignId: Record<string, object[]>,
): (url: string) => Promise<Buffer> {
  const group = { campaigns: Object.keys(productsByCampaignId).map((id) => ({ id })) };
  return async (url) => {
    const id = url.slice(url.lastIndexOf('/') + 1);
    const campaign = {
      title: id,
      subtitle: 'Fra torsdag 7.1.',
      products: productsByCampaignId[id],
    };
    return Buffer.from(
      JSON.stringify(id === 'campaignGroups' ? { groups: [group, group] } : campaign),
    );
  };
}

function readCampaigns(productsByCampaignId: Record<string, object[]>): Promise<FlyerContent> {
  return fetchLidlFeed('http://feed.test', createDownload(productsByCampaignId), REFERENCE_DATE);
}

test('fetchLidlFeed reads the brand, size and dates of a product', async () => {
  const { rows } = await readCampaigns({ 1: [createProduct()] });
  expect(rows[0]).toMatchObject({
    heading: 'MEJERIET Skyr',
    pieceCount: 4,
    sizeFrom: 150,
    unit: 'g',
    validFrom: '2027-01-03',
    validTo: '2027-01-09',
  });
});

test('fetchLidlFeed downloads a campaign once when two groups list it', async () => {
  const download = vi.fn(createDownload({ 1: [] }));
  await fetchLidlFeed('http://feed.test', download, REFERENCE_DATE);
  expect(download).toHaveBeenCalledTimes(2);
});

test('fetchLidlFeed counts a product in a second campaign as a duplicate', async () => {
  const content = await readCampaigns({
    1: [createProduct()],
    2: [createProduct({ id: '2_500' })],
  });
  expect([content.rows.length, content.duplicateRows.length]).toEqual([1, 1]);
});

test('fetchLidlFeed gives both prices when a Lidl Plus price has an oldPrice', async () => {
  const mainPrice = { price: 15, oldPrice: 19.95, priceType: 'LidlPlus' };
  const { rows } = await readCampaigns({ 1: [createProduct({ mainPrice })] });
  expect(rows[0]).toMatchObject({ priceOre: 1995, loyaltyPriceOre: 1500, previousPriceOre: null });
});

test('fetchLidlFeed marks a Lidl Plus price without an oldPrice as loyaltyOnly', async () => {
  const mainPrice = { price: 15, priceType: 'LidlPlus' };
  const { rows } = await readCampaigns({ 1: [createProduct({ mainPrice })] });
  expect(rows[0]).toMatchObject({ priceOre: 1500, loyaltyOnly: true });
});

test("fetchLidlFeed takes the campaign's date when a product has no badge", async () => {
  const { rows } = await readCampaigns({ 1: [createProduct({ badges: [] })] });
  expect(rows[0]?.validFrom).toBe('2027-01-07');
});

test('fetchLidlFeed reports a product without a price', async () => {
  const { rowErrors } = await readCampaigns({ 1: [createProduct({ mainPrice: null })] });
  expect(rowErrors).toMatchObject([{ location: 'product 1_500' }]);
});

test.each([
  ['27.12. - 02.01.', '2026-12-27', '2027-01-02'],
  ['08.01.', '2027-01-08', '2027-01-08'],
  ['fra 07.01.', '2027-01-07', '2027-01-09'],
  ['fra 02.01.', '2027-01-02', '2027-01-09'],
])('parseLidlValidity reads "%s" as %s to %s', (text, validFrom, validTo) => {
  expect(parseLidlValidity(text, REFERENCE_DATE)).toEqual({ validFrom, validTo });
});

test.each(['Kun online', '31.02.'])('parseLidlValidity returns undefined for "%s"', (text) => {
  expect(parseLidlValidity(text, REFERENCE_DATE)).toBeUndefined();
});
