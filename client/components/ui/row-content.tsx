import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

export const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown instead of an icon tile. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

/** The leading part and the texts that menu, switch and checkbox rows share. */
export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  isDestructive = false,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'primary' : 'neutral'} /> : leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={isDestructive ? 'primary' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
      </View>
    </>
  );
}
