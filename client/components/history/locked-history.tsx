import { KEPT_PLAN_COUNT } from '@sparegryde/domain/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLapsed } from '../../hooks/use-is-lapsed';
import { LockedState } from '../ui/locked-state';
import { Screen } from '../ui/screen';

export function LockedHistory(): ReactElement {
  const { t } = useTranslation('me');
  const isLapsed = useIsLapsed();
  return (
    <Screen title={t('history.title')} hasBackButton>
      <LockedState
        icon="history"
        title={t('history.lockedTitle')}
        message={isLapsed ? t('history.lapsedMessage') : undefined}
        benefits={[
          t('history.benefits.weeks', { count: KEPT_PLAN_COUNT }),
          t('history.benefits.recipes'),
          t('history.benefits.savings'),
        ]}
      />
    </Screen>
  );
}
