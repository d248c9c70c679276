import clamp from 'lodash/clamp';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { playSelectionHaptic } from '../../services/haptics';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps {
  /** Names the value for screen readers: the buttons are `Decrease <label>` and `Increase <label>`. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
  /** Replaces the number between the buttons. */
  children?: ReactNode;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  isDisabled = false,
  children,
}: StepperProps): ReactElement {
  const { t } = useTranslation();

  function changeValue(difference: number): void {
    playSelectionHaptic();
    onChange(clamp(value + difference, min, max));
  }

  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        variant="tonal"
        icon="minus"
        label={t('decrease', { label })}
        isDisabled={isDisabled || value <= min}
        onPress={() => changeValue(-step)}
      />
      {children ?? (
        <Text variant="subheading" isTabular aria-live="polite" className="min-w-9 text-center">
          {value}
        </Text>
      )}
      <IconButton
        variant="tonal"
        icon="plus"
        label={t('increase', { label })}
        isDisabled={isDisabled || value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}
