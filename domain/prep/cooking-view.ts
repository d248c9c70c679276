import type { PrepSession } from '../schemas/prep-session';
import { getPrepStep, listPrepSteps, type PrepStep } from './prep-steps';
import { projectSession, type Projection } from './projection';
import { listStepTimers, type StepTimer } from './session-timers';
import { isTimerExpired } from './timer';

/** What the cook is doing. */
export type CookingPhase =
  | { kind: 'paused' }
  | { kind: 'step'; step: PrepStep }
  /** `nextStepAt` is null when only timers remain. */
  | { kind: 'waiting'; stepTimer: StepTimer | null; nextStepAt: number | null }
  | { kind: 'all-cooked' };

export interface CookingView extends Projection {
  phase: CookingPhase;
  runningTimers: StepTimer[];
  expiredTimers: StepTimer[];
}

function getPhase(
  session: PrepSession,
  { upcomingSteps: [nextStep] }: Projection,
  [stepTimer]: readonly StepTimer[],
): CookingPhase {
  if (session.state === 'paused') return { kind: 'paused' };
  if (session.currentStep) {
    const step = getPrepStep(listPrepSteps(session.dishes), session.currentStep.stepId);
    return { kind: 'step', step };
  }
  if (!nextStep && !stepTimer) return { kind: 'all-cooked' };
  return { kind: 'waiting', stepTimer: stepTimer ?? null, nextStepAt: nextStep?.startsAt ?? null };
}

/** Derives what the cooking screen shows at `nowMs` from an active session. */
export function describeCooking(session: PrepSession, nowMs: number): CookingView {
  const projection = projectSession(session, nowMs);
  const stepTimers = listStepTimers(session, nowMs);
  const runningTimers = stepTimers.filter(({ timer }) => !isTimerExpired(timer, nowMs));
  return {
    ...projection,
    phase: getPhase(session, projection, runningTimers),
    runningTimers,
    expiredTimers: stepTimers.filter(({ timer }) => isTimerExpired(timer, nowMs)),
  };
}
