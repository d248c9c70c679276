import type { Ingredient } from '@sparegryde/domain/schemas/ingredient';
import compact from 'lodash/compact.js';
import minBy from 'lodash/minBy.js';
import type { RowPrices } from './loyalty-prices';
import { listCandidateSizes, type RowFacts } from './row-facts';
import { createSize, type Size } from './sizes';
import { matchesUnitPrice, type UnitPrice } from './unit-prices';

export interface Pack {
  size: Size;
  soldByWeight: boolean;
  /** True when the size is unknown or contradicts the printed unit price. */
  isDoubtful: boolean;
}

export interface PackProduct {
  ingredient?: Ingredient;
  /** The size that the row states for this product alone. */
  statedSize?: Size;
}

type SizeCheck = Omit<Pack, 'soldByWeight'>;

const HALF_KILOGRAM_G = 500;
/** A bag or bundle of heavier vegetables, such as broccoli, holds one piece. */
const MIN_SINGLY_PACKED_G = 400;
const RATE_PATTERN = /\bpr\.? ?(?:(?:½|1\/2|0[.,]5) ?kg|\d{3} ?g\b)|vej.selv|løs ?vægt/i;
const KILOGRAM_RATE_PATTERN = /(?<!\d )\bpr\.? ?kg\b(?![.:]? ?(?:\d|ma|v\/))/i;
const MULTI_BUY_PATTERN = /v\/ ?merkøb/i;
const SINGLE_PACK_PRICE_PATTERN =
  /(?<![\d-] )\bpr\. (?:stk|bakke|pakke|pose)\b(?!\.? ?(?:\d|op til|ma))/i;
const CONTAINER_PATTERN = /\b(?:bundt|bdt|bakke|bk|pose|ps|net|kasse|pakke|pk|spand|kurv)\b/i;

/** Replaces the fields' `1 pcs` by a size from the text, in the unit that suits `ingredient`. */
function findUnstatedSize(facts: RowFacts, ingredient?: Ingredient): Size | undefined {
  const { row, textSizes, unitPrices } = facts;
  const impliedSizes = unitPrices
    .filter(({ unit }) => unit !== 'pcs')
    .map(({ rateOre, unit }) => ({ amount: Math.ceil(row.priceOre / rateOre), unit }));
  const sizes = textSizes.length > 0 ? textSizes : impliedSizes;
  const units = new Set(sizes.map(({ unit }) => unit));
  const unit = units.size === 1 ? sizes[0]?.unit : ingredient?.regularPack.unit;
  return minBy(
    sizes.filter((size) => size.unit === unit && size.amount > 0),
    'amount',
  );
}

/** True when `unitPrice` belongs to a larger variant of the row's size range. */
function matchesSizeRange({ row, fieldSize }: RowFacts, unitPrice: UnitPrice): boolean {
  const upperBound = createSize(row.pieceCount * row.sizeTo, row.unit);
  const impliedAmount = row.priceOre / unitPrice.rateOre;
  const isInsideRange = impliedAmount > fieldSize.amount && impliedAmount < upperBound.amount;
  return (
    (unitPrice.unit === upperBound.unit && isInsideRange) ||
    matchesUnitPrice(upperBound, row.priceOre, unitPrice)
  );
}

/** True when the fields count several packs, while the text prices one and states no total. */
function contradictsPieceCount({ row, text, fieldSize, textSizes }: RowFacts): boolean {
  return (
    row.pieceCount > 1 &&
    fieldSize.unit !== 'pcs' &&
    SINGLE_PACK_PRICE_PATTERN.test(text) &&
    textSizes.every(({ amount, unit }) => unit === fieldSize.unit && amount < fieldSize.amount)
  );
}

/** Checks `size` against the printed unit price, and corrects it when another size fits. */
function checkSize(facts: RowFacts, prices: RowPrices, size: Size): SizeCheck {
  // A price per piece often repeats the pack price, so it checks only sizes in pieces.
  const unitPrices = facts.unitPrices.filter(({ unit }) => unit === size.unit);
  const pricesOre = compact([prices.ordinaryPriceOre, prices.loyaltyPriceOre]);
  const isConfirmed = (candidate: Size): boolean =>
    unitPrices.some((unitPrice) =>
      pricesOre.some((priceOre) => matchesUnitPrice(candidate, priceOre, unitPrice)),
    );
  if (unitPrices.length === 0) {
    return { size, isDoubtful: contradictsPieceCount(facts) };
  }
  if (isConfirmed(size) || unitPrices.some((unitPrice) => matchesSizeRange(facts, unitPrice))) {
    return { size, isDoubtful: false };
  }
  const correctedSize = listCandidateSizes(facts).find(isConfirmed);
  const hasMultiBuyUnitPrice = facts.row.pieceCount === 1 && MULTI_BUY_PATTERN.test(facts.text);
  return { size: correctedSize ?? size, isDoubtful: !correctedSize && !hasMultiBuyUnitPrice };
}

/** True for goods that shops sell by count, where "1 pcs" can mean one fruit and not one pack. */
function isSoldByCount({ aisle, regularPack, gramsPerPiece }: Ingredient): boolean {
  return gramsPerPiece !== undefined && (aisle === 'produce' || regularPack.unit === 'pcs');
}

function resolveSize(facts: RowFacts, prices: RowPrices, product: PackProduct): SizeCheck {
  const { row, fieldSize, text, textSizes } = facts;
  const { ingredient, statedSize } = product;
  if (statedSize) {
    return { size: statedSize, isDoubtful: false };
  }
  const isCounted = !ingredient || isSoldByCount(ingredient);
  if (fieldSize.unit !== 'pcs' || (isCounted && row.pieceCount * row.sizeTo > 1)) {
    return checkSize(facts, prices, fieldSize);
  }
  const unstatedSize = findUnstatedSize(facts, ingredient);
  if (unstatedSize) {
    return checkSize(facts, prices, unstatedSize);
  }
  const isOneItem =
    isCounted &&
    ingredient?.aisle === 'produce' &&
    textSizes.length === 0 &&
    (!CONTAINER_PATTERN.test(text) || (ingredient.gramsPerPiece ?? 0) >= MIN_SINGLY_PACKED_G);
  return {
    size: fieldSize,
    isDoubtful: ingredient !== undefined && !isOneItem && row.sizeFrom === 1,
  };
}

function isSoldByWeight(facts: RowFacts, size: Size, ingredient?: Ingredient): boolean {
  const { row, text, textSizes } = facts;
  if (size.unit !== 'g') {
    return false;
  }
  // Butchers price whole cuts per half kilogram, and some flyers leave that unsaid.
  const isUnlabelledWholeCut =
    ingredient?.minimumWeightG !== undefined &&
    size.amount === HALF_KILOGRAM_G &&
    row.sizeFrom === row.sizeTo &&
    textSizes.length === 0;
  const isKilogramRate =
    size.amount === 1000 && textSizes.length === 0 && KILOGRAM_RATE_PATTERN.test(text);
  return (
    row.soldByWeight ??
    (RATE_PATTERN.test(`${row.heading} ${text}`) || isKilogramRate || isUnlabelledWholeCut)
  );
}

/** Returns what the row's price buys of `product`. */
export function resolvePack(facts: RowFacts, prices: RowPrices, product: PackProduct): Pack {
  const { size, isDoubtful } = resolveSize(facts, prices, product);
  return { size, isDoubtful, soldByWeight: isSoldByWeight(facts, size, product.ingredient) };
}
