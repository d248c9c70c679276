import type { PrepStep } from '@sparegryde/domain/prep/prep-steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDishFormat } from '../dish/use-dish-format';
import { Badge } from '../ui/badge';
import { Text } from '../ui/text';
import { usePrepTexts } from './prep-texts';
import { StepImage } from './step-image';

interface StepRowProps {
  step: PrepStep;
  /** When the step starts. */
  time: string;
  /** Cuts the step's text short. */
  maxLineCount?: number;
}

export function StepRow({ step, time, maxLineCount }: StepRowProps): ReactElement {
  const { formatDuration } = useDishFormat();
  const { getDishName, getStepText, getEquipmentName } = usePrepTexts();
  const hasTimerBadge = step.passiveMin > 0 && maxLineCount === undefined;
  return (
    <View accessible className="flex-row gap-3 px-4 py-3">
      <View className="min-w-10 items-center gap-1">
        <StepImage step={step} size={32} />
        <Text variant="caption" isTabular>
          {time}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" color="primary" numberOfLines={maxLineCount}>
          {getDishName(step)}
        </Text>
        <Text variant="secondary" color="text" numberOfLines={maxLineCount}>
          {getStepText(step)}
        </Text>
        {hasTimerBadge && (
          <Badge
            icon="timer-outline"
            className="mt-1"
            label={`${formatDuration(step.passiveMin)} · ${getEquipmentName(step)}`}
          />
        )}
      </View>
    </View>
  );
}
