import { ingredientMap } from '@sparegryde/catalog/ingredients';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertForm } from '../../components/price-alerts/alert-form';
import { IngredientPicker } from '../../components/price-alerts/ingredient-picker';
import { LockedAlerts } from '../../components/price-alerts/locked-alerts';
import { ErrorState } from '../../components/ui/error-state';
import { ListSkeleton } from '../../components/ui/list-skeleton';
import { Screen } from '../../components/ui/screen';
import { useResource } from '../../hooks/use-resource';
import { priceAlertsResource } from '../../stores/price-alert-resources';
import { useIsPaid } from '../../stores/profile-store';
import type { ScreenProps } from '../navigation/root-stack';

/** Starts with a search when `ingredientId` is not given. */
function PriceAlertEditor({ ingredientId }: { ingredientId?: string }): ReactElement {
  const { t } = useTranslation('me');
  const { data, error, isLoading, refresh } = useResource(priceAlertsResource);
  const [pickedId, setPickedId] = useState<string | null>(null);
  const ingredient = ingredientMap.get(pickedId ?? ingredientId ?? '');

  if (data === null) {
    return (
      <Screen title={t('editor.title')} hasBackButton>
        {isLoading ? <ListSkeleton rowCount={3} /> : <ErrorState error={error} onRetry={refresh} />}
      </Screen>
    );
  }
  if (ingredient === undefined) {
    const followedIds = data.alerts.map((alert) => alert.ingredientId);
    return <IngredientPicker followedIds={followedIds} onSelect={setPickedId} />;
  }
  return (
    <AlertForm
      ingredient={ingredient}
      alert={data.alerts.find((alert) => alert.ingredientId === ingredient.id)}
      onChangeIngredient={pickedId === null ? undefined : () => setPickedId(null)}
    />
  );
}

export function PriceAlertEditorScreen({ route }: ScreenProps<'PriceAlertEditor'>): ReactElement {
  const { ingredientId } = route.params;
  if (!useIsPaid()) return <LockedAlerts />;
  // A tapped notification can change the params of an open editor, which must reset its form.
  return <PriceAlertEditor key={ingredientId} ingredientId={ingredientId} />;
}
