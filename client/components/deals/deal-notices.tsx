import { useNavigation } from '@react-navigation/native';
import { getStore } from '@sparegryde/catalog/stores';
import type { StoreId } from '@sparegryde/domain/schemas/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatList } from '../../locales/list-format';
import { useIsOnline } from '../../stores/network-store';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { OfflineBanner } from '../ui/offline-banner';

interface DealNoticesProps {
  missingStoreIds: readonly StoreId[];
  lockedPriceCount: number;
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

const NOTICE_CLASSES = 'mx-4 mb-2';

export function DealNotices(props: DealNoticesProps): ReactElement {
  const { missingStoreIds, lockedPriceCount, hasRefreshFailed, onRetry } = props;
  const { t } = useTranslation(['deals', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const missingStoreNames = missingStoreIds.map((storeId) => getStore(storeId).name);

  return (
    <>
      <OfflineBanner className={NOTICE_CLASSES} />
      {isOnline && hasRefreshFailed && (
        <Notice
          tone="warning"
          message={t('refreshFailed')}
          action={{ label: t('common:retry'), onPress: onRetry }}
          className={NOTICE_CLASSES}
        />
      )}
      {missingStoreNames.length > 0 && (
        <Notice
          message={t('missingStores', { stores: formatList(missingStoreNames) })}
          className={NOTICE_CLASSES}
        />
      )}
      {lockedPriceCount > 0 && (
        <Button
          variant="tonal"
          size="small"
          icon="lock-outline"
          label={t('lockedPrices', { count: lockedPriceCount })}
          onPress={() => navigation.navigate('Paywall')}
          className={NOTICE_CLASSES}
        />
      )}
    </>
  );
}
