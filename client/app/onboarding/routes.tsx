import { RootStack } from '../navigation/root-stack';
import { TemporaryScreen } from '../navigation/temporary-screen';

export type OnboardingParamList = {
  Onboarding: undefined;
};

export const onboardingScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Onboarding" component={TemporaryScreen} />
  </RootStack.Group>
);
