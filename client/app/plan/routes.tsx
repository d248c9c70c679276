import { RootStack } from '../navigation/root-stack';
import { DinnerClubScreen } from '../shop/dinner-club-screen';
import { DishDetailScreen } from './dish-detail-screen';
import { DishPreferencesScreen } from './dish-preferences-screen';
import { PlanReasonsScreen } from './plan-reasons-screen';
import { PlanScreen } from './plan-screen';

export type PlanParamList = {
  /** `day` selects the cooking session of a dish that is made more than once. */
  DishDetail: { weekId: string; recipeId: string; day?: number };
  DinnerClub: { weekId: string; recipeId: string };
  PlanReasons: { weekId: string };
  DishPreferences: undefined;
};

export const PlanTab = PlanScreen;

export const planScreens = (
  <RootStack.Group>
    <RootStack.Screen name="DishDetail" component={DishDetailScreen} />
    <RootStack.Screen name="DinnerClub" component={DinnerClubScreen} />
    <RootStack.Screen name="PlanReasons" component={PlanReasonsScreen} />
    <RootStack.Screen name="DishPreferences" component={DishPreferencesScreen} />
  </RootStack.Group>
);
