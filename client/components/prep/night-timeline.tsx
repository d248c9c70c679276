import type { NightOverview } from '@sparegryde/domain/prep/night-overview';
import { getPrepStep, listPrepSteps, type PrepStep } from '@sparegryde/domain/prep/prep-steps';
import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { MenuGroup } from '../ui/menu-group';
import { Text } from '../ui/text';
import { StepImage } from './step-image';
import { StepRow } from './step-row';

const HANDS_ON_CLASSES = 'bg-primary';
const WAITING_CLASSES = 'bg-primary-container';

interface TimedStep {
  step: PrepStep;
  startMin: number;
}

/** Formats minutes from the start as `1:05`. */
function formatOffset(offsetMin: number): string {
  return `${Math.floor(offsetMin / 60)}:${String(offsetMin % 60).padStart(2, '0')}`;
}

interface ChartProps {
  timedSteps: readonly TimedStep[];
  durationMin: number;
}

function DishLane({ timedSteps, durationMin }: ChartProps): ReactElement {
  const getBarStyle = (startMin: number, lengthMin: number): Record<string, `${number}%`> => ({
    left: `${(100 * startMin) / durationMin}%`,
    width: `${(100 * lengthMin) / durationMin}%`,
  });
  return (
    <View className="flex-row items-center gap-2">
      {timedSteps[0] && <StepImage step={timedSteps[0].step} size={24} />}
      <View className="h-6 flex-1 justify-center">
        <View className="h-px bg-outline" />
        {timedSteps.map(({ step, startMin }) => (
          <View
            key={`waiting/${step.id}`}
            className={twMerge('absolute h-4 rounded', WAITING_CLASSES)}
            style={getBarStyle(startMin, step.activeMin + step.passiveMin)}
          />
        ))}
        {timedSteps.map(({ step, startMin }) => (
          <View
            key={`hands-on/${step.id}`}
            className={twMerge('absolute h-4 rounded-sm', HANDS_ON_CLASSES)}
            style={getBarStyle(startMin, step.activeMin)}
          />
        ))}
      </View>
    </View>
  );
}

function LegendEntry({ label, className }: { label: string; className: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={twMerge('h-3 w-3 rounded-sm', className)} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

/** One lane per dish. Screen readers get the same facts from the rows below it. */
function TimelineChart({ timedSteps, durationMin }: ChartProps): ReactElement {
  const { t } = useTranslation('prep');
  const lanes = groupBy(timedSteps, ({ step }) => step.source?.recipe.id ?? 'oven');
  return (
    <View aria-hidden className="gap-2 p-4">
      {Object.entries(lanes).map(([laneId, laneSteps]) => (
        <DishLane key={laneId} timedSteps={laneSteps} durationMin={durationMin} />
      ))}
      <View className="flex-row justify-between pl-8">
        <Text variant="caption">{formatOffset(0)}</Text>
        <Text variant="caption">{formatOffset(durationMin)}</Text>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <LegendEntry label={t('overview.handsOn')} className={HANDS_ON_CLASSES} />
        <LegendEntry label={t('overview.waiting')} className={WAITING_CLASSES} />
      </View>
    </View>
  );
}

export function NightTimeline({ overview }: { overview: NightOverview }): ReactElement {
  const { t } = useTranslation('prep');
  const steps = listPrepSteps(overview.dishes);
  const timedSteps = overview.timeline.map(({ stepId, startMin }) => ({
    step: getPrepStep(steps, stepId),
    startMin,
  }));
  return (
    <MenuGroup title={t('overview.timeline')}>
      <TimelineChart timedSteps={timedSteps} durationMin={overview.durationMin} />
      {timedSteps.map(({ step, startMin }) => (
        <StepRow key={step.id} step={step} time={formatOffset(startMin)} />
      ))}
    </MenuGroup>
  );
}
