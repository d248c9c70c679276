import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BudgetFields } from '../../components/household/budget-fields';
import { LoyaltyFields } from '../../components/household/loyalty-fields';
import { ShoppingFields } from '../../components/household/shopping-fields';
import { StorePicker } from '../../components/household/store-picker';
import { SettingsEditor } from '../../components/settings/settings-editor';
import { useProfile } from '../../stores/profile-store';

export function StoreSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SettingsEditor
      title={t('stores')}
      renderFields={(props) => (
        <>
          <StorePicker {...props} />
          <LoyaltyFields {...props} />
        </>
      )}
    />
  );
}

export function ShoppingSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SettingsEditor title={t('shopping')} renderFields={(props) => <ShoppingFields {...props} />} />
  );
}

export function BudgetSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { persons } = useProfile();
  return (
    <SettingsEditor
      title={t('budget')}
      renderFields={(props) => <BudgetFields {...props} persons={persons} />}
    />
  );
}
