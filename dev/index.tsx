import '@expo/metro-runtime';
import { App } from '@sparegryde/client/app/app';
import '@sparegryde/client/global.css';
import { createApiClient } from '@sparegryde/client/services/api/api-client';
import type { Services } from '@sparegryde/client/services/services';
import { getIsOnline } from '@sparegryde/client/stores/network-store';
import { registerRootComponent } from 'expo';
import { adjustableClock, synchronizeClockOffset } from './client/adjustable-clock';
import { DevMenu } from './client/dev-menu/dev-menu';
import { createEmulatorAuthService } from './client/emulator-auth-service';
import { FUNCTIONS_BASE_URL } from './client/emulator-urls';
import { createFakeBilling } from './client/fake-billing';
import { createFakeNotifier } from './client/fake-notifier';

const auth = createEmulatorAuthService();

const services: Services = {
  clock: adjustableClock,
  auth,
  api: createApiClient({ baseUrl: FUNCTIONS_BASE_URL, auth, getIsOnline }),
  billing: createFakeBilling(),
  notifier: createFakeNotifier(),
  legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
};

synchronizeClockOffset();

registerRootComponent(() => (
  <App services={services}>
    <DevMenu />
  </App>
));
