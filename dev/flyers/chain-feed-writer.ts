import type { FlyerRow } from '@sparegryde/server/flyers/flyer-row';
import groupBy from 'lodash/groupBy.js';

/** Smaller than the requested page size, so that the samples span several pages. */
const REMA_PAGE_SIZE = 50;

/** Returns the description's lines, led by the size: both chains' feeds state it only there. */
function getDescriptionLines(row: FlyerRow): string[] {
  const pieces = row.pieceCount > 1 ? `${row.pieceCount} x ` : '';
  const range = row.sizeFrom === row.sizeTo ? row.sizeFrom : `${row.sizeFrom}-${row.sizeTo}`;
  const size = `${pieces}${range} ${row.unit === 'pcs' ? 'stk.' : row.unit}`.replace(
    /\.(?=\d)/g,
    ',',
  );
  const lines = row.description.split('\n').filter(Boolean);
  const isSizeUnknown = size === '1 stk.';
  return isSizeUnknown || lines[0] === size ? lines : [size, ...lines];
}

function createRemaProduct(row: FlyerRow): object {
  const excessPriceOre = row.purchaseLimit?.excessPriceOre;
  return {
    id: row.sourceId,
    name: row.heading,
    underline: getDescriptionLines(row).join(' / '),
    department: row.department ? { name: row.department } : null,
    prices: [
      {
        price: row.priceOre / 100,
        max_quantity: row.purchaseLimit?.maxPackCount ?? null,
        price_over_max_quantity: excessPriceOre ? excessPriceOre / 100 : null,
        is_advertised: true,
        starting_at: `${row.validFrom}T00:00:00+00:00`,
        ending_at: `${row.validTo}T00:00:00+00:00`,
      },
    ],
    is_weight_item: /pr\. ½ kg/i.test(row.description),
  };
}

export function createRemaPage(rows: readonly FlyerRow[], pageNumber: number): object {
  const pageRows = rows.slice((pageNumber - 1) * REMA_PAGE_SIZE, pageNumber * REMA_PAGE_SIZE);
  const lastPage = Math.max(1, Math.ceil(rows.length / REMA_PAGE_SIZE));
  return {
    data: pageRows.map(createRemaProduct),
    meta: { pagination: { current_page: pageNumber, last_page: lastPage, total: rows.length } },
  };
}

function formatBadgeDate(date: string): string {
  const [, month, day] = date.split('-');
  return `${day}.${month}.`;
}

function createLidlProduct(row: FlyerRow, campaignId: string): object {
  const validity = `${formatBadgeDate(row.validFrom)} - ${formatBadgeDate(row.validTo)}`;
  return {
    id: `${campaignId}_${row.sourceId}`,
    title: row.heading,
    additionalInfo: getDescriptionLines(row).join(' | '),
    mainPrice: {
      price: row.priceOre / 100,
      oldPrice: row.previousPriceOre && row.previousPriceOre / 100,
      priceType: row.loyaltyOnly ? 'LidlPlus' : 'Standard',
    },
    badges: [{ type: 'AvailableInStoreFrom', title: validity }],
  };
}

/** Returns one campaign per department. */
export function createLidlCampaigns(
  rows: readonly FlyerRow[],
): { id: string; title: string; products: object[] }[] {
  const rowsByDepartment = groupBy(rows, (row) => row.department ?? 'Ugens tilbud');
  return Object.entries(rowsByDepartment).map(([title, campaignRows], index) => {
    const id = String(index + 1);
    return { id, title, products: campaignRows.map((row) => createLidlProduct(row, id)) };
  });
}
