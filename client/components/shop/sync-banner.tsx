import { getListId } from '@sparegryde/domain/schemas/shopping-list';
import compact from 'lodash/compact';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsOnline } from '../../stores/network-store';
import { useChangeQueueStore, useSyncStatusStore } from '../../stores/shopping-stores';
import { CARD_SHADOW } from '../../theme';
import { Icon, type IconName } from '../ui/icon';
import { Text } from '../ui/text';
import { TONES, type Tone } from '../ui/tones';
import { useOpenList } from './list-context';

/** A change that is sent faster than this shows no banner, which would only flicker. */
const SYNCING_DELAY_MS = 600;

interface BannerProps {
  icon: IconName;
  tone: Tone;
  parts: (string | false)[];
}

function Banner({ icon, tone, parts }: BannerProps): ReactElement {
  const { color, className } = TONES[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={CARD_SHADOW}
      className={twMerge('flex-row items-center gap-2 rounded-xl px-3.5 py-2.5', className)}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4} className="shrink">
        {compact(parts).join(' · ')}
      </Text>
    </View>
  );
}

function SyncingBanner({ pendingText }: { pendingText: string }): ReactElement | null {
  const { t } = useTranslation('shop');
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SYNCING_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isVisible ? (
    <Banner icon="sync" tone="neutral" parts={[t('sync.syncing'), pendingText]} />
  ) : null;
}

/** Shows offline, pending or syncing, and nothing while the list is up to date. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation(['shop', 'errors']);
  const listId = getListId(useOpenList().address);
  const isOnline = useIsOnline();
  const pendingCount = useChangeQueueStore(({ queuedChanges }) => queuedChanges.length);
  const hasSendFailed = useSyncStatusStore(({ sendError }) => sendError !== null);
  const hasPollFailed = useSyncStatusStore(({ pollErrors }) => Boolean(pollErrors[listId]));
  const pendingText = pendingCount > 0 && t('sync.pending', { count: pendingCount });

  if (!isOnline) {
    const parts = [t('errors:offline'), pendingText || t('sync.offline')];
    return <Banner icon="cloud-off-outline" tone="warning" parts={parts} />;
  }
  if (pendingText ? hasSendFailed : hasPollFailed) {
    return (
      <Banner
        icon="cloud-alert-outline"
        tone="warning"
        parts={[t('sync.unreachable'), pendingText]}
      />
    );
  }
  return pendingText ? <SyncingBanner pendingText={pendingText} /> : null;
}
