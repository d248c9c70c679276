import {
  canStart,
  getNextEventMin,
  isStarted,
  measureLoad,
  performStep,
  type KitchenState,
} from './kitchen';
import { STEP_RANKS, type StepNode } from './step-graph';

const RANK_ORDER = Object.values(STEP_RANKS);

export interface DispatchedStep {
  node: StepNode;
  startMin: number;
}

/**
 * Simulates the rest of the evening from `state`, which it advances. `preferenceOrder` decides
 * between steps of equal rank, and any order gives a valid schedule.
 */
export function dispatchSteps(
  state: KitchenState,
  preferenceOrder: readonly StepNode[],
): DispatchedStep[] {
  const pendingNodes = RANK_ORDER.flatMap((rank) =>
    preferenceOrder.filter((node) => node.rank === rank && !isStarted(state, node)),
  );
  const dispatchedSteps: DispatchedStep[] = [];
  while (pendingNodes.length > 0) {
    const load = measureLoad(state);
    const node = pendingNodes.find((pendingNode) => canStart(state, load, pendingNode));
    if (node) {
      dispatchedSteps.push({ node, startMin: state.nowMin });
      performStep(state, node);
      pendingNodes.splice(pendingNodes.indexOf(node), 1);
    } else {
      state.nowMin = getNextEventMin(state);
    }
    if (state.nowMin === Infinity) {
      const stepIds = pendingNodes.map(({ step }) => step.id).join(', ');
      throw new Error(`no pending step can ever start (stepIds=${stepIds})`);
    }
  }
  return dispatchedSteps;
}
