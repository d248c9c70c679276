import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/icon-tile';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';

const FEATURES = [
  { key: 'week', icon: 'calendar-week-outline' },
  { key: 'list', icon: 'shopping-outline' },
  { key: 'prep', icon: 'pot-steam-outline' },
  { key: 'swaps', icon: 'swap-horizontal' },
  { key: 'prices', icon: 'bell-ring-outline' },
  { key: 'savings', icon: 'piggy-bank-outline' },
] as const;

export function PaidFeatureList({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('paywall');
  return (
    <MenuGroup title={title}>
      {FEATURES.map(({ key, icon }) => (
        <MenuRow
          key={key}
          leading={<IconTile icon={icon} tone="primary" />}
          title={t(`features.${key}.title`)}
          subtitle={t(`features.${key}.detail`)}
        />
      ))}
    </MenuGroup>
  );
}
