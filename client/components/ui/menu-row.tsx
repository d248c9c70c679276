import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './icon';
import { ROW_CLASSES, RowContent, type RowContentProps } from './row-content';

interface MenuRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function MenuRow({ onPress, trailing, ...content }: MenuRowProps): ReactElement {
  if (onPress === undefined) {
    return (
      <View className={ROW_CLASSES}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      onPress={() => onPress()}
      className={twMerge(ROW_CLASSES, 'active:bg-surface-muted')}
    >
      <RowContent {...content} />
      {trailing ?? <Icon name="chevron-right" color="text-muted" />}
    </Pressable>
  );
}
