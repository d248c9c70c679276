import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './text';

export interface SectionProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
  className?: string;
}

export function Section({ title, footnote, className, children }: SectionProps): ReactElement {
  return (
    <View className={twMerge('gap-2', title !== undefined && 'pt-1', className)}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="text-muted" className="px-1">
          {title}
        </Text>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="caption" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}
