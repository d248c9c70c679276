import { NavigationContainer } from '@react-navigation/native';
import type { Profile } from '@sparegryde/domain/api/profile';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { PasswordSheet } from '../../components/account/password-sheet';
import { useResumeEffect } from '../../hooks/use-resume-effect';
import { useServices } from '../../services/services';
import { ProfileContext, profileResource } from '../../stores/profile-store';
import { useSessionUser } from '../../stores/session-store';
import { accountScreens, signedOutAccountScreens } from '../account/routes';
import { authScreens } from '../auth/routes';
import { dealsScreens } from '../deals/routes';
import { meScreens } from '../me/routes';
import { onboardingScreens } from '../onboarding/routes';
import { planScreens } from '../plan/routes';
import { prepScreens } from '../prep/routes';
import { settingsScreens } from '../settings/routes';
import { shopScreens } from '../shop/routes';
import { ProfileLoadingScreen } from './profile-loading-screen';
import { navigationRef, RootStack } from './root-stack';
import { TabNavigator } from './tab-navigator';
import { useNavigationTheme } from './use-navigation-theme';

/** The first screen of each stage is its initial route. */
const SCREENS_BY_STAGE = {
  signedOut: (
    <>
      {authScreens}
      {signedOutAccountScreens}
    </>
  ),
  loadingProfile: <RootStack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />,
  onboarding: (
    <>
      {onboardingScreens}
      {accountScreens}
    </>
  ),
  ready: (
    <>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {planScreens}
      {dealsScreens}
      {shopScreens}
      {prepScreens}
      {meScreens}
      {settingsScreens}
      {accountScreens}
    </>
  ),
};

function getStage(isSignedIn: boolean, profile: Profile | null): keyof typeof SCREENS_BY_STAGE {
  if (!isSignedIn) return 'signedOut';
  if (profile === null) return 'loadingProfile';
  return profile.settings === null ? 'onboarding' : 'ready';
}

export function RootNavigator(): ReactElement {
  const { api } = useServices();
  const userId = useSessionUser()?.id;
  const profile = profileResource.useData();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const stage = getStage(userId !== undefined, profile);

  useEffect(() => {
    if (userId !== undefined) void profileResource.refresh(api);
  }, [api, userId]);

  useResumeEffect(() => {
    if (userId !== undefined) void profileResource.refresh(api);
  });

  return (
    <ProfileContext value={profile}>
      <NavigationContainer ref={navigationRef} theme={theme}>
        <RootStack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          {/* The key closes the screens that two stages share when the stage changes. */}
          <RootStack.Group navigationKey={stage}>{SCREENS_BY_STAGE[stage]}</RootStack.Group>
        </RootStack.Navigator>
      </NavigationContainer>
      {profile !== null && <PasswordSheet />}
    </ProfileContext>
  );
}
