import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AuthService } from '@sparegryde/client/services/auth/auth-service';
import { createFirebaseAuthService } from '@sparegryde/client/services/auth/firebase-auth-service';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
} from 'firebase/auth';
import { Platform } from 'react-native';
import { PROJECT_ID } from '../addresses';
import { AUTH_EMULATOR_URL } from './emulator-urls';

export function createEmulatorAuthService(): AuthService {
  const firebaseApp = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' });
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const auth = initializeAuth(firebaseApp, { persistence });
  connectAuthEmulator(auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  return createFirebaseAuthService(auth);
}
