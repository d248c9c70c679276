import { isHeatedWait } from '@sparegryde/domain/prep/prep-steps';
import type { StepTimer } from '@sparegryde/domain/prep/session-timers';
import type { TimerChange } from '@sparegryde/domain/prep/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { usePrepTexts } from './prep-texts';
import { StepImage } from './step-image';
import { TimerControls } from './timer-controls';

interface AlarmCardProps {
  stepTimer: StepTimer;
  /** The step that is shown below this card, whose text is not repeated. */
  shownStepId: string | null;
  nowMs: number;
  onChange: (change: TimerChange) => void;
}

/** An expired timer, with what to do about the food. */
export function AlarmCard({
  stepTimer,
  shownStepId,
  nowMs,
  onChange,
}: AlarmCardProps): ReactElement {
  const { t } = useTranslation('prep');
  const { getTimerName, getTimerAction, getStepText } = usePrepTexts();
  const { step, timer, followUp } = stepTimer;
  const isFollowUpShown = isHeatedWait(step) && followUp !== null && followUp.id !== shownStepId;
  return (
    <Card className="gap-3 border-2 border-primary bg-primary-container">
      <View accessible role="alert" className="gap-1.5">
        <View className="flex-row items-center gap-3">
          <StepImage step={step} size={36} />
          <Text variant="bodyStrong" color="primary" className="min-w-0 flex-1 font-bold">
            {t('timer.expiredTitle', { name: getTimerName(stepTimer) })}
          </Text>
        </View>
        <Text>{getTimerAction(stepTimer)}</Text>
        {isFollowUpShown && (
          <Text variant="secondary">{t('timer.next', { text: getStepText(followUp) })}</Text>
        )}
      </View>
      <TimerControls timer={timer} nowMs={nowMs} onChange={onChange} />
    </Card>
  );
}
