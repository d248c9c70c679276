import { expect, test } from 'vitest';
import { DAY_MS } from '../clock';
import { applyFeedbackChange, createPreferences, summarizeFeedback } from './feedback';

const recipeId = 'lentil-stew';
const EIGHT_WEEKS_MS = 56 * DAY_MS;
const skippedOnce = applyFeedbackChange([], { recipeId, skipCount: 1 }, 0);
const skippedTwice = applyFeedbackChange(skippedOnce, { recipeId, skipCount: 2 }, DAY_MS);

test('summarizeFeedback hides a dish for 8 weeks from its second skip', () => {
  expect(summarizeFeedback(skippedTwice, DAY_MS)).toMatchObject([
    { hiddenUntil: DAY_MS + EIGHT_WEEKS_MS },
  ]);
});

test('summarizeFeedback forgets both skips after 8 weeks', () => {
  expect(summarizeFeedback(skippedTwice, DAY_MS + EIGHT_WEEKS_MS)).toEqual([]);
});

test('applyFeedbackChange has no effect when it is repeated later', () => {
  expect(applyFeedbackChange(skippedTwice, { recipeId, skipCount: 2 }, 2 * DAY_MS)).toEqual(
    skippedTwice,
  );
});

test('applyFeedbackChange undoes the second skip', () => {
  expect(applyFeedbackChange(skippedTwice, { recipeId, skipCount: 1 }, DAY_MS)).toEqual(
    skippedOnce,
  );
});

test('applyFeedbackChange counts a skip after the hiding has expired as the first', () => {
  const nowMs = 2 * EIGHT_WEEKS_MS;
  expect(applyFeedbackChange(skippedTwice, { recipeId, skipCount: 1 }, nowMs)).toEqual([
    { recipeId, kind: 'skip', at: nowMs },
  ]);
});

test('applyFeedbackChange keeps the skips when only isLiked is given', () => {
  const entries = applyFeedbackChange(skippedOnce, { recipeId, isLiked: true }, 0);
  expect(summarizeFeedback(entries, 0)).toMatchObject([{ isLiked: true, skipCount: 1 }]);
});

test('createPreferences adds 1 for each user’s like and subtracts 1 for a skip', () => {
  const like = { recipeId, isLiked: true, skipCount: 0, hiddenUntil: null };
  const feedback = [like, like, ...summarizeFeedback(skippedOnce, 0)];
  expect(createPreferences(feedback, []).weightByRecipeId.get(recipeId)).toBe(1);
});
