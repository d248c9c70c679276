import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import type { PrepSession } from '../schemas/prep-session';
import { getPrepStep, isHeatedWait, listPrepSteps, type PrepStep } from './prep-steps';
import { projectSession, type Projection } from './projection';
import { listStepTimers, type StepTimer } from './session-timers';
import { getRemainingMs, isTimerExpired } from './timer';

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
  /** Food on the heat comes first. */
  expiredTimers: StepTimer[];
}

/** Returns the timer that the next step waits for, or the first one when no step remains. */
function findAwaitedTimer(
  runningTimers: readonly StepTimer[],
  nextStepAt: number | null,
  nowMs: number,
): StepTimer | null {
  const waitMs = nextStepAt === null ? 0 : nextStepAt - nowMs;
  const getDistanceMs = ({ timer }: StepTimer): number =>
    Math.abs(getRemainingMs(timer, nowMs) - waitMs);
  return minBy(runningTimers, getDistanceMs) ?? null;
}

function getPhase(
  session: PrepSession,
  { upcomingSteps }: Projection,
  runningTimers: readonly StepTimer[],
  nowMs: number,
): CookingPhase {
  if (session.state === 'paused') return { kind: 'paused' };
  if (session.currentStep) {
    const step = getPrepStep(listPrepSteps(session.dishes), session.currentStep.stepId);
    return { kind: 'step', step };
  }
  const nextStepAt = upcomingSteps[0]?.startsAt ?? null;
  const stepTimer = findAwaitedTimer(runningTimers, nextStepAt, nowMs);
  if (nextStepAt === null && stepTimer === null) return { kind: 'all-cooked' };
  return { kind: 'waiting', stepTimer, nextStepAt };
}

/** Derives what the cooking screen shows at `nowMs` from an active session. */
export function describeCooking(session: PrepSession, nowMs: number): CookingView {
  const projection = projectSession(session, nowMs);
  const stepTimers = listStepTimers(session, nowMs);
  const runningTimers = stepTimers.filter(({ timer }) => !isTimerExpired(timer, nowMs));
  return {
    ...projection,
    phase: getPhase(session, projection, runningTimers, nowMs),
    runningTimers,
    expiredTimers: sortBy(
      stepTimers.filter(({ timer }) => isTimerExpired(timer, nowMs)),
      ({ step }) => !isHeatedWait(step),
    ),
  };
}
