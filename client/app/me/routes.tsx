import { RootStack } from '../navigation/root-stack';
import { TemporaryScreen } from '../navigation/temporary-screen';

export type MeParamList = {
  PriceAlertEditor: { ingredientId?: string };
};

export const MeTab = TemporaryScreen;

export const meScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PriceAlertEditor" component={TemporaryScreen} />
  </RootStack.Group>
);
