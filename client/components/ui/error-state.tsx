import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../services/app-error';
import { getErrorText } from '../../services/error-text';
import { EmptyState } from './empty-state';

interface ErrorStateProps extends PropsWithChildren {
  error: unknown;
  onRetry: () => void;
}

/** Fills a screen that has no cached data to show, whether the device is offline or a load failed. */
export function ErrorState({ error, onRetry, children }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? getErrorText(error) : t('loadFailed')}
      message={isOffline ? t('offline.message') : getErrorText(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}
