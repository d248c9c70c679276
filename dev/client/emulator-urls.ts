import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getAuthEmulatorUrl, getFunctionsUrl, LOOPBACK_HOST } from '../addresses';

/** The emulators run on the computer that serves the bundle. */
function getEmulatorHost(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
}

export const AUTH_EMULATOR_URL = getAuthEmulatorUrl(getEmulatorHost());
export const FUNCTIONS_BASE_URL = getFunctionsUrl(getEmulatorHost());
