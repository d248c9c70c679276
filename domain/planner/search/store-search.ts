import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { StoreId } from '../../schemas/store';
import { improveAssignment, type SearchResult } from './local-search';
import { priceProblem, type SearchProblem } from './search-problem';

export interface StoreSearchResult extends SearchResult {
  storeIds: StoreId[];
}

const SEED = 1;

/** Each round shares its iterations among the best store sets of the round before. */
const ROUNDS = [
  { storeSetCount: Infinity, iterationCount: 70 },
  { storeSetCount: 8, iterationCount: 80 },
  { storeSetCount: 3, iterationCount: 90 },
  { storeSetCount: 1, iterationCount: 90 },
];

/** An iteration visits every candidate, so a problem with more than this gets fewer iterations. */
const FULL_EFFORT_CANDIDATE_COUNT = 3000;

/** Returns every subset of `storeIds` that has `storeCount` stores. */
export function listStoreSets(storeIds: readonly StoreId[], storeCount: number): StoreId[][] {
  if (storeCount === 0) return [[]];
  return storeIds.flatMap((storeId, index) =>
    listStoreSets(storeIds.slice(index + 1), storeCount - 1).map((rest) => [storeId, ...rest]),
  );
}

/**
 * Returns the best dishes and stores that the search finds. It is seeded and bounded by iterations,
 * so the same problem always gives the same result.
 */
export function searchStoreSets(
  problem: SearchProblem,
  storeSets: readonly StoreId[][],
): StoreSearchResult {
  const random = xoroshiro128plus(SEED);
  const candidateCount = sumBy(problem.variables, ({ candidates }) => candidates.length);
  const effort = Math.min(1, FULL_EFFORT_CANDIDATE_COUNT / candidateCount);
  let best: StoreSearchResult = { storeIds: [], assignment: [], score: Infinity };
  let results = storeSets.map((storeIds) => ({ ...best, storeIds }));
  for (const { storeSetCount, iterationCount } of ROUNDS) {
    const bestResults = sortBy(results, 'score').slice(0, storeSetCount);
    const iterationShare = Math.floor((effort * iterationCount) / bestResults.length);
    results = bestResults.map(({ storeIds, assignment }) => {
      priceProblem(problem, storeIds);
      // The best week of any store set is often a better start than this set's own.
      const adopted = improveAssignment(problem, best.assignment, 0, random);
      const own = improveAssignment(problem, assignment, 0, random);
      const start = adopted.score < own.score ? adopted : own;
      const result = {
        ...improveAssignment(problem, start.assignment, iterationShare, random),
        storeIds,
      };
      if (result.score < best.score) best = result;
      return result;
    });
  }
  return best;
}
