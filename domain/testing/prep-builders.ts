import type { z } from 'zod';
import type { PrepNight } from '../planner/food-safety';
import { projectSession } from '../prep/projection';
import { listPrepDishes } from '../prep/prep-dishes';
import { scheduleBatches } from '../prep/schedule';
import { createSession, reduceSession } from '../prep/session';
import type { PrepDish, PrepSession } from '../schemas/prep-session';
import { stepSchema } from '../schemas/recipe';
import { getPlanId, type WeekPlan } from '../schemas/week-plan';
import { createTestRecipe, TEST_WEEK_ID } from './builders';

type StepFields = Partial<z.input<typeof stepSchema>> & { id: string };

/** Returns a freezable dinner of four portions. A step takes 2 minutes, and its text is its id. */
export function createTestDish(
  id: string,
  stepFields: StepFields[],
  overrides: Partial<PrepDish> = {},
): PrepDish {
  const steps = stepFields.map((fields) =>
    stepSchema.parse({ activeMin: 2, text: { da: fields.id, en: fields.id }, ...fields }),
  );
  return {
    recipe: createTestRecipe({ id, steps }),
    portions: 4,
    fridgeLifeDays: 2,
    boxes: [{ day: 0, meal: 'dinner', personName: 'Anna', portions: 4 }],
    ingredients: [{ id: 'carrot', name: { da: 'Gulerødder', en: 'Carrots' }, isStaple: false }],
    ...overrides,
  };
}

/** Returns a scheduled session of `user-1` that has not started. */
export function createTestSession(
  dishes: PrepDish[],
  overrides: Partial<PrepSession> = {},
): PrepSession {
  const session = createSession({
    userId: 'user-1',
    householdId: 'user-1',
    weekPlanId: getPlanId('user-1', TEST_WEEK_ID),
    weekId: TEST_WEEK_ID,
    night: 1,
    dishes,
    timeline: scheduleBatches(dishes).timeline,
  });
  return { ...session, ...overrides };
}

/** Returns a session for `night` of `plan` that has not started. */
export function createPlanSession(
  plan: WeekPlan,
  night: PrepNight,
  userId: string = plan.userId,
): PrepSession {
  return createTestSession(listPrepDishes(plan, night), {
    userId,
    householdId: plan.userId,
    weekPlanId: plan.id,
    weekId: plan.weekId,
    night,
  });
}

/** Starts the session and completes every step as early as the session allows. */
function completeAllSteps(initialSession: PrepSession, startMs: number): PrepSession {
  let nowMs = startMs;
  let session = reduceSession(initialSession, { type: 'start' }, nowMs);
  while (session.completedSteps.length < session.timeline.length) {
    if (session.currentStep) {
      const { stepId } = session.currentStep;
      session = reduceSession(session, { type: 'complete-step', stepId }, nowMs);
    } else {
      nowMs = projectSession(session, nowMs).upcomingSteps[0]?.startsAt ?? nowMs;
      session = reduceSession(session, { type: 'advance' }, nowMs);
    }
  }
  return session;
}

export function finishTestSession(initialSession: PrepSession, startMs: number): PrepSession {
  const session = completeAllSteps(initialSession, startMs);
  return reduceSession(session, { type: 'finish' }, session.updatedAt);
}
