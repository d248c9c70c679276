import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@sparegryde/domain/money';
import type { Deal } from '@sparegryde/domain/schemas/deal';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Divider } from '../ui/divider';
import { DealSummary } from './deal-summary';
import { useDealTexts } from './use-deal-texts';

interface DealRowProps {
  deal: Deal;
  today: string;
  isPlanned: boolean;
  /** The rows together form one card, so the outer two have its corners. */
  isFirst: boolean;
  isLast: boolean;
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
    <View
      className={twMerge(
        'mx-4 overflow-hidden bg-surface',
        isFirst && 'rounded-t-2xl',
        isLast && 'rounded-b-2xl',
      )}
    >
      {!isFirst && <Divider />}
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}
        className="px-4 py-3 active:bg-surface-muted"
      >
        <DealSummary deal={deal} texts={texts} />
      </Pressable>
    </View>
  );
});
