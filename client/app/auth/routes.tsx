import { RootStack } from '../navigation/root-stack';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
};

export const authScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="SignUp" component={SignUpScreen} />
  </RootStack.Group>
);
