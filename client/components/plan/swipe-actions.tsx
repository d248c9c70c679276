import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { TONES } from '../ui/tones';
import type { MealAction } from './use-meal-actions';

interface SwipePanelProps {
  actions: MealAction[];
  /** 0 when the panel is closed and 1 when it is open. */
  progress: SharedValue<number>;
  swipeable: SwipeableMethods;
  className: string;
}

function SwipePanel({ actions, progress, swipeable, className }: SwipePanelProps): ReactElement {
  // A closed panel is transparent, because it would show at the card's rounded corners.
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View aria-hidden style={fadeStyle}>
      <View className={twMerge('grow flex-row gap-2', className)}>
        {actions.map(({ label, icon, tone, onPress }) => (
          <Pressable
            key={tone}
            testID={`swipe-action-${label}`}
            focusable={false}
            onPress={() => {
              swipeable.close();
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
    </Animated.View>
  );
}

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
  return (
    <Swipeable
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={(progress, _translation, swipeable) => (
        <SwipePanel
          actions={leftActions}
          progress={progress}
          swipeable={swipeable}
          className="pr-2"
        />
      )}
      renderRightActions={(progress, _translation, swipeable) => (
        <SwipePanel
          actions={rightActions}
          progress={progress}
          swipeable={swipeable}
          className="pl-2"
        />
      )}
    >
      {children}
    </Swipeable>
  );
}
