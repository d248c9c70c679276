import { roundOre } from '@sparegryde/domain/money';
import { findPriceOre, PRICE_SOURCE } from './amounts';
import { listCandidateSizes, type RowFacts } from './row-facts';
import type { Size } from './sizes';
import { matchesUnitPrice, type UnitPrice } from './unit-prices';

/** A row has an ordinary price, a loyalty price or both. */
export interface RowPrices {
  ordinaryPriceOre?: number;
  loyaltyPriceOre?: number;
}

/** A price that is derived from a rounded unit price is rounded to this step. */
const PRICE_STEP_ORE = 5;
/** A lower amount beside a loyalty phrase is something else, such as the price of one piece. */
const MIN_LOYALTY_PRICE_RATIO = 0.25;

const PRICE_LABEL_SOURCE = String.raw`(?:\+ ?pris|plus ?pris|(?<!ikke.)medlems ?pris|app-?pris)`;
const MARKER_PATTERN = new RegExp(
  String.raw`${PRICE_LABEL_SOURCE}|(?:gælder )?(?:kun )?med (?:lidl plus|netto ?\+|(?:\S+ ){0,2}\S*appen\b)|kun med (?:\S+ ){0,2}\S*app\b|` +
    String.raw`(?:pris )?uden lidl plus|(?:lidl|bilka|føtex) plus|netto ?\+|medlems ?(?:rabat|køb|tilbud)|` +
    String.raw`(?:pris )?(?:for )?ikke.medlem|(?:kun )?for medlemmer`,
  'i',
);
/** MENY prints this limit, without "pr. dag", only under its member prices. */
const MENY_MEMBER_LIMIT_PATTERN = /max\. \d+ \S+ pr\. kunde(?! pr)/i;
const LOYALTY_PRICE_PATTERN = new RegExp(
  String.raw`(?:${PRICE_LABEL_SOURCE}|med lidl plus)[*:³]? ?(?:frit valg |pr\. (?!kg|l)\S+ |kr\. )?${PRICE_SOURCE}`,
  'i',
);
const ORDINARY_PRICE_PATTERN = new RegExp(
  String.raw`(?:ikke.medlem(?:mer|spris)?|uden (?:\S+ plus|app(?:en)?)|med lidl plus\S?(?: -\d+ ?%)?):? (?:op til )?(?:[\d,]+-(?=\d))?${PRICE_SOURCE}`,
  'i',
);
const DISCOUNT_PATTERN = new RegExp(String.raw`medlems ?rabat:? ${PRICE_SOURCE}`, 'i');
const MONEY_PATTERN =
  /(?:ma(?:x|ks)\.? |spar )?(?:\d+(?:[.,]\d\d\b(?! ?(?:kg|l))|[.,:]-|:| ?kr)|(?<!\d)-\d+ ?%)/i;

function hasLoyaltyMarker({ row, text }: RowFacts): boolean {
  return MARKER_PATTERN.test(text) || MARKER_PATTERN.test(row.heading);
}

function isLoyaltyPriceOf(ordinaryPriceOre: number, priceOre: number | undefined): boolean {
  return (
    priceOre !== undefined &&
    priceOre < ordinaryPriceOre &&
    priceOre >= ordinaryPriceOre * MIN_LOYALTY_PRICE_RATIO
  );
}

function findMatchingSize(facts: RowFacts, unitPrice: UnitPrice): Size | undefined {
  return listCandidateSizes(facts).find((size) =>
    matchesUnitPrice(size, facts.row.priceOre, unitPrice),
  );
}

