import type { Ingredient } from '@sparegryde/domain/schemas/ingredient';
import minBy from 'lodash/minBy.js';
import type { RowPrices } from './loyalty-prices';
import { listCandidateSizes, type RowFacts } from './row-facts';
import { createSize, isSinglePiece, type Size } from './sizes';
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
const RATE_PATTERN = /\bpr\.? ?(?:(?:½|1\/2|0[.,]5) ?kg|\d{3} ?g\b)|vej.selv|løs ?vægt/i;
const KILOGRAM_RATE_PATTERN = /(?<!\d )\bpr\.? ?kg\b(?![.:]? ?(?:\d|ma|v\/))/i;
const CONTAINER_PATTERN = /\b(?:bundt|bdt|bakke|pose|net|kasse|pakke|spand|kurv)\b/i;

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

function checkSize(facts: RowFacts, prices: RowPrices, size: Size): SizeCheck {
  const { row, unitPrices } = facts;
  const pricesOre = [prices.ordinaryPriceOre, prices.loyaltyPriceOre].filter(
    (priceOre) => priceOre !== undefined,
  );
  // A price per piece often repeats the pack price, so it checks only sizes in pieces.
  const relevantUnitPrices = unitPrices.filter(({ unit }) => unit === size.unit);
  const isConfirmedBy = (candidate: Size, unitPrice: UnitPrice): boolean =>
    pricesOre.some((priceOre) => matchesUnitPrice(candidate, priceOre, unitPrice));
  const isConfirmed = (candidate: Size): boolean =>
    relevantUnitPrices.some((unitPrice) => isConfirmedBy(candidate, unitPrice));

  const upperBound = createSize(row.pieceCount * row.sizeTo, row.unit);
  const isWithinRange = relevantUnitPrices.some(({ rateOre, unit }) => {
    const impliedAmount = row.priceOre / rateOre;
    return (
      unit === upperBound.unit && impliedAmount >= size.amount && impliedAmount <= upperBound.amount
    );
  });
  if (
    relevantUnitPrices.length === 0 ||
    isConfirmed(size) ||
    isWithinRange ||
    isConfirmed(upperBound)
  ) {
    return { size, isDoubtful: false };
  }
  const correctedSize = listCandidateSizes(facts).find(isConfirmed);
  return { size: correctedSize ?? size, isDoubtful: !correctedSize };
}

function resolveSize(facts: RowFacts, prices: RowPrices, product: PackProduct): SizeCheck {
  const { fieldSize, text, textSizes } = facts;
  const { ingredient, statedSize } = product;
  if (statedSize) {
    return { size: statedSize, isDoubtful: false };
  }
  const isCountOfPacks =
    fieldSize.unit === 'pcs' && ingredient !== undefined && ingredient.gramsPerPiece === undefined;
  if (!isSinglePiece(fieldSize) && !isCountOfPacks) {
    return checkSize(facts, prices, fieldSize);
  }
  const unstatedSize = findUnstatedSize(facts, ingredient);
  if (unstatedSize) {
    return checkSize(facts, prices, unstatedSize);
  }
  const isContainer = CONTAINER_PATTERN.test(text) && ingredient?.regularPack.packSize !== 1;
  const isUnknown = isContainer || textSizes.length > 0;
  return { size: fieldSize, isDoubtful: ingredient !== undefined && isUnknown };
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
