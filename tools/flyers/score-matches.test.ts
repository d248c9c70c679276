import { expect, test } from 'vitest';
import { scoreMatches, type Score } from './score-matches';

const LABELS = [{ sourceId: 'a1', certainIds: ['apple'], uncertainIds: ['pear'] }];
const SCORED_IDS = new Set(['apple', 'pear', 'kiwi']);

function scoreIds(ingredientIds: (string | null)[]): Score {
  return scoreMatches(
    ingredientIds.map((ingredientId) => ({ sourceId: 'a1', ingredientId })),
    LABELS,
    SCORED_IDS,
  );
}

test('scoreMatches counts a pair once when two offers have it', () => {
  expect(scoreIds(['apple', 'apple'])).toEqual({
    correctCount: 1,
    falsePairs: [],
    missedPairs: [],
  });
});

test('scoreMatches reports a certain pair that no offer has', () => {
  expect(scoreIds([null]).missedPairs).toEqual([{ sourceId: 'a1', ingredientId: 'apple' }]);
});

test('scoreMatches reports a pair that no label has', () => {
  expect(scoreIds(['kiwi']).falsePairs).toEqual([{ sourceId: 'a1', ingredientId: 'kiwi' }]);
});

test.each([
  ['uncertain', 'pear'],
  ['outside scoredIds', 'bacon'],
])('scoreMatches ignores a match that is %s', (_, ingredientId) => {
  expect(scoreIds([ingredientId])).toMatchObject({ correctCount: 0, falsePairs: [] });
});
