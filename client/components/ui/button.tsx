import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useColors } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text, type TextColor } from './text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  tonal: { className: 'bg-primary-container', color: 'primary' },
  surface: { className: 'border border-outline bg-surface', color: 'text' },
  text: { className: 'bg-transparent', color: 'primary' },
} satisfies Record<string, { className: string; color: TextColor }>;

const SIZE_CLASSES = { regular: 'min-h-[52px] px-4', small: 'min-h-11 px-3' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={twMerge(
        'flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70',
        SIZE_CLASSES[size],
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={size === 'small' ? 'label' : 'bodyStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
