import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { getErrorCode } from '../../services/app-error';
import type { BillingOffer } from '../../services/billing/billing';
import { formatBilledPrice } from '../../services/billing/offer-prices';
import { getErrorText } from '../../services/error-text';
import { useProfile } from '../../stores/profile-store';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import type { Purchase } from './use-purchase';

interface PurchasePanelProps extends Purchase {
  offer: BillingOffer;
  isCurrent: boolean;
}

/** The paywall's main action, with the amount that it will bill and the outcome of the last attempt. */
export function PurchasePanel({
  offer,
  isCurrent,
  purchase,
  isPending,
  error,
  isUnconfirmed,
}: PurchasePanelProps): ReactElement {
  const { t } = useTranslation(['paywall', 'labels']);
  const navigation = useNavigation();
  const { isStudentVerified } = useProfile();

  if (isCurrent)
    return <Button label={t('action.current')} isDisabled onPress={navigation.goBack} />;
  if (isUnconfirmed) {
    return (
      <>
        <Notice tone="warning" message={t('unconfirmed')} />
        <Button label={t('action.confirm')} isLoading={isPending} onPress={() => purchase(offer)} />
      </>
    );
  }

  const hasTrial = offer.trialDayCount > 0;
  const values = {
    count: offer.trialDayCount,
    tier: t(`labels:tiers.${offer.tierId}`),
    price: `${formatBilledPrice(offer.priceOre)} ${t(`perPeriod.${offer.period}`)}`,
  };
  return (
    <>
      {error !== null && (
        <Notice
          tone={getErrorCode(error) === 'cancelled' ? 'info' : 'error'}
          message={getErrorText(error)}
        />
      )}
      <Text variant="label" className="text-center">
        {t(hasTrial ? 'terms.trial' : 'terms.paid', values)}
      </Text>
      {offer.tierId === 'student' && !isStudentVerified ? (
        <Button
          icon="school-outline"
          label={t('action.verify')}
          onPress={() => navigation.navigate('StudentVerification')}
        />
      ) : (
        <Button
          label={t(hasTrial ? 'action.trial' : 'action.subscribe', values)}
          isLoading={isPending}
          onPress={() => purchase(offer)}
        />
      )}
    </>
  );
}
