import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getSubscriptionStatus } from '../../services/billing/subscription-status';
import { useServices } from '../../services/services';
import { useProfile } from '../../stores/profile-store';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { useAppStore } from './use-app-store';
import { useSubscriptionText } from './use-subscription-text';

const ACTIONS_BY_STATUS = {
  free: { labelKey: 'subscribe', variant: 'primary', routeName: 'Paywall' },
  lapsed: { labelKey: 'renew', variant: 'primary', routeName: 'Paywall' },
  granted: { labelKey: 'subscribe', variant: 'tonal', routeName: 'Paywall' },
  trial: { labelKey: 'change', variant: 'tonal', routeName: 'Paywall' },
  paid: { labelKey: 'change', variant: 'tonal', routeName: 'Paywall' },
  member: { labelKey: 'household', variant: 'tonal', routeName: 'Family' },
} as const;

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();
  const { clock } = useServices();
  const profile = useProfile();
  const { title, detail } = useSubscriptionText();
  const { storeName, openSubscriptions } = useAppStore();
  const { kind } = getSubscriptionStatus(profile);
  const { labelKey, variant, routeName } = ACTIONS_BY_STATUS[kind];
  const { subscription } = profile;
  const billedPeriod =
    subscription !== null && clock.now() < subscription.expiresAt ? subscription.period : null;
  const isBilled = kind === 'trial' || kind === 'paid';
  const isBilledMember = kind === 'member' && billedPeriod !== null;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-primary-container">
          <Icon
            name={profile.tier === 'free' ? 'pot-outline' : 'crown-outline'}
            size={28}
            color="primary"
          />
        </View>
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {isBilled && billedPeriod !== null && (
              <Badge label={t(`periods.${billedPeriod}`)} className="self-center" />
            )}
          </View>
          <Text variant="secondary">{detail}</Text>
        </View>
      </View>
      {kind === 'lapsed' && <Notice icon="lock-outline" message={t('subscription.lapsed')} />}
      {isBilledMember && (
        <Notice tone="warning" message={t('subscription.ownPurchase', { storeName })} />
      )}
      {isBilled && <Text variant="secondary">{t('subscription.cancellation', { storeName })}</Text>}
      <Button
        variant={variant}
        label={t(`subscription.${labelKey}`)}
        onPress={() => navigation.navigate(routeName)}
      />
      {(isBilled || isBilledMember) && (
        <Button
          variant="text"
          size="small"
          icon="open-in-new"
          label={t('subscription.manage', { storeName })}
          onPress={openSubscriptions}
          className="-mb-2 -mt-1"
        />
      )}
    </Card>
  );
}
