import type { PlanWeek } from '@sparegryde/domain/api/plan';
import { listStepTimers } from '@sparegryde/domain/prep/session-timers';
import { listThawReminders, type ThawInput } from '@sparegryde/domain/prep/thaw-reminders';
import type { Language } from '@sparegryde/domain/schemas/common';
import type { PrepSession } from '@sparegryde/domain/schemas/prep-session';
import { createPrepTexts } from '../../components/prep/prep-texts';
import { i18n } from '../../locales/i18n';
import { formatList } from '../../locales/list-format';
import type { DishTimer } from '../../stores/dish-timer-store';
import type { ScheduledNotification } from '../../stores/scheduled-notification-store';

export function listSessionNotifications(
  session: PrepSession,
  language: Language,
  nowMs: number,
): ScheduledNotification[] {
  const t = i18n.getFixedT(language, 'prep');
  const { getTimerName, getTimerAction, getStepText } = createPrepTexts(language);
  return listStepTimers(session, nowMs)
    .filter(({ timer }) => timer.pausedAt === null)
    .map((stepTimer) => {
      const { step, timer, followUp } = stepTimer;
      const nextText = followUp ? ` ${t('timer.next', { text: getStepText(followUp) })}` : '';
      return {
        id: `prep-timer/${step.id}`,
        atMs: timer.endsAt,
        text: {
          title: t('timer.expiredTitle', { name: getTimerName(stepTimer) }),
          body: getTimerAction(stepTimer) + nextText,
        },
        options: { kind: 'timers', data: { stepId: step.id } },
      };
    });
}

export function listDishTimerNotifications(
  dishTimers: readonly DishTimer[],
  language: Language,
): ScheduledNotification[] {
  const t = i18n.getFixedT(language, 'prep');
  return dishTimers
    .filter(({ timer }) => timer.pausedAt === null)
    .map(({ id, weekId, recipeId, dishName, stepText, timer }) => ({
      id: `dish-timer/${id}`,
      atMs: timer.endsAt,
      text: {
        title: t('timer.expiredTitle', { name: dishName[language] }),
        body: stepText[language],
      },
      options: { kind: 'timers', data: { weekId, recipeId } },
    }));
}

export function listThawNotifications(
  { plan, cookedRecipeIds }: PlanWeek,
  input: Omit<ThawInput, 'plan' | 'cookedRecipeIds'>,
  language: Language,
): ScheduledNotification[] {
  if (plan === null) return [];
  const t = i18n.getFixedT(language, 'prep');
  return listThawReminders({ ...input, plan, cookedRecipeIds }).map(({ day, atMs, names }) => ({
    id: `thaw/${plan.weekId}/${day}`,
    atMs,
    text: {
      title: t('thaw.title'),
      body: t('thaw.body', { names: formatList(names.map((name) => name[language])) }),
    },
    options: { kind: 'thawReminders' },
  }));
}
