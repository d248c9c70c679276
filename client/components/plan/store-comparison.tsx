import { useNavigation } from '@react-navigation/native';
import { compareStoreCountsEndpoint } from '@sparegryde/domain/api/plan';
import { formatWholePrice } from '@sparegryde/domain/money';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../hooks/use-request';
import { getErrorText } from '../../services/error-text';
import { useServices } from '../../services/services';
import { useIsPaid, useProfile } from '../../stores/profile-store';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import { Notice } from '../ui/notice';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';
import { Text } from '../ui/text';
import { PriceChangeBadge } from './price-change-badge';
import { formatStoreNames } from './use-notice-text';

const OPTION_ICONS = { oneFewer: 'store-minus-outline', oneMore: 'store-plus-outline' } as const;

export function StoreComparison({ plan }: { plan: WeekPlan }): ReactElement {
  const { t } = useTranslation(['reasons', 'common']);
  const navigation = useNavigation();
  const { api } = useServices();
  const { isHouseholdOwner } = useProfile();
  const isPaid = useIsPaid();
  const { weekId } = plan;
  const { data, error, retry } = useRequest(
    useCallback(
      async () => (isPaid ? api.call(compareStoreCountsEndpoint, { weekId }) : null),
      [api, isPaid, weekId],
    ),
  );

  function renderOption(name: keyof typeof OPTION_ICONS): ReactElement | null {
    const option = data?.[name];
    if (!option) return null;
    return (
      <MenuRow
        icon={OPTION_ICONS[name]}
        title={t(`stores.${name}`)}
        subtitle={formatStoreNames(option.storeIds)}
        trailing={<PriceChangeBadge changeOre={option.totalChangeOre} />}
      />
    );
  }

  return (
    <MenuGroup title={t('stores.title')} footnote={isPaid ? t('stores.footnote') : undefined}>
      <MenuRow
        icon="store-outline"
        title={t('stores.current')}
        subtitle={formatStoreNames(plan.storeIds)}
        trailing={
          <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={1.5}>
            {formatWholePrice(plan.totalOre)}
          </Text>
        }
      />
      {!isPaid && (
        <MenuRow
          icon="lock-outline"
          title={t('stores.locked')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {isPaid && data === null && error === null && (
        <SkeletonGroup className="p-4">
          <Skeleton className="h-10" />
        </SkeletonGroup>
      )}
      {error !== null && (
        <Notice
          message={getErrorText(error)}
          action={{ label: t('common:retry'), onPress: retry }}
          className="m-3"
        />
      )}
      {renderOption('oneFewer')}
      {renderOption('oneMore')}
      {isHouseholdOwner && (
        <MenuRow
          icon="tune-variant"
          title={t('stores.change')}
          onPress={() => navigation.navigate('ShoppingSettings')}
        />
      )}
    </MenuGroup>
  );
}
