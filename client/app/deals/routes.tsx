import { RootStack } from '../navigation/root-stack';
import { DealDetailScreen } from './deal-detail-screen';
import { DealRecipeScreen } from './deal-recipe-screen';
import { DealsScreen } from './deals-screen';

export type DealsParamList = {
  DealDetail: { dealId: string };
  DealRecipe: { recipeId: string };
};

export const DealsTab = DealsScreen;

export const dealsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="DealDetail" component={DealDetailScreen} />
    <RootStack.Screen name="DealRecipe" component={DealRecipeScreen} />
  </RootStack.Group>
);
