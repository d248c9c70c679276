import { useNavigation } from '@react-navigation/native';
import { KEPT_PLAN_COUNT } from '@sparegryde/domain/history';
import { MAX_MEMBER_COUNT } from '@sparegryde/domain/schemas/household';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPaid, useProfile } from '../../stores/profile-store';
import { useSubscriptionText } from '../paywall/use-subscription-text';
import { Icon } from '../ui/icon';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';

export function MeMenu({ triggeredAlertCount }: { triggeredAlertCount: number }): ReactElement {
  const { t } = useTranslation(['me', 'settings', 'about']);
  const navigation = useNavigation();
  const { tier, subscription, members, isStudentVerified } = useProfile();
  const subscriptionText = useSubscriptionText().detail;
  const hasNeverSubscribed = tier === 'free' && subscription === null;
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
          onPress={() => navigation.navigate(hasNeverSubscribed ? 'Paywall' : 'Subscription')}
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
