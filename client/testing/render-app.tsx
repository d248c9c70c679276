import { render } from '@testing-library/react-native';
import { App } from '../app/app';
import { unloadUserStores } from '../stores/user-store';
import type { FakeServices } from './fake-services';

/** Starts the whole app from what AsyncStorage holds, as a cold start does. */
export async function renderApp(services: FakeServices): Promise<void> {
  unloadUserStores();
  await render(<App services={services} />);
}
