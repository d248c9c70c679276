import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { playSelectionHaptic } from '../../services/haptics';
import { Text } from './text';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  className?: string;
}

/** Segments wrap onto a second row when their labels do not fit on one. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={twMerge(
        'flex-row flex-wrap rounded-xl bg-surface px-1',
        isDisabled && 'opacity-60',
        className,
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="grow py-1 active:opacity-70"
          >
            <View
              className={twMerge(
                'min-h-[38px] items-center justify-center rounded-lg px-2',
                isSelected ? 'bg-primary' : 'bg-transparent',
              )}
            >
              <Text variant="label" color={isSelected ? 'on-primary' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
