import type { PaidTier } from '@sparegryde/domain/schemas/user';
import { RootStack } from '../navigation/root-stack';
import { TemporaryScreen } from '../navigation/temporary-screen';
import { PaywallScreen } from './paywall-screen';

export type AccountParamList = {
  Paywall: { tierId: PaidTier } | undefined;
  Subscription: undefined;
  JoinHousehold: undefined;
  StudentVerification: undefined;
  Family: undefined;
  Account: undefined;
  CodeSignIn: { email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
};

/** Reachable during onboarding and after it. */
export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Paywall" component={PaywallScreen} />
    <RootStack.Screen name="JoinHousehold" component={TemporaryScreen} />
    <RootStack.Screen name="StudentVerification" component={TemporaryScreen} />
    <RootStack.Screen name="Family" component={TemporaryScreen} />
    <RootStack.Screen name="Account" component={TemporaryScreen} />
  </RootStack.Group>
);

export const signedOutAccountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="CodeSignIn" component={TemporaryScreen} />
    <RootStack.Screen name="ForgotPassword" component={TemporaryScreen} />
  </RootStack.Group>
);
