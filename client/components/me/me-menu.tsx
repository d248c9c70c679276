import { useNavigation } from '@react-navigation/native';
import { KEPT_PLAN_COUNT } from '@sparegryde/domain/history';
import { MAX_MEMBER_COUNT } from '@sparegryde/domain/schemas/household';
import { getLocalDate } from '@sparegryde/domain/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/use-date-format';
import { useServices } from '../../services/services';
import { useIsPaid, useProfile } from '../../stores/profile-store';
import { Icon } from '../ui/icon';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';

function useSubscriptionText(): string {
  const { t } = useTranslation('me');
  const { tier, subscription, isHouseholdOwner } = useProfile();
  const { formatDateWithYear } = useDateFormat();
  const nowMs = useServices().clock.now();

  if (tier === 'family' && !isHouseholdOwner) return t('menu.subscriptionShared');
  if (subscription === null) return t('menu.subscriptionHint');
  const { expiresAt, trialEndsAt } = subscription;
  const formatDay = (atMs: number): string => formatDateWithYear(getLocalDate(atMs));
  if (tier === 'free') return t('menu.subscriptionEnded', { date: formatDay(expiresAt) });
  if (trialEndsAt !== null && nowMs < trialEndsAt) {
    return t('menu.subscriptionTrial', { date: formatDay(trialEndsAt) });
  }
  return t('menu.subscriptionActive', { date: formatDay(expiresAt) });
}

export function MeMenu({ triggeredAlertCount }: { triggeredAlertCount: number }): ReactElement {
  const { t } = useTranslation(['me', 'settings', 'about']);
  const navigation = useNavigation();
  const { tier, members, isStudentVerified } = useProfile();
  const subscriptionText = useSubscriptionText();
  const lockIcon = useIsPaid() ? undefined : <Icon name="lock-outline" color="text-muted" />;

  return (
    <>
      <MenuGroup title={t('menu.food')}>
        <MenuRow
          icon="history"
          title={t('history.title')}
          subtitle={t('menu.historyHint', { count: KEPT_PLAN_COUNT })}
          trailing={lockIcon}
          onPress={() => navigation.navigate('PlanHistory')}
        />
        <MenuRow
          icon="bell-ring-outline"
          title={t('alerts.title')}
          subtitle={
            triggeredAlertCount > 0
              ? t('alerts.triggeredCount', { count: triggeredAlertCount })
              : t('menu.alertsHint')
          }
          trailing={lockIcon}
          onPress={() => navigation.navigate('PriceAlerts')}
        />
        <MenuRow
          icon="heart-outline"
          title={t('menu.dishes')}
          subtitle={t('menu.dishesHint')}
          onPress={() => navigation.navigate('DishPreferences')}
        />
      </MenuGroup>
      <MenuGroup title={t('menu.household')}>
        <MenuRow
          icon="account-group-outline"
          title={t('menu.persons')}
          subtitle={t('menu.personsHint')}
          onPress={() => navigation.navigate('HouseholdSettings')}
        />
        <MenuRow
          icon="account-plus-outline"
          title={t('menu.family')}
          subtitle={
            tier === 'family' || members.length > 1
              ? t('menu.familyPhones', { count: members.length, max: MAX_MEMBER_COUNT })
              : t('menu.familyHint')
          }
          onPress={() => navigation.navigate('Family')}
        />
        <MenuRow
          icon="crown-outline"
          title={t('menu.subscription')}
          subtitle={subscriptionText}
          onPress={() => navigation.navigate('Paywall')}
        />
        <MenuRow
          icon="school-outline"
          title={t('menu.student')}
          subtitle={t(isStudentVerified ? 'menu.studentVerified' : 'menu.studentHint')}
          onPress={() => navigation.navigate('StudentVerification')}
        />
      </MenuGroup>
      <MenuGroup title={t('menu.app')}>
        <MenuRow
          icon="bell-outline"
          title={t('settings:notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <MenuRow
          icon="cog-outline"
          title={t('menu.settings')}
          subtitle={t('menu.settingsHint')}
          onPress={() => navigation.navigate('Settings')}
        />
        <MenuRow
          icon="account-circle-outline"
          title={t('menu.account')}
          subtitle={t('menu.accountHint')}
          onPress={() => navigation.navigate('Account')}
        />
        <MenuRow
          icon="information-outline"
          title={t('about:title')}
          onPress={() => navigation.navigate('About')}
        />
      </MenuGroup>
    </>
  );
}
