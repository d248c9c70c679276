import { formatPackSize } from '@sparegryde/domain/kitchen-amount';
import { formatPrice } from '@sparegryde/domain/money';
import type { Deal } from '@sparegryde/domain/schemas/deal';
import type { PurchaseLimit } from '@sparegryde/domain/schemas/offer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/use-date-format';
import { useLanguage } from '../../hooks/use-language';
import { Text } from '../ui/text';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4">
      <Text variant="secondary">{label}</Text>
      <Text variant="label" isTabular className="shrink">
        {value}
      </Text>
    </View>
  );
}

export function DealFacts({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation('deals');
  const language = useLanguage();
  const { formatShortDate, formatShortWeekday } = useDateFormat();
  const { pack, ordinaryPriceOre, referencePrice, purchaseLimit } = deal;
  const dates = [...new Set([deal.validFrom, deal.validTo])];

  function formatLimit({ maxPackCount, excessPriceOre }: PurchaseLimit): string {
    const packs = t('detail.limitPacks', { count: maxPackCount });
    return excessPriceOre === null
      ? packs
      : t('detail.limitWithPrice', { packs, price: formatPrice(excessPriceOre) });
  }

  return (
    <View className="gap-2">
      <Fact
        label={t('detail.valid')}
        value={dates
          .map((date) => `${formatShortWeekday(date)} ${formatShortDate(date)}`)
          .join(' – ')}
      />
      {pack && (
        <Fact
          label={t('detail.pack')}
          value={
            deal.soldByWeight
              ? t('detail.soldByWeight')
              : formatPackSize(pack.packSize, pack.unit, language)
          }
        />
      )}
      {ordinaryPriceOre !== null && (
        <Fact label={t('detail.ordinaryPrice')} value={formatPrice(ordinaryPriceOre)} />
      )}
      {referencePrice && referencePrice.priceOre !== ordinaryPriceOre && (
        <Fact
          label={t(referencePrice.isEstimate ? 'detail.estimatedPrice' : 'detail.previousPrice')}
          value={formatPrice(referencePrice.priceOre)}
        />
      )}
      {purchaseLimit && <Fact label={t('detail.limit')} value={formatLimit(purchaseLimit)} />}
      {deal.description !== '' && (
        <View accessible className="gap-0.5">
          <Text variant="secondary">{t('detail.flyerText')}</Text>
          <Text variant="secondary" color="text">
            {deal.description}
          </Text>
        </View>
      )}
    </View>
  );
}
