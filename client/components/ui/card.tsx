import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { CARD_SHADOW } from '../../theme';

const CARD_CLASSES = 'overflow-hidden rounded-2xl bg-surface p-4';

interface CardProps extends Omit<ViewProps, 'style'> {
  /** Makes the whole card one button, which hides nested controls from screen readers. */
  onPress?: () => void;
}

export function Card({ onPress, className, ...props }: CardProps): ReactElement {
  if (onPress === undefined) {
    return <View className={twMerge(CARD_CLASSES, className)} style={CARD_SHADOW} {...props} />;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={twMerge(CARD_CLASSES, 'active:opacity-70', className)}
      style={CARD_SHADOW}
      {...props}
    />
  );
}
