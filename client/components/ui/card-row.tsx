import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Divider } from './divider';

/** Where a row is in its card, which decides its corners and its divider. */
export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One item of a virtualized list whose consecutive rows together form a card. */
export function CardRow({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<RowPosition>): ReactElement {
  return (
    <View
      className={twMerge(
        'mx-4 overflow-hidden bg-surface',
        isFirst && 'rounded-t-2xl',
        isLast && 'rounded-b-2xl',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
