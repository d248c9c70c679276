import type { CookingPhase } from '@sparegryde/domain/prep/cooking-view';
import { isFinalStep } from '@sparegryde/domain/prep/prep-steps';
import type { PrepDish } from '@sparegryde/domain/schemas/prep-session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDishFormat } from '../dish/use-dish-format';
import { Icon, type IconName } from '../ui/icon';
import { Text } from '../ui/text';
import { usePrepTexts } from './prep-texts';
import { StatusCard } from './status-card';
import { StepCard } from './step-card';

function StepHint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} color="text-muted" />
      <Text variant="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface PhaseCardProps {
  phase: CookingPhase;
  dishes: readonly PrepDish[];
}

/** The main card of the cooking screen. */
export function PhaseCard({ phase, dishes }: PhaseCardProps): ReactElement | null {
  const { t } = useTranslation('prep');
  const { formatDuration } = useDishFormat();
  const { getTimerName } = usePrepTexts();
  switch (phase.kind) {
    case 'step':
      return (
        <StepCard step={phase.step} dishes={dishes}>
          {phase.step.passiveMin > 0 && (
            <StepHint
              icon="timer-outline"
              text={t('cooking.timerFollows', { duration: formatDuration(phase.step.passiveMin) })}
            />
          )}
          {isFinalStep(phase.step) && (
            <StepHint icon="fridge-outline" text={t('cooking.finalStep')} />
          )}
        </StepCard>
      );
    case 'waiting':
      return (
        phase.stepTimer && (
          <StatusCard
            icon="timer-sand"
            tone="primary"
            title={t('cooking.waitingTitle', { name: getTimerName(phase.stepTimer) })}
            message={t(
              phase.nextStepAt === null ? 'cooking.lastWaitMessage' : 'cooking.waitingMessage',
            )}
          />
        )
      );
    case 'paused':
      return (
        <StatusCard
          icon="pause"
          tone="warning"
          title={t('cooking.pausedTitle')}
          message={t('cooking.pausedMessage')}
        />
      );
    case 'all-cooked':
      return (
        <StatusCard
          icon="check"
          tone="success"
          title={t('cooking.allDoneTitle')}
          message={t('cooking.allDoneMessage')}
        />
      );
  }
}
