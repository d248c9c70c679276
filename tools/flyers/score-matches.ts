import type { Offer } from '@sparegryde/domain/schemas/offer';
import uniqBy from 'lodash/uniqBy.js';

/** The ingredient ids of one flyer row. An uncertain id counts neither as found nor as false. */
export interface Label {
  sourceId: string;
  certainIds: string[];
  uncertainIds: string[];
}

export interface Pair {
  sourceId: string;
  ingredientId: string;
}

export interface Score {
  correctCount: number;
  falsePairs: Pair[];
  missedPairs: Pair[];
}

function getPairKey({ sourceId, ingredientId }: Pair): string {
  return `${sourceId}:${ingredientId}`;
}

function listPairs(labels: readonly Label[], field: 'certainIds' | 'uncertainIds'): Pair[] {
  return labels.flatMap((label) =>
    label[field].map((ingredientId) => ({ sourceId: label.sourceId, ingredientId })),
  );
}

/** Compares pairs of row and ingredient. Matches outside `scoredIds` are left out. */
export function scoreMatches(
  offers: readonly Pick<Offer, 'sourceId' | 'ingredientId'>[],
  labels: readonly Label[],
  scoredIds: ReadonlySet<string>,
): Score {
  const matchedPairs = uniqBy(
    offers.flatMap(({ sourceId, ingredientId }) =>
      ingredientId && scoredIds.has(ingredientId) ? [{ sourceId, ingredientId }] : [],
    ),
    getPairKey,
  );
  const certainPairs = listPairs(labels, 'certainIds');
  const labelledKeys = new Set(
    [...certainPairs, ...listPairs(labels, 'uncertainIds')].map(getPairKey),
  );
  const matchedKeys = new Set(matchedPairs.map(getPairKey));
  const missedPairs = certainPairs.filter((pair) => !matchedKeys.has(getPairKey(pair)));
  return {
    correctCount: certainPairs.length - missedPairs.length,
    falsePairs: matchedPairs.filter((pair) => !labelledKeys.has(getPairKey(pair))),
    missedPairs,
  };
}
