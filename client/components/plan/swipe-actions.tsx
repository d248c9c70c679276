import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { twMerge } from 'tailwind-merge';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { TONES } from '../ui/tones';
import type { MealAction } from './use-meal-actions';

interface SwipeActionsProps extends PropsWithChildren {
  leftActions: MealAction[];
  rightActions: MealAction[];
}

/** Screen readers skip the panels, because every action also has a button on the card. */
export function SwipeActions({
  leftActions,
  rightActions,
  children,
}: SwipeActionsProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function renderPanel(actions: MealAction[], className: string): ReactElement {
    return (
      <View aria-hidden className={twMerge('flex-row gap-2', className)}>
        {actions.map(({ label, icon, tone, onPress }) => (
          <Pressable
            key={tone}
            testID={`swipe-action-${label}`}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
            className={twMerge(
              'w-[72px] items-center justify-center gap-1 rounded-2xl active:opacity-70',
              TONES[tone].className,
            )}
          >
            <Icon name={icon} size={24} color={TONES[tone].color} />
            <Text variant="label" color={TONES[tone].color} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => renderPanel(leftActions, 'pr-2')}
      renderRightActions={() => renderPanel(rightActions, 'pl-2')}
    >
      {children}
    </Swipeable>
  );
}
