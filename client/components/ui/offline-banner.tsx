import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../stores/network-store';
import { Notice } from './notice';

interface OfflineBannerProps {
  /** Says what still works. */
  message?: string;
  className?: string;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ message, className }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation(['common', 'errors']);
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('errors:offline')}
      message={message ?? t('offline.banner')}
      className={className}
    />
  );
}
