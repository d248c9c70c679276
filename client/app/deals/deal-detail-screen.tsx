import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DealDetails } from '../../components/deals/deal-details';
import { EmptyState } from '../../components/ui/empty-state';
import { Screen } from '../../components/ui/screen';
import { dealsResource } from '../../stores/deals-store';
import type { ScreenProps } from '../navigation/root-stack';

export function DealDetailScreen({ navigation, route }: ScreenProps<'DealDetail'>): ReactElement {
  const { t } = useTranslation('deals');
  const weekDeals = dealsResource.useData();
  const deal = weekDeals?.deals.find(({ id }) => id === route.params.dealId);

  return (
    <Screen title={t('detail.title')} hasBackButton>
      {weekDeals && deal ? (
        <DealDetails deal={deal} weekId={weekDeals.weekId} />
      ) : (
        <EmptyState
          icon="tag-off-outline"
          title={t('detail.goneTitle')}
          action={{ label: t('detail.goneAction'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
