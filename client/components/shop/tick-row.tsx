import { isComplete } from '@sparegryde/domain/shopping/list-view';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsCompact } from '../../hooks/use-is-compact';
import { playSelectionHaptic, playSuccessHaptic } from '../../services/haptics';
import { CardRow, type RowPosition } from '../ui/card-row';
import { CheckMark } from '../ui/checkbox';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { useOpenList } from './list-context';

interface TickRowProps extends PropsWithChildren {
  name: string;
  /** Everything else that the row shows, for screen readers. */
  description: string;
  price?: ReactNode;
  isTicked: boolean;
  position: RowPosition;
  detailsLabel: string;
  onToggle: () => void;
  onOpenDetails: () => void;
}

/** The whole row is the tick box. Its height must not depend on `isTicked`. */
export function TickRow({
  name,
  description,
  price,
  isTicked,
  position,
  detailsLabel,
  onToggle,
  onOpenDetails,
  children,
}: TickRowProps): ReactElement {
  const { getView } = useOpenList();
  const isCompact = useIsCompact();

  function toggleTick(): void {
    onToggle();
    if (isComplete(getView().totals)) playSuccessHaptic();
    else playSelectionHaptic();
  }

  return (
    <CardRow {...position}>
      <View className="flex-row items-center">
        <Pressable
          role="checkbox"
          aria-label={name}
          aria-checked={isTicked}
          accessibilityHint={description}
          onPress={toggleTick}
          onLongPress={onOpenDetails}
          className="min-h-[60px] flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 active:opacity-60"
        >
          <CheckMark isChecked={isTicked} />
          <View className="flex-1">
            <View
              className={twMerge(
                'flex-row items-baseline justify-between gap-x-2',
                isCompact && 'flex-wrap',
              )}
            >
              <Text
                variant="bodyStrong"
                color={isTicked ? 'text-muted' : 'text'}
                className={isTicked ? 'shrink line-through' : 'shrink no-underline'}
              >
                {name}
              </Text>
              {price}
            </View>
            {children}
          </View>
        </Pressable>
        <IconButton
          variant="plain"
          icon="dots-vertical"
          label={detailsLabel}
          onPress={onOpenDetails}
        />
      </View>
    </CardRow>
  );
}
