import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../stores/profile-store';
import { Notice } from '../ui/notice';

/** Tells a family member who can change the household. Renders nothing for its owner. */
export function ReadOnlyNotice(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { isHouseholdOwner, members } = useProfile();
  if (isHouseholdOwner) return null;
  const name = members.find((member) => member.isOwner)?.displayName || t('owner');
  return <Notice icon="lock-outline" message={t('readOnly', { name })} />;
}
