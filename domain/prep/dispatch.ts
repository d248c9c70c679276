import {
  canStart,
  getNextEventMin,
  isStarted,
  measureLoad,
  performStep,
  type KitchenState,
} from './kitchen';
import type { StepNode } from './step-graph';

export interface DispatchedStep {
  node: StepNode;
  startMin: number;
}

/** Returns the first step of the lowest rank among those that can start. */
function selectStep(state: KitchenState, pendingNodes: readonly StepNode[]): StepNode | null {
  const load = measureLoad(state);
  let selectedNode: StepNode | null = null;
  for (const node of pendingNodes) {
    if (selectedNode && node.rank >= selectedNode.rank) continue;
    if (canStart(state, load, node)) selectedNode = node;
  }
  return selectedNode;
}

/**
 * Simulates the rest of the evening from `state`, which it advances. `preferenceOrder` decides
 * between steps of equal rank, and any order gives a valid schedule.
 */
export function dispatchSteps(
  state: KitchenState,
  preferenceOrder: readonly StepNode[],
): DispatchedStep[] {
  const pendingNodes = preferenceOrder.filter((node) => !isStarted(state, node));
  const dispatchedSteps: DispatchedStep[] = [];
  while (pendingNodes.length > 0) {
    const node = selectStep(state, pendingNodes);
    if (node) {
      dispatchedSteps.push({ node, startMin: state.nowMin });
      performStep(state, node);
      pendingNodes.splice(pendingNodes.indexOf(node), 1);
    } else {
      state.nowMin = getNextEventMin(state);
    }
    if (state.nowMin === Infinity) {
      const stepIds = pendingNodes.map(({ step }) => step.id).join(', ');
      throw new Error(`dependsOn contains a cycle (stepIds=${stepIds})`);
    }
  }
  return dispatchedSteps;
}
