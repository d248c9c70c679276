import { listExpiringDishes, type NightOverview } from '@sparegryde/domain/prep/night-overview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalizedText } from '../../hooks/use-language';
import { useNotificationPermissions } from '../../hooks/use-notification-permissions';
import { formatList } from '../../locales/list-format';
import { setUsesPrepNights, usePrepSessionStore } from '../../stores/prep-session-store';
import { MenuGroup } from '../ui/menu-group';
import { Notice } from '../ui/notice';
import { SwitchRow } from '../ui/switch-row';
import { DishList } from './dish-list';
import { DurationCard } from './duration-card';
import { NightTimeline } from './night-timeline';
import { SilentModeHint } from './silent-mode-hint';
import { SupplyList } from './supply-list';
import { TimerPermissionNotice } from './timer-permission-notice';

interface NightDetailsProps {
  overview: NightOverview;
  weekId: string;
  today: string;
}

/** Everything that the cook should know before starting a prep night. */
export function NightDetails({ overview, weekId, today }: NightDetailsProps): ReactElement {
  const { t } = useTranslation('prep');
  const localize = useLocalizedText();
  const { permissions, requestPermission } = useNotificationPermissions();
  const usesPrepNights = usePrepSessionStore((state) => state.usesPrepNights);
  const frozenNames = overview.frozenIngredientNames.map((name) => localize(name).toLowerCase());
  const expiringNames = listExpiringDishes(overview.dishes, weekId, today).map(({ recipe }) =>
    localize(recipe.name),
  );

  function handleUsesPrepNightsChange(isEnabled: boolean): void {
    setUsesPrepNights(isEnabled);
    if (isEnabled) void requestPermission();
  }

  return (
    <>
      {/* Starting the night asks for a permission that is still undetermined. */}
      {permissions?.status !== 'undetermined' && <TimerPermissionNotice />}
      <DurationCard overview={overview} />
      {expiringNames.length > 0 && (
        <Notice
          tone="warning"
          title={t('overview.tooEarlyTitle')}
          message={t('overview.tooEarly', { names: formatList(expiringNames) })}
        />
      )}
      <DishList dishes={overview.dishes} weekId={weekId} />
      <SupplyList overview={overview} />
      {frozenNames.length > 0 && (
        <Notice icon="snowflake" message={t('overview.thaw', { names: formatList(frozenNames) })} />
      )}
      <MenuGroup>
        <SwitchRow
          title={t('overview.usesPrepNights')}
          subtitle={t('overview.usesPrepNightsHint')}
          value={usesPrepNights}
          onChange={handleUsesPrepNightsChange}
        />
      </MenuGroup>
      <SilentModeHint />
      <NightTimeline overview={overview} />
    </>
  );
}
