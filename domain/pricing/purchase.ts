import { convertFromGrams } from '../quantity';
import type { Ingredient } from '../schemas/ingredient';
import type { PriceOption, PurchaseLine } from '../schemas/price';
import {
  calculateWeightCost,
  createSupply,
  findCheapestCover,
  GRAM_TOLERANCE,
  type Cover,
  type Supply,
} from './pack-cover';

/** The cheapest way to buy one ingredient. */
export interface Purchase {
  /** Empty when nothing is needed. */
  lines: PurchaseLine[];
  purchasedGrams: number;
  totalOre: number;
  /** The price of the same need in regular packs. */
  baselineOre: number;
}

type CoverPart = Pick<PurchaseLine, 'packs' | 'packPriceOre' | 'lineOre' | 'isAboveLimit'> & {
  option: PriceOption;
  grams: number;
};

function calculatePackCount(needQty: number, packSize: number): number {
  return Math.max(0, Math.ceil((needQty - GRAM_TOLERANCE) / packSize));
}

function listCoverParts({ packLots, weightLot }: Supply, cover: Cover): CoverPart[] {
  const parts = packLots.map(({ option, packGrams, priceOre, isAboveLimit }, index): CoverPart => {
    const packs = cover.packCounts[index] ?? 0;
    const grams = packs * packGrams;
    return {
      option,
      grams,
      packs,
      packPriceOre: priceOre,
      lineOre: packs * priceOre,
      isAboveLimit,
    };
  });
  if (weightLot) {
    parts.push({
      option: weightLot.option,
      grams: cover.weightGrams,
      packs: 1,
      packPriceOre: weightLot.option.priceOre,
      lineOre: calculateWeightCost(weightLot, cover.weightGrams),
      isAboveLimit: false,
    });
  }
  return parts.filter(({ grams }) => grams > 0);
}

/** Removes floating-point noise, so that 3 × 0.2 is stored as 0.6. */
function roundQty(qty: number): number {
  return Number(qty.toPrecision(10));
}

/** Covers `needGrams` of `ingredient` with the cheapest whole packs among `options`. */
export function calculatePurchase(
  ingredient: Ingredient,
  needGrams: number,
  options: readonly PriceOption[],
): Purchase {
  const supply = createSupply(ingredient, options);
  const cover = findCheapestCover(supply, needGrams);
  if (cover.costOre === Infinity) {
    throw new Error(`options cannot cover needGrams=${needGrams} (ingredientId=${ingredient.id})`);
  }
  const lines: PurchaseLine[] = [];
  let purchasedGrams = 0;
  for (const { option, grams, ...price } of listCoverParts(supply, cover)) {
    const { storeId, packSize, unit, soldByWeight, offer } = option;
    const coveredGrams = Math.min(grams, needGrams - purchasedGrams);
    purchasedGrams += grams;
    lines.push({
      ingredientId: ingredient.id,
      storeId,
      needQty: roundQty(convertFromGrams(ingredient, coveredGrams, unit)),
      purchasedQty: roundQty(convertFromGrams(ingredient, grams, unit)),
      packSize,
      unit,
      ...price,
      soldByWeight,
      offer,
    });
  }
  const { packSize, unit, priceOre } = ingredient.regularPack;
  const regularNeedQty = convertFromGrams(ingredient, needGrams, unit);
  const baselineOre = calculatePackCount(regularNeedQty, packSize) * priceOre;
  return { lines, purchasedGrams, totalOre: cover.costOre, baselineOre };
}

export function getRegularOrePerGram(ingredient: Ingredient): number {
  const { packSize, unit, priceOre } = ingredient.regularPack;
  return (convertFromGrams(ingredient, 1, unit) / packSize) * priceOre;
}
