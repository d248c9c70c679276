import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountParamList } from '../account/routes';
import type { AuthParamList } from '../auth/routes';
import type { DealsParamList } from '../deals/routes';
import type { MeParamList } from '../me/routes';
import type { OnboardingParamList } from '../onboarding/routes';
import type { PlanParamList } from '../plan/routes';
import type { PrepParamList } from '../prep/routes';
import type { SettingsParamList } from '../settings/routes';
import type { ShopParamList } from '../shop/routes';

export type TabParamList = {
  Plan: undefined;
  Deals: undefined;
  Shop: undefined;
  Prep: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  ProfileLoading: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AuthParamList &
  DealsParamList &
  MeParamList &
  OnboardingParamList &
  PlanParamList &
  PrepParamList &
  SettingsParamList &
  ShopParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types `useNavigation` through this global interface. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
/* eslint-enable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** Navigates from outside a screen, such as from a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
