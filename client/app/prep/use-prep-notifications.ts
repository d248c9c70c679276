import { getLocalDate } from '@sparegryde/domain/week';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { showInfoToast } from '../../components/ui/toast';
import { useLanguage } from '../../hooks/use-language';
import { useNotificationPermissions } from '../../hooks/use-notification-permissions';
import { useResumeEffect } from '../../hooks/use-resume-effect';
import { useServices } from '../../services/services';
import { useDishTimerStore } from '../../stores/dish-timer-store';
import { usePlanWeeks } from '../../stores/plan-store';
import { usePreferencesStore } from '../../stores/preferences-store';
import { useActiveSession, usePrepSessionStore } from '../../stores/prep-session-store';
import {
  synchronizeNotifications,
  type ScheduledNotification,
} from '../../stores/scheduled-notification-store';
import {
  listDishTimerNotifications,
  listSessionNotifications,
  listThawNotifications,
} from './prep-notifications';

function useTimerNotifications(): ScheduledNotification[] {
  const { clock } = useServices();
  const language = useLanguage();
  const session = useActiveSession();
  const dishTimers = useDishTimerStore((state) => state.dishTimers);
  return useMemo(
    () => [
      ...(session ? listSessionNotifications(session, language, clock.now()) : []),
      ...listDishTimerNotifications(dishTimers, language),
    ],
    [clock, dishTimers, language, session],
  );
}

function useThawNotifications(): ScheduledNotification[] {
  const { clock } = useServices();
  const language = useLanguage();
  const weeks = usePlanWeeks();
  const usesPrepNights = usePrepSessionStore((state) => state.usesPrepNights);
  const sessions = usePrepSessionStore(
    useShallow((store) => store.sessions.filter(({ state }) => state === 'done')),
  );
  const [today, setToday] = useState(() => getLocalDate(clock.now()));
  useResumeEffect(() => setToday(getLocalDate(clock.now())));
  return useMemo(
    () =>
      (weeks ?? []).flatMap((week) =>
        listThawNotifications(week, { sessions, usesPrepNights, today }, language),
      ),
    [language, sessions, today, usesPrepNights, weeks],
  );
}

/** Rings from within the app, for timers whose notification would be missing or late. */
function useInAppAlarms(timers: readonly ScheduledNotification[], isEnabled: boolean): void {
  const { clock, notifier } = useServices();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const nowMs = clock.now();
    const timeoutIds = timers
      .filter(({ atMs }) => atMs > nowMs)
      .map(({ id, atMs, text }) =>
        setTimeout(() => {
          showInfoToast(text.title);
          notifier
            .playAlarm()
            .catch((error: unknown) => console.warn(`Playing the alarm failed (id=${id})`, error));
        }, atMs - nowMs),
      );
    return () => timeoutIds.forEach(clearTimeout);
  }, [clock, isEnabled, notifier, timers]);
}

/** Keeps the phone's notifications in step with the running timers and the plan's thaw reminders. */
export function usePrepNotifications(): void {
  const services = useServices();
  const { permissions } = useNotificationPermissions();
  const preferences = usePreferencesStore((state) => state.notifications);
  const timers = useTimerNotifications();
  const thawReminders = useThawNotifications();

  useEffect(() => {
    if (permissions === null) return;
    const notifications = [
      ...(preferences.timers ? timers : []),
      ...(preferences.thawReminders ? thawReminders : []),
    ];
    const isGranted = permissions.status === 'granted';
    void synchronizeNotifications(services, isGranted ? notifications : [], permissions);
  }, [permissions, preferences, services, thawReminders, timers]);

  const areNotificationsReliable =
    preferences.timers && permissions?.status === 'granted' && permissions.areExactAlarmsAllowed;
  useInAppAlarms(timers, !areNotificationsReliable);
}
