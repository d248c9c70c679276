import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useNotificationTaps } from '../../hooks/use-notification-taps';
import { useResumeEffect } from '../../hooks/use-resume-effect';
import { useServices } from '../../services/services';
import { deleteStaleDishTimers } from '../../stores/dish-timer-store';
import { usePlanWeeks } from '../../stores/plan-store';
import { setViewedStepId, usePrepSessionStore } from '../../stores/prep-session-store';
import { downloadPrepSessions, uploadPrepSessions } from '../../stores/prep-session-sync';
import { useIsPaid } from '../../stores/profile-store';
import { usePrepNotifications } from './use-prep-notifications';

function useSessionSync(): void {
  const { api } = useServices();
  const isPaid = useIsPaid();
  const sessions = usePrepSessionStore((state) => state.sessions);
  const weekIds = usePlanWeeks()?.map(({ weekId }) => weekId) ?? [];

  function downloadSessions(): void {
    if (isPaid) weekIds.forEach((weekId) => void downloadPrepSessions(api, weekId));
  }

  const handleWeeksChange = useEffectEvent(downloadSessions);
  const weeksKey = weekIds.join();
  useEffect(() => handleWeeksChange(), [isPaid, weeksKey]);

  useEffect(() => {
    if (isPaid) void uploadPrepSessions(api);
  }, [api, isPaid, sessions]);

  useResumeEffect(() => {
    if (isPaid) void uploadPrepSessions(api);
    downloadSessions();
  });
}

function useNotificationNavigation(): void {
  const navigation = useNavigation();
  useNotificationTaps('timers', ({ stepId, weekId, recipeId }) => {
    if (weekId && recipeId) {
      navigation.navigate('DishDetail', { weekId, recipeId });
    } else {
      setViewedStepId(stepId ?? null);
      navigation.navigate('Tabs', { screen: 'Prep' }, { pop: true });
    }
  });
  useNotificationTaps('thawReminders', () =>
    navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true }),
  );
}

export function usePrepEffects(): void {
  const { clock } = useServices();
  useEffect(() => deleteStaleDishTimers(clock.now()), [clock]);
  useSessionSync();
  usePrepNotifications();
  useNotificationNavigation();
}
