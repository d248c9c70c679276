import type { CompletedStep, Label, PrepDish, PrepSession } from '../schemas/prep-session';
import { getLocalDate } from '../week';
import { createLabels } from './labels';
import { getPrepStep, getPrepStepId, listPrepSteps } from './prep-steps';
import { projectSession } from './projection';
import { changeTimer, isTimerExpired, startTimer, type TimerChange } from './timer';

export type SessionAction =
  | { type: 'start' | 'pause' | 'resume' }
  /** Makes a step current if the cook is waiting and one can start. */
  | { type: 'advance' }
  /** Ends the hands-on work of the current step, and starts its timer. */
  | { type: 'complete-step'; stepId: string }
  /** Makes the step that was completed last current again, and discards its timer. */
  | { type: 'reopen-step' }
  | { type: 'change-timer'; stepId: string; change: TimerChange }
  /** Labels the dishes that are complete. With none, the session returns to `notStarted`. */
  | { type: 'finish' };

type SessionBasis = Pick<
  PrepSession,
  'userId' | 'householdId' | 'weekPlanId' | 'weekId' | 'night' | 'dishes' | 'timeline'
>;

export function createSession(basis: SessionBasis, updatedAt = 0): PrepSession {
  return {
    ...basis,
    schemaVersion: 1,
    state: 'notStarted',
    completedSteps: [],
    currentStep: null,
    labels: [],
    updatedAt,
  };
}

export function isSessionActive({ state }: PrepSession): boolean {
  return state === 'running' || state === 'paused';
}

/** Returns when the dish's last step was completed, or null while a step remains. */
export function findCookedAt(session: PrepSession, { recipe }: PrepDish): number | null {
  const stepIds = recipe.steps.map(({ id }) => getPrepStepId(recipe.id, id));
  const completedSteps = session.completedSteps.filter(({ stepId }) => stepIds.includes(stepId));
  if (completedSteps.length < stepIds.length) return null;
  return Math.max(...completedSteps.map(({ completedAt }) => completedAt));
}

/** Returns true when `session` replaces `other`: a finished one does, and otherwise the later. */
export function supersedesSession(session: PrepSession, other: PrepSession): boolean {
  if (other.state === 'done') return false;
  return session.state === 'done' || session.updatedAt > other.updatedAt;
}

function advanceSession(session: PrepSession, nowMs: number): PrepSession {
  if (session.state !== 'running' || session.currentStep !== null) return session;
  const [next] = projectSession(session, nowMs).upcomingSteps;
  if (!next || next.startsAt > nowMs) return session;
  return { ...session, currentStep: { stepId: next.step.id, startedAt: nowMs } };
}

function completeStep(session: PrepSession, stepId: string, nowMs: number): PrepSession {
  if (session.state !== 'running' || session.currentStep?.stepId !== stepId) return session;
  const { dependsOn, preheatId, passiveMin } = getPrepStep(listPrepSteps(session.dishes), stepId);
  // The cook has dealt with what this step waited for, so those alarms need no further tap.
  const earlierSteps = session.completedSteps.map((earlier) => {
    const isAwaited = dependsOn.includes(earlier.stepId) || earlier.stepId === preheatId;
    const isExpired = earlier.timer !== null && isTimerExpired(earlier.timer, nowMs);
    return isAwaited && isExpired ? { ...earlier, timer: null } : earlier;
  });
  const timer = passiveMin > 0 ? startTimer(passiveMin, nowMs) : null;
  const completedSteps = [...earlierSteps, { stepId, completedAt: nowMs, timer }];
  return { ...session, completedSteps, currentStep: null };
}

function reopenStep(session: PrepSession, nowMs: number): PrepSession {
  const lastStep = session.completedSteps.at(-1);
  if (!lastStep) return session;
  const currentStep = { stepId: lastStep.stepId, startedAt: nowMs };
  return { ...session, completedSteps: session.completedSteps.slice(0, -1), currentStep };
}

function changeStepTimer(step: CompletedStep, change: TimerChange, nowMs: number): CompletedStep {
  return { ...step, timer: step.timer && changeTimer(step.timer, change, nowMs) };
}

function changeAllTimers(session: PrepSession, change: TimerChange, nowMs: number): PrepSession {
  const completedSteps = session.completedSteps.map((step) => changeStepTimer(step, change, nowMs));
  return { ...session, completedSteps };
}

function changeOneTimer(
  session: PrepSession,
  { stepId, change }: { stepId: string; change: TimerChange },
  nowMs: number,
): PrepSession {
  const completedSteps = session.completedSteps.map((step) =>
    step.stepId === stepId ? changeStepTimer(step, change, nowMs) : step,
  );
  const { currentStep, dishes } = session;
  const timer = completedSteps.find((step) => step.stepId === stepId)?.timer;
  // Food that gets another minute is not ready for its next step after all.
  const isCurrentStepBlocked =
    currentStep &&
    timer &&
    !isTimerExpired(timer, nowMs) &&
    getPrepStep(listPrepSteps(dishes), currentStep.stepId).dependsOn.includes(stepId);
  return { ...session, completedSteps, currentStep: isCurrentStepBlocked ? null : currentStep };
}

function finishSession(session: PrepSession, nowMs: number): PrepSession {
  const labels = session.dishes.flatMap((dish): Label[] => {
    const cookedAt = findCookedAt(session, dish);
    return cookedAt === null ? [] : createLabels(dish, session.weekId, getLocalDate(cookedAt));
  });
  if (labels.length === 0) return createSession(session);
  return { ...changeAllTimers(session, 'end', nowMs), state: 'done', currentStep: null, labels };
}

function applyAction(session: PrepSession, action: SessionAction, nowMs: number): PrepSession {
  if (!isSessionActive(session)) {
    const isStarting = session.state === 'notStarted' && action.type === 'start';
    return isStarting ? { ...session, state: 'running' } : session;
  }
  switch (action.type) {
    case 'start':
    case 'advance':
      return session;
    case 'pause':
      return { ...changeAllTimers(session, 'pause', nowMs), state: 'paused' };
    case 'resume': {
      const currentStep = session.currentStep && { ...session.currentStep, startedAt: nowMs };
      return { ...changeAllTimers(session, 'resume', nowMs), state: 'running', currentStep };
    }
    case 'complete-step':
      return completeStep(session, action.stepId, nowMs);
    case 'reopen-step':
      return reopenStep(session, nowMs);
    case 'change-timer':
      return changeOneTimer(session, action, nowMs);
    case 'finish':
      return finishSession(session, nowMs);
  }
}

/** Returns the session after `action`, or `session` itself when the action does not apply. */
export function reduceSession(
  session: PrepSession,
  action: SessionAction,
  nowMs: number,
): PrepSession {
  const nextSession = advanceSession(applyAction(session, action, nowMs), nowMs);
  if (nextSession === session) return session;
  return { ...nextSession, updatedAt: Math.max(nowMs, session.updatedAt + 1) };
}
