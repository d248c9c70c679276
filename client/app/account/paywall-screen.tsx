import {
  billingPeriodSchema,
  type BillingPeriod,
  type PaidTier,
} from '@sparegryde/domain/schemas/user';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { LegalLinks } from '../../components/account/legal-links';
import { MealShowcase } from '../../components/paywall/meal-showcase';
import { PaidFeatureList } from '../../components/paywall/paid-feature-list';
import { PurchasePanel } from '../../components/paywall/purchase-panel';
import { RestoreButton } from '../../components/paywall/restore-button';
import { TierCard } from '../../components/paywall/tier-card';
import { useAppStore } from '../../components/paywall/use-app-store';
import { usePurchase } from '../../components/paywall/use-purchase';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { Text } from '../../components/ui/text';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useRequest } from '../../hooks/use-request';
import { useColors } from '../../hooks/use-theme';
import type { BillingOffer } from '../../services/billing/billing';
import { calculateYearlySavingOre } from '../../services/billing/offer-prices';
import {
  getCurrentPurchase,
  getInitialTier,
  getOwnerName,
} from '../../services/billing/subscription-status';
import { getErrorText } from '../../services/error-text';
import { useServices } from '../../services/services';
import { useProfile } from '../../stores/profile-store';
import type { ScreenProps } from '../navigation/root-stack';

/** Above this scale a fixed purchase panel would cover most of the screen. */
const MAX_FOOTER_FONT_SCALE = 1.4;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const { billing } = useServices();
  const { storeName } = useAppStore();
  const colors = useColors();
  const profile = useProfile();
  const isCompact = useIsCompact();
  const hasFooter = useWindowDimensions().fontScale <= MAX_FOOTER_FONT_SCALE;
  const currentPurchase = getCurrentPurchase(profile);
  const [tierId, setTierId] = useState<PaidTier>(route.params?.tierId ?? getInitialTier(profile));
  const [period, setPeriod] = useState<BillingPeriod>(currentPurchase?.period ?? 'monthly');
  const offersRequest = useRequest(useCallback(() => billing.getOffers(), [billing]));

  function closeIfFocused(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function isCurrentOffer(offer: BillingOffer): boolean {
    return offer.tierId === currentPurchase?.tier && offer.period === currentPurchase.period;
  }

  const purchase = usePurchase(closeIfFocused);
  const isSelectionLocked = purchase.isPending || purchase.isUnconfirmed;
  const offers = offersRequest.data ?? [];
  const periodOffers = offers.filter((offer) => offer.period === period);
  const selectedOffer = periodOffers.find((offer) => offer.tierId === tierId);
  const purchasePanel = selectedOffer && (
    <PurchasePanel {...purchase} offer={selectedOffer} isCurrent={isCurrentOffer(selectedOffer)} />
  );
  const endsMemberAccess =
    profile.isHouseholdOwner && profile.members.length > 1 && tierId !== 'family';

  return (
    <Screen title={t('title')} hasBackButton footer={hasFooter && purchasePanel}>
      {/* The stacked cards of the compact layout need the top of the screen. */}
      {!isCompact && <MealShowcase />}
      {!profile.isHouseholdOwner && (
        <Notice
          message={t(profile.tier === 'family' ? 'member.covered' : 'member.uncovered', {
            name: getOwnerName(profile),
          })}
        />
      )}
      <SegmentedControl
        label={t('periodLabel')}
        options={billingPeriodSchema.options.map((value) => ({
          value,
          label: t(`periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
        isDisabled={isSelectionLocked}
      />
      {offersRequest.data === null && offersRequest.error === null && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          size="large"
          color={colors.primary}
          className="h-60"
        />
      )}
      {offersRequest.error !== null && (
        <Notice
          tone="error"
          message={getErrorText(offersRequest.error)}
          action={{ label: t('common:retry'), onPress: offersRequest.retry }}
        />
      )}
      <View role="radiogroup" aria-label={t('tierLabel')} className="gap-2">
        {periodOffers.map((offer) => (
          <TierCard
            key={offer.tierId}
            offer={offer}
            savingOre={calculateYearlySavingOre(offer, offers)}
            isSelected={offer === selectedOffer}
            isCurrent={isCurrentOffer(offer)}
            isDisabled={isSelectionLocked}
            onSelect={() => setTierId(offer.tierId)}
          />
        ))}
      </View>
      {endsMemberAccess && <Notice tone="warning" message={t('membersLoseAccess')} />}
      {!hasFooter && purchasePanel}
      {isCompact && <MealShowcase />}
      <PaidFeatureList title={t('featuresTitle')} />
      <RestoreButton onRestored={closeIfFocused} />
      <Text variant="caption" className="text-center">
        {t('renewalTerms', { storeName })}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
