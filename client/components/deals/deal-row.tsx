import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@sparegryde/domain/money';
import type { Deal } from '@sparegryde/domain/schemas/deal';
import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { CardRow, type RowPosition } from '../ui/card-row';
import { DealSummary } from './deal-summary';
import { useDealTexts } from './use-deal-texts';

interface DealRowProps extends RowPosition {
  deal: Deal;
  today: string;
  isPlanned: boolean;
}

export const DealRow = memo(function DealRow(props: DealRowProps): ReactElement {
  const { deal, today, isPlanned, isFirst, isLast } = props;
  const navigation = useNavigation();
  const texts = useDealTexts(deal, today, isPlanned);
  const labelParts = [
    deal.productName,
    formatPrice(deal.priceOre),
    texts.summary,
    texts.unitPrice,
    ...texts.badges.map(({ label }) => label),
  ];

  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}
        className="px-4 py-3 active:bg-surface-muted"
      >
        <DealSummary deal={deal} texts={texts} />
      </Pressable>
    </CardRow>
  );
});
