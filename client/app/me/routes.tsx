import { RootStack } from '../navigation/root-stack';
import { ArchivedDishScreen } from './archived-dish-screen';
import { ArchivedWeekScreen } from './archived-week-screen';
import { MeScreen } from './me-screen';
import { PlanHistoryScreen } from './plan-history-screen';
import { PriceAlertEditorScreen } from './price-alert-editor-screen';
import { PriceAlertsScreen } from './price-alerts-screen';

export type MeParamList = {
  PlanHistory: undefined;
  ArchivedWeek: { weekId: string };
  ArchivedDish: { weekId: string; recipeId: string };
  PriceAlerts: undefined;
  PriceAlertEditor: { ingredientId?: string };
};

export const MeTab = MeScreen;

export const meScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PlanHistory" component={PlanHistoryScreen} />
    <RootStack.Screen name="ArchivedWeek" component={ArchivedWeekScreen} />
    <RootStack.Screen name="ArchivedDish" component={ArchivedDishScreen} />
    <RootStack.Screen name="PriceAlerts" component={PriceAlertsScreen} />
    <RootStack.Screen name="PriceAlertEditor" component={PriceAlertEditorScreen} />
  </RootStack.Group>
);
