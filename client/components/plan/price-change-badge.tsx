import { formatWholePrice } from '@sparegryde/domain/money';
import type { ReactElement } from 'react';
import { Badge } from '../ui/badge';

/** Shows a change to the week's total with its sign; a saving is green. */
export function PriceChangeBadge({ changeOre }: { changeOre: number }): ReactElement {
  const amount = formatWholePrice(Math.abs(changeOre));
  const sign = changeOre < 0 ? '−' : '+';
  const isUnchanged = amount === formatWholePrice(0);
  return (
    <Badge
      size="large"
      tone={changeOre < 0 && !isUnchanged ? 'success' : 'neutral'}
      label={`${isUnchanged ? '±' : sign}${amount}`}
      className="self-center px-2"
    />
  );
}
