import { RootStack } from '../navigation/root-stack';
import { DinnerClubScreen } from '../shop/dinner-club-screen';
import { TemporaryScreen } from '../navigation/temporary-screen';

export type PlanParamList = {
  DishDetail: { weekId: string; recipeId: string };
  DinnerClub: { weekId: string; recipeId: string };
  DishPreferences: undefined;
};

export const PlanTab = TemporaryScreen;

export const planScreens = (
  <RootStack.Group>
    <RootStack.Screen name="DishDetail" component={TemporaryScreen} />
    <RootStack.Screen name="DinnerClub" component={DinnerClubScreen} />
    <RootStack.Screen name="DishPreferences" component={TemporaryScreen} />
  </RootStack.Group>
);
