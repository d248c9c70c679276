import { useNavigation } from '@react-navigation/native';
import { ingredientMap } from '@sparegryde/catalog/ingredients';
import type { PlanWeek } from '@sparegryde/domain/api/plan';
import type { Restriction } from '@sparegryde/domain/schemas/plan-notice';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalizedText } from '../../hooks/use-language';
import { useProfile } from '../../stores/profile-store';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import type { RowContentProps } from '../ui/row-content';

const MAX_RESTRICTION_COUNT = 3;

function RestrictionRow({ restriction }: { restriction: Restriction }): ReactElement {
  const { t } = useTranslation(['plan', 'labels']);
  const navigation = useNavigation();
  const localize = useLocalizedText();

  function describeRestriction(): RowContentProps {
    switch (restriction.kind) {
      case 'goal':
        return {
          icon: 'target',
          title: t(`labels:goals.${restriction.goal}`),
          subtitle: t('infeasible.goal'),
        };
      case 'allergen':
        return {
          icon: 'alert-outline',
          title: t(`labels:allergens.${restriction.allergen}`),
          subtitle: t('infeasible.allergen'),
        };
      case 'ingredient': {
        const name = ingredientMap.get(restriction.ingredientId)?.name;
        const title = name ? localize(name) : restriction.ingredientId;
        return { icon: 'food-off-outline', title, subtitle: t('infeasible.ingredient') };
      }
      case 'hidden-dishes':
        return {
          icon: 'eye-off-outline',
          title: t('infeasible.hiddenDishes'),
          subtitle: t('infeasible.hiddenDishesHint'),
        };
    }
  }

  const routeName = restriction.kind === 'hidden-dishes' ? 'DishPreferences' : 'HouseholdSettings';
  return <MenuRow {...describeRestriction()} onPress={() => navigation.navigate(routeName)} />;
}

interface UnplannedWeekProps {
  week: PlanWeek;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Says why a week has no plan, and what to do about it. */
export function UnplannedWeek({ week, isRefreshing, onRefresh }: UnplannedWeekProps): ReactElement {
  const { t } = useTranslation(['plan', 'errors', 'common']);
  const navigation = useNavigation();
  const { isHouseholdOwner } = useProfile();

  if (week.state === 'no-offers') {
    return (
      <EmptyState
        icon="newspaper-variant-outline"
        title={t('errors:no-offers')}
        message={t('noOffers.message')}
        action={{
          label: t('common:retry'),
          icon: 'refresh',
          isLoading: isRefreshing,
          onPress: onRefresh,
        }}
      >
        {isHouseholdOwner && (
          <Button
            variant="text"
            label={t('noOffers.stores')}
            onPress={() => navigation.navigate('StoreSettings')}
          />
        )}
      </EmptyState>
    );
  }
  // An allergy is rarely a choice, so the other restrictions are suggested first.
  const restrictions = sortBy(week.blockingRestrictions, ({ kind }) => kind === 'allergen').slice(
    0,
    MAX_RESTRICTION_COUNT,
  );
  const hasRestrictions = restrictions.length > 0;
  return (
    <EmptyState
      icon="tune-variant"
      title={t('infeasible.title')}
      message={t(hasRestrictions ? 'infeasible.message' : 'infeasible.generalMessage')}
      action={
        hasRestrictions
          ? undefined
          : { label: t('infeasible.edit'), onPress: () => navigation.navigate('HouseholdSettings') }
      }
    >
      {hasRestrictions && (
        <MenuGroup className="-mx-4 mt-3 self-stretch">
          {restrictions.map((restriction) => (
            <RestrictionRow key={JSON.stringify(restriction)} restriction={restriction} />
          ))}
        </MenuGroup>
      )}
    </EmptyState>
  );
}
