/** Absorbs binary floating-point error, so that 100.49999999999999 rounds as 100.5 does. */
const ROUNDING_TOLERANCE_ORE = 1e-7;

/** Rounds a fractional amount to whole øre, half up. All rounding of money goes through here. */
export function roundOre(amountOre: number): number {
  return Math.floor(amountOre + 0.5 + ROUNDING_TOLERANCE_ORE);
}

export function convertKronerToOre(amountKroner: number): number {
  return roundOre(amountKroner * 100);
}

function formatThousands(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** Formats 124550 as `1.245,50`. Prices use Danish notation in both languages. */
export function formatAmount(amountOre: number): string {
  const sign = amountOre < 0 ? '−' : '';
  const absoluteOre = Math.abs(amountOre);
  const decimals = String(absoluteOre % 100).padStart(2, '0');
  return `${sign}${formatThousands(Math.floor(absoluteOre / 100))},${decimals}`;
}

/** Formats 2450 as `24,50 kr.`. */
export function formatPrice(amountOre: number): string {
  return `${formatAmount(amountOre)} kr.`;
}

/** Formats 84250 as `843`. */
export function formatWholeAmount(amountOre: number): string {
  const wholeKroner = roundOre(Math.abs(amountOre) / 100);
  const sign = amountOre < 0 && wholeKroner > 0 ? '−' : '';
  return `${sign}${formatThousands(wholeKroner)}`;
}

/** Formats 84250 as `843 kr.`, for totals and estimates. */
export function formatWholePrice(amountOre: number): string {
  return `${formatWholeAmount(amountOre)} kr.`;
}
