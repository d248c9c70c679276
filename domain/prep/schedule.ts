import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { TimelineEntry } from '../schemas/prep-session';
import { dispatchSteps, type DispatchedStep } from './dispatch';
import { createKitchenState, getEndMin, type KitchenState } from './kitchen';
import { listPrepSteps, type Batch } from './prep-steps';
import { createStepGraph, type StepNode } from './step-graph';

const SEED = 1;

/** A night of n steps has n² moves, and evaluating one takes about n² operations. */
const TRIES_PER_MOVE = 4;
const MAX_OPERATION_COUNT = 500_000;

/** The search accepts a move that costs this much at first, and nothing at the end. */
const INITIAL_THRESHOLD_MIN = 3;

/** What a minute of food waiting for its next step costs, in minutes of the evening's length. */
const DELAY_WEIGHTS = { onHeat: 0.1, offHeat: 0.01 };

export interface Schedule {
  timeline: TimelineEntry[];
  durationMin: number;
}

interface Candidate {
  dispatchedSteps: DispatchedStep[];
  durationMin: number;
  cost: number;
}

function calculateDelayCost(state: KitchenState, dispatchedSteps: DispatchedStep[]): number {
  let cost = 0;
  for (const { node, startMin } of dispatchedSteps) {
    const isFinalStep = node.dependents.length === 0;
    for (const parent of node.dependencies) {
      const isOnHeat = parent.continuation === node || (parent.isHeatedWait && !isFinalStep);
      const weight = isOnHeat ? DELAY_WEIGHTS.onHeat : DELAY_WEIGHTS.offHeat;
      cost += weight * (startMin - getEndMin(state, parent));
    }
  }
  return cost;
}

function evaluateOrder(nodes: StepNode[], preferenceOrder: StepNode[]): Candidate {
  const state = createKitchenState(nodes);
  const dispatchedSteps = dispatchSteps(state, preferenceOrder);
  const durationMin = Math.max(0, ...state.endMins);
  const cost = durationMin + calculateDelayCost(state, dispatchedSteps);
  return { dispatchedSteps, durationMin, cost };
}

/** Threshold accepting over the order of preference, bounded by moves so that it is repeatable. */
function searchOrders(nodes: StepNode[]): Candidate {
  const random = xoroshiro128plus(SEED);
  const pairCount = nodes.length ** 2;
  const moveCount = Math.min(TRIES_PER_MOVE * pairCount, MAX_OPERATION_COUNT / pairCount);
  let currentOrder = sortBy(nodes, (node) => -node.criticalPathMin);
  let current = evaluateOrder(nodes, currentOrder);
  let best = current;

  for (let moveIndex = 0; moveIndex < moveCount; moveIndex += 1) {
    const order = [...currentOrder];
    const movedNodes = order.splice(uniformInt(random, 0, order.length - 1), 1);
    order.splice(uniformInt(random, 0, order.length), 0, ...movedNodes);
    const candidate = evaluateOrder(nodes, order);
    const thresholdMin = INITIAL_THRESHOLD_MIN * (1 - moveIndex / moveCount);
    if (candidate.cost <= current.cost + thresholdMin) {
      current = candidate;
      currentOrder = order;
    }
    if (candidate.cost < best.cost) best = candidate;
  }
  return best;
}

/** Interleaves the batches' steps for one cook. The same batches give the same schedule. */
export function scheduleBatches(batches: readonly Batch[]): Schedule {
  const { dispatchedSteps, durationMin } = searchOrders(createStepGraph(listPrepSteps(batches)));
  const timeline = dispatchedSteps.map(({ node, startMin }) => ({
    stepId: node.step.id,
    startMin,
  }));
  return { timeline, durationMin };
}

/**
 * Returns the time to cook the batches one after another. Each is scheduled as well as a prep night
 * is, with its own steps overlapping, and an oven that is already at the temperature stays hot.
 */
export function calculateSequentialMin(batches: readonly Batch[]): number {
  const hotTemperatures = new Set<number | null>();
  return sumBy([...batches], (batch) => {
    const steps = listPrepSteps([batch]);
    const neededSteps = steps.filter(
      ({ source, ovenTemperatureC }) => source !== null || !hotTemperatures.has(ovenTemperatureC),
    );
    steps.forEach(({ ovenTemperatureC }) => hotTemperatures.add(ovenTemperatureC));
    return searchOrders(createStepGraph(neededSteps)).durationMin;
  });
}
