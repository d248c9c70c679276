import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Profile } from '@sparegryde/domain/api/profile';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { AppProviders } from '../app/app-providers';
import { useNetworkStore } from '../stores/network-store';
import { ProfileContext, profileResource } from '../stores/profile-store';
import { useSessionStore } from '../stores/session-store';
import { loadUserStores } from '../stores/user-store';
import { createFakeServices, type FakeServices } from './fake-services';
import { buildProfile } from './profile-builder';

const Stack = createNativeStackNavigator();

interface RenderScreenOptions {
  services?: FakeServices;
  /** Null renders the screen signed out. */
  profile?: Profile | null;
  params?: object;
  /** Fills stores and caches after the user's stores are loaded and before the first render. */
  seedStores?: () => void;
}

interface RenderedScreen {
  services: FakeServices;
  /** Receives the name and params of each route that the screen navigates to. */
  onNavigate: jest.Mock<void, [string, object | undefined]>;
  onGoBack: jest.Mock<void, []>;
}

function ProfileProvider({ children }: PropsWithChildren): ReactElement {
  return <ProfileContext value={profileResource.useData()}>{children}</ProfileContext>;
}

/** Puts the stores in the state that they have after `profile`'s user has signed in. */
export async function seedSession(profile: Profile): Promise<void> {
  await loadUserStores(profile.userId);
  useSessionStore.setState({ user: { id: profile.userId, email: profile.email } });
  profileResource.setData(profile);
}

/** Renders `component` as the only screen of a stack, inside the app's providers. */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  options: RenderScreenOptions = {},
): Promise<RenderedScreen> {
  const { services = createFakeServices(), profile = buildProfile(), params, seedStores } = options;
  const onNavigate = jest.fn();
  const onGoBack = jest.fn();

  function recordAction({ type, payload }: NavigationAction): void {
    if (type === 'GO_BACK') onGoBack();
    else if (payload && 'name' in payload) {
      onNavigate(payload.name, 'params' in payload ? payload.params : undefined);
    }
  }

  if (profile !== null) await seedSession(profile);
  seedStores?.();
  await render(
    <AppProviders services={services}>
      <ProfileProvider>
        <NavigationContainer onUnhandledAction={recordAction}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="ScreenUnderTest"
              component={component as ComponentType}
              initialParams={params}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </ProfileProvider>
    </AppProviders>,
  );
  return { services, onNavigate, onGoBack };
}

export async function setIsOnline(isOnline: boolean): Promise<void> {
  await act(async () => useNetworkStore.setState({ isOnline }));
}
