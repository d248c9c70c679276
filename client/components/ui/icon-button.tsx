import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import type { ColorToken } from '../../theme';
import { Icon, type IconName } from './icon';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'primary' },
  primary: { className: 'bg-primary', color: 'on-primary' },
  tonal: { className: 'bg-primary-container', color: 'primary' },
  plain: { className: 'bg-transparent', color: 'text-muted' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  isSelected?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
  isSelected,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={twMerge(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        VARIANTS[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={24} color={VARIANTS[variant].color} />
    </Pressable>
  );
}
