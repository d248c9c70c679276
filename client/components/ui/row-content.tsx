import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useHasIconSpace } from '../../hooks/use-has-icon-space';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tones';

export const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Shown instead of an icon tile. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

/** The leading part and the texts that menu, switch and checkbox rows share. */
export function RowContent({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  isDestructive = false,
}: RowContentProps): ReactElement {
  const hasIconSpace = useHasIconSpace();
  return (
    <>
      {icon && hasIconSpace && <IconTile icon={icon} tone={isDestructive ? 'primary' : iconTone} />}
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={isDestructive ? 'primary' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
      </View>
    </>
  );
}
