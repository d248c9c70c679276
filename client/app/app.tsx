import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from '../components/ui/error-boundary';
import { useResumeEffect } from '../hooks/use-resume-effect';
import { usePreferredColorScheme } from '../hooks/use-theme';
import { applyPreferredLanguage } from '../locales/i18n';
import { PALETTES } from '../theme';
import { AppProviders, type AppProps } from './app-providers';
import { RootNavigator } from './navigation/root-navigator';
import { useStartup } from './use-startup';

void SplashScreen.preventAutoHideAsync();

/** `children` are drawn over the screens, with access to the services and the theme. */
export function App({ services, children }: AppProps): ReactElement | null {
  const isReady = useStartup(services);
  const colorScheme = usePreferredColorScheme();

  // Android keeps the app running while the user changes the system language.
  useResumeEffect(applyPreferredLanguage);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      {children}
    </AppProviders>
  );
}
