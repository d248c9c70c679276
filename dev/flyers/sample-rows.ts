import { getStore } from '@sparegryde/catalog/stores';
import { formatAmount, roundOre } from '@sparegryde/domain/money';
import { STORE_IDS, type StoreId } from '@sparegryde/domain/schemas/store';
import { addDays, addWeeks, getDateInWeek, getWeekId } from '@sparegryde/domain/week';
import type { FlyerRow, FlyerUnit } from '@sparegryde/server/flyers/flyer-row';
import { parseLeadingSize, type FlyerSize } from '@sparegryde/server/flyers/flyer-size';
import { createJsonHash } from '@sparegryde/server/hash';
import sortBy from 'lodash/sortBy.js';
import { SAMPLE_DEPARTMENTS, type SampleProduct } from './sample-products';

/** Days from the week's Monday: -4 is Thursday and -1 is Sunday. */
const START_DAY_INDEXES: Record<StoreId, number> = {
  '365discount': -4,
  foetex: -3,
  bilka: -3,
  meny: -3,
  superbrugsen: -3,
  netto: -2,
  'rema-1000': -1,
  lidl: -1,
};

const COMPARISON_UNITS: Record<FlyerUnit, { label: string; factor: number }> = {
  g: { label: 'kg', factor: 0.001 },
  kg: { label: 'kg', factor: 1 },
  ml: { label: 'l', factor: 0.001 },
  cl: { label: 'l', factor: 0.01 },
  l: { label: 'l', factor: 1 },
  pcs: { label: 'stk.', factor: 1 },
};

const PREVIOUS_PRICE_SHARE = 0.3;
const LOYALTY_PRICE_SHARE = 0.12;
const PURCHASE_LIMIT_SHARE = 0.08;

/** Returns a number in [0, 1) that depends only on `seedParts`. */
function getSeededFraction(...seedParts: string[]): number {
  return parseInt(createJsonHash(seedParts, 8), 16) / 2 ** 32;
}

function roundToKroner(amountOre: number): number {
  return roundOre(amountOre / 100) * 100;
}

function formatUnitPrice(priceOre: number, size: FlyerSize): string {
  const { label, factor } = COMPARISON_UNITS[size.unit];
  const amount = formatAmount(roundOre(priceOre / (size.sizeFrom * size.pieceCount * factor)));
  return `Pr. ${label} ${size.sizeFrom === size.sizeTo ? '' : 'maks. '}${amount}`;
}

function addLoyaltyPrice(row: FlyerRow): FlyerRow {
  const { loyaltyAppName } = getStore(row.storeId);
  if (row.storeId === 'lidl') {
    return { ...row, description: `${row.description}\nMed Lidl Plus`, loyaltyOnly: true };
  }
  const appPrice = formatAmount(roundToKroner(row.priceOre * 0.8));
  const remark = `App-pris ${appPrice}. Gælder kun med ${loyaltyAppName} appen`;
  return { ...row, description: `${row.description}\n${remark}` };
}

function addPurchaseLimit(row: FlyerRow): FlyerRow {
  const excessPriceOre = roundToKroner(row.priceOre * 1.4) - 5;
  const remark = `Ved køb af flere end 6 stk. er prisen ${formatAmount(excessPriceOre)}`;
  return {
    ...row,
    description: `${row.description}\n${remark}`,
    purchaseLimit: { maxPackCount: 6, excessPriceOre },
  };
}

type FlyerFields = Pick<FlyerRow, 'storeId' | 'validFrom' | 'validTo' | 'department'>;

function createRow(product: SampleProduct, flyerFields: FlyerFields): FlyerRow {
  const [heading, sizeText, priceKroner, remark] = product;
  const seedParts = [flyerFields.storeId, flyerFields.validFrom, heading];
  const priceOre = roundToKroner(
    priceKroner * (88 + 24 * getSeededFraction('price', ...seedParts)),
  );
  const size = parseLeadingSize(sizeText);
  const row: FlyerRow = {
    ...flyerFields,
    sourceId: `s${createJsonHash(seedParts, 10)}`,
    heading,
    description: [sizeText, remark, sizeText && formatUnitPrice(priceOre, size)]
      .filter(Boolean)
      .join('\n'),
    priceOre,
    previousPriceOre: null,
    ...size,
  };

  const isChosen = (feature: string, share: number): boolean =>
    priceOre >= 1000 && getSeededFraction(feature, ...seedParts) < share;
  const hasLoyaltyApp = getStore(row.storeId).loyaltyAppName !== null;
  if (hasLoyaltyApp && isChosen('loyalty', LOYALTY_PRICE_SHARE)) {
    return addLoyaltyPrice(row);
  }
  if (isChosen('limit', PURCHASE_LIMIT_SHARE)) {
    return addPurchaseLimit(row);
  }
  return isChosen('previous-price', PREVIOUS_PRICE_SHARE)
    ? { ...row, previousPriceOre: roundToKroner(priceOre * 1.35) - 5 }
    : row;
}

/** Returns a coupon offer, and an offer without a size that an operator has to review. */
function createIrregularRows(flyerFields: FlyerFields): FlyerRow[] {
  const irregularProducts: SampleProduct[] = [
    ['Frilandsæg', '10 stk.', 15, 'Kuponpris ved køb på min. 200 kr.'],
    ['Kalkunschnitzler', '', 35, 'Flere størrelser'],
  ];
  return irregularProducts.map((product) => createRow(product, flyerFields));
}

function createStoreRows(storeId: StoreId, weekId: string): FlyerRow[] {
  const validFrom = getDateInWeek(weekId, START_DAY_INDEXES[storeId]);
  const flyerFields = { storeId, validFrom, validTo: addDays(validFrom, 6) };
  const regularRows = SAMPLE_DEPARTMENTS.flatMap(({ name, offerCount, products }) =>
    sortBy(products, ([heading]) => getSeededFraction(storeId, weekId, heading))
      .slice(0, offerCount)
      .map((product) => createRow(product, { ...flyerFields, department: name })),
  );
  return [...regularRows, ...createIrregularRows({ ...flyerFields, department: 'Ugens køb' })];
}

/** Returns the eight invented flyers that are valid on the week's Monday. */
export function getSampleRows(weekId: string): FlyerRow[] {
  return STORE_IDS.flatMap((storeId) => createStoreRows(storeId, weekId));
}

/** Returns the flyers of the week that is planned on `date`, and later ones that have begun. */
export function getPublishedSampleRows(date: string): FlyerRow[] {
  const weekId = getWeekId(addDays(date, 1));
  const begunRows = getSampleRows(addWeeks(weekId, 1)).filter((row) => row.validFrom <= date);
  return [...getSampleRows(weekId), ...begunRows];
}
