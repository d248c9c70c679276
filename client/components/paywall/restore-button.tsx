import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/use-action';
import { submitEntitlement } from '../../services/billing/submit-entitlement';
import { useServices } from '../../services/services';
import { Button } from '../ui/button';
import { showInfoToast, showToast } from '../ui/toast';

export function RestoreButton({ onRestored }: { onRestored?: () => void }): ReactElement {
  const { t } = useTranslation('paywall');
  const { api, billing } = useServices();

  const restore = useAction(async () => {
    const entitlement = await billing.restore();
    const profile = entitlement && (await submitEntitlement(api, entitlement));
    if (profile === null || profile.tier === 'free') {
      showInfoToast(t('restore.none'));
      return;
    }
    showToast(t('restore.done'));
    onRestored?.();
  });

  return (
    <Button
      variant="surface"
      icon="restore"
      label={t('restore.action')}
      isLoading={restore.isPending}
      onPress={restore.run}
    />
  );
}
