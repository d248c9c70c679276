import sortBy from 'lodash/sortBy.js';
import { MINUTE_MS } from '../clock';
import type { PrepSession } from '../schemas/prep-session';
import { dispatchSteps } from './dispatch';
import { createKitchenState, type KitchenState } from './kitchen';
import { listPrepSteps, type PrepStep } from './prep-steps';
import { createStepGraph } from './step-graph';
import { getRemainingMs } from './timer';

export interface ProjectedStep {
  step: PrepStep;
  startsAt: number;
}

/** The rest of the evening if each remaining step takes its estimated time. */
export interface Projection {
  /** Excludes the current step. */
  upcomingSteps: ProjectedStep[];
  endsAt: number;
}

/** Returns the kitchen after the current step, in minutes from `nowMs`. */
function restoreKitchen(session: PrepSession, nowMs: number): KitchenState {
  const state = createKitchenState(createStepGraph(listPrepSteps(session.dishes)));
  for (const { index, step } of state.nodes) {
    const completedStep = session.completedSteps.find(({ stepId }) => stepId === step.id);
    if (completedStep) {
      const { timer } = completedStep;
      state.endMins[index] = timer ? getRemainingMs(timer, nowMs) / MINUTE_MS : 0;
    } else if (session.currentStep?.stepId === step.id) {
      const elapsedMin = Math.max(0, nowMs - session.currentStep.startedAt) / MINUTE_MS;
      state.nowMin = Math.max(0, step.activeMin - elapsedMin);
      state.endMins[index] = state.nowMin + step.passiveMin;
    }
  }
  return state;
}

/** Schedules the remaining steps again from the real progress, by the rules of the first schedule. */
export function projectSession(session: PrepSession, nowMs: number): Projection {
  const state = restoreKitchen(session, nowMs);
  const preferenceOrder = sortBy(state.nodes, ({ step }) =>
    session.timeline.findIndex(({ stepId }) => stepId === step.id),
  );
  const getTimestamp = (offsetMin: number): number => nowMs + Math.round(offsetMin * MINUTE_MS);
  const upcomingSteps = dispatchSteps(state, preferenceOrder).map(({ node, startMin }) => ({
    step: node.step,
    startsAt: getTimestamp(startMin),
  }));
  return { upcomingSteps, endsAt: getTimestamp(Math.max(...state.endMins)) };
}
