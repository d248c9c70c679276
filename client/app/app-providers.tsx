import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeScope } from '../components/ui/theme-scope';
import { ToastHost } from '../components/ui/toast-host';
import { i18n } from '../locales/i18n';
import { ServicesContext, type Services } from '../services/services';

export interface AppProps extends PropsWithChildren {
  services: Services;
}

export function AppProviders({ services, children }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <ThemeScope>
              {children}
              <ToastHost />
            </ThemeScope>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
