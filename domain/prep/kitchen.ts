import { usesBurner } from './prep-steps';
import type { StepNode } from './step-graph';

export const BURNER_COUNT = 4;
export const OVEN_RACK_COUNT = 3;

/** No step starts that would keep the cook from a finished pot or oven dish for longer. */
export const MAX_UNATTENDED_MIN = 5;

/** The kitchen at a moment when the cook's hands are free. The search mutates it for speed. */
export interface KitchenState {
  nodes: readonly StepNode[];
  nowMin: number;
  /** By node index: the end of the step's waiting time, or Infinity before it has started. */
  endMins: number[];
}

/** What the started steps occupy at `nowMin`. */
export interface KitchenLoad {
  burnerCount: number;
  ovenDishCount: number;
  /** True from preheating until the last step at that temperature has ended. */
  isOvenReserved: boolean;
  /** The time by which the cook must be free to attend to a pot or oven dish. */
  deadlineMin: number;
}

export function createKitchenState(nodes: readonly StepNode[]): KitchenState {
  return { nodes, nowMin: 0, endMins: nodes.map(() => Infinity) };
}

export function getEndMin(state: KitchenState, node: StepNode): number {
  return state.endMins[node.index] ?? Infinity;
}

export function isStarted(state: KitchenState, node: StepNode): boolean {
  return getEndMin(state, node) !== Infinity;
}

/** Does the step's hands-on work from `state.nowMin`, and starts its waiting time. */
export function performStep(state: KitchenState, { index, step }: StepNode): void {
  state.nowMin += step.activeMin;
  state.endMins[index] = state.nowMin + step.passiveMin;
}

/** The oven must be hot when the food goes in, which is at the end of the hands-on work. */
function getReadyMin(state: KitchenState, node: StepNode): number {
  let readyMin = node.preheat ? getEndMin(state, node.preheat) - node.step.activeMin : 0;
  for (const dependency of node.dependencies) {
    readyMin = Math.max(readyMin, getEndMin(state, dependency));
  }
  return readyMin;
}

export function measureLoad(state: KitchenState): KitchenLoad {
  const load = { burnerCount: 0, ovenDishCount: 0, isOvenReserved: false, deadlineMin: Infinity };
  for (const node of state.nodes) {
    const endMin = getEndMin(state, node);
    const isUnfinished = endMin > state.nowMin;
    if (isUnfinished && node.preheat && isStarted(state, node.preheat)) load.isOvenReserved = true;
    if (endMin === Infinity) continue;

    if (isUnfinished && node.isHeatedWait) {
      load.deadlineMin = Math.min(load.deadlineMin, endMin + MAX_UNATTENDED_MIN);
      if (usesBurner(node.step)) load.burnerCount += 1;
      else load.ovenDishCount += 1;
    } else if (node.continuation && !isStarted(state, node.continuation)) {
      load.burnerCount += 1;
    }
  }
  return load;
}

/** Returns true when the step's dependencies have ended, and the equipment and the cook are free. */
export function canStart(state: KitchenState, load: KitchenLoad, node: StepNode): boolean {
  if (getReadyMin(state, node) > state.nowMin) return false;
  if (state.nowMin + node.step.activeMin > load.deadlineMin) return false;
  if (node.step.source === null) return !load.isOvenReserved;
  if (node.preheat) return load.ovenDishCount < OVEN_RACK_COUNT;
  return !node.needsFreeBurner || load.burnerCount < BURNER_COUNT;
}

/** Returns the next time at which another step may become possible, or Infinity. */
export function getNextEventMin(state: KitchenState): number {
  let eventMin = Infinity;
  for (const node of state.nodes) {
    const timeMin = isStarted(state, node) ? getEndMin(state, node) : getReadyMin(state, node);
    if (timeMin > state.nowMin) eventMin = Math.min(eventMin, timeMin);
  }
  return eventMin;
}
