import { stores } from '@sparegryde/catalog/stores';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResource } from '../../hooks/use-resource';
import { flyerStatusResource } from '../../stores/flyer-status-resource';
import { CheckboxRow } from '../ui/checkbox';
import { MenuGroup } from '../ui/menu-group';
import { Notice } from '../ui/notice';
import type { SettingsFieldsProps } from './settings-fields';

export function StorePicker({ settings, onChange, isDisabled }: SettingsFieldsProps): ReactElement {
  const { t } = useTranslation('household');
  const { data: flyerStatus, error } = useResource(flyerStatusResource);
  const missingStoreIds = flyerStatus?.missingStoreIds ?? [];
  const isEveryFlyerMissing =
    settings.storeIds.length > 0 && settings.storeIds.every((id) => missingStoreIds.includes(id));
  const isStatusUnknown = flyerStatus === null && error !== null;

  return (
    <>
      <MenuGroup footnote={isStatusUnknown ? t('stores.statusUnknown') : undefined}>
        {stores.map(({ id, name }) => {
          const isMissing = missingStoreIds.includes(id);
          return (
            <CheckboxRow
              key={id}
              title={name}
              subtitle={isMissing ? t('stores.noFlyer') : undefined}
              icon={isMissing ? 'tag-off-outline' : 'storefront-outline'}
              iconTone={isMissing ? 'warning' : 'neutral'}
              isChecked={settings.storeIds.includes(id)}
              isDisabled={isDisabled}
              onChange={() => onChange({ storeIds: xor(settings.storeIds, [id]) })}
            />
          );
        })}
      </MenuGroup>
      {isEveryFlyerMissing && <Notice tone="warning" message={t('stores.noFlyerSelected')} />}
    </>
  );
}
