import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../../components/ui/icon';
import { useColors } from '../../hooks/use-theme';
import { FONT_FAMILIES } from '../../theme';
import { DealsTab } from '../deals/routes';
import { MeTab } from '../me/routes';
import { PlanTab } from '../plan/routes';
import { PrepTab } from '../prep/routes';
import { ShopTab } from '../shop/routes';
import type { TabParamList } from './root-stack';
import { useAppEffects } from './use-app-effects';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={26}
        color={focused ? 'primary' : 'text-muted'}
      />
    ),
  };
}

/** Isolates the navigator from the re-renders that the effects cause. */
function AppEffects(): null {
  useAppEffects();
  return null;
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <>
      <AppEffects />
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors['text-muted'],
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
        }}
      >
        <Tab.Screen
          name="Plan"
          component={PlanTab}
          options={createTabOptions(t('tabs.plan'), 'calendar-month-outline', 'calendar-month')}
        />
        <Tab.Screen
          name="Deals"
          component={DealsTab}
          options={createTabOptions(t('tabs.deals'), 'tag-outline', 'tag')}
        />
        <Tab.Screen
          name="Shop"
          component={ShopTab}
          options={createTabOptions(t('tabs.shop'), 'shopping-outline', 'shopping')}
        />
        <Tab.Screen
          name="Prep"
          component={PrepTab}
          options={createTabOptions(t('tabs.prep'), 'pot-steam-outline', 'pot-steam')}
        />
        <Tab.Screen
          name="Me"
          component={MeTab}
          options={createTabOptions(t('tabs.me'), 'account-outline', 'account')}
        />
      </Tab.Navigator>
    </>
  );
}
