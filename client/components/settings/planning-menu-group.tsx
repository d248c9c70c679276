import { useNavigation } from '@react-navigation/native';
import { getStore } from '@sparegryde/catalog/stores';
import { formatWholePrice } from '@sparegryde/domain/money';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHousehold } from '../../hooks/use-household';
import { formatList } from '../../locales/list-format';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';

/** The rows that open the editors of the planning settings, each with its current values. */
export function PlanningMenuGroup({ hasPersonsRow }: { hasPersonsRow: boolean }): ReactElement {
  const { t } = useTranslation(['settings', 'household']);
  const navigation = useNavigation();
  const { settings, persons } = useHousehold();

  return (
    <MenuGroup title={t('mealPlan')}>
      {hasPersonsRow && (
        <MenuRow
          icon="account-group-outline"
          title={t('household')}
          subtitle={formatList(persons.map((person) => person.name))}
          onPress={() => navigation.navigate('HouseholdSettings')}
        />
      )}
      <MenuRow
        icon="storefront-outline"
        title={t('stores')}
        subtitle={formatList(settings.storeIds.map((storeId) => getStore(storeId).name))}
        onPress={() => navigation.navigate('StoreSettings')}
      />
      <MenuRow
        icon="cart-outline"
        title={t('shopping')}
        subtitle={[
          t(`household:shoppingDay.${settings.shoppingDay}`),
          t('household:storeCap.value', { count: settings.maxStoreCount }),
        ].join(' · ')}
        onPress={() => navigation.navigate('ShoppingSettings')}
      />
      <MenuRow
        icon="piggy-bank-outline"
        title={t('budget')}
        subtitle={compact([
          t('weeklyBudget', { amount: formatWholePrice(settings.weeklyBudgetOre) }),
          settings.isStudent && t('household:student.title'),
        ]).join(' · ')}
        onPress={() => navigation.navigate('BudgetSettings')}
      />
    </MenuGroup>
  );
}
