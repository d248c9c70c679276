import { convertKronerToOre, formatAmount } from '@sparegryde/domain/money';
import { isoDateSchema } from '@sparegryde/domain/schemas/common';
import { z } from 'zod';
import { collectRows, type RowResult } from '../collect-rows';
import { FlyerSourceError, type FlyerContent, type FlyerRow } from '../flyer-row';
import { parseLeadingSize } from '../flyer-size';
import { assertRowCount } from '../tables/table';
import type { Download } from './download';
import { describeFirstIssue, downloadJson, getProductLocation } from './feed-response';

const PRODUCTS_PATH = '/api/v3/products?include=department&filter[is_advertised]=true&per_page=500';
const MAX_PAGE_COUNT = 100;
const UNIT_LABELS: Partial<Record<string, string>> = { kg: 'kg', ltr: 'l', stk: 'stk.' };

/** The feed writes a Danish calendar day as UTC midnight. */
const dateSchema = z
  .string()
  .transform((text) => text.slice(0, 10))
  .pipe(isoDateSchema);

const priceSchema = z.object({
  price: z.number().positive(),
  price_over_max_quantity: z.number().positive().nullish(),
  max_quantity: z.int().positive().nullish(),
  is_advertised: z.boolean(),
  starting_at: dateSchema,
  ending_at: dateSchema,
  compare_unit: z.string().nullish(),
  compare_unit_price: z.number().nullish(),
});
type Price = z.infer<typeof priceSchema>;

const productSchema = z.object({
  id: z.union([z.number(), z.string().min(1)]),
  name: z.string().trim().min(1),
  underline: z.string().nullish(),
  department: z.object({ name: z.string() }).nullish(),
  prices: z.array(priceSchema),
  is_weight_item: z.boolean().nullish(),
  is_self_scale_item: z.boolean().nullish(),
});
type Product = z.infer<typeof productSchema>;

const pageSchema = z.object({
  data: z.array(z.unknown()),
  meta: z.object({ pagination: z.object({ last_page: z.int() }) }),
});

/** Writes the unit price as a printed flyer does, so that the size is checked against it. */
function formatUnitPrice({ compare_unit, compare_unit_price }: Price): string {
  const unitLabel = UNIT_LABELS[compare_unit ?? ''];
  return unitLabel && compare_unit_price
    ? `Pr. ${unitLabel} ${formatAmount(convertKronerToOre(compare_unit_price))}`
    : '';
}

function createRow(product: Product, price: Price, sourceId: string): FlyerRow {
  const underline = product.underline?.trim() ?? '';
  const { max_quantity: maxPackCount, price_over_max_quantity: excessPrice } = price;
  const excessPriceOre = excessPrice ? convertKronerToOre(excessPrice) : null;
  return {
    storeId: 'rema-1000',
    sourceId,
    heading: product.name,
    description: [underline, formatUnitPrice(price)].filter(Boolean).join('\n'),
    priceOre: convertKronerToOre(price.price),
    previousPriceOre: null,
    ...parseLeadingSize(underline),
    validFrom: price.starting_at,
    validTo: price.ending_at,
    soldByWeight: Boolean(product.is_weight_item || product.is_self_scale_item),
    purchaseLimit: maxPackCount ? { maxPackCount, excessPriceOre } : undefined,
    department: product.department?.name,
  };
}

/** Returns one result for each advertised price period of the product. */
function readProduct(input: unknown): RowResult[] {
  const location = getProductLocation(input);
  const result = productSchema.safeParse(input);
  if (!result.success) {
    return [{ location, storeId: 'rema-1000', message: describeFirstIssue(result.error) }];
  }
  const product = result.data;
  const prices = product.prices.filter((price) => price.is_advertised);
  if (prices.length === 0) {
    return [{ location, storeId: 'rema-1000', message: 'has no advertised price' }];
  }
  return prices.map((price, index) => {
    const sourceId = index === 0 ? String(product.id) : `${product.id}-${price.starting_at}`;
    return { location, row: createRow(product, price, sourceId) };
  });
}

/** Reads a saved response, or returns undefined when `json` is something else. */
export function readSavedRemaFeed(json: unknown): FlyerContent | undefined {
  const { data: page } = pageSchema.safeParse(json);
  if (!page) {
    return undefined;
  }
  if (page.meta.pagination.last_page > 1) {
    throw new FlyerSourceError('The file holds only one of several pages of the REMA 1000 feed.');
  }
  assertRowCount(page.data.length);
  return collectRows(page.data.flatMap(readProduct));
}

export async function fetchRemaFeed(baseUrl: string, download: Download): Promise<FlyerContent> {
  const products: unknown[] = [];
  let pageCount = 1;
  // Page numbers are used instead of the feed's `next` links, which lead to plain HTTP.
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const path = `${PRODUCTS_PATH}&page=${pageNumber}`;
    const page = await downloadJson(download, baseUrl, path, pageSchema);
    pageCount = page.meta.pagination.last_page;
    if (pageCount > MAX_PAGE_COUNT) {
      throw new FlyerSourceError(
        `The feed has ${pageCount} pages; the limit is ${MAX_PAGE_COUNT}.`,
      );
    }
    assertRowCount(products.length + page.data.length);
    products.push(...page.data);
  }
  return collectRows(products.flatMap(readProduct));
}
