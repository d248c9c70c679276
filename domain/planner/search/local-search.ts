import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { adaptGoalWeights } from './constraints';
import type { SearchProblem, SearchVariable } from './search-problem';
import {
  assignCandidate,
  calculateInsertionCost,
  calculateScore,
  calculateSearchCost,
  getAssignment,
  restoreAssignment,
  type Assignment,
} from './search-state';

export interface SearchResult {
  assignment: Assignment;
  score: number;
}

/** A smaller gain is floating-point noise, and could make the descent cycle. */
const MIN_GAIN_ORE = 0.5;
/** A descent normally ends within four sweeps; the limit bounds the worst case. */
const MAX_SWEEP_COUNT = 20;
const MAX_PERTURBED_COUNT = 4;
/** A week that costs up to this share more than the current one is still accepted as the next. */
const ACCEPTED_LOSS_SHARE = 0.02;

/** Gives `variable` its best candidate, the others unchanged. Returns true when it changed. */
function chooseBestCandidate(problem: SearchProblem, variable: SearchVariable): boolean {
  const previous = variable.current;
  assignCandidate(problem, variable, undefined);
  let best = previous;
  let limitOre = previous ? calculateInsertionCost(previous, Infinity) - MIN_GAIN_ORE : Infinity;
  for (const candidate of variable.candidates) {
    const costOre = calculateInsertionCost(candidate, limitOre);
    if (costOre < limitOre) {
      best = candidate;
      limitOre = costOre;
    }
  }
  assignCandidate(problem, variable, best);
  return best !== previous;
}

/** Replaces one dish at a time until no single replacement lowers the search cost. */
function descendToLocalMinimum(problem: SearchProblem, variables: readonly SearchVariable[]): void {
  let unchangedCount = 0;
  for (let sweep = 0; sweep < MAX_SWEEP_COUNT; sweep++) {
    for (const variable of variables) {
      unchangedCount = chooseBestCandidate(problem, variable) ? 1 : unchangedCount + 1;
      if (unchangedCount >= variables.length) return;
    }
  }
}

function shuffleItems<T>(items: readonly T[], random: RandomGenerator): T[] {
  const shuffled: T[] = [];
  for (const item of items) shuffled.splice(uniformInt(random, 0, shuffled.length), 0, item);
  return shuffled;
}

/**
 * Empties a few positions, forces a random dish into one of them, and descends. The forced dish is
 * reconsidered last, so that the others can first make use of the packs that it opens.
 */
function perturbAndDescend(problem: SearchProblem, random: RandomGenerator): void {
  const [forced, ...others] = shuffleItems(problem.variables, random);
  if (!forced) return;
  for (const variable of others.slice(0, uniformInt(random, 1, MAX_PERTURBED_COUNT))) {
    assignCandidate(problem, variable, undefined);
  }
  const candidate = forced.candidates[uniformInt(random, 0, forced.candidates.length - 1)];
  assignCandidate(problem, forced, candidate);
  descendToLocalMinimum(problem, [...others, forced]);
}

/** Runs an iterated local search from `start` at the selected stores, and returns the best week. */
export function improveAssignment(
  problem: SearchProblem,
  start: Assignment,
  iterationCount: number,
  random: RandomGenerator,
): SearchResult {
  restoreAssignment(problem, start);
  const isComplete = problem.variables.every(({ current }) => current);
  let best: SearchResult = {
    assignment: start,
    score: isComplete ? calculateScore(problem) : Infinity,
  };

  function recordResult(): void {
    const score = calculateScore(problem);
    if (score < best.score - MIN_GAIN_ORE) best = { assignment: getAssignment(problem), score };
  }

  descendToLocalMinimum(problem, problem.variables);
  recordResult();
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    adaptGoalWeights(problem.goalTallies);
    const previous = getAssignment(problem);
    const maxCostOre =
      calculateSearchCost(problem) + problem.costModel.totalOre * ACCEPTED_LOSS_SHARE;
    perturbAndDescend(problem, random);
    recordResult();
    if (calculateSearchCost(problem) > maxCostOre) restoreAssignment(problem, previous);
  }
  return best;
}
