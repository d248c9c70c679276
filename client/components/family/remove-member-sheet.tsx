import { removeMemberEndpoint } from '@sparegryde/domain/api/family';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmission } from '../../hooks/use-submission';
import { useServices } from '../../services/services';
import { inviteResource } from '../../stores/invite-resource';
import { profileResource } from '../../stores/profile-store';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { ErrorNotice } from '../ui/error-notice';
import type { Member } from './member-list';

interface RemoveMemberSheetProps {
  member: Member;
  onClose: () => void;
}

export function RemoveMemberSheet({
  member: { userId, displayName: name },
  onClose,
}: RemoveMemberSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const removal = useSubmission(async () => {
    profileResource.setData(await api.call(removeMemberEndpoint, { userId }));
    // The server has ended the invite code, which the removed member knows.
    inviteResource.setData({ invite: null });
    onClose();
  });

  return (
    <ConfirmSheet
      isVisible
      title={t('family.remove.title', { name })}
      message={t('family.remove.message', { name })}
      confirmLabel={t('family.remove.confirm', { name })}
      isLoading={removal.isPending}
      onConfirm={removal.run}
      onCancel={onClose}
    >
      <ErrorNotice error={removal.error} />
    </ConfirmSheet>
  );
}
