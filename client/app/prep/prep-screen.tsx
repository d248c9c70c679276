import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedState } from '../../components/ui/locked-state';
import { Screen } from '../../components/ui/screen';
import { useActiveSession } from '../../stores/prep-session-store';
import { useIsPaid } from '../../stores/profile-store';
import { CookingScreen } from './cooking-screen';
import { OverviewScreen } from './overview-screen';

export function PrepScreen(): ReactElement {
  const { t } = useTranslation('prep');
  const isPaid = useIsPaid();
  const activeSession = useActiveSession();

  // A subscription that lapses during the evening does not leave food on the heat without its steps.
  if (activeSession) return <CookingScreen session={activeSession} />;
  if (isPaid) return <OverviewScreen />;
  return (
    <Screen title={t('title')}>
      <LockedState
        icon="pot-steam-outline"
        title={t('locked.title')}
        message={t('locked.message')}
        benefits={[t('locked.timeline'), t('locked.timers'), t('locked.labels')]}
      />
    </Screen>
  );
}
