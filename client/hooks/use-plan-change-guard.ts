import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showInfoToast } from '../components/ui/toast';
import { getIsOnline } from '../stores/network-store';
import { useIsPaid, useProfile } from '../stores/profile-store';

interface PlanChangeGuard {
  /** Calls `onAllowed` for the household's owner while online; otherwise says why not. */
  guardChange: (onAllowed: () => void) => void;
  /** The same, except that a free user gets the paywall. */
  guardPaidChange: (onAllowed: () => void) => void;
}

export function usePlanChangeGuard(): PlanChangeGuard {
  const { t } = useTranslation(['plan', 'errors']);
  const navigation = useNavigation();
  const { isHouseholdOwner, members } = useProfile();
  const isPaid = useIsPaid();

  function guardChange(onAllowed: () => void): void {
    if (!isHouseholdOwner) {
      const name = members.find(({ isOwner }) => isOwner)?.displayName;
      showInfoToast(name ? t('ownerOnly', { name }) : t('errors:owner-required'));
    } else if (!getIsOnline()) {
      showInfoToast(t('errors:offline'));
    } else {
      onAllowed();
    }
  }

  return {
    guardChange,
    guardPaidChange: (onAllowed) =>
      isPaid ? guardChange(onAllowed) : navigation.navigate('Paywall'),
  };
}
