import { findCheapestCover, GRAM_TOLERANCE, type Supply } from '../../pricing/pack-cover';

/** The till price of one ingredient as a function of the grams needed, computed on demand. */
export interface CostCurve {
  supply: Supply;
  /** With whole packs only, the price is a step function: `stepCostsOre[i]` up to `stepGrams[i]`. */
  stepGrams: number[];
  stepCostsOre: number[];
  /** With goods sold by weight, the price by whole grams. */
  costOreByGrams: Map<number, number>;
}

export function createCostCurve(supply: Supply): CostCurve {
  return { supply, stepGrams: [0], stepCostsOre: [0], costOreByGrams: new Map() };
}

function getWeighedCost({ supply, costOreByGrams }: CostCurve, needGrams: number): number {
  const wholeGrams = Math.ceil(needGrams);
  let costOre = costOreByGrams.get(wholeGrams);
  if (costOre === undefined) {
    costOre = findCheapestCover(supply, wholeGrams).costOre;
    costOreByGrams.set(wholeGrams, costOre);
  }
  return costOre;
}

/** Appends the step that starts just above `previousGrams`, and ends at what its packs hold. */
function appendStep({ supply, stepGrams, stepCostsOre }: CostCurve, previousGrams: number): void {
  const { costOre, packCounts } = findCheapestCover(supply, previousGrams + 2 * GRAM_TOLERANCE);
  stepCostsOre.push(costOre);
  stepGrams.push(
    supply.packLots.reduce(
      (grams, lot, index) => grams + lot.packGrams * (packCounts[index] ?? 0),
      0,
    ),
  );
}

export function getCurveCost(curve: CostCurve, needGrams: number): number {
  const minGrams = needGrams - GRAM_TOLERANCE;
  if (curve.supply.weightLot) return getWeighedCost(curve, minGrams);
  // A week needs few packs of an ingredient, so a linear scan is faster than a binary search.
  let index = 0;
  for (let grams = 0; grams < minGrams; grams = curve.stepGrams[index] ?? Infinity) {
    index++;
    if (index === curve.stepGrams.length) appendStep(curve, grams);
  }
  return curve.stepCostsOre[index] ?? Infinity;
}
