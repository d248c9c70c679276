import { convertKronerToOre } from '@sparegryde/domain/money';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { collectRows, type RowResult } from '../collect-rows';
import type { FlyerContent, FlyerRow } from '../flyer-row';
import { parseLeadingSize } from '../flyer-size';
import { assertRowCount } from '../tables/table';
import type { Download } from './download';
import { describeFirstIssue, downloadJson, getProductLocation } from './feed-response';
import { parseLidlValidity } from './lidl-validity';

const API_PATH = '/api/v1/DK';
const MAX_CAMPAIGN_COUNT = 200;

const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() ?? '');

const campaignGroupsSchema = z.object({
  groups: z.array(
    z.object({ campaigns: z.array(z.object({ id: z.string() })).max(MAX_CAMPAIGN_COUNT) }),
  ),
});

const campaignSchema = z.object({
  title: optionalTextSchema,
  subtitle: optionalTextSchema,
  products: z.array(z.unknown()),
});
type Campaign = z.infer<typeof campaignSchema>;

const savedFeedSchema = z.object({
  fetchedAt: z.iso.datetime({ offset: true }),
  campaigns: z.record(z.string(), campaignSchema),
});

const productSchema = z.object({
  id: z.string().min(1),
  title: z.string().trim().min(1),
  subtitle: optionalTextSchema,
  brand: optionalTextSchema,
  additionalInfo: optionalTextSchema,
  mainPrice: z.object({
    price: z.number().positive(),
    oldPrice: z.number().nullish(),
    priceType: optionalTextSchema,
  }),
  badges: z.array(z.object({ type: z.string(), title: optionalTextSchema })).default([]),
});
type Product = z.infer<typeof productSchema>;

type Prices = Pick<FlyerRow, 'priceOre' | 'previousPriceOre' | 'loyaltyOnly' | 'loyaltyPriceOre'>;

function readPrices({ price, oldPrice, priceType }: Product['mainPrice']): Prices {
  const priceOre = convertKronerToOre(price);
  const oldPriceOre = oldPrice && oldPrice > price ? convertKronerToOre(oldPrice) : null;
  if (priceType !== 'LidlPlus') {
    return { priceOre, previousPriceOre: oldPriceOre };
  }
  // Beside a Lidl Plus price, `oldPrice` is what the item costs without the app.
  return oldPriceOre === null
    ? { priceOre, previousPriceOre: null, loyaltyOnly: true }
    : { priceOre: oldPriceOre, previousPriceOre: null, loyaltyPriceOre: priceOre };
}

function getHeading({ brand, title }: Product): string {
  return title.toLowerCase().includes(brand.toLowerCase()) ? title : `${brand} ${title}`;
}

function readProduct(input: unknown, campaign: Campaign, referenceDate: string): RowResult {
  const location = getProductLocation(input);
  const result = productSchema.safeParse(input);
  if (!result.success) {
    return { location, storeId: 'lidl', message: describeFirstIssue(result.error) };
  }
  const product = result.data;
  const badge = product.badges.find(({ type }) => type.startsWith('AvailableInStore'));
  const validityText = badge?.title ?? campaign.subtitle;
  const validity = parseLidlValidity(validityText, referenceDate);
  if (!validity) {
    return { location, storeId: 'lidl', message: `has no validity dates in "${validityText}"` };
  }
  // `id` is `<campaign>_<product>`, and a product can be in several campaigns.
  const productId = product.id.slice(product.id.indexOf('_') + 1);
  const row: FlyerRow = {
    storeId: 'lidl',
    sourceId: `${productId}-${validity.validFrom}`,
    heading: getHeading(product),
    description: [product.subtitle, ...product.additionalInfo.split(' | ')]
      .filter(Boolean)
      .join('\n'),
    ...readPrices(product.mainPrice),
    ...parseLeadingSize(product.additionalInfo),
    ...validity,
    department: campaign.title,
  };
  return { location, row };
}

function readCampaigns(campaigns: readonly Campaign[], referenceDate: string): FlyerContent {
  assertRowCount(sumBy(campaigns, ({ products }) => products.length));
  return collectRows(
    campaigns.flatMap((campaign) =>
      campaign.products.map((product) => readProduct(product, campaign, referenceDate)),
    ),
  );
}

/** Reads saved responses, or returns undefined when `json` is something else. */
export function readSavedLidlFeed(json: unknown): FlyerContent | undefined {
  const { data: feed } = savedFeedSchema.safeParse(json);
  return feed && readCampaigns(Object.values(feed.campaigns), feed.fetchedAt.slice(0, 10));
}

/** `referenceDate` is any date near the offers, and supplies their year. */
export async function fetchLidlFeed(
  baseUrl: string,
  download: Download,
  referenceDate: string,
): Promise<FlyerContent> {
  const groupsPath = `${API_PATH}/campaignGroups`;
  const { groups } = await downloadJson(download, baseUrl, groupsPath, campaignGroupsSchema);
  const campaignIds = uniq(groups.flatMap(({ campaigns }) => campaigns.map(({ id }) => id)));

  const campaigns: Campaign[] = [];
  for (const campaignId of campaignIds) {
    const path = `${API_PATH}/campaigns/${encodeURIComponent(campaignId)}`;
    campaigns.push(await downloadJson(download, baseUrl, path, campaignSchema));
  }
  return readCampaigns(campaigns, referenceDate);
}
