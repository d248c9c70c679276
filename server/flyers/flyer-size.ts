import type { FlyerRow, FlyerUnit } from './flyer-row';

export type FlyerSize = Pick<FlyerRow, 'sizeFrom' | 'sizeTo' | 'unit' | 'pieceCount'>;

export const UNKNOWN_SIZE: FlyerSize = { sizeFrom: 1, sizeTo: 1, unit: 'pcs', pieceCount: 1 };

const UNIT_BY_NAME = new Map<string, FlyerUnit>([
  ['g', 'g'],
  ['gr', 'g'],
  ['gram', 'g'],
  ['kg', 'kg'],
  ['ml', 'ml'],
  ['cl', 'cl'],
  ['l', 'l'],
  ['ltr', 'l'],
  ['liter', 'l'],
  ['pcs', 'pcs'],
  ['stk', 'pcs'],
]);

const NUMBER = String.raw`\d+(?:[.,/]\d+)?`;
const SIZE_PATTERN = new RegExp(
  String.raw`^(?:(?<pieceCount>[1-9]\d*) ?x ?)?(?<from>${NUMBER})(?:-(?<to>${NUMBER}))? ?(?<unit>[a-z]+)`,
  'i',
);

/** Returns the unit for a Danish or English abbreviation, such as `GR.` or `stk`. */
export function findFlyerUnit(unitName: string): FlyerUnit | undefined {
  return UNIT_BY_NAME.get(unitName.toLowerCase().replace(/\.$/, ''));
}

function parseAmount(text: string, unit: FlyerUnit): number {
  const [first = '', second] = text.split('/');
  if (second !== undefined) {
    // `1/2 kg` is a fraction, while `150/300 g` is the drained and the net weight.
    return first === '1' ? 1 / Number(second) : Math.min(Number(first), Number(second));
  }
  // Grams and millilitres have no decimals, so `1.000 g` has a thousands separator.
  const hasThousandsSeparator = (unit === 'g' || unit === 'ml') && /\.\d{3}$/.test(text);
  return Number(hasThousandsSeparator ? text.replace('.', '') : text.replace(',', '.'));
}

/** Reads the size that starts `text`, such as `1.5 KG.`, `4 x 125 g` or `150-200 g`. */
export function parseLeadingSize(text: string): FlyerSize {
  const {
    pieceCount = '1',
    from = '',
    to,
    unit: unitName = '',
  } = SIZE_PATTERN.exec(text)?.groups ?? {};
  const unit = findFlyerUnit(unitName);
  if (!unit) {
    return UNKNOWN_SIZE;
  }
  const amounts = [parseAmount(from, unit), parseAmount(to ?? from, unit)];
  if (!amounts.every((amount) => amount > 0 && Number.isFinite(amount))) {
    return UNKNOWN_SIZE;
  }
  return {
    sizeFrom: Math.min(...amounts),
    sizeTo: Math.max(...amounts),
    unit,
    pieceCount: Number(pieceCount),
  };
}
