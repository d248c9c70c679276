import { OFFER_FEED_COLUMNS } from '../sources/offer-feed';

export type FeedCells = Record<(typeof OFFER_FEED_COLUMNS)[number], string>;

/** Returns the cells of a valid offer feed row in 2026-W47. */
export function createFeedCells(overrides: Partial<FeedCells> = {}): FeedCells {
  return {
    chain: 'netto',
    id: 'a1',
    heading: 'Hakket oksekød',
    description: '',
    price: '35',
    previous_price: '',
    size_from: '400',
    size_to: '400',
    unit: 'g',
    piece_count: '1',
    valid_from: '2026-11-14',
    valid_to: '2026-11-20',
    ...overrides,
  };
}

/** Joins the cells as they are, so that a test controls the quoting. */
export function createFeedCsv(rows: Partial<FeedCells>[], delimiter = ','): string {
  const lines = rows.map((row) => Object.values(createFeedCells(row)).join(delimiter));
  return [OFFER_FEED_COLUMNS.join(delimiter), ...lines].join('\n');
}

export function createRemaProduct(overrides: object = {}, priceOverrides: object = {}): object {
  const price = {
    price: 12,
    is_advertised: true,
    starting_at: '2026-11-15T00:00:00+00:00',
    ending_at: '2026-11-21T00:00:00+00:00',
    ...priceOverrides,
  };
  return { id: 1, name: 'PASTINAK', underline: '1.5 KG. / DANMARK', prices: [price], ...overrides };
}

export function createRemaPage(products: object[], lastPage = 1): string {
  return JSON.stringify({ data: products, meta: { pagination: { last_page: lastPage } } });
}
