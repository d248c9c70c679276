import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import type { Services } from '../services/services';
import { synchronizeNetworkState } from '../stores/network-store';
import { restoreSession, synchronizeSession } from '../stores/session-store';

const FONTS = {
  Roboto_400Regular,
  Roboto_500Medium,
  Roboto_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Returns true once the fonts and the stored state are loaded. Waits for no request. */
export function useStartup(services: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isSessionRestored, setIsSessionRestored] = useState(false);

  useEffect(() => synchronizeNetworkState(), []);

  useEffect(() => {
    void restoreSession().then(() => setIsSessionRestored(true));
  }, []);

  useEffect(
    () => (isSessionRestored ? synchronizeSession(services) : undefined),
    [isSessionRestored, services],
  );

  // The system font is the fallback when a font fails to load.
  return isSessionRestored && (areFontsLoaded || fontError !== null);
}
