import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsCompact } from '../../hooks/use-is-compact';
import type { BillingOffer } from '../../services/billing/billing';
import { formatBilledPrice } from '../../services/billing/offer-prices';
import { playSelectionHaptic } from '../../services/haptics';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface TierCardProps {
  offer: BillingOffer;
  savingOre: number;
  isSelected: boolean;
  isCurrent: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function TierCard({
  offer,
  savingOre,
  isSelected,
  isCurrent,
  isDisabled,
  onSelect,
}: TierCardProps): ReactElement {
  const { t } = useTranslation(['paywall', 'labels']);
  const isCompact = useIsCompact();
  const name = t(`labels:tiers.${offer.tierId}`);
  const audience = t(`audiences.${offer.tierId}`);
  const price = formatBilledPrice(offer.priceOre);
  const period = t(`perPeriod.${offer.period}`);
  return (
    <Pressable
      role="radio"
      aria-label={`${name}, ${price} ${period}${isCurrent ? `, ${t('currentPlan')}` : ''}`}
      accessibilityHint={audience}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      className={twMerge(
        'flex-row items-center gap-3 rounded-2xl border-2 bg-surface p-3 active:opacity-70',
        isSelected ? 'border-primary' : 'border-surface',
      )}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? 'primary' : 'text-muted'}
      />
      <View className={twMerge('flex-1', isCompact ? 'gap-1' : 'flex-row items-center gap-3')}>
        <View className={isCompact ? undefined : 'flex-1'}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="subheading" color={isSelected ? 'primary' : 'text'}>
              {name}
            </Text>
            {isCurrent && <Badge tone="solid" label={t('currentPlan')} className="self-center" />}
            {!isCurrent && savingOre > 0 && (
              <Badge
                tone="success"
                label={t('saving', { amount: formatBilledPrice(savingOre) })}
                className="self-center"
              />
            )}
          </View>
          <Text variant="secondary">{audience}</Text>
        </View>
        <View className={isCompact ? 'flex-row flex-wrap items-baseline gap-x-1.5' : 'items-end'}>
          <Text variant="heading" isTabular>
            {price}
          </Text>
          <Text variant="caption">{period}</Text>
        </View>
      </View>
    </Pressable>
  );
}
