import { RootStack } from '../navigation/root-stack';
import { OnboardingPersonScreen } from './onboarding-person-screen';
import { OnboardingScreen } from './onboarding-screen';

export type OnboardingParamList = {
  Onboarding: undefined;
  OnboardingPerson: { personId?: string };
};

export const onboardingScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
    <RootStack.Screen name="OnboardingPerson" component={OnboardingPersonScreen} />
  </RootStack.Group>
);
