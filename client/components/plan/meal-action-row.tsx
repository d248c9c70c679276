import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsCompact } from '../../hooks/use-is-compact';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { TONES } from '../ui/tones';
import type { MealActions } from './use-meal-actions';

export function MealActionRow({ actions }: { actions: MealActions }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View className="flex-row flex-wrap border-t border-surface-muted px-1">
      {Object.entries(actions).map(([key, action]) => {
        const color = action.isSelected ? TONES[action.tone].color : 'text-muted';
        return (
          <Pressable
            key={key}
            role="button"
            aria-label={action.accessibilityLabel}
            aria-selected={action.isSelected}
            onPress={() => action.onPress()}
            className={twMerge(
              'min-h-11 grow items-center justify-center px-1 active:opacity-60',
              isCompact ? 'py-1.5' : 'flex-row gap-1',
            )}
          >
            <Icon name={action.icon} size={20} color={color} />
            <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
              {action.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
