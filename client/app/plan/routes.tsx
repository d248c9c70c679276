import { RootStack } from '../navigation/root-stack';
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
    <RootStack.Screen name="DinnerClub" component={TemporaryScreen} />
    <RootStack.Screen name="DishPreferences" component={TemporaryScreen} />
  </RootStack.Group>
);
