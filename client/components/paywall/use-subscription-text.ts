import { getLocalDate } from '@sparegryde/domain/week';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/use-date-format';
import { getSubscriptionStatus } from '../../services/billing/subscription-status';
import { useProfile } from '../../stores/profile-store';

/** Names the tier in effect, and says in one line how long it lasts or where it comes from. */
export function useSubscriptionText(): { title: string; detail: string } {
  const { t } = useTranslation(['paywall', 'labels']);
  const { formatDateWithYear } = useDateFormat();
  const profile = useProfile();
  const status = getSubscriptionStatus(profile);
  const title = t(`labels:tiers.${profile.tier}`);

  if (status.kind === 'free') return { title, detail: t('status.free') };
  if (status.kind === 'member')
    return { title, detail: t('status.member', { name: status.ownerName }) };
  // `expiresAt` is the first instant without access, which is midnight for a grant.
  const date = formatDateWithYear(getLocalDate(status.expiresAt - 1));
  return {
    title,
    detail: t(`status.${status.kind}`, { date, tier: t(`labels:tiers.${status.tier}`) }),
  };
}