/** Returns the pack price behind a printed unit price that is too low for `row.priceOre`. */
function deriveLoyaltyPriceOre(facts: RowFacts, isMarked: boolean): number | undefined {
  const { fieldSize, unitPrices } = facts;
  // Without a marker, only a second unit price for a confirmed size proves a second price.
  if (!isMarked && unitPrices.length < 2) {
    return undefined;
  }
  const matchingSizes = unitPrices.map((unitPrice) => findMatchingSize(facts, unitPrice));
  const size = matchingSizes.find(Boolean) ?? (isMarked ? fieldSize : undefined);
  const loyaltyUnitPrice = unitPrices.find(
    ({ unit }, index) => unit === size?.unit && !matchingSizes[index],
  );
  if (!size || !loyaltyUnitPrice || (size.unit === 'pcs' && !isMarked)) {
    return undefined;
  }
  return roundOre((size.amount * loyaltyUnitPrice.rateOre) / PRICE_STEP_ORE) * PRICE_STEP_ORE;
}

function findStatedOrdinaryPriceOre({ row, text }: RowFacts): number | undefined {
  const priceOre = findPriceOre(text, ORDINARY_PRICE_PATTERN);
  // A multi-buy states the ordinary price of one piece.
  const isPiecePrice =
    priceOre !== undefined && priceOre < row.priceOre && /uden|ikke.medlem/i.test(text);
  return isPiecePrice ? priceOre * row.pieceCount : priceOre;
}

/** Returns the price after a loyalty phrase, unless it is the unit price of a pack of several. */
function findStatedLoyaltyPriceOre({
  row,
  text,
  fieldSize,
  unitPrices,
}: RowFacts): number | undefined {
  const priceOre = findPriceOre(text, LOYALTY_PRICE_PATTERN);
  const piecePrices = unitPrices.filter(({ unit }) => unit === 'pcs');
  const isPiecePrice =
    fieldSize.unit === 'pcs' &&
    fieldSize.amount > 1 &&
    piecePrices.some(({ rateOre }) => rateOre === priceOre) &&
    piecePrices.some((unitPrice) => matchesUnitPrice(fieldSize, row.priceOre, unitPrice));
  return isPiecePrice ? undefined : priceOre;
}

function parseTextPrices(facts: RowFacts): RowPrices {
  const { row, text } = facts;
  const isMarked = hasLoyaltyMarker(facts);
  const statedOrdinaryPriceOre = isMarked ? findStatedOrdinaryPriceOre(facts) : undefined;
  if (statedOrdinaryPriceOre !== undefined && statedOrdinaryPriceOre > row.priceOre) {
    return { ordinaryPriceOre: statedOrdinaryPriceOre, loyaltyPriceOre: row.priceOre };
  }

  const hasMemberLimit = row.storeId === 'meny' && MENY_MEMBER_LIMIT_PATTERN.test(text);
  const loyaltyPriceOre = [
    findStatedLoyaltyPriceOre(facts),
    row.priceOre - (findPriceOre(text, DISCOUNT_PATTERN) ?? 0),
    deriveLoyaltyPriceOre(facts, isMarked || hasMemberLimit),
  ].find((priceOre) => isLoyaltyPriceOf(row.priceOre, priceOre));
  if (loyaltyPriceOre !== undefined) {
    return { ordinaryPriceOre: row.priceOre, loyaltyPriceOre };
  }
  return isMarked && statedOrdinaryPriceOre !== row.priceOre
    ? { loyaltyPriceOre: row.priceOre }
    : { ordinaryPriceOre: row.priceOre };
}

export function parseRowPrices(facts: RowFacts): RowPrices {
  const { priceOre, loyaltyOnly, loyaltyPriceOre } = facts.row;
  if (loyaltyOnly) {
    return { loyaltyPriceOre: priceOre };
  }
  return loyaltyPriceOre === undefined
    ? parseTextPrices(facts)
    : { ordinaryPriceOre: priceOre, loyaltyPriceOre };
}

/** Returns the text before the first price or loyalty phrase, which cannot reveal a price. */
export function removePriceText({ text, unitPrices }: RowFacts): string {
  const indexes = [text.search(MARKER_PATTERN), text.search(MONEY_PATTERN), unitPrices[0]?.index];
  const endIndex = Math.min(
    text.length,
    ...indexes.filter((index): index is number => index !== undefined && index >= 0),
  );
  return text
    .slice(0, endIndex)
    .replace(/ma(?:x|ks)\.? $/i, '')
    .trim();
}
