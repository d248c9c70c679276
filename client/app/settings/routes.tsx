import { RootStack } from '../navigation/root-stack';
import { AboutScreen } from './about-screen';
import { HouseholdSettingsScreen } from './household-settings-screen';
import { LicencesScreen } from './licences-screen';
import { NotificationSettingsScreen } from './notification-settings-screen';
import { PersonSettingsScreen } from './person-settings-screen';
import {
  BudgetSettingsScreen,
  ShoppingSettingsScreen,
  StoreSettingsScreen,
} from './planning-settings-screens';
import { SettingsScreen } from './settings-screen';

export type SettingsParamList = {
  Settings: undefined;
  HouseholdSettings: undefined;
  PersonSettings: { personId?: string };
  StoreSettings: undefined;
  ShoppingSettings: undefined;
  BudgetSettings: undefined;
  NotificationSettings: undefined;
  About: undefined;
  Licences: undefined;
};

export const settingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="HouseholdSettings" component={HouseholdSettingsScreen} />
    <RootStack.Screen name="PersonSettings" component={PersonSettingsScreen} />
    <RootStack.Screen name="StoreSettings" component={StoreSettingsScreen} />
    <RootStack.Screen name="ShoppingSettings" component={ShoppingSettingsScreen} />
    <RootStack.Screen name="BudgetSettings" component={BudgetSettingsScreen} />
    <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <RootStack.Screen name="About" component={AboutScreen} />
    <RootStack.Screen name="Licences" component={LicencesScreen} />
  </RootStack.Group>
);
