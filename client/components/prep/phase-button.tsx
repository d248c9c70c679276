import type { CookingView } from '@sparegryde/domain/prep/cooking-view';
import type { SessionAction } from '@sparegryde/domain/prep/session';
import { formatCountdown } from '@sparegryde/domain/prep/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

/** Taller than other buttons, for a tap with a knuckle. */
export const MAIN_BUTTON_CLASSES = 'min-h-[60px] flex-1';

interface PhaseButtonProps {
  view: CookingView;
  nowMs: number;
  onAction: (action: SessionAction) => void;
}

/** The main button of the cooking screen. While the cook waits, a countdown replaces it. */
export function PhaseButton({ view, nowMs, onAction }: PhaseButtonProps): ReactElement {
  const { t } = useTranslation('prep');
  const { phase, endsAt } = view;

  function renderButton(label: string, action: SessionAction): ReactElement {
    return (
      <Button className={MAIN_BUTTON_CLASSES} label={label} onPress={() => onAction(action)} />
    );
  }

  switch (phase.kind) {
    case 'paused':
      return renderButton(t('cooking.resume'), { type: 'resume' });
    case 'all-cooked':
      return renderButton(t('cooking.finish'), { type: 'finish' });
    case 'step':
      return renderButton(
        t(phase.step.passiveMin > 0 ? 'cooking.completeWithTimer' : 'cooking.complete'),
        { type: 'complete-step', stepId: phase.step.id },
      );
    case 'waiting':
      return (
        <View className="min-h-[60px] flex-1 justify-center rounded-xl bg-primary-container px-3">
          <Text role="timer" variant="bodyStrong" color="primary" isTabular className="text-center">
            {t(phase.nextStepAt === null ? 'cooking.doneIn' : 'cooking.nextStepIn', {
              countdown: formatCountdown(Math.max(0, (phase.nextStepAt ?? endsAt) - nowMs)),
            })}
          </Text>
        </View>
      );
  }
}
