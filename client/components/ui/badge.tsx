import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: 'regular' | 'large';
  className?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  size = 'regular',
  className,
}: BadgeProps): ReactElement {
  const { color, className: toneClassName } = TONES[tone];
  const isLarge = size === 'large';
  return (
    <View
      className={twMerge(
        'max-w-full flex-row items-center gap-1 self-start rounded-lg',
        isLarge ? 'px-2.5 py-1.5' : 'px-2 py-0.5',
        toneClassName,
        className,
      )}
    >
      {icon && <Icon name={icon} size={isLarge ? 16 : 14} color={color} />}
      <Text variant={isLarge ? 'label' : 'caption'} color={color} className="shrink font-medium">
        {label}
      </Text>
    </View>
  );
}
