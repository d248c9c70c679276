import { formatAmount, formatPrice } from '@sparegryde/domain/money';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLocalizedText } from '../../hooks/use-language';
import { Badge } from '../ui/badge';
import type { RowPosition } from '../ui/card-row';
import { Text } from '../ui/text';
import { useListView, useOpenList } from './list-context';
import { TickRow } from './tick-row';
import { useLineText } from './use-line-text';

interface LineRowProps {
  lineId: string;
  position: RowPosition;
  onOpenDetails: (lineId: string) => void;
}

export function LineRow({ lineId, position, onOpenDetails }: LineRowProps): ReactElement | null {
  const { t } = useTranslation('shop');
  const localize = useLocalizedText();
  const isCompact = useIsCompact();
  const lineText = useLineText();
  const { editList } = useOpenList();
  const line = useListView(({ lines }) => lines.find(({ id }) => id === lineId));
  if (!line) return null;

  const { product, isTicked, shouldFreeze } = line;
  const name = localize(product.name);
  const amount = lineText.formatAmount(product);
  const dishes = lineText.formatDishes(line);
  const deal = lineText.describeDeal(product);
  const tickedBy = lineText.formatTickedBy(line.tickedBy);
  const note = (
    <Text variant="secondary" color={isTicked ? 'text-muted' : deal?.color}>
      {tickedBy ?? deal?.text ?? dishes}
    </Text>
  );

  return (
    <TickRow
      name={name}
      description={compact([
        amount,
        formatPrice(product.lineOre),
        product.offer?.productName,
        tickedBy ?? deal?.text,
        shouldFreeze && t('freeze.title'),
      ]).join(', ')}
      price={
        <Text variant="bodyStrong" color={isTicked ? 'text-muted' : 'text'} isTabular>
          {deal === null && <Text variant="caption">{t('line.estimate')} </Text>}
          {formatAmount(product.lineOre)}
        </Text>
      }
      isTicked={isTicked}
      position={position}
      detailsLabel={t('line.details', { name })}
      onToggle={() => editList({ kind: 'tick', key: lineId, value: isTicked ? null : product })}
      onOpenDetails={() => onOpenDetails(lineId)}
    >
      <Text variant="secondary" numberOfLines={1}>
        {amount}
        {!isCompact && <> · {note}</>}
      </Text>
      {isCompact && (
        <Text variant="secondary" numberOfLines={1}>
          {note}
        </Text>
      )}
      {product.offer && (
        <Text variant="caption" numberOfLines={1}>
          {`“${product.offer.productName}” · ${dishes}`}
        </Text>
      )}
      {shouldFreeze && <Badge icon="snowflake" label={t('freeze.title')} className="mt-1" />}
    </TickRow>
  );
}
