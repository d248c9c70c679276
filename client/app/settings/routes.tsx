import { RootStack } from '../navigation/root-stack';
import { TemporaryScreen } from '../navigation/temporary-screen';

export type SettingsParamList = {
  Settings: undefined;
  About: undefined;
  HouseholdSettings: undefined;
  StoreSettings: undefined;
  BudgetSettings: undefined;
  NotificationSettings: undefined;
};

export const settingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={TemporaryScreen} />
    <RootStack.Screen name="About" component={TemporaryScreen} />
  </RootStack.Group>
);
