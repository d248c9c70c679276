import type { PrepNight } from '@sparegryde/domain/planner/food-safety';
import { RootStack } from '../navigation/root-stack';
import { LabelsScreen } from './labels-screen';
import { PrepScreen } from './prep-screen';

export type PrepParamList = {
  PrepLabels: { weekId: string; night: PrepNight };
};

export const PrepTab = PrepScreen;

export const prepScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PrepLabels" component={LabelsScreen} />
  </RootStack.Group>
);
