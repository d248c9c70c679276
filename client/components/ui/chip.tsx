import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { playSelectionHaptic } from '../../services/haptics';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle. Without it the chip is a button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** A chip's touch target includes the space above and below it, so rows need no vertical gap. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isDisabled = false,
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'on-primary' : 'text';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={twMerge('max-w-full py-1 active:opacity-70', isDisabled && 'opacity-40')}
    >
      <View
        className={twMerge(
          'min-h-[38px] flex-row items-center gap-1.5 rounded-full px-3.5 py-1',
          isSelected ? 'bg-primary' : 'bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
