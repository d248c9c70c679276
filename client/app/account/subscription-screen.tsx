import { isPaidTier } from '@sparegryde/domain/access';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '../../components/account/legal-links';
import { PaidFeatureList } from '../../components/paywall/paid-feature-list';
import { RestoreButton } from '../../components/paywall/restore-button';
import { SubscriptionCard } from '../../components/paywall/subscription-card';
import { OfflineBanner } from '../../components/ui/offline-banner';
import { Screen } from '../../components/ui/screen';
import { useResource } from '../../hooks/use-resource';
import { profileResource, useProfile } from '../../stores/profile-store';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation('paywall');
  const { tier } = useProfile();
  const { refresh, isRefreshing } = useResource(profileResource);
  return (
    <Screen
      title={t('subscription.title')}
      hasBackButton
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    >
      <OfflineBanner />
      <SubscriptionCard />
      <PaidFeatureList
        title={t(isPaidTier(tier) ? 'subscription.included' : 'subscription.locked')}
      />
      <RestoreButton />
      <LegalLinks />
    </Screen>
  );
}
