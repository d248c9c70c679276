import { leaveHouseholdEndpoint } from '@sparegryde/domain/api/family';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmission } from '../../hooks/use-submission';
import { useServices } from '../../services/services';
import { profileResource } from '../../stores/profile-store';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { ErrorNotice } from '../ui/error-notice';
import { showToast } from '../ui/toast';

export function LeaveButton(): ReactElement {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const leave = useSubmission(async () => {
    const profile = await api.call(leaveHouseholdEndpoint, {});
    setIsConfirming(false);
    profileResource.setData(profile);
    showToast(t('family.leave.done'));
  });

  function cancelLeaving(): void {
    setIsConfirming(false);
    leave.clearError();
  }

  return (
    <>
      <Button
        variant="surface"
        icon="exit-run"
        label={t('family.leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('family.leave.title')}
        message={t('family.leave.message')}
        confirmLabel={t('family.leave.confirm')}
        isLoading={leave.isPending}
        onConfirm={leave.run}
        onCancel={cancelLeaving}
      >
        <ErrorNotice error={leave.error} />
      </ConfirmSheet>
    </>
  );
}
