import { DAY_MS } from '@sparegryde/domain/clock';
import { getPrepStepId } from '@sparegryde/domain/prep/prep-steps';
import { changeTimer, startTimer, type TimerChange } from '@sparegryde/domain/prep/timer';
import { localizedTextSchema } from '@sparegryde/domain/schemas/common';
import { timerSchema } from '@sparegryde/domain/schemas/prep-timer';
import type { Recipe, Step } from '@sparegryde/domain/schemas/recipe';
import { z } from 'zod';
import { createUserStore } from './user-store';

const dishTimerSchema = z.object({
  /** `${recipeId}/${stepId}` */
  id: z.string(),
  weekId: z.string(),
  recipeId: z.string(),
  dishName: localizedTextSchema,
  stepText: localizedTextSchema,
  timer: timerSchema,
});
export type DishTimer = z.infer<typeof dishTimerSchema>;

/** The timers that were started in Dish detail, outside any prep night. */
export const useDishTimerStore = createUserStore({
  name: 'dish-timers',
  schemaVersion: 1,
  schema: z.object({ dishTimers: z.array(dishTimerSchema) }),
  initialState: { dishTimers: [] },
});

export function startDishTimer(weekId: string, recipe: Recipe, step: Step, nowMs: number): void {
  const dishTimer: DishTimer = {
    id: getPrepStepId(recipe.id, step.id),
    weekId,
    recipeId: recipe.id,
    dishName: recipe.name,
    stepText: step.text,
    timer: startTimer(step.passiveMin, nowMs),
  };
  useDishTimerStore.setState(({ dishTimers }) => ({
    dishTimers: [...dishTimers.filter(({ id }) => id !== dishTimer.id), dishTimer],
  }));
}

export function changeDishTimer(timerId: string, change: TimerChange, nowMs: number): void {
  useDishTimerStore.setState(({ dishTimers }) => ({
    dishTimers: dishTimers.flatMap((dishTimer) => {
      if (dishTimer.id !== timerId) return [dishTimer];
      const timer = changeTimer(dishTimer.timer, change, nowMs);
      return timer ? [{ ...dishTimer, timer }] : [];
    }),
  }));
}

/** Removes the timers that were never ended, so that a dish starts clean on its next cook day. */
export function deleteStaleDishTimers(nowMs: number): void {
  const { dishTimers } = useDishTimerStore.getState();
  const recentTimers = dishTimers.filter(({ timer }) => timer.endsAt > nowMs - DAY_MS);
  if (recentTimers.length < dishTimers.length) {
    useDishTimerStore.setState({ dishTimers: recentTimers });
  }
}
