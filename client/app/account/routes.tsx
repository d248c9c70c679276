import type { PaidTier } from '@sparegryde/domain/schemas/user';
import { RootStack } from '../navigation/root-stack';
import { AccountScreen } from './account-screen';
import { CodeSignInScreen } from './code-sign-in-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { FamilyScreen } from './family-screen';
import { JoinHouseholdScreen } from './join-household-screen';
import { PaywallScreen } from './paywall-screen';
import { StudentVerificationScreen } from './student-verification-screen';
import { SubscriptionScreen } from './subscription-screen';

export type AccountParamList = {
  Paywall: { tierId: PaidTier } | undefined;
  Subscription: undefined;
  JoinHousehold: undefined;
  StudentVerification: undefined;
  Family: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  CodeSignIn: { email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
};

/** Reachable during onboarding and after it. */
export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Paywall" component={PaywallScreen} />
    <RootStack.Screen name="Subscription" component={SubscriptionScreen} />
    <RootStack.Screen name="JoinHousehold" component={JoinHouseholdScreen} />
    <RootStack.Screen name="StudentVerification" component={StudentVerificationScreen} />
    <RootStack.Screen name="Family" component={FamilyScreen} />
    <RootStack.Screen name="Account" component={AccountScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);

export const signedOutAccountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="CodeSignIn" component={CodeSignInScreen} />
    <RootStack.Screen name="ForgotPassword" component={CodeSignInScreen} />
  </RootStack.Group>
);
