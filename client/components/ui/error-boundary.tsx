import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="pot-steam-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

export function ErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <ReactErrorBoundary FallbackComponent={CrashScreen}>{children}</ReactErrorBoundary>;
}
