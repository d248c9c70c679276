import type { StepTimer } from '@sparegryde/domain/prep/session-timers';
import { formatCountdown, getRemainingMs, type TimerChange } from '@sparegryde/domain/prep/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card } from '../ui/card';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { usePrepTexts } from './prep-texts';
import { StepImage } from './step-image';
import { TimerControls } from './timer-controls';
import { TimerRing } from './timer-ring';

/** At the normal text size. A longer name is cut, so that two timers fit side by side. */
const MAX_TILE_TEXT_WIDTH = 112;

interface TimerTileProps {
  stepTimer: StepTimer;
  nowMs: number;
  onPress: () => void;
}

function TimerTile({ stepTimer, nowMs, onPress }: TimerTileProps): ReactElement {
  const { t } = useTranslation('prep');
  const { getTimerName, getEquipmentName } = usePrepTexts();
  const { fontScale } = useWindowDimensions();
  const { step, timer } = stepTimer;
  const name = getTimerName(stepTimer);
  const countdown = formatCountdown(getRemainingMs(timer, nowMs));
  return (
    <Card
      aria-label={t('timer.label', { name, countdown })}
      onPress={onPress}
      className="grow flex-row items-center gap-2.5 p-3"
    >
      <TimerRing timer={timer} nowMs={nowMs} size={52}>
        <StepImage step={step} size={36} isRound />
      </TimerRing>
      <View style={{ maxWidth: MAX_TILE_TEXT_WIDTH * fontScale }}>
        <Text variant="heading" isTabular>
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

interface TimerRowProps {
  stepTimers: readonly StepTimer[];
  nowMs: number;
  onChange: (stepId: string, change: TimerChange) => void;
}

/** The running timers in one row, so that the step stays in view. A tap on one opens its step and its controls. */
export function TimerRow({ stepTimers, nowMs, onChange }: TimerRowProps): ReactElement {
  const { getTimerName, getStepText, getEquipmentName } = usePrepTexts();
  const [openStepId, setOpenStepId] = useState<string | null>(null);
  const openTimer = stepTimers.find(({ step }) => step.id === openStepId);
  // A timer that has expired must not reopen its sheet when it gets another minute.
  if (openStepId !== null && !openTimer) setOpenStepId(null);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4 -my-1 grow-0"
        contentContainerClassName="grow gap-3 px-4 py-1"
      >
        {stepTimers.map((stepTimer) => (
          <TimerTile
            key={stepTimer.step.id}
            stepTimer={stepTimer}
            nowMs={nowMs}
            onPress={() => setOpenStepId(stepTimer.step.id)}
          />
        ))}
      </ScrollView>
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
            <TimerRing timer={openTimer.timer} nowMs={nowMs} size={100}>
              <StepImage step={openTimer.step} size={68} isRound />
            </TimerRing>
            <Text role="timer" variant="display" isTabular>
              {formatCountdown(getRemainingMs(openTimer.timer, nowMs))}
            </Text>
            <Text color="text-muted" className="text-center">
              {getStepText(openTimer.step)}
            </Text>
          </Card>
        </Sheet>
      )}
    </>
  );
}
