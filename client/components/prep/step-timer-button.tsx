import { getPrepStepId } from '@sparegryde/domain/prep/prep-steps';
import { formatCountdown, getRemainingMs } from '@sparegryde/domain/prep/timer';
import type { Equipment, Recipe, Step } from '@sparegryde/domain/schemas/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/use-now';
import { useTimerPermissionRequest } from '../../hooks/use-timer-permission-request';
import { playSelectionHaptic } from '../../services/haptics';
import { useServices } from '../../services/services';
import {
  changeDishTimer,
  startDishTimer,
  useDishTimerStore,
  type DishTimer,
} from '../../stores/dish-timer-store';
import { useDishFormat } from '../dish/use-dish-format';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { EQUIPMENT_ICONS } from './equipment-icons';
import { SilentModeHint } from './silent-mode-hint';
import { TimerControls } from './timer-controls';
import { TimerPermissionNotice } from './timer-permission-notice';
import { TimerRing } from './timer-ring';

interface RunningTimerProps {
  dishTimer: DishTimer;
  equipment: Equipment;
}

function RunningTimer({ dishTimer: { id, timer }, equipment }: RunningTimerProps): ReactElement {
  const { t } = useTranslation('prep');
  const { clock } = useServices();
  const nowMs = useNow();
  const remainingMs = getRemainingMs(timer, nowMs);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="flex-row items-center gap-2 pr-1">
          <TimerRing timer={timer} nowMs={nowMs} size={40}>
            <Icon name={EQUIPMENT_ICONS[equipment]} size={16} color="text-muted" />
          </TimerRing>
          <Text role="timer" variant="subheading" color="primary" isTabular>
            {remainingMs === 0 ? t('timer.expired') : formatCountdown(remainingMs)}
          </Text>
        </View>
        <TimerControls
          timer={timer}
          nowMs={nowMs}
          onChange={(change) => changeDishTimer(id, change, clock.now())}
        />
      </View>
      <TimerPermissionNotice />
      <SilentModeHint />
    </View>
  );
}

interface StepTimerButtonProps {
  weekId: string;
  recipe: Recipe;
  step: Step;
}

/** The timer of a recipe step outside a prep night. Renders nothing without a waiting time. */
export function StepTimerButton({
  weekId,
  recipe,
  step,
}: StepTimerButtonProps): ReactElement | null {
  const { t } = useTranslation('prep');
  const { clock } = useServices();
  const { formatDuration } = useDishFormat();
  const requestTimerPermission = useTimerPermissionRequest();
  const dishTimer = useDishTimerStore(({ dishTimers }) =>
    dishTimers.find(({ id }) => id === getPrepStepId(recipe.id, step.id)),
  );

  if (step.passiveMin === 0) return null;
  if (dishTimer) return <RunningTimer dishTimer={dishTimer} equipment={step.equipment} />;
  return (
    <Button
      variant="tonal"
      size="small"
      icon="timer-outline"
      className="max-w-full self-start"
      label={t('timer.start', { duration: formatDuration(step.passiveMin) })}
      onPress={() => {
        playSelectionHaptic();
        startDishTimer(weekId, recipe, step, clock.now());
        requestTimerPermission();
      }}
    />
  );
}
