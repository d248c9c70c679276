import type { StepTimer } from '@sparegryde/domain/prep/session-timers';
import { formatCountdown, getRemainingMs, type TimerChange } from '@sparegryde/domain/prep/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/card';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { EQUIPMENT_ICONS } from './equipment-icons';
import { usePrepTexts } from './prep-texts';
import { TimerControls } from './timer-controls';
import { TimerRing } from './timer-ring';

interface TimerTileProps {
  stepTimer: StepTimer;
  nowMs: number;
  onPress: () => void;
}

function TimerTile({ stepTimer, nowMs, onPress }: TimerTileProps): ReactElement {
  const { t } = useTranslation('prep');
  const { getTimerName, getEquipmentName } = usePrepTexts();
  const { step, timer } = stepTimer;
  const name = getTimerName(stepTimer);
  const countdown = formatCountdown(getRemainingMs(timer, nowMs));
  return (
    <Card
      aria-label={t('timer.label', { name, countdown })}
      onPress={onPress}
      className="grow basis-[132px] flex-row items-center gap-2.5 p-3"
    >
      <TimerRing timer={timer} nowMs={nowMs} size={44} icon={EQUIPMENT_ICONS[step.equipment]} />
      <View className="flex-1">
        <Text variant="heading" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {countdown}
        </Text>
        <Text variant="caption" color="text" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {timer.pausedAt === null ? getEquipmentName(step) : t('timer.paused')}
        </Text>
      </View>
    </Card>
  );
}

interface TimerGridProps {
  stepTimers: readonly StepTimer[];
  nowMs: number;
  onChange: (stepId: string, change: TimerChange) => void;
}

/** The running timers. A tap on one opens its step and its controls. */
export function TimerGrid({ stepTimers, nowMs, onChange }: TimerGridProps): ReactElement {
  const { getTimerName, getStepText, getEquipmentName } = usePrepTexts();
  const [openStepId, setOpenStepId] = useState<string | null>(null);
  const openTimer = stepTimers.find(({ step }) => step.id === openStepId);
  // A timer that has expired must not reopen its sheet when it gets another minute.
  if (openStepId !== null && !openTimer) setOpenStepId(null);

  return (
    <View className="flex-row flex-wrap gap-3">
      {stepTimers.map((stepTimer) => (
        <TimerTile
          key={stepTimer.step.id}
          stepTimer={stepTimer}
          nowMs={nowMs}
          onPress={() => setOpenStepId(stepTimer.step.id)}
        />
      ))}
      {openTimer && (
        <Sheet
          isVisible
          title={getTimerName(openTimer)}
          subtitle={getEquipmentName(openTimer.step)}
          onClose={() => setOpenStepId(null)}
          footer={
            <TimerControls
              timer={openTimer.timer}
              nowMs={nowMs}
              onChange={(change) => onChange(openTimer.step.id, change)}
            />
          }
        >
          <Card className="items-center gap-3">
            <TimerRing
              timer={openTimer.timer}
              nowMs={nowMs}
              size={88}
              icon={EQUIPMENT_ICONS[openTimer.step.equipment]}
            />
            <Text role="timer" variant="display" isTabular>
              {formatCountdown(getRemainingMs(openTimer.timer, nowMs))}
            </Text>
            <Text color="text-muted" className="text-center">
              {getStepText(openTimer.step)}
            </Text>
          </Card>
        </Sheet>
      )}
    </View>
  );
}
