import { DAY_INDEXES } from '@sparegryde/domain/week';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useDayNames } from '../../hooks/use-day-names';
import { useIsCompact } from '../../hooks/use-is-compact';
import { playSelectionHaptic } from '../../services/haptics';
import { Text } from '../ui/text';

interface DayToggleRowProps {
  /** Precedes each day's name for screen readers. */
  label: string;
  selectedDays: readonly number[];
  onToggle: (dayIndex: number) => void;
}

export function DayToggleRow({ label, selectedDays, onToggle }: DayToggleRowProps): ReactElement {
  const { getDayLabel, getShortDayLabel } = useDayNames();
  // Reaching into the page padding keeps each target 44 points wide on a 320-point screen.
  const marginClassName = useIsCompact() ? '-mx-2.5' : '-mx-0.5';
  return (
    <View className={twMerge('flex-row', marginClassName)}>
      {DAY_INDEXES.map((dayIndex) => {
        const isSelected = selectedDays.includes(dayIndex);
        return (
          <Pressable
            key={dayIndex}
            role="checkbox"
            aria-label={`${label}, ${getDayLabel(dayIndex)}`}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onToggle(dayIndex);
            }}
            className="flex-1 px-0.5 active:opacity-70"
          >
            <View
              className={twMerge(
                'min-h-11 items-center justify-center rounded-xl',
                isSelected ? 'bg-primary' : 'bg-surface',
              )}
            >
              <Text
                variant="label"
                color={isSelected ? 'on-primary' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {getShortDayLabel(dayIndex)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
