import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/use-action';
import { useServices } from '../../services/services';
import { useChangeQueueStore } from '../../stores/shopping-stores';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';

/** Asks first when signing out would delete shopping-list changes that the server has not received. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { auth } = useServices();
  const unsentCount = useChangeQueueStore((state) => state.queuedChanges.length);
  const [warnedCount, setWarnedCount] = useState<number | null>(null);
  const signOut = useAction(auth.signOut);

  return (
    <>
      <Button
        variant="surface"
        icon="logout"
        label={t('common:signOut')}
        isLoading={signOut.isPending}
        onPress={() => (unsentCount > 0 ? setWarnedCount(unsentCount) : signOut.run())}
      />
      <ConfirmSheet
        isVisible={warnedCount !== null}
        title={t('signOut.title')}
        message={t('signOut.message', { count: warnedCount ?? unsentCount })}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        onConfirm={signOut.run}
        onCancel={() => setWarnedCount(null)}
      />
    </>
  );
}
