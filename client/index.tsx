import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@sparegryde/domain/clock';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import './global.css';
import { App } from './app/app';
import { parseConfig } from './config';
import { createApiClient } from './services/api/api-client';
import { createFirebaseAuthService } from './services/auth/firebase-auth-service';
import { createUnconnectedBilling } from './services/billing/unconnected-billing';
import { createLocalNotifier } from './services/notifier/local-notifier';
import { registerPriceAlertTask } from './services/price-alerts/price-alert-task';
import type { Services } from './services/services';
import { getIsOnline } from './stores/network-store';

const config = parseConfig(Constants.expoConfig?.extra);

const firebaseApp = initializeApp({
  apiKey: config.FIREBASE_API_KEY,
  projectId: config.FIREBASE_PROJECT_ID,
  appId: config.FIREBASE_APP_ID,
});
const auth = createFirebaseAuthService(
  initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) }),
);

const services: Services = {
  clock: systemClock,
  auth,
  api: createApiClient({ baseUrl: config.FUNCTIONS_BASE_URL, auth, getIsOnline }),
  billing: createUnconnectedBilling(),
  notifier: createLocalNotifier(),
  legalUrls: { terms: config.TERMS_URL, privacy: config.PRIVACY_URL },
};

registerPriceAlertTask(services);
registerRootComponent(() => <App services={services} />);
