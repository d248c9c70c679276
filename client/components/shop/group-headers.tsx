import { formatPrice } from '@sparegryde/domain/money';
import type { Aisle, StoreId } from '@sparegryde/domain/schemas/store';
import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsCompact } from '../../hooks/use-is-compact';
import type { IconName } from '../ui/icon';
import { IconTile } from '../ui/icon-tile';
import { Text } from '../ui/text';
import { useListView } from './list-context';

interface GroupHeaderProps {
  icon: IconName;
  title: string;
  summary: string;
  isComplete: boolean;
  className?: string;
}

function GroupHeader({
  icon,
  title,
  summary,
  isComplete,
  className,
}: GroupHeaderProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View className={twMerge('flex-row items-center gap-3 px-4 pt-4', className)}>
      <IconTile icon={isComplete ? 'check-bold' : icon} tone={isComplete ? 'success' : 'primary'} />
      <View
        className={
          isCompact ? 'flex-1' : 'flex-1 flex-row flex-wrap items-center justify-between gap-x-2'
        }
      >
        <Text role="heading" variant="subheading" className="shrink">
          {title}
        </Text>
        <Text variant="secondary" isTabular>
          {summary}
        </Text>
      </View>
    </View>
  );
}

export function StoreHeader({ storeId }: { storeId: StoreId }): ReactElement | null {
  const { t } = useTranslation('shop');
  const group = useListView(({ storeGroups }) => {
    const storeGroup = storeGroups.find(({ store }) => store.id === storeId);
    return storeGroup && pick(storeGroup, 'store', 'totals');
  });
  if (!group) return null;

  const { tickedCount, itemCount, totalOre } = group.totals;
  return (
    <GroupHeader
      icon="storefront-outline"
      title={group.store.name}
      summary={`${t('progress', { tickedCount, itemCount })} · ${formatPrice(totalOre)}`}
      isComplete={tickedCount === itemCount}
    />
  );
}

export function OwnItemsHeader(): ReactElement {
  const { t } = useTranslation('shop');
  const counts = useListView(({ ownItems }) => ({
    itemCount: ownItems.length,
    tickedCount: ownItems.filter(({ isTicked }) => isTicked).length,
  }));
  return (
    <GroupHeader
      icon="pencil-outline"
      title={t('ownItem.title')}
      summary={t('progress', counts)}
      isComplete={counts.tickedCount === counts.itemCount}
      className="pb-3"
    />
  );
}

export function AisleHeader({ aisle }: { aisle: Aisle }): ReactElement {
  const { t } = useTranslation('labels');
  return (
    <Text role="heading" variant="label" color="text-muted" className="px-5 pb-2 pt-3">
      {t(`aisles.${aisle}`)}
    </Text>
  );
}
