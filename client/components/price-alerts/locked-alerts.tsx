import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLapsed } from '../../hooks/use-is-lapsed';
import { LockedState } from '../ui/locked-state';
import { Screen } from '../ui/screen';

const BENEFITS = ['items', 'target', 'notification'] as const;

export function LockedAlerts(): ReactElement {
  const { t } = useTranslation('me');
  const isLapsed = useIsLapsed();
  return (
    <Screen title={t('alerts.title')} hasBackButton>
      <LockedState
        icon="bell-ring-outline"
        title={t('alerts.lockedTitle')}
        message={isLapsed ? t('alerts.lapsedMessage') : undefined}
        benefits={BENEFITS.map((benefit) => t(`alerts.benefits.${benefit}`))}
      />
    </Screen>
  );
}
