import { useIsFocused, useNavigation } from '@react-navigation/native';
import { describeCooking } from '@sparegryde/domain/prep/cooking-view';
import type { SessionAction } from '@sparegryde/domain/prep/session';
import type { TimerChange } from '@sparegryde/domain/prep/timer';
import type { PrepSession } from '@sparegryde/domain/schemas/prep-session';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';
import { AlarmCard } from '../../components/prep/alarm-card';
import { EarlierStepCard } from '../../components/prep/earlier-step-card';
import { EndNightButton } from '../../components/prep/end-night-button';
import { KeepScreenAwake } from '../../components/prep/keep-screen-awake';
import { MAIN_BUTTON_CLASSES, PhaseButton } from '../../components/prep/phase-button';
import { PhaseCard } from '../../components/prep/phase-card';
import { SilentModeHint } from '../../components/prep/silent-mode-hint';
import { TimerRow } from '../../components/prep/timer-row';
import { TimerPermissionNotice } from '../../components/prep/timer-permission-notice';
import { UpcomingSteps } from '../../components/prep/upcoming-steps';
import { Button } from '../../components/ui/button';
import { IconButton } from '../../components/ui/icon-button';
import { ProgressBar } from '../../components/ui/progress-bar';
import { Screen } from '../../components/ui/screen';
import { useDateFormat } from '../../hooks/use-date-format';
import { useNow } from '../../hooks/use-now';
import { playSelectionHaptic, playSuccessHaptic } from '../../services/haptics';
import { useServices } from '../../services/services';
import {
  dispatchSessionAction,
  setViewedStepId,
  useViewedStepStore,
} from '../../stores/prep-session-store';

export function CookingScreen({ session }: { session: PrepSession }): ReactElement {
  const { t } = useTranslation('prep');
  const { formatTime } = useDateFormat();
  const { clock } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const nowMs = useNow();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const viewedStepId = useViewedStepStore(({ stepId }) => stepId);

  const { weekId, night, dishes, timeline, completedSteps, currentStep } = session;
  const view = describeCooking(session, nowMs);
  const { phase, runningTimers, expiredTimers } = view;
  const isPaused = phase.kind === 'paused';
  const viewedStep = completedSteps.find(({ stepId }) => stepId === viewedStepId);
  const shownIndex = viewedStep ? completedSteps.indexOf(viewedStep) : completedSteps.length;
  const shownStepId = viewedStep?.stepId ?? currentStep?.stepId ?? null;
  const previousStep = completedSteps[shownIndex - 1];

  const isNextStepDue = phase.kind === 'waiting' && (phase.nextStepAt ?? Infinity) <= nowMs;
  useEffect(() => {
    // The render's time is used, since the step that is due then may be blocked a moment later.
    if (isNextStepDue) dispatchSessionAction(session, { type: 'advance' }, nowMs);
  }, [isNextStepDue, nowMs, session]);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0 });
  }, [shownStepId, expiredTimers.length, isPaused]);

  function handleAction(action: SessionAction): void {
    setViewedStepId(null);
    if (dispatchSessionAction(session, action, clock.now()).state === 'done') {
      playSuccessHaptic();
      navigation.navigate('PrepLabels', { weekId, night });
    } else {
      playSelectionHaptic();
    }
  }

  function handleTimerChange(stepId: string, change: TimerChange): void {
    handleAction({ type: 'change-timer', stepId, change });
  }

  const stepCount = timeline.length;
  const subtitle = [
    t('cooking.step', { number: Math.min(shownIndex + 1, stepCount), count: stepCount }),
    isPaused ? t('cooking.paused') : t('cooking.doneAt', { time: formatTime(view.endsAt) }),
  ].join(' · ');

  return (
    <Screen
      title={t('night', { night })}
      subtitle={subtitle}
      isScrollable={false}
      actions={
        !isPaused && (
          <IconButton
            icon="pause"
            label={t('cooking.pause')}
            onPress={() => handleAction({ type: 'pause' })}
          />
        )
      }
      toolbar={
        <ProgressBar label={t('cooking.progress')} progress={completedSteps.length / stepCount} />
      }
      footer={
        <View className="flex-row gap-3">
          <IconButton
            icon="chevron-left"
            label={t('cooking.previous')}
            className="h-auto min-h-[60px] w-[60px] rounded-xl"
            isDisabled={!previousStep}
            onPress={() => setViewedStepId(previousStep?.stepId ?? null)}
          />
          {viewedStep ? (
            <Button
              variant="tonal"
              className={MAIN_BUTTON_CLASSES}
              label={t('cooking.toCurrent')}
              onPress={() => setViewedStepId(null)}
            />
          ) : (
            <PhaseButton view={view} nowMs={nowMs} onAction={handleAction} />
          )}
        </View>
      }
    >
      {isFocused && !isPaused && <KeepScreenAwake />}
      <ScrollView ref={scrollViewRef} contentContainerClassName="gap-3 px-4 pb-3">
        <TimerPermissionNotice />
        {expiredTimers.map((stepTimer) => (
          <AlarmCard
            key={stepTimer.step.id}
            stepTimer={stepTimer}
            shownStepId={shownStepId}
            nowMs={nowMs}
            onChange={(change) => handleTimerChange(stepTimer.step.id, change)}
          />
        ))}
        {runningTimers.length > 0 && (
          <TimerRow stepTimers={runningTimers} nowMs={nowMs} onChange={handleTimerChange} />
        )}
        {viewedStep ? (
          <EarlierStepCard
            session={session}
            completedStep={viewedStep}
            onReopen={() => handleAction({ type: 'reopen-step' })}
          />
        ) : (
          <PhaseCard phase={phase} dishes={dishes} />
        )}
        {!isPaused && <UpcomingSteps steps={view.upcomingSteps} />}
        <SilentModeHint />
        {phase.kind !== 'all-cooked' && (
          <EndNightButton session={session} onEnd={() => handleAction({ type: 'finish' })} />
        )}
      </ScrollView>
    </Screen>
  );
}
