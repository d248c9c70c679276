import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LockedState } from '../ui/locked-state';

export function PaywallTeaser(): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <View className="py-3">
      <LockedState
        icon="calendar-star"
        title={t('teaser.title')}
        benefits={[t('teaser.meals'), t('teaser.list'), t('teaser.swaps')]}
      />
    </View>
  );
}
