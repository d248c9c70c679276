import { isHeatedWait, listAncestors, usesBurner, type PrepStep } from './prep-steps';

/** An oven or pot step with at least this much waiting time starts before other steps. */
export const MIN_HANDS_OFF_MIN = 10;

/** Among the steps that can start, only those of the lowest rank may. */
export const STEP_RANKS = { followUp: 0, handsOff: 1, other: 2 } as const;

/** A step with its links resolved. `index` addresses the arrays of a `KitchenState`. */
export interface StepNode {
  index: number;
  step: PrepStep;
  dependencies: StepNode[];
  dependents: StepNode[];
  preheat: StepNode | null;
  /** The next step in the same pot or pan, until which the burner stays occupied. */
  continuation: StepNode | null;
  /** True for a pot or pan step that is not a continuation. */
  needsFreeBurner: boolean;
  isHeatedWait: boolean;
  rank: number;
  /** The longest chain of work and waiting from the start of this step to the end of a dish. */
  criticalPathMin: number;
}

/**
 * A pot keeps its burner only while its next step needs no other equipment first. Otherwise it is
 * set aside, since four waiting pots could block the step that they wait for.
 */
function canKeepBurner({ source }: PrepStep, { source: nextSource }: PrepStep): boolean {
  if (!source || !nextSource || source.step.equipment !== nextSource.step.equipment) return false;
  const finishedSteps = [source.step, ...listAncestors(source.recipe, source.step)];
  return listAncestors(nextSource.recipe, nextSource.step).every(
    (ancestor) => ancestor.equipment === 'none' || finishedSteps.includes(ancestor),
  );
}

function getRank(node: StepNode): number {
  const { equipment, passiveMin } = node.step;
  if (node.dependencies.some((parent) => parent.isHeatedWait || parent.continuation === node)) {
    return STEP_RANKS.followUp;
  }
  const isHandsOff =
    (equipment === 'oven' || equipment === 'pot') && passiveMin >= MIN_HANDS_OFF_MIN;
  return isHandsOff ? STEP_RANKS.handsOff : STEP_RANKS.other;
}

function calculateCriticalPathMin(nodes: readonly StepNode[], node: StepNode): number {
  const pathMins = node.dependents.map((next) => calculateCriticalPathMin(nodes, next));
  // An oven step's hands-on work can overlap its preheating.
  const ovenPathMins = nodes
    .filter(({ preheat }) => preheat === node)
    .map((next) => calculateCriticalPathMin(nodes, next) - next.step.activeMin);
  return node.step.activeMin + node.step.passiveMin + Math.max(0, ...pathMins, ...ovenPathMins);
}

export function createStepGraph(steps: readonly PrepStep[]): StepNode[] {
  const nodes = steps.map((step, index): StepNode => ({
    index,
    step,
    dependencies: [],
    dependents: [],
    preheat: null,
    continuation: null,
    needsFreeBurner: usesBurner(step),
    isHeatedWait: isHeatedWait(step),
    rank: STEP_RANKS.other,
    criticalPathMin: 0,
  }));
  for (const node of nodes) {
    const { id, dependsOn, preheatId } = node.step;
    node.dependencies = nodes.filter(({ step }) => dependsOn.includes(step.id));
    node.dependents = nodes.filter(({ step }) => step.dependsOn.includes(id));
    node.preheat = nodes.find(({ step }) => step.id === preheatId) ?? null;
  }
  for (const node of nodes.filter(({ step }) => usesBurner(step))) {
    node.continuation =
      node.dependents.find((next) => next.needsFreeBurner && canKeepBurner(node.step, next.step)) ??
      null;
    if (node.continuation) node.continuation.needsFreeBurner = false;
  }
  for (const node of nodes) {
    node.rank = getRank(node);
    node.criticalPathMin = calculateCriticalPathMin(nodes, node);
  }
  return nodes;
}
