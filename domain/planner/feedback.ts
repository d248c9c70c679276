import groupBy from 'lodash/groupBy.js';
import { DAY_MS } from '../clock';
import { SKIP_COUNT_TO_HIDE, type DishFeedback, type Feedback } from '../schemas/feedback';
import type { Preferences } from './search/preferences';

const HIDDEN_DURATION_MS = 8 * 7 * DAY_MS;

export interface FeedbackChange {
  recipeId: string;
  isLiked?: boolean;
  skipCount?: number;
}

/** `entries` are one recipe's, oldest first. Skips no longer count once the hiding has expired. */
function summarizeDish(
  recipeId: string,
  entries: readonly Feedback[],
  nowMs: number,
): DishFeedback {
  const isLiked = entries.some(({ kind }) => kind === 'like');
  const skips = entries.filter(({ kind }) => kind === 'skip');
  const hidingSkip = skips[SKIP_COUNT_TO_HIDE - 1];
  if (!hidingSkip) return { recipeId, isLiked, skipCount: skips.length, hiddenUntil: null };
  const hiddenUntil = hidingSkip.at + HIDDEN_DURATION_MS;
  return nowMs < hiddenUntil
    ? { recipeId, isLiked, skipCount: SKIP_COUNT_TO_HIDE, hiddenUntil }
    : { recipeId, isLiked, skipCount: 0, hiddenUntil: null };
}

/** Returns one user's liked, skipped and hidden dishes at `nowMs`. */
export function summarizeFeedback(entries: readonly Feedback[], nowMs: number): DishFeedback[] {
  return Object.entries(groupBy(entries, 'recipeId'))
    .map(([recipeId, dishEntries]) => summarizeDish(recipeId, dishEntries, nowMs))
    .filter(({ isLiked, skipCount }) => isLiked || skipCount > 0);
}

/** Returns `entries` with the values of `change`. Applying a change again has no effect. */
export function applyFeedbackChange(
  entries: readonly Feedback[],
  change: FeedbackChange,
  nowMs: number,
): Feedback[] {
  const { recipeId } = change;
  const dishEntries = entries.filter((entry) => entry.recipeId === recipeId);
  const current = summarizeDish(recipeId, dishEntries, nowMs);

  function resizeEntries(kind: Feedback['kind'], currentCount: number, count: number): Feedback[] {
    const existing = dishEntries.filter((entry) => entry.kind === kind).slice(0, currentCount);
    return Array.from(
      { length: count },
      (_, index) => existing[index] ?? { recipeId, kind, at: nowMs },
    );
  }

  return [
    ...entries.filter((entry) => entry.recipeId !== recipeId),
    ...resizeEntries('like', Number(current.isLiked), Number(change.isLiked ?? current.isLiked)),
    ...resizeEntries('skip', current.skipCount, change.skipCount ?? current.skipCount),
  ];
}

/** Combines the feedback of all of a household's users: weights add up, and anyone can hide a dish. */
export function createPreferences(
  feedback: readonly DishFeedback[],
  lastWeekRecipeIds: readonly string[],
  earlierRecipeIds: readonly string[] = [],
): Preferences {
  const weightByRecipeId = new Map<string, number>();
  for (const { recipeId, isLiked, skipCount } of feedback) {
    const weight = (weightByRecipeId.get(recipeId) ?? 0) + Number(isLiked) - skipCount;
    weightByRecipeId.set(recipeId, weight);
  }
  const hiddenFeedback = feedback.filter(({ hiddenUntil }) => hiddenUntil !== null);
  return {
    weightByRecipeId,
    hiddenRecipeIds: new Set(hiddenFeedback.map(({ recipeId }) => recipeId)),
    lastWeekRecipeIds: new Set(lastWeekRecipeIds),
    earlierRecipeIds: new Set(earlierRecipeIds),
  };
}
