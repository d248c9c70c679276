import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncContext } from '../../hooks/use-list-sync';
import { playSuccessHaptic } from '../../services/haptics';
import { pollList } from '../../services/shopping/poll-list';
import { useIsPaid } from '../../stores/profile-store';
import { useOpenList } from '../shop/list-context';
import { RefusalNotice } from '../shop/refusal-notice';
import { SyncBanner } from '../shop/sync-banner';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

interface ClubActionsProps {
  recipeId: string;
  personCount: number;
  /** Null while the dinner club is not on the shopping list. */
  listedPersonCount: number | null;
}

export function ClubActions({
  recipeId,
  personCount,
  listedPersonCount,
}: ClubActionsProps): ReactElement {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const isPaid = useIsPaid();
  const sync = useSyncContext();
  const { address, editList } = useOpenList();

  // Another member may have added the dinner club since the list was cached.
  useEffect(() => {
    if (isPaid) void pollList(sync, address);
  }, [address, isPaid, sync]);

  if (!isPaid) {
    return (
      <Button
        icon="lock-outline"
        label={t('club.add')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }

  function addClub(): void {
    editList({ kind: 'dinner-club', key: recipeId, value: personCount });
    playSuccessHaptic();
  }

  // The remove button appears above the add button, so that a double tap never reaches it.
  return (
    <>
      <RefusalNotice />
      <SyncBanner />
      {listedPersonCount !== null && (
        <Button
          variant="text"
          size="small"
          label={t('club.remove')}
          onPress={() => editList({ kind: 'dinner-club', key: recipeId, value: null })}
        />
      )}
      {listedPersonCount === personCount ? (
        <Notice
          tone="success"
          className="min-h-[52px] items-center"
          message={t('club.added', { count: personCount })}
        />
      ) : (
        <Button
          icon="basket-plus-outline"
          label={
            listedPersonCount === null ? t('club.add') : t('club.update', { count: personCount })
          }
          onPress={addClub}
        />
      )}
    </>
  );
}
