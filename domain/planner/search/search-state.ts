import { calculateGoalPenalty } from './constraints';
import { addNeeds, calculateMarginalCost } from './cost-model';
import type { Candidate, SearchProblem, SearchVariable } from './search-problem';

/** The chosen candidate of each of the problem's variables, in order. */
export type Assignment = readonly (Candidate | undefined)[];

function calculateGroupPenalty({ groups }: Candidate): number {
  let penaltyOre = 0;
  for (const group of groups) {
    if (group.count >= group.limit) penaltyOre += group.penaltyOre;
  }
  return penaltyOre;
}

function addToTallies(problem: SearchProblem, candidate: Candidate, sign: 1 | -1): void {
  addNeeds(problem.costModel, candidate.needs, sign * candidate.portions);
  for (const { tally, margin } of candidate.margins) tally.margin += sign * margin;
  for (const group of candidate.groups) group.count += sign;
}

/** Replaces the variable's dish, and updates every running total. `undefined` leaves it empty. */
export function assignCandidate(
  problem: SearchProblem,
  variable: SearchVariable,
  candidate: Candidate | undefined,
): void {
  if (variable.current === candidate) return;
  if (variable.current) {
    addToTallies(problem, variable.current, -1);
    problem.groupPenaltyOre -= calculateGroupPenalty(variable.current);
  }
  variable.current = candidate;
  if (candidate) {
    problem.groupPenaltyOre += calculateGroupPenalty(candidate);
    addToTallies(problem, candidate, 1);
  }
}

export function getAssignment({ variables }: SearchProblem): Assignment {
  return variables.map(({ current }) => current);
}

export function restoreAssignment(problem: SearchProblem, assignment: Assignment): void {
  problem.variables.forEach((variable, index) =>
    assignCandidate(problem, variable, assignment[index]),
  );
}

/**
 * Returns what `candidate` would add to the search cost when its variable is empty. The cheap terms
 * come first, and the result is Infinity as soon as it reaches `limitOre`.
 */
export function calculateInsertionCost(candidate: Candidate, limitOre: number): number {
  let costOre = candidate.ownCostOre;
  for (const { tally, margin } of candidate.margins) {
    const weekMargin = tally.margin + margin;
    if (weekMargin < 0) costOre -= weekMargin * tally.weightOre;
  }
  if (costOre >= limitOre) return Infinity;
  costOre += calculateGroupPenalty(candidate);
  if (costOre >= limitOre) return Infinity;
  return costOre + calculateMarginalCost(candidate.needs, candidate.portions, limitOre - costOre);
}

function calculateCostWithoutGoals({
  variables,
  costModel,
  groupPenaltyOre,
}: SearchProblem): number {
  let costOre = costModel.totalOre + groupPenaltyOre;
  for (const { current } of variables) costOre += current?.ownCostOre ?? 0;
  return costOre;
}

/** Returns the cost that the search minimises, in which a small miss of a goal costs little. */
export function calculateSearchCost(problem: SearchProblem): number {
  let costOre = calculateCostWithoutGoals(problem);
  for (const { margin, weightOre } of problem.goalTallies)
    costOre -= Math.min(0, margin) * weightOre;
  return costOre;
}

/** Returns the score by which weeks are compared, in which any miss of a goal outweighs price. */
export function calculateScore(problem: SearchProblem): number {
  return calculateCostWithoutGoals(problem) + calculateGoalPenalty(problem.goalTallies);
}
