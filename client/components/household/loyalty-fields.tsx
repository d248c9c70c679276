import { stores } from '@sparegryde/catalog/stores';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPaid } from '../../stores/profile-store';
import { MenuGroup } from '../ui/menu-group';
import { SwitchRow } from '../ui/switch-row';
import type { SettingsFieldsProps } from './settings-fields';

export function LoyaltyFields({
  settings,
  onChange,
  isDisabled,
}: SettingsFieldsProps): ReactElement | null {
  const { t } = useTranslation('household');
  const isPaid = useIsPaid();
  const storesWithApp = stores.filter(
    (store) => store.loyaltyAppName !== null && settings.storeIds.includes(store.id),
  );
  if (storesWithApp.length === 0) return null;

  return (
    <MenuGroup
      title={t('loyalty.title')}
      footnote={t(isPaid ? 'loyalty.hint' : 'loyalty.freeHint')}
    >
      {storesWithApp.map(({ id, name, loyaltyAppName }) => (
        <SwitchRow
          key={id}
          title={loyaltyAppName ?? name}
          subtitle={loyaltyAppName?.includes(name) ? undefined : name}
          value={settings.loyaltyStoreIds.includes(id)}
          isDisabled={isDisabled}
          onChange={() => onChange({ loyaltyStoreIds: xor(settings.loyaltyStoreIds, [id]) })}
        />
      ))}
    </MenuGroup>
  );
}
