import { roundOre } from '../money';
import { convertToGrams } from '../quantity';
import type { Ingredient } from '../schemas/ingredient';
import type { PriceOption } from '../schemas/price';

/** A remainder below this is floating-point noise, and buys no pack. */
export const GRAM_TOLERANCE = 1e-6;

/** Packs of one price option at one price. */
interface PackLot {
  option: PriceOption;
  packGrams: number;
  priceOre: number;
  orePerGram: number;
  maxPackCount: number;
  isAboveLimit: boolean;
}

export interface WeightLot {
  option: PriceOption;
  orePerGram: number;
  minimumGrams: number;
  /** Infinity without a purchase limit. */
  maximumGrams: number;
}

/** An ingredient's price options, prepared for repeated calls of `findCheapestCover`. */
export interface Supply {
  /** Sorted by `orePerGram`, lowest first. */
  packLots: PackLot[];
  /** The cheapest option that is sold by weight. */
  weightLot: WeightLot | undefined;
  minOrePerGram: number;
}

export interface Cover {
  costOre: number;
  /** The number of packs of each of the supply's `packLots`; missing entries are 0. */
  packCounts: number[];
  /** The weight bought from the supply's `weightLot`. */
  weightGrams: number;
}

function createPackLots(ingredient: Ingredient, option: PriceOption): PackLot[] {
  const packGrams = convertToGrams(ingredient, option.packSize, option.unit);
  const createLot = (priceOre: number, maxPackCount: number, isAboveLimit: boolean): PackLot => ({
    option,
    packGrams,
    priceOre,
    orePerGram: priceOre / packGrams,
    maxPackCount,
    isAboveLimit,
  });
  const limit = option.purchaseLimit;
  const lots = [createLot(option.priceOre, limit?.maxPackCount ?? Infinity, false)];
  if (limit && limit.excessPriceOre !== null && limit.excessPriceOre >= option.priceOre) {
    lots.push(createLot(limit.excessPriceOre, Infinity, true));
  }
  return lots;
}

/** A purchase limit on weighed goods counts whole cuts, none lighter than the priced weight. */
function createWeightLot(ingredient: Ingredient, option: PriceOption): WeightLot {
  const rateGrams = convertToGrams(ingredient, option.packSize, option.unit);
  const minimumGrams = ingredient.minimumWeightG ?? 0;
  const cutGrams = Math.max(ingredient.gramsPerPiece ?? 0, minimumGrams, rateGrams);
  const maximumGrams = (option.purchaseLimit?.maxPackCount ?? Infinity) * cutGrams;
  return { option, orePerGram: option.priceOre / rateGrams, minimumGrams, maximumGrams };
}

/** Returns true when some cheapest cover never needs `lot`, because `other` can replace it. */
function isDominatedBy(lot: PackLot, other: PackLot): boolean {
  if (other.maxPackCount !== Infinity) return false;
  const replacementPackCount = Math.ceil((lot.packGrams - GRAM_TOLERANCE) / other.packGrams);
  return replacementPackCount * other.priceOre <= lot.priceOre;
}

export function createSupply(ingredient: Ingredient, options: readonly PriceOption[]): Supply {
  const sortedLots = options
    .filter((option) => !option.soldByWeight)
    .flatMap((option) => createPackLots(ingredient, option))
    // At an equal unit price the larger pack comes first, so that a tie buys fewer packs.
    .sort((left, right) => left.orePerGram - right.orePerGram || right.packGrams - left.packGrams);
  const packLots: PackLot[] = [];
  for (const lot of sortedLots) {
    if (!packLots.some((other) => isDominatedBy(lot, other))) packLots.push(lot);
  }
  const [weightLot] = options
    .filter((option) => option.soldByWeight)
    .map((option) => createWeightLot(ingredient, option))
    .sort((left, right) => left.orePerGram - right.orePerGram);
  const minOrePerGram = Math.min(
    packLots[0]?.orePerGram ?? Infinity,
    weightLot?.orePerGram ?? Infinity,
  );
  return { packLots, weightLot, minOrePerGram };
}

export function calculateWeightCost(lot: WeightLot, weightGrams: number): number {
  return roundOre(weightGrams * lot.orePerGram);
}

/**
 * Returns the price of `grams` if packs could be split, from the lots at `startIndex` and later and
 * from an unlimited source at `maxOrePerGram`.
 */
function calculateLowerBound(
  packLots: readonly PackLot[],
  startIndex: number,
  grams: number,
  maxOrePerGram: number,
): number {
  let costOre = 0;
  let remainingGrams = grams;
  for (const lot of packLots.slice(startIndex)) {
    if (lot.orePerGram >= maxOrePerGram) break;
    const lotGrams = lot.packGrams * lot.maxPackCount;
    if (lotGrams >= remainingGrams) return costOre + remainingGrams * lot.orePerGram;
    costOre += lotGrams * lot.orePerGram;
    remainingGrams -= lotGrams;
  }
  return costOre + remainingGrams * maxOrePerGram;
}

/**
 * Returns the cheapest combination of whole packs and weighed goods that covers `needGrams`, by
 * branch and bound over the pack lots. `costOre` is Infinity when the supply cannot cover it.
 */
export function findCheapestCover({ packLots, weightLot }: Supply, needGrams: number): Cover {
  let best: Cover = { costOre: Infinity, packCounts: [], weightGrams: 0 };
  const packCounts: number[] = [];

  function recordCover(costOre: number, lotCount: number, weightGrams: number): void {
    if (costOre < best.costOre) {
      best = { costOre, packCounts: packCounts.slice(0, lotCount), weightGrams };
    }
  }

  function coverRemainder(lotIndex: number, remainingGrams: number, costOre: number): void {
    if (remainingGrams <= GRAM_TOLERANCE) {
      recordCover(costOre, lotIndex, 0);
      return;
    }
    const wholeGrams = Math.ceil(remainingGrams - GRAM_TOLERANCE);
    const weightGrams = Math.max(wholeGrams, weightLot?.minimumGrams ?? 0);
    const canWeighRemainder = weightLot !== undefined && weightGrams <= weightLot.maximumGrams;
    if (canWeighRemainder) {
      recordCover(costOre + calculateWeightCost(weightLot, weightGrams), lotIndex, weightGrams);
    }
    const lot = packLots[lotIndex];
    if (!lot) return;
    // When weighing is as cheap as this lot, the cover above beats any mix with further packs.
    const isWeighingCheapest = canWeighRemainder && weightLot.orePerGram <= lot.orePerGram;
    const mixedOrePerGram = weightLot && !isWeighingCheapest ? weightLot.orePerGram : Infinity;
    const minCostOre = calculateLowerBound(
      packLots,
      lotIndex,
      remainingGrams - GRAM_TOLERANCE,
      mixedOrePerGram,
    );
    if (costOre + minCostOre >= best.costOre) return;
    const coveringCount = Math.ceil((remainingGrams - GRAM_TOLERANCE) / lot.packGrams);
    for (let count = Math.min(coveringCount, lot.maxPackCount); count >= 0; count--) {
      packCounts[lotIndex] = count;
      const nextGrams = remainingGrams - count * lot.packGrams;
      coverRemainder(lotIndex + 1, nextGrams, costOre + count * lot.priceOre);
    }
  }

  coverRemainder(0, needGrams, 0);
  return best;
}
