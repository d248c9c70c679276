import { RootStack } from '../navigation/root-stack';
import { TemporaryScreen } from '../navigation/temporary-screen';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
};

export const authScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SignIn" component={TemporaryScreen} />
    <RootStack.Screen name="SignUp" component={TemporaryScreen} />
  </RootStack.Group>
);
